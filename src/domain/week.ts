import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getDayStartMs,
  getWeekStart,
  type LocalDate,
  type TimeRange,
} from './localDate';

/** Seven calendar days, identified by `startDate`. `endDate` is exclusive. */
export interface Week extends TimeRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export function createWeek(startDate: LocalDate): Week {
  const endDate = addDays(startDate, DAYS_PER_WEEK);
  return {startDate, endDate, startMs: getDayStartMs(startDate), endMs: getDayStartMs(endDate)};
}

export function getWeek(date: LocalDate, weekStartDay: number): Week {
  return createWeek(getWeekStart(date, weekStartDay));
}

export function addWeeks(week: Week, weekCount: number): Week {
  return createWeek(addDays(week.startDate, weekCount * DAYS_PER_WEEK));
}

/** Returns the `weekCount` weeks that end with `lastWeek`, oldest first. */
export function listWeeks(lastWeek: Week, weekCount: number): Week[] {
  return Array.from({length: weekCount}, (_, index) => addWeeks(lastWeek, index + 1 - weekCount));
}

export function listWeekDates(week: Week): LocalDate[] {
  return Array.from({length: DAYS_PER_WEEK}, (_, index) => addDays(week.startDate, index));
}

/** Counts the days from `today` to the end of `week`, including `today`. */
export function countRemainingDays(week: Week, today: LocalDate): number {
  return countDaysBetween(today, week.endDate);
}

/** `range` is a week or a pause. A null `endDate` is unbounded. */
export function containsDate(
  range: {startDate: LocalDate; endDate: LocalDate | null},
  date: LocalDate,
): boolean {
  return range.startDate <= date && (range.endDate === null || date < range.endDate);
}
