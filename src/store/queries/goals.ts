import type {Activity} from '../../domain/activity';
import {acceptsActivity} from '../../domain/assignment';
import type {LocalDate} from '../../domain/localDate';
import {listWeeks, type Week} from '../../domain/week';
import {findGoalProgress, type GoalProgress} from '../../domain/weekSummary';
import type {AppStore} from '../AppStore';
import {requireGoalTimeline} from './records';
import {getContainingWeek, getCurrentWeekSummary, getWeekSummary} from './weeks';

export const GOAL_CHART_WEEK_COUNT = 8;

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
  return listWeeks(getContainingWeek(store, today), GOAL_CHART_WEEK_COUNT).flatMap(week => {
    const progress = findGoalProgress(getWeekSummary(store, week, today), goalId);
    return progress ? [{week, progress}] : [];
  });
}

/** Returns this week's visible, Unassigned activities that the goal accepts. */
export function listAssignableActivities(store: AppStore, goalId: string, today: LocalDate): Activity[] {
  const {goal} = requireGoalTimeline(store, goalId);
  return getCurrentWeekSummary(store, today).activities.filter(
    activity => activity.goalId === null && acceptsActivity(goal, activity),
  );
}

/** Includes hidden activities. Requires `loadAllActivities`. */
export function listGoalActivities(store: AppStore, goalId: string): Activity[] {
  return store.listAllActivities().filter(activity => activity.goalId === goalId);
}
