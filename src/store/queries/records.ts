import type {Activity} from '../../domain/activity';
import type {GoalTimeline} from '../../domain/goalTimeline';
import type {AppStore} from '../AppStore';

/** Returns the active and paused goals, oldest first. */
export function listExistingTimelines(store: AppStore): GoalTimeline[] {
  return store.getGoalTimelines().filter(({goal}) => goal.deletedAt === null);
}

export function requireGoalTimeline(store: AppStore, goalId: string): GoalTimeline {
  const timeline = listExistingTimelines(store).find(({goal}) => goal.id === goalId);
  if (!timeline) throw new Error(`goalId ${goalId} is unknown or deleted`);
  return timeline;
}

export function requireActivity(store: AppStore, activityId: string): Activity {
  const activity = store.getActivity(activityId);
  if (!activity) throw new Error(`activityId ${activityId} is unknown or not loaded`);
  return activity;
}

export function requireManualActivity(store: AppStore, activityId: string): Activity {
  const activity = requireActivity(store, activityId);
  if (activity.source !== 'manual') throw new Error(`activityId ${activityId} has source ${activity.source}`);
  return activity;
}

/** Returns the `activityTypes` entries of the active and paused goals. */
export function listGoalActivityTypes(store: AppStore): string[] {
  return listExistingTimelines(store).flatMap(({goal}) => goal.activityTypes);
}
