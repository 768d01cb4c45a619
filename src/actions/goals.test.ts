import fc from 'fast-check';
import {buildActivity, buildActivityInput, buildGoal, buildStrengthGoal} from '../../test/builders';
import {createTestContext, launchStore, loadWeekScore} from '../../test/testContext';
import {parseLocalTime} from '../../test/time';
import {addDays} from '../domain/localDate';
import {logActivity, reassignActivity} from './activities';
import {createGoal, deleteGoal, editGoal} from './goals';

const RUNS_IN_WEEK_OF_11_JANUARY = ['11', '13', '15'].map(day => buildActivity(`2027-01-${day} 07:00`));

describe('createGoal', () => {
  test('stores one goal when it is called twice with the same goalId', async () => {
    const context = await createTestContext({now: '2027-01-04 08:00'});

    await Promise.all([createGoal(context, 'id', buildGoal()), createGoal(context, 'id', buildGoal())]);

    expect((await context.store.readAllTables()).goals).toHaveLength(1);
  });

  test('rejects idealMinutes below minMinutes', async () => {
    const context = await createTestContext({now: '2027-01-04 08:00'});

    await expect(createGoal(context, 'id', buildGoal({idealMinutes: 19}))).rejects.toThrow(
      'idealMinutes must be at least minMinutes',
    );
  });
});

describe('editGoal', () => {
  test('keeps the score of an ended week that was never displayed', async () => {
    const context = await createTestContext({
      now: '2027-01-20 12:00',
      goals: [buildGoal()],
      activities: RUNS_IN_WEEK_OF_11_JANUARY,
    });

    await editGoal(context, 'running', {perWeek: 4});

    expect(await loadWeekScore(await launchStore(context), '2027-01-11')).toBe(100);
  });

  test('applies the new targets to the current week', async () => {
    const context = await createTestContext({
      now: '2027-01-16 12:00',
      goals: [buildGoal()],
      activities: RUNS_IN_WEEK_OF_11_JANUARY,
    });

    await editGoal(context, 'running', {perWeek: 4});

    expect(await loadWeekScore(context, '2027-01-11')).toBe(75);
  });

  test('keeps the first snapshot when the targets change twice in one week', async () => {
    const context = await createTestContext({
      now: '2027-01-20 12:00',
      goals: [buildGoal()],
      activities: RUNS_IN_WEEK_OF_11_JANUARY,
    });

    await editGoal(context, 'running', {perWeek: 4});
    await editGoal(context, 'running', {perWeek: 5});

    expect(await loadWeekScore(context, '2027-01-11')).toBe(100);
  });

  test('writes no snapshot when only the name changes', async () => {
    const context = await createTestContext({now: '2027-01-20 12:00', goals: [buildGoal()]});

    await editGoal(context, 'running', {name: 'Jogging'});

    expect((await context.store.readAllTables()).goalWeekSnapshots).toEqual([]);
  });

  test('scores a late entry against the targets of its own week', async () => {
    const context = await createTestContext({
      now: '2027-02-16 12:00',
      goals: [buildGoal()],
      activities: [buildActivity('2027-02-08 07:00'), buildActivity('2027-02-10 07:00')],
    });
    await editGoal(context, 'running', {minMinutes: 45, idealMinutes: 60});
    expect(await loadWeekScore(context, '2027-02-08')).toBe(67);

    context.clock.setNow(parseLocalTime('2027-02-17 12:00'));
    await logActivity(context, 'late', buildActivityInput('2027-02-13 07:00'));

    expect(await loadWeekScore(context, '2027-02-08')).toBe(100);
  });

  test('never changes the score of an ended week', async () => {
    const edit = fc.record({
      dayGap: fc.nat(12),
      minMinutes: fc.integer({min: 1, max: 40}),
      idealMinutes: fc.integer({min: 40, max: 90}),
      perWeek: fc.integer({min: 1, max: 14}),
    });
    const activities = Array.from({length: 40}, (_, index) =>
      buildActivity(`${addDays('2027-01-04', index * 2)} 07:00`, {durationMin: 15 + index}),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(edit, {minLength: 1, maxLength: 6}), async edits => {
        const context = await createTestContext({now: '2027-01-11 12:00', goals: [buildGoal()], activities});
        let today = '2027-01-11';
        for (const {dayGap, ...targets} of edits) {
          today = addDays(today, dayGap);
          context.clock.setNow(parseLocalTime(`${today} 12:00`));
          const endedWeekDates = Array.from({length: 12}, (_, index) => addDays(today, -7 * (index + 1)));
          const loadScores = () => Promise.all(endedWeekDates.map(date => loadWeekScore(context, date)));
          const expectedScores = await loadScores();

          await editGoal(context, 'running', targets);

          expect(await loadScores()).toEqual(expectedScores);
        }
      }),
      {numRuns: 40},
    );
  });
});

describe('deleteGoal', () => {
  const run = buildActivity('2027-05-03 07:00');
  const initialState = {
    now: '2027-05-12 12:00',
    goals: [buildGoal(), buildStrengthGoal()],
    activities: [
      run,
      ...['04', '06', '10'].map(day => buildActivity(`2027-05-${day} 07:00`, {type: 'strength'})),
    ],
  };

  test('keeps the scores of earlier weeks', async () => {
    const context = await createTestContext(initialState);

    await deleteGoal(context, 'running');

    expect(await loadWeekScore(context, '2027-05-03')).toBe(67);
  });

  test('excludes the goal from the week of the deletion', async () => {
    const context = await createTestContext(initialState);

    await deleteGoal(context, 'running');

    expect(await loadWeekScore(context, '2027-05-10')).toBe(50);
  });

  test('unassigns activities outside the range that launch loads', async () => {
    const context = await createTestContext({...initialState, now: '2028-05-12 12:00'});

    await deleteGoal(context, 'running');

    const {activities} = await context.store.readAllTables();
    expect(activities[0]).toEqual({...run, goalId: null, formerGoalId: 'running'});
  });

  test('stops counting an activity toward the deleted goal after reassignment', async () => {
    const context = await createTestContext(initialState);
    await deleteGoal(context, 'running');

    await reassignActivity(context, run.id, 'strength');

    expect(await loadWeekScore(context, '2027-05-03')).toBe(50);
  });
});
