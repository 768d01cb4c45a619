import {expect} from '@playwright/test';
import {test} from './fixtures';
import {createFirstGoal, getButton, getField, pressButton, toggleSwitch} from './interactions';

test.beforeEach(({page}) => createFirstGoal(page));

test('logs once on a double tap of a recommendation', async ({page}) => {
  await getButton(page, 'Log 40 min Running').dblclick();
  await expect(page.getByRole('alert')).toHaveText('Logged 40 min Running');

  await page.reload();

  await expect(getButton(page, /^Running, 1 of 3 sessions/)).toBeVisible();
});

test.describe('after a failed write', () => {
  test.beforeEach(async ({page}) => {
    await toggleSwitch(page, 'Make writes fail');
    await pressButton(page, 'Log activity');
    await getField(page, 'Duration in minutes').fill('35');
    await pressButton(page, 'Save');
    await page.getByRole('alert').waitFor();
  });

  test('shows the error and keeps the form contents', async ({page}) => {
    await expect(page.getByRole('alert')).toHaveText("Couldn't save, try again");
    await expect(getField(page, 'Duration in minutes')).toHaveValue('35');
  });

  test('logs once on a retry', async ({page}) => {
    await toggleSwitch(page, 'Make writes fail');
    await pressButton(page, 'Save');

    await expect(getButton(page, /^Running, 1 of 3 sessions/)).toBeVisible();
  });
});
