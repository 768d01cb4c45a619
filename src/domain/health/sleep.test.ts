import {parseLocalTime} from '../../../test/time';
import {calculateLastNightSleepMin} from './sleep';

/** Times are `DD HH:mm` in March 2027. */
function calculateSleepMin(intervals: [string, string][], now = '08 20:00') {
  const sleepIntervals = intervals.map(([start, end]) => ({
    startMs: parseLocalTime(`2027-03-${start}`),
    endMs: parseLocalTime(`2027-03-${end}`),
  }));
  return calculateLastNightSleepMin(sleepIntervals, parseLocalTime(`2027-03-${now}`));
}

describe('calculateLastNightSleepMin', () => {
  test('counts overlapping intervals once', () => {
    expect(
      calculateSleepMin([
        ['08 01:00', '08 06:00'],
        ['07 23:00', '08 05:00'],
        ['08 02:00', '08 03:00'],
      ]),
    ).toBe(420);
  });

  test('excludes time awake during the night', () => {
    expect(
      calculateSleepMin([
        ['07 23:00', '08 01:00'],
        ['08 01:20', '08 02:00'],
        ['08 05:00', '08 07:00'],
      ]),
    ).toBe(280);
  });

  test('includes the stages of a sleep that lasts until the afternoon', () => {
    expect(
      calculateSleepMin([
        ['08 05:00', '08 10:00'],
        ['08 10:00', '08 13:00'],
      ]),
    ).toBe(480);
  });

  test.each([
    ['the night before', '06 23:00', '07 06:00'],
    ["yesterday's nap", '07 17:00', '07 18:30'],
    ["today's nap", '08 14:00', '08 15:00'],
  ])('excludes %s', (_, start, end) => {
    expect(calculateSleepMin([[start, end]])).toBeNull();
  });

  test('counts elapsed time in the night when daylight saving time starts', () => {
    expect(calculateSleepMin([['13 23:00', '14 06:00']], '14 08:00')).toBe(360);
  });
});
