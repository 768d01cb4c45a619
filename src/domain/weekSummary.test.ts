import fc from 'fast-check';
import {
  buildActivity,
  buildGoal,
  buildStrengthGoal,
  buildTimeline,
  buildWeekSummary,
} from '../../test/builders';
import {parseLocalTime} from '../../test/time';
import {addDays} from './localDate';

function buildRuns(durations: number[]) {
  return durations.map((durationMin, index) =>
    buildActivity(`${addDays('2027-01-04', index)} 07:00`, {durationMin}),
  );
}

describe('weekScore', () => {
  test.each([[[20, 25, 30]], [[30, 25, 20]], [[25, 30, 20]]])('rounds the tie of %j up to 78', durations => {
    expect(buildWeekSummary('2027-01-10', [buildTimeline()], buildRuns(durations)).weekScore).toBe(78);
  });

  test.each([
    [3, 70],
    [4, 93],
    [5, 100],
  ])('%i minimum sessions at 3 a week score %i, with an uncapped count', (sessionCount, weekScore) => {
    const runs = buildRuns(Array(sessionCount).fill(20));

    expect(buildWeekSummary('2027-01-10', [buildTimeline()], runs)).toMatchObject({
      weekScore,
      goalProgress: [{creditedSessionCount: sessionCount}],
    });
  });

  test('counts every session of one day', () => {
    const runs = ['07:00', '12:00', '18:00'].map(time => buildActivity(`2027-01-04 ${time}`));

    expect(buildWeekSummary('2027-01-04', [buildTimeline()], runs).weekScore).toBe(100);
  });

  test("does not move one goal's surplus to another goal", () => {
    const timelines = [buildTimeline(), buildTimeline(buildStrengthGoal())];

    expect(buildWeekSummary('2027-01-10', timelines, buildRuns(Array(6).fill(40))).weekScore).toBe(50);
  });

  test('ignores hidden activities', () => {
    const hiddenRun = buildActivity('2027-01-04 07:00', {hidden: true});

    expect(buildWeekSummary('2027-01-04', [buildTimeline()], [hiddenRun]).weekScore).toBe(0);
  });
});

describe('a goal created on Saturday', () => {
  const timelines = [buildTimeline(buildGoal({createdAt: parseLocalTime('2027-01-09 06:00')}))];

  test('is not prorated in its first week', () => {
    const run = buildActivity('2027-01-09 07:00', {durationMin: 30});

    expect(buildWeekSummary('2027-01-09', timelines, [run]).weekScore).toBe(28);
  });

  test('is excluded from the week before', () => {
    expect(buildWeekSummary('2027-01-03', timelines).weekScore).toBeNull();
  });
});

describe('a pause that starts on Monday', () => {
  const timelines = [buildTimeline(buildGoal(), [{startDate: '2027-02-01', endDate: '2027-02-04'}])];

  test.each([
    ['2027-02-03', null],
    ['2027-02-04', 0],
  ])('on %s gives the score %j', (today, expectedScore) => {
    expect(buildWeekSummary(today, timelines).weekScore).toBe(expectedScore);
  });

  test.each([
    ['2027-02-01 07:00', 40, 33],
    ['2027-02-01 07:00', 10, null],
    ['2027-02-02 07:00', 40, null],
  ])('with a session at %s of %i minutes gives the score %j', (localTime, durationMin, expectedScore) => {
    const run = buildActivity(localTime, {durationMin});

    expect(buildWeekSummary('2027-02-03', timelines, [run]).weekScore).toBe(expectedScore);
  });
});

describe('for any goals and activities', () => {
  const dateArbitrary = fc.nat(6).map(dayCount => addDays('2027-01-04', dayCount));
  const goalArbitrary = fc.record({
    minMinutes: fc.integer({min: 1, max: 60}),
    idealMinutes: fc.integer({min: 60, max: 480}),
    perWeek: fc.integer({min: 1, max: 14}),
  });
  const timelinesArbitrary = fc
    .array(goalArbitrary, {minLength: 1, maxLength: 4})
    .map(goals => goals.map((targets, index) => buildTimeline(buildGoal({...targets, id: String(index)}))));
  const activityArbitrary = fc
    .tuple(dateArbitrary, fc.integer({min: 1, max: 720}), fc.nat(3))
    .map(([date, durationMin, goalIndex]) =>
      buildActivity(`${date} 07:00`, {durationMin, goalId: String(goalIndex)}),
    );
  const activitiesArbitrary = fc.array(activityArbitrary, {maxLength: 40, size: 'max'});

  test('weekScore is within 0–100', () => {
    fc.assert(
      fc.property(timelinesArbitrary, activitiesArbitrary, (timelines, activities) => {
        const {weekScore} = buildWeekSummary('2027-01-10', timelines, activities);

        expect(weekScore).toBeGreaterThanOrEqual(0);
        expect(weekScore).toBeLessThanOrEqual(100);
      }),
    );
  });

  test('adding an activity never lowers weekScore', () => {
    fc.assert(
      fc.property(
        timelinesArbitrary,
        activitiesArbitrary,
        activityArbitrary,
        (timelines, activities, added) => {
          const before = buildWeekSummary('2027-01-10', timelines, activities);
          const after = buildWeekSummary('2027-01-10', timelines, [...activities, added]);

          expect(after.weekScore).toBeGreaterThanOrEqual(Number(before.weekScore));
        },
      ),
    );
  });
});
