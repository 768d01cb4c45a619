import {expect} from '@playwright/test';
import {test} from './fixtures';
import {createFirstGoal, getButton, openTab, pressButton, pressDialogButton} from './interactions';

test.beforeEach(async ({page}) => {
  await createFirstGoal(page);
  await openTab(page, 'Goals');
  const row = getButton(page, 'Running, 0 of 3 sessions, 20–40 min, 3 a week');
  await row.dragTo(row, {sourcePosition: {x: 300, y: 30}, targetPosition: {x: 60, y: 30}, steps: 10});
});

test('pauses a goal with a swipe', async ({page}) => {
  await pressButton(page, 'Pause');

  await expect(getButton(page, 'Running, 0 of 3 sessions, Paused until you resume')).toBeVisible();
});

test('deletes a goal with a swipe and a confirmation', async ({page}) => {
  await pressButton(page, 'Delete');
  await pressDialogButton(page, 'Delete');

  await expect(getButton(page, 'Create your first goal')).toBeVisible();
});
