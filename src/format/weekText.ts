import type {LocalDate} from '../domain/localDate';
import {containsDate, type Week} from '../domain/week';
import type {DateFormats} from './dateFormats';

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** Each value is an ISO weekday. */
export const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((label, index) => ({label, value: index + 1}));

export function formatWeekday(isoWeekday: number): string {
  return WEEKDAY_NAMES[isoWeekday - 1] ?? '';
}

export function formatWeekTitle(week: Week, today: LocalDate, dateFormats: DateFormats): string {
  return containsDate(week, today) ? 'This week' : dateFormats.formatDateRange(week, today);
}
