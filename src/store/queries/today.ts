import type {LocalDate} from '../../domain/localDate';
import {containsDate} from '../../domain/week';
import {buildWeeklyReview, SUGGESTION_WEEK_COUNT, type WeeklyReview} from '../../domain/weeklyReview';
import type {WeekPlanInput} from '../../domain/planConstraints';
import type {AppStore} from '../AppStore';
import {getContainingWeek, getCurrentWeekSummary, listEndedWeekSummaries} from './weeks';

const PLAN_HISTORY_WEEK_COUNT = 8;

export function getWeekPlanInput(
  store: AppStore,
  today: LocalDate,
  isRecoveryWellBelowUsual: boolean,
): WeekPlanInput {
  return {
    summary: getCurrentWeekSummary(store, today),
    today,
    excludedPlanDate: store.getSettings().excludedPlanDate,
    isRecoveryWellBelowUsual,
    endedWeekSummaries: listEndedWeekSummaries(store, PLAN_HISTORY_WEEK_COUNT, today),
  };
}

/** Returns the review of last week until the user dismisses it. */
export function findWeeklyReview(store: AppStore, today: LocalDate): WeeklyReview | null {
  const {reviewDismissedOn} = store.getSettings();
  if (reviewDismissedOn !== null && containsDate(getContainingWeek(store, today), reviewDismissedOn)) {
    return null;
  }
  return buildWeeklyReview(listEndedWeekSummaries(store, SUGGESTION_WEEK_COUNT, today), today);
}

/** Until this week's first import, the ended weeks may have workouts that are not stored yet. */
export function isAwaitingImport(store: AppStore, today: LocalDate): boolean {
  const {healthConnected, lastImportAt} = store.getSettings();
  return healthConnected && (lastImportAt ?? 0) < getContainingWeek(store, today).startMs;
}
