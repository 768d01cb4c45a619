import {screen} from '@testing-library/react-native';
import {createPauseInterval} from '../../src/domain/pauseInterval';
import {buildGoal, buildWeeklyRuns} from '../builders';
import {buildRawWorkout} from '../healthBuilders';
import {getButton, pressButton, queryButton} from '../interactions';
import {renderApp} from '../renderApp';

const FEWER_SESSIONS = 'Make it 2 a week for Running';
const ANY_SUGGESTION = /^Make it/;

/** Renders Monday 1 February, after four weeks with `runCounts` runs. */
function renderReview(runCounts = [2, 1, 2, 2], overrides = {}) {
  return renderApp({
    now: '2027-02-01 08:00',
    goals: [buildGoal()],
    activities: buildWeeklyRuns(runCounts),
    ...overrides,
  });
}

describe('the review', () => {
  test("shows last week's score, sessions and minutes", async () => {
    await renderReview();

    expect(getButton('Last week’s score: 67, 2 sessions, 1 h 20 min of movement')).toBeOnTheScreen();
  });

  test.each([
    ['2027-02-07 08:00', 0],
    ['2027-02-08 08:00', 1],
  ])('after a dismissal appears at %s %i times', async (localTime, expectedCount) => {
    const app = await renderReview();

    await pressButton('Dismiss weekly review');
    await app.setTime(localTime);
    await app.relaunchApp();

    expect(screen.queryAllByText(/^Last week’s score/)).toHaveLength(expectedCount);
  });

  test('waits for the answer to a break offer', async () => {
    await renderReview([2, 2, 0, 0]);
    expect(queryButton('Dismiss weekly review')).toBeNull();

    await pressButton('No thanks');

    expect(getButton('Dismiss weekly review')).toBeOnTheScreen();
  });

  test("waits for the week's first Health import", async () => {
    const app = await renderReview([2, 1, 2, 2], {
      settings: {healthImportEnabled: true, healthConnected: true},
      healthRecords: {workouts: [buildRawWorkout('2027-01-30 07:00')]},
      healthMode: 'timeout',
    });
    expect(queryButton(/^Last week’s score/)).toBeNull();

    await app.emitEvent(app.healthKit.releaseCallbacks);

    expect(getButton(/^Last week’s score: 100/)).toBeOnTheScreen();
  });

  test('does not appear after a week without a score', async () => {
    await renderReview([], {now: '2027-01-04 08:00'});

    expect(queryButton('Dismiss weekly review')).toBeNull();
  });
});

describe('a suggestion', () => {
  test.each([
    [[2, 1, 2, 2], '0/2'],
    [[4, 5, 4, 4], '0/4'],
  ])('after weeks with %j runs changes the goal to %s, once', async (runCounts, expectedCount) => {
    await renderReview(runCounts);

    await pressButton(ANY_SUGGESTION);

    expect(screen.getByText(expectedCount)).toBeOnTheScreen();
    expect(queryButton(ANY_SUGGESTION)).toBeNull();
  });

  test.each([
    ['one week met the goal', [2, 3, 2, 2], {}],
    ['only three weeks have ended', [2, 2, 2], {now: '2027-01-25 08:00'}],
    ['perWeek is 1', [0, 0, 0, 0], {goals: [buildGoal({perWeek: 1})]}],
    [
      'one day was paused',
      [2, 2, 2, 2],
      {pauseIntervals: [createPauseInterval('running', {startDate: '2027-01-16', endDate: '2027-01-17'})]},
    ],
  ])('is not made when %s', async (_condition, runCounts, overrides) => {
    await renderReview(runCounts, overrides);

    expect(queryButton(ANY_SUGGESTION)).toBeNull();
  });

  test('is reverted exactly by Undo', async () => {
    const app = await renderReview();
    const expectedTables = await app.readTables();
    await pressButton(FEWER_SESSIONS);

    await pressButton('Undo');

    expect(await app.readTables()).toEqual(expectedTables);
  });

  test.each(['Keep 3 a week for Running', 'Dismiss weekly review'])(
    'returns four weeks after "%s"',
    async label => {
      const app = await renderReview([2, 1, 2, 2, 2, 1, 2, 2]);
      await pressButton(label);

      await app.setTime('2027-02-28 08:00');
      expect(queryButton(FEWER_SESSIONS)).toBeNull();

      await app.setTime('2027-03-01 08:00');
      expect(getButton(FEWER_SESSIONS)).toBeOnTheScreen();
    },
  );
});
