import {buildActivity, buildActivityInput, buildGoal} from '../../test/builders';
import {buildImportedActivity} from '../../test/healthBuilders';
import {createTestContext, loadWeekSummary} from '../../test/testContext';
import {deleteActivity, editActivity, logActivity, reassignActivity} from './activities';

const RUN = buildActivity('2027-01-04 07:00', {durationMin: 30});
const WALKING_GOAL = buildGoal({
  name: 'Walking',
  activityTypes: ['walking'],
  minMinutes: 10,
  idealMinutes: 30,
});
const INITIAL_STATE = {now: '2027-01-04 12:00', goals: [buildGoal(), WALKING_GOAL], activities: [RUN]};

describe('logActivity', () => {
  test.each(['2027-02-17 12:00', '2028-02-17 12:00'])(
    "at %s, assigns by the counts of the activity's own week",
    async now => {
      const context = await createTestContext({
        now,
        goals: ['Ballet', 'Salsa'].map(name => buildGoal({name, activityTypes: ['dance']})),
        activities: [
          buildActivity('2027-02-08 19:00', {type: 'dance', goalId: 'ballet'}),
          buildActivity('2027-02-10 19:00', {type: 'dance', goalId: 'ballet'}),
          buildActivity('2027-02-15 19:00', {type: 'dance', goalId: 'salsa'}),
        ],
      });

      await logActivity(
        context,
        'new',
        buildActivityInput('2027-02-13 19:00', {type: 'dance', goalId: undefined}),
      );

      expect(context.store.getActivity('new')?.goalId).toBe('salsa');
    },
  );

  test("keeps the user's choice of Unassigned", async () => {
    const context = await createTestContext(INITIAL_STATE);

    await logActivity(context, 'new', buildActivityInput('2027-01-04 11:00', {goalId: null}));

    expect(context.store.getActivity('new')?.goalId).toBeNull();
  });

  test('stores one activity when it is called twice with the same activityId', async () => {
    const context = await createTestContext({...INITIAL_STATE, activities: []});
    const input = buildActivityInput('2027-01-04 11:00');

    await Promise.all([logActivity(context, 'new', input), logActivity(context, 'new', input)]);

    expect((await context.store.readAllTables()).activities).toHaveLength(1);
  });

  test.each([
    [buildActivityInput('2027-01-04 12:06'), 'ActivityInput has invalid fields: startAt'],
    [buildActivityInput('2027-01-04 11:00', {goalId: 'missing'}), 'goalId missing is unknown or deleted'],
  ])('rejects invalid input (%#)', async (input, expectedMessage) => {
    await expect(logActivity(await createTestContext(INITIAL_STATE), 'new', input)).rejects.toThrow(
      expectedMessage,
    );
  });
});

test("reassignActivity ignores the type, and uses the new goal's targets", async () => {
  const context = await createTestContext(INITIAL_STATE);

  await reassignActivity(context, RUN.id, 'walking');

  expect((await loadWeekSummary(context, '2027-01-04')).goalProgress).toMatchObject([
    {creditSum: 0},
    {creditSum: 1},
  ]);
});

describe('an imported activity', () => {
  const workout = buildImportedActivity('2027-01-04 07:00');

  test('cannot be edited', async () => {
    const context = await createTestContext({...INITIAL_STATE, activities: [workout]});

    await expect(editActivity(context, workout.id, buildActivityInput('2027-01-04 08:00'))).rejects.toThrow(
      'has source health',
    );
  });

  test('cannot be deleted', async () => {
    const context = await createTestContext({...INITIAL_STATE, activities: [workout]});

    await expect(deleteActivity(context, workout.id)).rejects.toThrow('has source health');
  });
});
