import dayjs from 'dayjs';
import type {Activity} from '../src/domain/activity';
import {addDays, type LocalDate, MS_PER_MINUTE} from '../src/domain/localDate';
import {buildActivity} from './builders';
import {parseLocalTime} from './time';

/** A result record of `getAnchoredWorkouts`. `duration` is in seconds. */
export interface RawWorkout {
  id: string;
  activityName: string;
  start: string;
  end: string;
  duration: number;
  sourceId?: string;
  sourceName?: string;
}

export interface RawSample<Value = number> {
  value: Value;
  startDate: string;
  endDate: string;
}

const WATCH_SOURCE = {sourceId: 'com.apple.health.watch', sourceName: 'Apple Watch'};
export const STRAVA_SOURCE = {sourceId: 'com.strava.stravaride', sourceName: 'Strava'};
export const GARMIN_SOURCE = {sourceId: 'com.garmin.connect.mobile', sourceName: 'Garmin'};

/** Formats a local time or epoch milliseconds as the library does: `2027-01-04T07:00:00.000-0500`. */
export function formatHealthKitDate(time: string | number): string {
  return dayjs(time).format('YYYY-MM-DDTHH:mm:ss.SSSZZ');
}

/** A 40-minute run from the watch at `localTime`. `end` follows `duration`, unless it is overridden. */
export function buildRawWorkout(localTime: string, overrides: Partial<RawWorkout> = {}): RawWorkout {
  const {activityName = 'Running', duration = 2400, sourceName = WATCH_SOURCE.sourceName} = overrides;
  return {
    id: `${sourceName} ${activityName} ${localTime}`,
    activityName,
    start: formatHealthKitDate(localTime),
    end: formatHealthKitDate(parseLocalTime(localTime) + duration * 1000),
    duration,
    ...WATCH_SOURCE,
    ...overrides,
  };
}

function buildRawSample<Value>(value: Value, startTime: string, endTime = startTime): RawSample<Value> {
  return {value, startDate: formatHealthKitDate(startTime), endDate: formatHealthKitDate(endTime)};
}

/** The record's `value` is in seconds. */
export function buildRawHrvSample(localTime: string, hrvMs: number): RawSample {
  return buildRawSample(hrvMs / 1000, localTime);
}

export function buildRawRestingHrSample(localTime: string, beatsPerMinute: number): RawSample {
  return buildRawSample(beatsPerMinute, localTime);
}

export function buildRawSleepSample(startTime: string, endTime: string, value = 'ASLEEP'): RawSample<string> {
  return buildRawSample(value, startTime, endTime);
}

/** Builds one sample at 06:00 for each of `values`, on consecutive dates that end with `lastDate`. */
export function buildDailySamples<Sample>(
  buildSample: (localTime: string, value: number) => Sample,
  lastDate: LocalDate,
  values: number[],
): Sample[] {
  return values.map((value, index) =>
    buildSample(`${addDays(lastDate, index + 1 - values.length)} 06:00`, value),
  );
}

/** A stored activity from the watch, with the other defaults of `buildActivity`. */
export function buildImportedActivity(localTime: string, overrides: Partial<Activity> = {}): Activity {
  const activity = buildActivity(localTime, overrides);
  const externalId = `${overrides.sourceName ?? WATCH_SOURCE.sourceName} ${activity.id}`;
  return {
    ...activity,
    id: `health-${externalId}`,
    source: 'health',
    externalId,
    endAt: activity.startAt + activity.durationMin * MS_PER_MINUTE,
    ...WATCH_SOURCE,
    ...overrides,
  };
}
