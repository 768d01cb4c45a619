import type {WeekState, WeekStatus} from '../domain/weekStatus';
import {formatCount} from './numberText';

export const WEEK_STATE_TITLES: Record<WeekState, string> = {
  noGoals: 'Your week',
  allPaused: 'On a break',
  allMet: 'Week complete',
  doneToday: 'Done for today',
  restDay: 'Rest day',
  onTrack: 'On track',
  partlyPlanned: 'Every session counts',
};

export function formatWeekProgress({
  state,
  completedSessionCount,
  targetSessionCount,
  remainingDayCount,
}: WeekStatus): string {
  if (state === 'noGoals') return 'Your score appears once you have a goal.';
  if (targetSessionCount === 0) return 'A fully paused week has no score.';
  const progress = `${completedSessionCount} of ${formatCount(targetSessionCount, 'session')} done`;
  if (state === 'allMet' || state === 'allPaused') return `${progress}.`;
  return `${progress}, with ${formatCount(remainingDayCount, 'day')} to go.`;
}
