import dayjs from 'dayjs';

export const DEFAULT_TIME_ZONE = 'America/New_York';

/** Sets the time zone until the end of the current test. */
export function setTimeZone(timeZone: string): void {
  // Jest gives each test file a copy of `process`, and only the original resets V8's time zone cache.
  process.getBuiltinModule('node:process').env.TZ = timeZone;
}

/** Converts `YYYY-MM-DD HH:mm` in the current time zone to epoch milliseconds. */
export function parseLocalTime(localTime: string): number {
  return dayjs(localTime).valueOf();
}
