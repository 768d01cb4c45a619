import {buildActivity, buildGoal} from '../../../test/builders';
import {buildImportedActivity} from '../../../test/healthBuilders';
import {createTestContext, launchStore, loadWeekScore} from '../../../test/testContext';
import {findDuplicatePairs} from '../../domain/health/duplicates';
import {createWeek} from '../../domain/week';
import {dismissDuplicateFlag} from './dismissDuplicateFlag';

const INITIAL_STATE = {
  now: '2027-01-04 12:00',
  goals: [buildGoal()],
  activities: [
    buildImportedActivity('2027-01-04 07:00', {id: 'first'}),
    buildActivity('2027-01-04 07:45', {id: 'manual'}),
    buildImportedActivity('2027-01-04 07:50', {id: 'second'}),
  ],
};

describe('dismissDuplicateFlag', () => {
  test('removes only the flag of the given pair, also after a relaunch', async () => {
    const context = await createTestContext(INITIAL_STATE);

    await dismissDuplicateFlag(context, 'manual', 'first');

    const {store} = await launchStore(context);
    expect(findDuplicatePairs(store.getWeekActivities(createWeek('2027-01-04')))).toMatchObject([
      {healthActivity: {id: 'second'}},
    ]);
  });

  test('keeps both activities in the score', async () => {
    const context = await createTestContext(INITIAL_STATE);

    await dismissDuplicateFlag(context, 'manual', 'first');

    expect(await loadWeekScore(context, '2027-01-04')).toBe(100);
  });

  test('rejects swapped ids', async () => {
    const context = await createTestContext(INITIAL_STATE);

    await expect(dismissDuplicateFlag(context, 'first', 'manual')).rejects.toThrow(
      'activityId first has source health',
    );
  });
});
