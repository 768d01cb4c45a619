import {expect, type Page} from '@playwright/test';
import {test} from './fixtures';
import {getButton, loadDemoData, openTab, pressButton, pressDialogButton} from './interactions';

const OLDEST_WEEK_HEADER = /^Jul 20 – Jul 26, 2026, Score \d+$/;

async function scrollToOldestWeek(page: Page) {
  await page.getByRole('main').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getButton(page, OLDEST_WEEK_HEADER)).toBeInViewport({timeout: 200});
  }).toPass({intervals: [0]});
}

test.beforeEach(async ({page}) => {
  await loadDemoData(page);
  await openTab(page, 'History');
});

test('loads older weeks while scrolling', async ({page}) => {
  await scrollToOldestWeek(page);

  await expect(getButton(page, /^Running, 40 min, Monday, July 20/)).toBeVisible();
});

test('loads only matching activities while scrolling with a filter', async ({page}) => {
  await pressButton(page, 'Filter by goal, All goals');
  await pressDialogButton(page, 'Strength');

  await scrollToOldestWeek(page);

  await expect(getButton(page, /min, \w+, July 2[0-6],/)).toHaveText([/^Strength/, /^Strength/]);
});
