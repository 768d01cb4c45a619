import type {GoalTargets} from '../domain/goal';
import type {LocalDate} from '../domain/localDate';
import {findFirstActiveDate, type PauseDates} from '../domain/pauseInterval';
import {containsDate, type Week} from '../domain/week';
import type {GoalProgress} from '../domain/weekSummary';
import type {DateFormats} from './dateFormats';
import {formatCount} from './numberText';

export function formatMinuteRange(minMinutes: number, maxMinutes: number): string {
  return minMinutes === maxMinutes ? `${minMinutes} min` : `${minMinutes}–${maxMinutes} min`;
}

export function formatTargets({minMinutes, idealMinutes, perWeek}: GoalTargets): string {
  return `${formatMinuteRange(minMinutes, idealMinutes)}, ${perWeek} a week`;
}

export function formatSessionFraction({creditedSessionCount, targets}: GoalProgress): string {
  return `${creditedSessionCount}/${targets.perWeek}`;
}

/** VoiceOver reads "2/3" as a fraction or a date. */
export function formatSpokenSessionCount({creditedSessionCount, targets}: GoalProgress): string {
  return `${creditedSessionCount} of ${formatCount(targets.perWeek, 'session')}`;
}

/** Returns null when `today` is not paused. */
export function formatPauseStatus(
  intervals: PauseDates[],
  today: LocalDate,
  dateFormats: DateFormats,
): string | null {
  const resumeDate = findFirstActiveDate(intervals, today);
  if (resumeDate === today) return null;
  return resumeDate === null
    ? 'Paused until you resume'
    : `Resumes ${dateFormats.formatLongDate(resumeDate)}`;
}

/** Returns undefined unless a pause starts after `today` and within `week`. */
export function formatUpcomingPause(
  intervals: PauseDates[],
  week: Week,
  today: LocalDate,
  dateFormats: DateFormats,
): string | undefined {
  const interval = intervals.find(({startDate}) => startDate > today && containsDate(week, startDate));
  return interval && `Your break starts on ${dateFormats.formatLongDate(interval.startDate)}.`;
}
