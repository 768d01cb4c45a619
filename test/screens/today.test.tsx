import {screen} from '@testing-library/react-native';
import {createPauseInterval} from '../../src/domain/pauseInterval';
import {buildActivity, buildGoal, buildStrengthGoal} from '../builders';
import {
  advanceTime,
  DISTINCT_TAP_DELAY_MS,
  getButton,
  logDuration,
  openTab,
  pressButton,
  queryButton,
} from '../interactions';
import {renderApp} from '../renderApp';
import {setTimeZone} from '../time';

const goals = [buildGoal()];

function buildRuns(...days: string[]) {
  return days.map(day => buildActivity(`2027-01-${day} 07:00`));
}

describe('recommendations', () => {
  test.each([
    ['07', [], 'Flexible, any of the next 4 days. 40 min suggested.'],
    ['10', [], 'Today matters. 20–40 min still counts.'],
    ['08', ['04', '06', '08'], 'Done today'],
    ['09', ['04', '06', '08'], 'Goal met, optional easy session'],
    ['09', ['09'], 'Done today Another session today also counts.'],
  ])('on day %s with runs on %j read "%s"', async (today, runDays, expectedText) => {
    await renderApp({now: `2027-01-${today} 12:00`, goals, activities: buildRuns(...runDays)});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('stay "Today matters" after a session without credit', async () => {
    await renderApp({now: '2027-01-09 12:00', goals: [buildStrengthGoal()]});

    await logDuration('10');

    expect(screen.getByText(/^Today matters/)).toBeOnTheScreen();
  });
});

describe('the clock', () => {
  test('starts a new week at midnight without a tap', async () => {
    const app = await renderApp({now: '2027-01-10 23:59', goals, activities: buildRuns('04', '06', '08')});
    expect(screen.getByText('3/3')).toBeOnTheScreen();

    await app.setTime('2027-01-11 00:01');

    expect(screen.getByText('0/3')).toBeOnTheScreen();
  });

  test('moves an activity to its local week after a time zone change', async () => {
    setTimeZone('Pacific/Auckland');
    const app = await renderApp({
      now: '2027-03-10 12:00',
      goals,
      activities: [buildActivity('2027-03-08 07:00')],
    });
    await openTab('History');

    setTimeZone('Pacific/Honolulu');
    await app.setTime('2027-03-10 12:00');

    expect(getButton('This week, Score 0')).toBeOnTheScreen();
    expect(getButton('Mar 1 – Mar 7, Score 33')).toBeOnTheScreen();
  });

  test('can be set back beyond the loaded range', async () => {
    const app = await renderApp({now: '2027-12-01 12:00', goals, activities: buildRuns('04')});

    await app.setTime('2027-01-05 12:00');

    expect(screen.getByText('1/3')).toBeOnTheScreen();
  });
});

describe('one-tap logging', () => {
  test("logs the duration for the card's goal", async () => {
    const app = await renderApp({now: '2027-01-04 12:00', goals: [buildGoal(), buildGoal({name: 'Trail'})]});

    await pressButton('Log 20 min Trail');

    expect((await app.readTables()).activities).toMatchObject([
      {type: 'running', durationMin: 20, goalId: 'trail'},
    ]);
  });

  test('logs the type that a goal with several types used last', async () => {
    await renderApp({
      now: '2027-01-12 12:00',
      goals: [buildGoal({activityTypes: ['cycling', 'running']})],
      activities: buildRuns('04'),
    });

    await pressButton('Log 20 min Running');

    expect(screen.getByText('Logged 20 min Running')).toBeOnTheScreen();
  });

  test.each([
    [100, '1/3'],
    [1000, '2/3'],
  ])('with a second tap after %i ms shows %s', async (delayMs, expectedCount) => {
    await renderApp({now: '2027-01-04 12:00', goals});

    await pressButton('Log 40 min Running');
    await advanceTime(delayMs);
    await pressButton('Log 40 min Running');

    expect(screen.getByText(expectedCount)).toBeOnTheScreen();
  });

  test.each([
    [['04'], 'save'],
    [['04', '05'], 'goalMet'],
  ])('after runs on %j gives the haptic feedback %s', async (runDays, expectedFeedback) => {
    const app = await renderApp({now: '2027-01-06 12:00', goals, activities: buildRuns(...runDays)});

    await pressButton('Log 40 min Running');

    expect(app.playedHaptics).toEqual([expectedFeedback]);
  });

  test('reports a failed write and leaves the count', async () => {
    const app = await renderApp({now: '2027-01-04 12:00', goals});
    app.databaseFile.failWrites();

    await pressButton('Log 40 min Running');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByText('0/3')).toBeOnTheScreen();
  });
});

describe('the day strip', () => {
  test("lists a day's activities", async () => {
    await renderApp({now: '2027-01-06 12:00', goals, activities: buildRuns('04')});

    expect(getButton('Monday, January 4. Running, 40 min')).toBeOnTheScreen();
  });

  test('lists planned sessions', async () => {
    await renderApp({now: '2027-01-06 12:00', goals});

    expect(screen.getByLabelText('Friday, January 8. Running planned')).toBeOnTheScreen();
  });

  test('opens the log form on an earlier date', async () => {
    await renderApp({now: '2027-01-06 12:00', goals});

    await pressButton('Tuesday, January 5');

    expect(screen.getByLabelText('Started')).toHaveDisplayValue('2027-01-05 12:00');
  });
});

describe('the week plan', () => {
  const tuesday = {
    now: '2027-01-05 12:00',
    goals: [buildGoal(), buildStrengthGoal()],
    activities: buildRuns('04'),
  };

  test('puts the card that is planned today first', async () => {
    await renderApp(tuesday);

    expect(screen.getAllByRole('button', {name: /of \d sessions/})[0]).toHaveAccessibleName(
      /^Strength, .*Planned today/,
    );
  });

  test.each([
    ['04', [], 'On track'],
    ['05', ['04'], 'Rest day'],
    ['04', ['04'], 'Done for today'],
    ['10', [], 'Every session counts'],
    ['09', ['04', '06', '08'], 'Week complete'],
  ])('on day %s with runs on %j has the status "%s"', async (today, runDays, expectedStatus) => {
    await renderApp({now: `2027-01-${today} 12:00`, goals, activities: buildRuns(...runDays)});

    expect(screen.getByRole('heading', {name: expectedStatus})).toBeOnTheScreen();
  });

  test('is not "Week complete" while a goal that was paused mid-week is unmet', async () => {
    await renderApp({
      ...tuesday,
      now: '2027-01-09 12:00',
      activities: buildRuns('04', '06', '08'),
      pauseIntervals: [createPauseInterval('strength', {startDate: '2027-01-06', endDate: null})],
    });

    expect(screen.getByRole('heading', {name: 'Rest day'})).toBeOnTheScreen();
  });

  test('adds nothing to today after the planned session is logged', async () => {
    await renderApp(tuesday);

    await pressButton('Log 40 min Strength');

    expect(screen.queryByText('Planned today')).toBeNull();
  });

  test('"Rest today" moves flexible sessions off today, also after a relaunch', async () => {
    const app = await renderApp(tuesday);

    await pressButton('Rest today');
    await app.relaunchApp();

    expect(screen.getByRole('heading', {name: 'Rest day'})).toBeOnTheScreen();
  });

  test('"Plan today again" reverts "Rest today"', async () => {
    await renderApp(tuesday);
    await pressButton('Rest today');
    await advanceTime(DISTINCT_TAP_DELAY_MS);

    await pressButton('Plan today again');

    expect(screen.getByText('Planned today')).toBeOnTheScreen();
  });

  test.each([
    ['today matters', {now: '2027-01-08 12:00'}],
    [
      'a break leaves no later day',
      {
        now: '2027-01-04 12:00',
        pauseIntervals: [createPauseInterval('running', {startDate: '2027-01-07', endDate: null})],
      },
    ],
  ])('does not offer "Rest today" when %s', async (_condition, initialState) => {
    await renderApp({...initialState, goals});

    expect(queryButton('Rest today')).toBeNull();
  });
});
