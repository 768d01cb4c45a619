import {buildActivity, buildGoal} from '../../../test/builders';
import {buildImportedActivity, GARMIN_SOURCE, STRAVA_SOURCE} from '../../../test/healthBuilders';
import {createTestContext} from '../../../test/testContext';
import type {Activity} from '../../domain/activity';
import {addDays} from '../../domain/localDate';
import {createWeek} from '../../domain/week';
import {DUPLICATE_MARGIN_DAY_COUNT, listActivityCopies, listWeekDuplicatePairs} from './duplicates';

async function createStore(activities: Activity[], now = '2027-01-20 12:00') {
  return (await createTestContext({now, goals: [buildGoal()], activities})).store;
}

describe('listWeekDuplicatePairs', () => {
  test.each(['2027-01-04', '2027-01-11'])(
    'lists a pair across the boundary in the week of %s',
    async startDate => {
      const healthActivity = buildImportedActivity('2027-01-10 23:15');
      const manualActivity = buildActivity('2027-01-11 00:05');
      const store = await createStore([healthActivity, manualActivity]);

      expect(listWeekDuplicatePairs(store, createWeek(startDate))).toEqual([
        {manualActivity, healthActivity},
      ]);
    },
  );

  test('omits a pair on the day before the week', async () => {
    const store = await createStore([
      buildImportedActivity('2027-01-10 22:00'),
      buildActivity('2027-01-10 22:00'),
    ]);

    expect(listWeekDuplicatePairs(store, createWeek('2027-01-11'))).toEqual([]);
  });

  test('reads no further back than the margin after a 23-hour day', async () => {
    const activities = [buildImportedActivity('2027-03-14 23:15'), buildActivity('2027-03-15 00:05')];
    const store = await createStore(activities, '2028-01-01 12:00');
    await store.loadActivitiesSince(addDays('2027-03-15', -DUPLICATE_MARGIN_DAY_COUNT));

    expect(listWeekDuplicatePairs(store, createWeek('2027-03-15'))).toHaveLength(1);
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
