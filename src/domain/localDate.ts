import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';
import utc from 'dayjs/plugin/utc';
import weekday from 'dayjs/plugin/weekday';
import {z} from 'zod';

dayjs.extend(isoWeek);
dayjs.extend(utc);
dayjs.extend(weekday);

export const MS_PER_MINUTE = 60_000;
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
  return dayjs(date).valueOf();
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
function formatUtcDate(day: dayjs.Dayjs): LocalDate {
  return day.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(dayjs.utc(date).add(dayCount, 'day'));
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
  const day = dayjs.utc(date);
  // weekday() counts from Sunday = 0, and a negative argument selects a day of the previous week.
  const startWeekday = weekStartDay <= day.weekday() ? weekStartDay : weekStartDay - DAYS_PER_WEEK;
  return formatUtcDate(day.weekday(startWeekday));
}
