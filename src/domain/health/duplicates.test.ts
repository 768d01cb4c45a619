import {buildActivity} from '../../../test/builders';
import {buildImportedActivity} from '../../../test/healthBuilders';
import {parseLocalTime} from '../../../test/time';
import {findDuplicatePairs} from './duplicates';

const WATCH_RUN = buildImportedActivity('2027-01-04 07:00');
const MANUAL_RUN = buildActivity('2027-01-04 07:45');

describe('findDuplicatePairs', () => {
  test.each([
    ['06:49', 0],
    ['06:50', 1],
    ['07:45', 1],
    ['08:10', 1],
    ['08:11', 0],
  ])('for a workout from 07:00 to 07:40 and an entry at %s finds %d pairs', (time, expectedCount) => {
    expect(findDuplicatePairs([WATCH_RUN, buildActivity(`2027-01-04 ${time}`)])).toHaveLength(expectedCount);
  });

  test('measures from endAt of a paused workout', () => {
    const pausedRun = {...WATCH_RUN, endAt: parseLocalTime('2027-01-04 09:00')};

    expect(findDuplicatePairs([pausedRun, buildActivity('2027-01-04 09:30')])).toHaveLength(1);
  });

  test('ignores an entry of another type and goal', () => {
    expect(findDuplicatePairs([WATCH_RUN, {...MANUAL_RUN, type: 'strength', goalId: null}])).toEqual([]);
  });

  test('matches an entry of another type by its label, ignoring case', () => {
    const healthActivity = buildImportedActivity('2027-01-04 07:00', {type: 'mobility', customLabel: 'Yoga'});
    const manualActivity = buildActivity('2027-01-04 07:00', {type: 'other', customLabel: 'yoga'});

    expect(findDuplicatePairs([healthActivity, manualActivity])).toEqual([{manualActivity, healthActivity}]);
  });

  test('ignores a hidden workout', () => {
    expect(findDuplicatePairs([{...WATCH_RUN, hidden: true}, MANUAL_RUN])).toEqual([]);
  });

  test('ignores a hidden entry', () => {
    expect(findDuplicatePairs([WATCH_RUN, {...MANUAL_RUN, hidden: true}])).toEqual([]);
  });

  test('never pairs two manual entries', () => {
    expect(findDuplicatePairs([MANUAL_RUN, buildActivity('2027-01-04 07:46')])).toEqual([]);
  });
});
