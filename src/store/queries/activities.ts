import type {Activity} from '../../domain/activity';
import {type ActivityResult, buildActivityResult} from '../../domain/activityResult';
import {getPrimaryKind} from '../../domain/goal';
import {getGoalStatus} from '../../domain/goalTimeline';
import {getLocalDate, type LocalDate} from '../../domain/localDate';
import type {AppStore} from '../AppStore';
import {getContainingWeek, getWeekSummary} from './weeks';

/** Requires the activity's whole week to be loaded. */
export function getActivityResult(store: AppStore, activity: Activity, today: LocalDate): ActivityResult {
  const week = getContainingWeek(store, getLocalDate(activity.startAt));
  return buildActivityResult(activity, getWeekSummary(store, week, today));
}

type LogDefaults = Pick<Activity, 'type' | 'customLabel' | 'durationMin'>;

/** The last manual entry's values, or else those of the first active goal, or else a 30-minute walk. */
export async function readLogDefaults(store: AppStore, today: LocalDate): Promise<LogDefaults> {
  const activity = await store.readLastManualActivity();
  if (activity) {
    return {type: activity.type, customLabel: activity.customLabel, durationMin: activity.durationMin};
  }

  const goal = store.getGoalTimelines().find(timeline => getGoalStatus(timeline, today) === 'active')?.goal;
  if (goal) return {...getPrimaryKind(goal), durationMin: goal.idealMinutes};

  return {type: 'walking', customLabel: null, durationMin: 30};
}
