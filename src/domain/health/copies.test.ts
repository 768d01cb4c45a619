import {buildImportedActivity, GARMIN_SOURCE, STRAVA_SOURCE} from '../../../test/healthBuilders';
import {hideCopies} from './copies';

const WATCH_RUN = buildImportedActivity('2027-01-04 07:00', {id: 'watch'});
const STRAVA_RUN = buildImportedActivity('2027-01-04 07:00', {
  ...STRAVA_SOURCE,
  id: 'strava',
  durationMin: 90,
});

describe('hideCopies', () => {
  test.each([
    ['07:20', 40, true],
    ['07:21', 40, false],
    ['06:40', 40, true],
    ['06:39', 40, false],
    ['07:35', 10, true],
    ['07:36', 10, false],
  ])(
    'beside a run from 07:00 to 07:40, sets hidden of one at %s for %d min to %s',
    (time, durationMin, hidden) => {
      const activity = buildImportedActivity(`2027-01-04 ${time}`, {...STRAVA_SOURCE, durationMin});

      expect(hideCopies([activity], [WATCH_RUN])).toMatchObject([{hidden}]);
    },
  );

  test('keeps the longest of the new records', () => {
    expect(hideCopies([WATCH_RUN, STRAVA_RUN], [])).toMatchObject([
      {id: 'strava', hidden: false, duplicateOfId: null},
      {id: 'watch', hidden: true, duplicateOfId: 'strava'},
    ]);
  });

  test('keeps a stored record over a longer new one', () => {
    expect(hideCopies([STRAVA_RUN], [WATCH_RUN])).toMatchObject([{hidden: true, duplicateOfId: 'watch'}]);
  });

  test('hides a copy of a workout that the user hid', () => {
    expect(hideCopies([STRAVA_RUN], [{...WATCH_RUN, hidden: true}])).toMatchObject([{hidden: true}]);
  });

  test('keeps an overlapping workout of another type', () => {
    expect(hideCopies([{...STRAVA_RUN, type: 'walking'}], [WATCH_RUN])).toMatchObject([{hidden: false}]);
  });

  test('keeps an overlapping workout from the same source', () => {
    expect(hideCopies([buildImportedActivity('2027-01-04 07:05')], [WATCH_RUN])).toMatchObject([
      {hidden: false},
    ]);
  });

  test('keeps a workout that overlaps only a hidden copy', () => {
    const hiddenCopy = {...STRAVA_RUN, hidden: true, duplicateOfId: 'watch'};
    const secondRun = buildImportedActivity('2027-01-04 07:50');

    expect(hideCopies([secondRun], [WATCH_RUN, hiddenCopy])).toMatchObject([{hidden: false}]);
  });

  test('links a copy of an unhidden copy to the first original', () => {
    const unhiddenCopy = {...STRAVA_RUN, duplicateOfId: 'watch'};
    const garminRun = buildImportedActivity('2027-01-04 07:50', GARMIN_SOURCE);

    expect(hideCopies([garminRun], [WATCH_RUN, unhiddenCopy])).toMatchObject([{duplicateOfId: 'watch'}]);
  });

  test('matches records that start on both sides of midnight UTC', () => {
    const watchRun = buildImportedActivity('2027-01-04 18:59');
    const stravaRun = buildImportedActivity('2027-01-04 19:01', STRAVA_SOURCE);

    expect(hideCopies([stravaRun], [watchRun])).toMatchObject([{hidden: true}]);
  });
});
