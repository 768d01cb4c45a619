import {screen} from '@testing-library/react-native';
import {createPauseInterval} from '../../src/domain/pauseInterval';
import {buildGoal, buildWeeklyRuns} from '../builders';
import {pressButton, pressElement, pressRadio} from '../interactions';
import {renderApp} from '../renderApp';

// Scores of 100, 0, 67, a partly paused 33, a fully paused week, and 33 in the current week.
const SIX_WEEKS = {
  now: '2027-02-10 12:00',
  goals: [buildGoal()],
  activities: buildWeeklyRuns([3, 0, 2, 1, 0, 1]),
  pauseIntervals: [createPauseInterval('running', {startDate: '2027-01-27', endDate: '2027-02-08'})],
};

async function renderTrends(overrides = {}) {
  await renderApp({...SIX_WEEKS, ...overrides});
  await pressButton('Trends');
}

test('the average omits the current week and weeks without a goal active on all seven days', async () => {
  await renderTrends();

  expect(screen.getByText('56')).toBeOnTheScreen();
});

test('counts the active weeks with an activity', async () => {
  await renderTrends();

  expect(screen.getByText('You moved in 2 of your last 3 active weeks.')).toBeOnTheScreen();
});

test.each([
  ['12 weeks', '8 h'],
  ['6 months', '17 h 20 min'],
  ['Year', '34 h 40 min'],
])('after ten years of weekly runs, "%s" totals %s', async (period, expectedTotal) => {
  await renderTrends({now: '2036-12-17 12:00', activities: buildWeeklyRuns(Array(520).fill(1))});

  await pressRadio(period);

  expect(screen.getByText(expectedTotal)).toBeOnTheScreen();
});

test("a bar opens its week's explanation", async () => {
  await renderTrends();

  await pressElement(screen.getAllByRole('button', {name: 'Jan 18 – Jan 24, score 67'})[0]);

  expect(screen.getByText('66.7 of 100 points')).toBeOnTheScreen();
});

test('without data, says when the average appears', async () => {
  await renderTrends({goals: [], activities: [], pauseIntervals: []});

  expect(screen.getByText('Your average appears after your first full week with a goal.')).toBeOnTheScreen();
});
