import {expect} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import Papa from 'papaparse';
import {test} from './fixtures';
import {createFirstGoal, downloadFile, getButton, pressButton, pressDialogButton} from './interactions';

test.beforeEach(async ({page}) => {
  await createFirstGoal(page);
  await pressButton(page, 'Log 40 min Running');
  await pressButton(page, 'Dismiss message');
});

test('restores a downloaded backup after Reset', async ({page}) => {
  const download = await downloadFile(page, 'Back up');
  await pressButton(page, 'Reset');
  await getButton(page, 'Next').waitFor();

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore from backup');
  await (await fileChooser).setFiles(await download.path());
  await pressDialogButton(page, 'Restore');

  await expect(getButton(page, /^Running, 1 of 3 sessions/)).toBeVisible();
});

test('downloads the activities as CSV', async ({page}) => {
  const download = await downloadFile(page, 'Export CSV');

  const text = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toBe('flexible-fitness-activities-2027-01-14.csv');
  expect(Papa.parse(text, {header: true, skipEmptyLines: true}).data).toMatchObject([
    {Start: '2027-01-14 09:41', Type: 'running', Minutes: '40', Goal: 'Running'},
  ]);
});
