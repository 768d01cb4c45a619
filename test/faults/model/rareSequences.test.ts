// Fixed sequences that the default number of random ones is unlikely to contain.
import {editGoal} from '../../../src/actions/goals';
import {acceptBreakOffer} from '../../../src/actions/pauses';
import {setWeekStartDay} from '../../../src/actions/settings';
import {undoCommit} from '../../../src/actions/undo';
import {createPauseInterval} from '../../../src/domain/pauseInterval';
import {buildActivity, buildGoal} from '../../builders';
import {buildRawWorkout} from '../../healthBuilders';
import {createHealthTestContext} from '../../healthTestContext';
import {createTestContext, loadWeekScore} from '../../testContext';
import {parseLocalTime} from '../../time';

const RUNS_IN_WEEK_OF_11_JANUARY = ['11', '13', '15'].map(day => buildActivity(`2027-01-${day} 07:00`));

test('an ended week keeps its score after an edit under another weekStartDay', async () => {
  const context = await createTestContext({
    now: '2027-01-20 12:00',
    goals: [buildGoal()],
    activities: RUNS_IN_WEEK_OF_11_JANUARY,
  });

  await setWeekStartDay(context, 7);
  await editGoal(context, 'running', {perWeek: 4});
  await setWeekStartDay(context, 1);

  expect(await loadWeekScore(context, '2027-01-11')).toBe(100);
});

test('an edit applies to the current week after an edit with the clock set forward', async () => {
  const context = await createTestContext({
    now: '2027-06-01 12:00',
    goals: [buildGoal()],
    activities: RUNS_IN_WEEK_OF_11_JANUARY,
  });
  await editGoal(context, 'running', {perWeek: 5});
  context.clock.setNow(parseLocalTime('2027-01-16 12:00'));

  await editGoal(context, 'running', {perWeek: 4});

  expect(await loadWeekScore(context, '2027-01-11')).toBe(75);
});

test('undoCommit keeps the settings that a later import wrote', async () => {
  const context = await createHealthTestContext(
    {now: '2027-01-20 12:00', goals: [buildGoal()]},
    {workouts: [buildRawWorkout('2027-01-19 07:00')]},
  );
  const offer = {goalIds: ['running'], startDate: '2027-01-04', endDate: '2027-01-18', weekCount: 2};
  const commit = await acceptBreakOffer(context, offer);
  await context.importer.importWorkouts();

  await undoCommit(context, commit);

  expect(context.store.getSettings()).toMatchObject({
    breakOfferEndDate: null,
    healthConnected: true,
    lastImportAt: parseLocalTime('2027-01-20 12:00'),
  });
});

test('a session on the first day of a pause does not count before that day', async () => {
  const context = await createTestContext({
    now: '2027-01-12 23:58',
    goals: [buildGoal()],
    pauseIntervals: [
      createPauseInterval('running', {startDate: '2027-01-11', endDate: '2027-01-13'}),
      createPauseInterval('running', {startDate: '2027-01-13', endDate: null}),
    ],
    activities: [buildActivity('2027-01-13 00:01')],
  });

  expect(await loadWeekScore(context, '2027-01-11')).toBeNull();
});

test('a session on the first day of a pause does not count inside an earlier pause', async () => {
  const context = await createTestContext({
    now: '2027-01-20 12:00',
    goals: [buildGoal()],
    pauseIntervals: [
      createPauseInterval('running', {startDate: '2027-01-05', endDate: null}),
      createPauseInterval('running', {startDate: '2027-01-13', endDate: '2027-01-16'}),
    ],
    activities: [buildActivity('2027-01-13 07:00')],
  });

  expect(await loadWeekScore(context, '2027-01-11')).toBeNull();
});
