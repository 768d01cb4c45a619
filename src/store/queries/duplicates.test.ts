import {buildActivity, buildGoal} from '../../../test/builders';
import {buildImportedActivity, GARMIN_SOURCE, STRAVA_SOURCE} from '../../../test/healthBuilders';
import {createTestContext} from '../../../test/testContext';
import type {Activity} from '../../domain/activity';
import {addDays} from '../../domain/localDate';
import {DUPLICATE_MARGIN_DAY_COUNT, findDuplicatePair, listActivityCopies} from './duplicates';

async function createStore(activities: Activity[], now = '2027-01-20 12:00') {
  return (await createTestContext({now, goals: [buildGoal()], activities})).store;
}

describe('findDuplicatePair', () => {
  const healthActivity = buildImportedActivity('2027-01-10 23:15');
  const manualActivity = buildActivity('2027-01-11 00:05');

  test.each([healthActivity, manualActivity])(
    'finds a pair across a week boundary from its $source activity',
    async activity => {
      const store = await createStore([healthActivity, manualActivity]);

      expect(findDuplicatePair(store, activity)).toEqual({manualActivity, healthActivity});
    },
  );

  test('ignores a nearby pair that does not involve the activity', async () => {
    const unrelatedActivity = buildActivity('2027-01-11 07:00');
    const store = await createStore([healthActivity, manualActivity, unrelatedActivity]);

    expect(findDuplicatePair(store, unrelatedActivity)).toBeUndefined();
  });

  test('reads no further back than the margin after a 23-hour day', async () => {
    const activity = buildActivity('2027-03-15 00:05');
    const store = await createStore(
      [buildImportedActivity('2027-03-14 23:15'), activity],
      '2028-01-01 12:00',
    );
    await store.loadActivitiesSince(addDays('2027-03-15', -DUPLICATE_MARGIN_DAY_COUNT));

    expect(findDuplicatePair(store, activity)?.manualActivity).toEqual(activity);
  });
});

describe('listActivityCopies', () => {
  const watchRun = buildImportedActivity('2027-01-04 07:00');
  const copyFields = {hidden: true, duplicateOfId: watchRun.id};
  const stravaRun = buildImportedActivity('2027-01-04 07:01', {...STRAVA_SOURCE, ...copyFields});
  const garminRun = buildImportedActivity('2027-01-04 07:02', {...GARMIN_SOURCE, ...copyFields});
  const eveningRun = buildImportedActivity('2027-01-04 18:00');

  test.each([
    ['the original', watchRun, ['Strava', 'Garmin']],
    ['a copy', stravaRun, ['Apple Watch', 'Garmin']],
    ['a workout from one app', eveningRun, []],
  ])('lists the other records of %s', async (_, activity, expectedNames) => {
    const store = await createStore([watchRun, stravaRun, garminRun, eveningRun]);

    expect(listActivityCopies(store, activity).map(copy => copy.sourceName)).toEqual(expectedNames);
  });
});
