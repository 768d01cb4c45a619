import fc from 'fast-check';
import {parseLocalTime, setTimeZone} from '../../test/time';
import {getIsoWeekday, getLocalDate, getWeekStart} from './localDate';
import {addWeeks, countRemainingDays, getWeek, listWeeks} from './week';

const TIME_ZONES = [
  'UTC',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Honolulu',
  'Pacific/Kiritimati',
];

test.each([
  [1, '2026-12-28'],
  [2, '2026-12-29'],
  [5, '2027-01-01'],
  [6, '2026-12-26'],
  [7, '2026-12-27'],
])('with weekStartDay %i, 1 January 2027 is in week %s', (weekStartDay, expectedStart) => {
  expect(getWeekStart('2027-01-01', weekStartDay)).toBe(expectedStart);
});

test.each([
  ['2027-03-08 00:00', 7],
  ['2027-03-13 23:59', 2],
  ['2027-03-14 00:00', 1],
])('at %s, in a week with a daylight saving change, remainingDayCount is %i', (localTime, expectedCount) => {
  const today = getLocalDate(parseLocalTime(localTime));

  expect(countRemainingDays(getWeek(today, 1), today)).toBe(expectedCount);
});

test.each([
  ['America/New_York', '2027-03-14', 167],
  ['America/New_York', '2027-11-07', 169],
  ['Australia/Lord_Howe', '2027-10-03', 167.5],
  ['Asia/Kolkata', '2027-03-14', 168],
])('in %s the week of %s lasts %d hours', (timeZone, date, expectedHours) => {
  setTimeZone(timeZone);
  const {startMs, endMs} = getWeek(date, 1);

  expect((endMs - startMs) / 3_600_000).toBe(expectedHours);
});

test('a week starts at 01:00 when daylight saving time skips its midnight', () => {
  setTimeZone('America/Santiago');

  expect(new Date(getWeek('2027-09-05', 7).startMs).toISOString()).toBe('2027-09-05T04:00:00.000Z');
});

describe.each(TIME_ZONES)('in %s', timeZone => {
  const weekStartDayArbitrary = fc.integer({min: 1, max: 7});
  const instantArbitrary = fc.noBias(fc.integer({min: Date.UTC(2020, 0, 1), max: Date.UTC(2040, 0, 1)}));

  beforeEach(() => setTimeZone(timeZone));

  test('each instant is in exactly one week', () => {
    fc.assert(
      fc.property(instantArbitrary, weekStartDayArbitrary, (randomInstant, weekStartDay) => {
        const {startMs, endMs} = getWeek(getLocalDate(randomInstant), weekStartDay);
        for (const instant of [randomInstant, startMs, endMs - 1, endMs]) {
          const week = getWeek(getLocalDate(instant), weekStartDay);
          const adjacentWeeks = listWeeks(addWeeks(week, 1), 3);

          expect(adjacentWeeks.filter(other => other.startMs <= instant && instant < other.endMs)).toEqual([
            week,
          ]);
        }
      }),
    );
  });

  test('each week starts on weekStartDay', () => {
    fc.assert(
      fc.property(instantArbitrary, weekStartDayArbitrary, (instant, weekStartDay) => {
        expect(getIsoWeekday(getWeekStart(getLocalDate(instant), weekStartDay))).toBe(weekStartDay);
      }),
    );
  });
});
