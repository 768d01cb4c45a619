import {expect, type Page} from '@playwright/test';
import {test} from './fixtures';
import {completeOnboarding, getField, openTab, pressButton} from './interactions';

const LOG_LINK = 'flexiblefitness://log?type=cycling&minutes=55';

async function openLink(page: Page, link: string) {
  await getField(page, 'Link').fill(link);
  await pressButton(page, 'Open link');
}

test.beforeEach(({page}) => completeOnboarding(page));

test('fills the log form from a link on a cold start', async ({page}) => {
  await page.goto(`/?link=${encodeURIComponent(LOG_LINK)}`);

  await expect(page.getByRole('radio', {name: 'Cycling'})).toBeChecked();
  await expect(getField(page, 'Duration in minutes')).toHaveValue('55');
});

test('fills the log form from a link on a warm start', async ({page}) => {
  await openLink(page, LOG_LINK);

  await expect(page.getByRole('radio', {name: 'Cycling'})).toBeChecked();
  await expect(getField(page, 'Duration in minutes')).toHaveValue('55');
});

test('opens Today from a link while another tab is selected', async ({page}) => {
  await openTab(page, 'Settings');

  await openLink(page, 'flexiblefitness://today');

  await expect(page.getByRole('tab', {selected: true})).toHaveText('Today');
});
