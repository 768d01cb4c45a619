import range from 'lodash/range';
import {addDays, getIsoWeekday, getLocalDate} from '../src/domain/localDate';
import type {HealthRecords} from '../test/fakes/fakeHealthKit';
import {
  buildDailySamples,
  buildRawHrvSample,
  buildRawRestingHrSample,
  buildRawSleepSample,
  buildRawWorkout,
  type RawWorkout,
  STRAVA_SOURCE,
} from '../test/healthBuilders';

/** The workouts depend only on the date, so a reload on a later day imports no duplicates. */
function buildDayWorkouts(date: string): RawWorkout[] {
  switch (getIsoWeekday(date)) {
    case 1:
      return [
        buildRawWorkout(`${date} 07:05`),
        buildRawWorkout(`${date} 07:06`, {...STRAVA_SOURCE, duration: 2280}),
      ];
    case 2:
      return [buildRawWorkout(`${date} 12:30`, {activityName: 'Walking', duration: 1500})];
    case 7:
      return [buildRawWorkout(`${date} 09:00`, {activityName: 'Yoga', duration: 1320})];
    default:
      return [];
  }
}

/** Generated records: 20 weeks of workouts, and readings that end with a low HRV. */
export function buildSampleHealthRecords(now: number): HealthRecords {
  const today = getLocalDate(now);
  const yesterday = addDays(today, -1);
  const baselineDays = range(28);
  return {
    workouts: range(140).flatMap(dayCount => buildDayWorkouts(addDays(today, -dayCount))),
    hrvSamples: buildDailySamples(buildRawHrvSample, today, [
      ...baselineDays.map(day => (day % 2 ? 47 : 73)),
      48,
    ]),
    restingHeartRateSamples: buildDailySamples(
      buildRawRestingHrSample,
      today,
      baselineDays.map(day => 54 + (day % 3)),
    ),
    sleepSamples: [buildRawSleepSample(`${yesterday} 23:10`, `${today} 06:25`)],
  };
}
