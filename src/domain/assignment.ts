import sortBy from 'lodash/sortBy';
import type {Activity} from './activity';
import {type ActivityKind, normalizeLabel} from './activityType';
import type {Goal} from './goal';
import {existsInWeek, getGoalStatus} from './goalTimeline';
import {getLocalDate} from './localDate';
import {countRemainingSessions, type WeekSummary} from './weekSummary';

function matchesLabel(goal: Pick<Goal, 'activityTypes'>, {customLabel}: ActivityKind): boolean {
  return customLabel !== null && goal.activityTypes.map(normalizeLabel).includes(normalizeLabel(customLabel));
}

export function acceptsActivity(goal: Pick<Goal, 'activityTypes'>, activity: ActivityKind): boolean {
  return goal.activityTypes.includes(activity.type) || matchesLabel(goal, activity);
}

/** Selects the goal for a new activity. `summary` describes the activity's week, without that activity. */
export function selectGoalId(
  activity: Pick<Activity, 'type' | 'customLabel' | 'startAt' | 'durationMin'>,
  summary: WeekSummary,
): string | null {
  const date = getLocalDate(activity.startAt);
  const matches = summary.goalProgress.filter(
    progress =>
      getGoalStatus(progress, date) === 'active' &&
      existsInWeek(progress.goal, summary.week) &&
      acceptsActivity(progress.goal, activity),
  );
  // Keys are in priority order, and false sorts before true.
  const [selected] = sortBy(matches, [
    progress => activity.type === 'other' && !matchesLabel(progress.goal, activity),
    progress => progress.creditedSessionCount,
    progress => activity.durationMin < progress.targets.minMinutes,
    progress => countRemainingSessions(progress) === 0,
    progress => progress.goal.createdAt,
  ]);
  return selected?.goal.id ?? null;
}
