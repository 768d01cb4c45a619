import {expect, type Page} from '@playwright/test';
import {test} from './fixtures';
import {createFirstGoal, openTab, toggleSwitch} from './interactions';

function getReminders(page: Page) {
  return page.getByRole('list', {name: 'Scheduled reminders'}).getByRole('listitem');
}

test.beforeEach(async ({page}) => {
  await createFirstGoal(page);
  await openTab(page, 'Settings');
  await toggleSwitch(page, 'Daily reminder');
  await getReminders(page).first().waitFor();
});

test('schedules 60 reminders at the chosen time', async ({page}) => {
  await page.getByLabel('Reminder time').fill('19:30');

  await expect(getReminders(page).first()).toHaveText('Jan 14, 2027, 7:30 PM');
  await expect(getReminders(page)).toHaveCount(60);
});

test('cancels all reminders when the switch is turned off', async ({page}) => {
  await toggleSwitch(page, 'Daily reminder');

  await expect(getReminders(page)).toHaveCount(0);
});
