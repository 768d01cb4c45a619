import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import {
  addDays,
  combineDateAndTime,
  getDayStartMs,
  getLocalDate,
  MS_PER_MINUTE,
  type TimeRange,
} from '../localDate';

const NIGHT_START_TIME = '21:00';
const NIGHT_END_TIME = '09:00';

/** A longer time awake ends a sleep period. */
const MAX_AWAKE_MS = 60 * MS_PER_MINUTE;

interface SleepPeriod extends TimeRange {
  /** The length of the union of the period's intervals. */
  asleepMs: number;
}

function groupSleepPeriods(sleepIntervals: TimeRange[]): SleepPeriod[] {
  const periods: SleepPeriod[] = [];
  for (const {startMs, endMs} of sortBy(sleepIntervals, 'startMs')) {
    const period = periods.at(-1);
    if (!period || startMs - period.endMs > MAX_AWAKE_MS) {
      periods.push({startMs, endMs, asleepMs: endMs - startMs});
    } else if (endMs > period.endMs) {
      period.asleepMs += endMs - Math.max(startMs, period.endMs);
      period.endMs = endMs;
    }
  }
  return periods;
}

/** Returns the range in which the intervals that `calculateLastNightSleepMin` needs start. */
export function getSleepQueryRange(now: number): TimeRange {
  return {startMs: getDayStartMs(addDays(getLocalDate(now), -1)), endMs: now};
}

/**
 * Sums the sleep periods that overlap the night before today's date. Each counts whole, so sleep until noon is
 * included and an afternoon nap is not. Returns null when there is none.
 */
export function calculateLastNightSleepMin(sleepIntervals: TimeRange[], now: number): number | null {
  const today = getLocalDate(now);
  const nightStartMs = combineDateAndTime(addDays(today, -1), NIGHT_START_TIME);
  const nightEndMs = combineDateAndTime(today, NIGHT_END_TIME);
  const periods = groupSleepPeriods(sleepIntervals).filter(
    ({startMs, endMs}) => startMs < nightEndMs && endMs > nightStartMs,
  );
  const sleepMin = Math.round(sumBy(periods, period => period.asleepMs) / MS_PER_MINUTE);
  return sleepMin > 0 ? sleepMin : null;
}
