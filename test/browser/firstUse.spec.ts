import {expect} from '@playwright/test';
import {test} from './fixtures';
import {createFirstGoal, getButton, getField, openTab, pressButton, pressDialogButton} from './interactions';

test.beforeEach(async ({page}) => {
  await createFirstGoal(page);
  await pressButton(page, 'Log activity');
  await pressButton(page, 'Minimum 20');
  await pressButton(page, 'Save');
});

test('shows the count and the credit of a run logged in three taps', async ({page}) => {
  await expect(getButton(page, /^Running, 1 of 3 sessions/)).toContainText('1/3');
  await openTab(page, 'History');
  await expect(getButton(page, /^Running, 20 min/)).toContainText('0.70');
});

test('keeps the goals and a reassigned run after a reload', async ({page}) => {
  await openTab(page, 'Goals');
  await pressButton(page, 'Add goal');
  await pressButton(page, /^Brisk walks/);
  await getField(page, 'Name').fill('Walking');
  await pressButton(page, 'Save');
  await openTab(page, 'History');
  await pressButton(page, /^Running, 20 min/);
  await pressButton(page, 'Reassign goal');
  await pressDialogButton(page, 'Walking');
  await expect(page.getByRole('alert')).toHaveText('Moved to Walking');

  await page.reload();

  await expect(getButton(page, /^Running, 0 of 3 sessions/)).toBeVisible();
  await expect(getButton(page, /^Walking, 1 of 5 sessions/)).toBeVisible();
  await openTab(page, 'History');
  await expect(getButton(page, /^Running, 20 min/)).toHaveAccessibleName(/Walking, 0\.80 credit$/);
});
