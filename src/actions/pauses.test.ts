import {buildGoal} from '../../test/builders';
import {createTestContext, loadWeekScore, type TestContext} from '../../test/testContext';
import {parseLocalTime} from '../../test/time';
import {addDays} from '../domain/localDate';
import {addPauseInterval, pauseGoal, resumeGoals} from './pauses';

const INITIAL_STATE = {now: '2027-02-01 08:00', goals: [buildGoal()]};

async function pauseAndResume(context: TestContext, pauseDate: string, resumeDate: string) {
  context.clock.setNow(parseLocalTime(`${pauseDate} 08:00`));
  await pauseGoal(context, 'running');
  context.clock.setNow(parseLocalTime(`${resumeDate} 08:00`));
  await resumeGoals(context, ['running']);
}

test('a pause from Monday 08:00 to the next Monday 08:00 leaves that week without a score', async () => {
  const context = await createTestContext(INITIAL_STATE);

  await pauseAndResume(context, '2027-02-01', '2027-02-08');

  expect(await loadWeekScore(context, '2027-02-01')).toBeNull();
});

test('two pauses of five weeks leave exactly ten weeks without a score', async () => {
  const context = await createTestContext(INITIAL_STATE);
  await pauseAndResume(context, '2027-02-01', '2027-03-08');
  await pauseAndResume(context, '2027-09-06', '2027-10-11');
  context.clock.setNow(parseLocalTime('2027-12-31 08:00'));

  const scores = await Promise.all(
    Array.from({length: 52}, (_, index) => loadWeekScore(context, addDays('2027-01-04', 7 * index))),
  );

  expect(scores.filter(score => score === null)).toHaveLength(10);
});

test('a resume on the day of the pause stores no interval', async () => {
  const context = await createTestContext(INITIAL_STATE);

  await pauseAndResume(context, '2027-02-01', '2027-02-01');

  expect((await context.store.readAllTables()).pauseIntervals).toEqual([]);
});

test('overlapping intervals are stored as one', async () => {
  const context = await createTestContext(INITIAL_STATE);

  await addPauseInterval(context, ['running'], {startDate: '2027-02-10', endDate: '2027-02-20'});
  await addPauseInterval(context, ['running'], {startDate: '2027-02-05', endDate: '2027-02-11'});

  expect((await context.store.readAllTables()).pauseIntervals).toMatchObject([
    {startDate: '2027-02-05', endDate: '2027-02-20'},
  ]);
});

test('a pause and resume before a scheduled break keep that break', async () => {
  const context = await createTestContext(INITIAL_STATE);
  await addPauseInterval(context, ['running'], {startDate: '2027-03-01', endDate: '2027-03-15'});

  await pauseAndResume(context, '2027-02-01', '2027-02-03');

  expect((await context.store.readAllTables()).pauseIntervals).toContainEqual(
    expect.objectContaining({startDate: '2027-03-01', endDate: '2027-03-15'}),
  );
});
