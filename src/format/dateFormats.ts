import memoize from 'lodash/memoize';
import {addDays, getLocalDate, getLocalTime, type LocalDate} from '../domain/localDate';
import type {DateLocale} from '../services/DateLocale';

/** The examples are for `en-US`. */
export interface DateFormats {
  /** Thursday, January 14 */
  formatLongDate: (date: LocalDate) => string;
  /** Jan 14, with the year when it is not the year of `today`. */
  formatShortDate: (date: LocalDate, today: LocalDate) => string;
  /** Jan 4 – Jan 10. `endDate` is exclusive. */
  formatDateRange: (range: {startDate: LocalDate; endDate: LocalDate}, today: LocalDate) => string;
  /** 1/14 */
  formatNumericDate: (date: LocalDate) => string;
  /** Thu */
  formatShortWeekday: (date: LocalDate) => string;
  /** T */
  formatWeekdayInitial: (date: LocalDate) => string;
  /** 9:41 AM */
  formatTime: (epochMs: number) => string;
  /** Jan 14 at 9:41 AM */
  formatDateTime: (epochMs: number, today: LocalDate) => string;
}

const FORMAT_OPTIONS = {
  longDate: {weekday: 'long', month: 'long', day: 'numeric'},
  shortDate: {month: 'short', day: 'numeric'},
  shortDateWithYear: {month: 'short', day: 'numeric', year: 'numeric'},
  numericDate: {month: 'numeric', day: 'numeric'},
  shortWeekday: {weekday: 'short'},
  weekdayInitial: {weekday: 'narrow'},
  time: {hour: 'numeric', minute: '2-digit'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;

function createDateFormats({languageTag, hourCycle}: DateLocale): DateFormats {
  const getFormatter = memoize(
    (name: FormatName) =>
      new Intl.DateTimeFormat(languageTag, {
        ...FORMAT_OPTIONS[name],
        hourCycle,
        // LocalDate is Gregorian, but a region such as Thailand has another default calendar.
        calendar: 'gregory',
        // A formatter keeps the time zone in which it was created, so local values are formatted as UTC.
        timeZone: 'UTC',
      }),
  );

  function formatDate(name: FormatName, date: LocalDate): string {
    return getFormatter(name).format(new Date(`${date}T00:00Z`));
  }

  function formatShortDate(date: LocalDate, referenceDate: LocalDate): string {
    const isSameYear = date.startsWith(referenceDate.slice(0, 'YYYY'.length));
    return formatDate(isSameYear ? 'shortDate' : 'shortDateWithYear', date);
  }

  function formatTime(epochMs: number): string {
    return getFormatter('time').format(new Date(`1970-01-01T${getLocalTime(epochMs)}Z`));
  }

  return {
    formatLongDate: date => formatDate('longDate', date),
    formatShortDate,
    formatDateRange({startDate, endDate}, today) {
      const lastDate = addDays(endDate, -1);
      const lastDateText = formatShortDate(lastDate, today);
      return startDate === lastDate
        ? lastDateText
        : `${formatShortDate(startDate, lastDate)} – ${lastDateText}`;
    },
    formatNumericDate: date => formatDate('numericDate', date),
    formatShortWeekday: date => formatDate('shortWeekday', date),
    formatWeekdayInitial: date => formatDate('weekdayInitial', date),
    formatTime,
    formatDateTime: (epochMs, today) =>
      `${formatShortDate(getLocalDate(epochMs), today)} at ${formatTime(epochMs)}`,
  };
}

export const getDateFormats = memoize(createDateFormats);
