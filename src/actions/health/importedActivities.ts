import max from 'lodash/max';
import min from 'lodash/min';
import type {Activity} from '../../domain/activity';
import {acceptsActivity, selectGoalId} from '../../domain/assignment';
import {getDuplicateSearchRange} from '../../domain/health/duplicates';
import {createNewActivities} from '../../domain/health/newActivities';
import type {HealthWorkout} from '../../domain/health/workout';
import {addDays, getLocalDate, type TimeRange} from '../../domain/localDate';
import type {Week} from '../../domain/week';
import {summarizeWeek} from '../../domain/weekSummary';
import type {AppStore} from '../../store/AppStore';
import {getContainingWeek} from '../../store/queries/weeks';
import type {ActionContext} from '../ActionContext';

// Covers the duplicate search range, and the earliest workout's week for any week start day.
const LOAD_MARGIN_DAY_COUNT = 6;

/** Returns the range in which `workouts` start, or null when there are none. */
function getStartRange(workouts: HealthWorkout[]): TimeRange | null {
  const startTimes = workouts.map(workout => workout.startAt);
  const [earliestMs, latestMs] = [min(startTimes), max(startTimes)];
  return earliestMs === undefined || latestMs === undefined
    ? null
    : {startMs: earliestMs, endMs: latestMs + 1};
}

/** `newActivities` are oldest first. Each assignment counts the ones before it. */
function assignGoals({store, clock}: ActionContext, newActivities: Activity[]): Activity[] {
  const today = getLocalDate(clock.getNow());
  const assignedActivities: Activity[] = [];
  let week: Week | undefined;
  let weekActivities: Activity[] = [];

  for (const activity of newActivities) {
    if (!week || activity.startAt >= week.endMs) {
      week = getContainingWeek(store, getLocalDate(activity.startAt));
      weekActivities = store.listActivities(week);
    }
    const timelines = store.getGoalTimelines().filter(({goal}) => acceptsActivity(goal, activity));
    const summary = summarizeWeek(timelines, weekActivities, week, today);
    const assignedActivity = {...activity, goalId: selectGoalId(activity, summary)};
    weekActivities.push(assignedActivity);
    assignedActivities.push(assignedActivity);
  }
  return assignedActivities;
}

/** Loads the stored activities that `buildImportedActivities` reads. */
export async function loadRelatedActivities(store: AppStore, workouts: HealthWorkout[]): Promise<void> {
  const startRange = getStartRange(workouts);
  if (!startRange) return;
  await store.loadActivitiesSince(addDays(getLocalDate(startRange.startMs), -LOAD_MARGIN_DAY_COUNT));
}

/** Returns the activities to insert for `workouts`. A stored activity is never among them. */
export function buildImportedActivities(context: ActionContext, workouts: HealthWorkout[]): Activity[] {
  const startRange = getStartRange(workouts);
  if (!startRange) return [];
  const storedActivities = context.store.listActivities(getDuplicateSearchRange(startRange));
  return assignGoals(context, createNewActivities(workouts, storedActivities, context.clock.getNow()));
}

/** Hidden copies are not reported as added. */
export function countAddedWorkouts(activities: Activity[]): number {
  return activities.filter(activity => !activity.hidden).length;
}
