import type {Activity} from '../../domain/activity';
import {type ActivityKind, parseActivityKind} from '../../domain/activityType';
import {acceptsActivity} from '../../domain/assignment';
import {getPrimaryKind, type Goal} from '../../domain/goal';
import type {LocalDate} from '../../domain/localDate';
import {calculateWeekScore} from '../../domain/score';
import type {Week} from '../../domain/week';
import {findGoalProgress, type GoalProgress} from '../../domain/weekSummary';
import type {AppStore} from '../AppStore';
import {requireGoalTimeline} from './records';
import {getCurrentWeekSummary, listRecentWeekSummaries} from './weeks';

const GOAL_CHART_WEEK_COUNT = 8;

export interface GoalWeek {
  week: Week;
  progress: GoalProgress;
}

/** Returns this week's progress of the active and paused goals, oldest goal first. */
export function listCurrentGoalProgress(store: AppStore, today: LocalDate): GoalProgress[] {
  return getCurrentWeekSummary(store, today).goalProgress.filter(({goal}) => goal.deletedAt === null);
}

/** Returns the goal's recent weeks, ending with the current one. */
export function listRecentGoalWeeks(store: AppStore, goalId: string, today: LocalDate): GoalWeek[] {
  return listRecentWeekSummaries(store, GOAL_CHART_WEEK_COUNT, today).flatMap(summary => {
    const progress = findGoalProgress(summary, goalId);
    return progress ? [{week: summary.week, progress}] : [];
  });
}

/** Returns the entry of `activityTypes` that the goal's recent sessions used last, or else the first entry. */
export function getLatestGoalKind(store: AppStore, goal: Goal, today: LocalDate): ActivityKind {
  const latestEntry = listRecentGoalWeeks(store, goal.id, today)
    .flatMap(({progress}) => progress.sessions)
    .flatMap(
      ({activity}) =>
        goal.activityTypes.find(entry => acceptsActivity({activityTypes: [entry]}, activity)) ?? [],
    )
    .at(-1);
  return latestEntry ? parseActivityKind(latestEntry) : getPrimaryKind(goal);
}

/** Returns this week's visible, Unassigned activities that the goal accepts. */
export function listAssignableActivities(store: AppStore, goalId: string, today: LocalDate): Activity[] {
  const {goal} = requireGoalTimeline(store, goalId);
  return getCurrentWeekSummary(store, today).activities.filter(
    activity => activity.goalId === null && acceptsActivity(goal, activity),
  );
}

/**
 * Returns this week's score after a mid-week resume of `goalIds`, or null when resuming would not lower it.
 * A week without a score is lowered by any score below 100.
 */
export function findLoweredResumeScore(store: AppStore, goalIds: string[], today: LocalDate): number | null {
  const {week, goalProgress, weekScore} = getCurrentWeekSummary(store, today);
  const countedGoals = goalProgress.filter(
    progress => progress.isEligible || goalIds.includes(progress.goal.id),
  );
  const resumedScore = calculateWeekScore(countedGoals.map(progress => progress.goalScore));
  const isLowered = resumedScore !== null && resumedScore < (weekScore ?? 100);
  return isLowered && today !== week.startDate ? resumedScore : null;
}
