import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import utc from 'dayjs/plugin/utc';
import weekday from 'dayjs/plugin/weekday';
import {z} from 'zod';

dayjs.extend(isoWeek);
dayjs.extend(utc);
dayjs.extend(weekday);

export const MS_PER_MINUTE = 60_000;
export const MS_PER_UTC_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;

/** A Gregorian `YYYY-MM-DD` date in the device's time zone. String order is date order. */
export type LocalDate = string;

export const localDateSchema = z.iso.date();

/** Epoch milliseconds with a four-digit year in every time zone. */
export const instantSchema = z
  .int()
  .min(0)
  .max(Date.UTC(9999, 0, 1));

/** Epoch milliseconds; `endMs` is exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export function getLocalDate(epochMs: number): LocalDate {
  // Called once per activity, where dayjs is too slow on Hermes.
  const date = new Date(epochMs);
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${date.getFullYear()}-${month}-${day}`;
}

export function getDayStartMs(date: LocalDate): number {
  // Called twice per week, where dayjs is too slow on Hermes.
  const utcDate = new Date(date);
  return new Date(utcDate.getUTCFullYear(), utcDate.getUTCMonth(), utcDate.getUTCDate()).getTime();
}

/** Returns the instant of the local `HH:mm` time on `date`. */
export function combineDateAndTime(date: LocalDate, time: string): number {
  return dayjs(`${date}T${time}`).valueOf();
}

/** Returns the local time of day as `HH:mm`. */
export function getLocalTime(epochMs: number): string {
  return dayjs(epochMs).format('HH:mm');
}

// Calendar arithmetic runs in UTC, where no day is shortened or repeated by daylight saving time.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_UTC_DAY).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

export function getDayOfMonth(date: LocalDate): number {
  return dayjs.utc(date).date();
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: LocalDate): number {
  return dayjs.utc(date).isoWeekday();
}

/** Returns the latest date at or before `date` whose ISO weekday is `weekStartDay`. */
export function getWeekStart(date: LocalDate, weekStartDay: number): LocalDate {
  // weekday() returns 0 for Sunday, which equals ISO weekday 7 modulo DAYS_PER_WEEK.
  const elapsedDayCount = (dayjs.utc(date).weekday() - weekStartDay + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -elapsedDayCount);
}
