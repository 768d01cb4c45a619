import type {Page} from '@playwright/test';
import {
  connectHealth,
  createFirstGoal,
  getButton,
  getField,
  loadDemoData,
  openTab,
  pressButton,
} from './interactions';

/** Called once the screen is visible. */
type InspectScreen = (screenName: string) => Promise<void>;

const LONGEST_GOAL_NAME = 'W'.repeat(40);

async function visitOnboarding(page: Page, inspectScreen: InspectScreen) {
  for (const buttonName of ['Next', 'Next', 'Next', 'Skip', 'Get started']) {
    await getButton(page, buttonName).waitFor();
    await inspectScreen(`Onboarding, ${buttonName}`);
    await pressButton(page, buttonName);
  }
}

async function visitTabs(page: Page, inspectScreen: InspectScreen) {
  for (const name of ['Goals', 'History', 'Settings', 'Today']) {
    await openTab(page, name);
    await page.getByRole('heading', {name, exact: true}).waitFor();
    await inspectScreen(name);
  }
}

async function visitScoreScreens(page: Page, inspectScreen: InspectScreen) {
  await pressButton(page, /^Idem Score/);
  await page.getByText('How credit works').waitFor();
  await inspectScreen('ScoreExplanation');
  await pressButton(page, 'Done');

  await pressButton(page, 'Trends');
  await page.getByText('Average score').waitFor();
  await inspectScreen('Trends');
}

/** Opens a form sheet with the button `name`, and cancels it. */
async function visitForm(page: Page, inspectScreen: InspectScreen, name: string | RegExp) {
  await getButton(page, name).first().click();
  await getButton(page, 'Save').waitFor();
  await inspectScreen(`Form of ${String(name)}`);
  await pressButton(page, 'Cancel');
}

async function visitEmptyScreens(page: Page, inspectScreen: InspectScreen) {
  await visitOnboarding(page, inspectScreen);
  await visitTabs(page, inspectScreen);

  await pressButton(page, 'Create your first goal');
  await pressButton(page, 'Save');
  await page.getByText('Check the marked fields').waitFor();
  await inspectScreen('GoalEditor with errors');
  await pressButton(page, 'Cancel');

  await visitScoreScreens(page, inspectScreen);
}

/** The demo data and the sample Health records give possible duplicates, hidden copies and low recovery. */
async function visitPopulatedScreens(page: Page, inspectScreen: InspectScreen) {
  await loadDemoData(page);
  await connectHealth(page);
  await openTab(page, 'Today');
  await pressButton(page, /^Running, 3 of 3 sessions/);
  await pressButton(page, 'Edit');
  await getField(page, 'Name').fill(LONGEST_GOAL_NAME);
  await inspectScreen('GoalEditor');
  await pressButton(page, 'Save');
  await pressButton(page, 'Dismiss message');
  await inspectScreen('GoalDetail');
  await visitForm(page, inspectScreen, 'Take a break');
  await visitForm(page, inspectScreen, /^Edit break/);
  await page.getByRole('link', {name: 'Today, back'}).click();

  await visitTabs(page, inspectScreen);
  await visitForm(page, inspectScreen, 'Log activity');
  await visitScoreScreens(page, inspectScreen);

  await openTab(page, 'History');
  await pressButton(page, /^Running, 40 min, Wednesday, January 13/);
  await getButton(page, 'Reassign goal').waitFor();
  await inspectScreen('ActivityDetail');
  await visitForm(page, inspectScreen, 'Edit');
  await visitForm(page, inspectScreen, 'Add note');
}

async function visitBreakScreens(page: Page, inspectScreen: InspectScreen) {
  await createFirstGoal(page);
  await page.clock.setFixedTime('2027-03-01T09:00:00-05:00');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await getButton(page, 'Mark as a break').waitFor();
  await inspectScreen('Today with the break offer');

  await pressButton(page, 'No thanks');
  await getButton(page, /^Make it 2/).waitFor();
  await inspectScreen('Today with a suggestion');

  await openTab(page, 'Goals');
  for (const name of ['Take a break', 'Save', 'Dismiss message']) await pressButton(page, name);
  await openTab(page, 'Today');
  await page.getByText('All goals are paused').waitFor();
  await inspectScreen('Today with all goals paused');
}

/** Each starts from a fresh install. Together they open every route. */
export const SCREEN_TRAVERSALS = [
  {name: 'empty screens', visitScreens: visitEmptyScreens},
  {name: 'populated screens', visitScreens: visitPopulatedScreens},
  {name: 'break screens', visitScreens: visitBreakScreens},
];
