import type {Page} from '@playwright/test';

type Name = string | RegExp;

export function getButton(page: Page, name: Name) {
  return page.getByRole('button', {name, exact: true});
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', {name, exact: true});
}

export function pressButton(page: Page, name: Name) {
  return getButton(page, name).click();
}

export function pressDialogButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', {name, exact: true}).click();
}

export function toggleSwitch(page: Page, name: string) {
  return page.getByRole('switch', {name}).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', {name}).click();
}

export async function completeOnboarding(page: Page) {
  for (const name of ['Next', 'Next', 'Next', 'Skip', 'Get started']) await pressButton(page, name);
  await getButton(page, 'Create your first goal').waitFor();
}

/** Completes onboarding and creates the goal Running, of 20–40 minutes, 3 a week. Ends on Today. */
export async function createFirstGoal(page: Page) {
  await completeOnboarding(page);
  await pressButton(page, 'Create your first goal');
  await getField(page, 'Name').fill('Running');
  await page.getByRole('checkbox', {name: 'Running'}).click();
  await pressButton(page, 'Save');
  await getButton(page, 'Log 40 min Running').waitFor();
}

/** Loads the 26 weeks from 20 July 2026. Ends on Today. */
export async function loadDemoData(page: Page) {
  await getButton(page, 'Next').waitFor();
  await pressButton(page, 'Load demo data');
  await getButton(page, 'Log activity').waitFor();
}

/** Ends on Settings. */
export async function connectHealth(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Connect Health');
  await page.getByText(/^Last import/).waitFor();
}

/** Presses a button in Settings and returns the download that it starts. */
export async function downloadFile(page: Page, buttonName: string) {
  await openTab(page, 'Settings');
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return download;
}
