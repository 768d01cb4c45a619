import sortBy from 'lodash/sortBy';
import {z} from 'zod';
import {type LocalDate, localDateSchema} from './localDate';
import {containsDate} from './week';

/** Whole local days. `endDate` is exclusive, and null while no end is set. */
export const pauseDatesSchema = z
  .object({startDate: localDateSchema, endDate: localDateSchema.nullable()})
  .refine(({startDate, endDate}) => endDate === null || endDate > startDate, {
    path: ['endDate'],
    error: 'endDate must be after startDate',
  });

export const pauseIntervalSchema = pauseDatesSchema.safeExtend({
  id: z.string().min(1),
  goalId: z.string().min(1),
});

export type PauseDates = z.infer<typeof pauseDatesSchema>;
export type PauseInterval = z.infer<typeof pauseIntervalSchema>;

export function createPauseInterval(goalId: string, {startDate, endDate}: PauseDates): PauseInterval {
  return {id: `${goalId}/${startDate}`, goalId, startDate, endDate};
}

export function isPausedOnDate(intervals: PauseDates[], date: LocalDate): boolean {
  return intervals.some(interval => containsDate(interval, date));
}

/** Returns the first date at or after `date` that is not paused, or null when the pause has no end. */
export function findFirstActiveDate(intervals: PauseDates[], date: LocalDate): LocalDate | null {
  const interval = intervals.find(candidate => containsDate(candidate, date));
  if (!interval) return date;
  return interval.endDate === null ? null : findFirstActiveDate(intervals, interval.endDate);
}

function getLaterEndDate(first: LocalDate | null, second: LocalDate | null): LocalDate | null {
  if (first === null || second === null) return null;
  return first > second ? first : second;
}

/**
 * Merges intervals that share a date, and sorts the result. Adjacent intervals stay separate, because a
 * credited session on an interval's first day counts toward the score.
 */
export function mergePauseDates(intervals: PauseDates[], today: LocalDate): PauseDates[] {
  const merged: PauseDates[] = [];
  for (const {startDate, endDate} of sortBy(intervals, 'startDate')) {
    const previous = merged.at(-1);
    // A current pause without an end can still be resumed before a scheduled one, which must then remain.
    const mayEndBeforeStart = previous?.endDate === null && previous.startDate <= today && today < startDate;
    if (previous && containsDate(previous, startDate) && !mayEndBeforeStart) {
      previous.endDate = getLaterEndDate(previous.endDate, endDate);
    } else {
      merged.push({startDate, endDate});
    }
  }
  return merged;
}

/** Sets the end of each interval that contains `today` to `resumeDate`, and drops it if no day remains. */
export function endCurrentPause(
  intervals: PauseDates[],
  today: LocalDate,
  resumeDate: LocalDate,
): PauseDates[] {
  return intervals
    .map(interval => (containsDate(interval, today) ? {...interval, endDate: resumeDate} : interval))
    .filter(interval => interval.endDate !== interval.startDate);
}
