import type {Activity} from '../../domain/activity';
import type {GoalTimeline} from '../../domain/goalTimeline';
import type {LocalDate} from '../../domain/localDate';
import {getWeek, listWeeks, type Week} from '../../domain/week';
import {summarizeWeek, type WeekSummary} from '../../domain/weekSummary';
import type {AppStore} from '../AppStore';

// Keyed by the array from getWeekActivities, so an entry is dropped when one of the week's activities changes.
const summaryCache = new WeakMap<
  Activity[],
  {timelines: GoalTimeline[]; today: LocalDate; summary: WeekSummary}
>();

/** Returns the week that contains `date`, for the stored `weekStartDay`. */
export function getContainingWeek(store: AppStore, date: LocalDate): Week {
  return getWeek(date, store.getSettings().weekStartDay);
}

/** Returns the same object until the week's activities, the goals or `today` change. */
export function getWeekSummary(store: AppStore, week: Week, today: LocalDate): WeekSummary {
  const activities = store.getWeekActivities(week);
  const timelines = store.getGoalTimelines();
  const cached = summaryCache.get(activities);
  if (cached?.timelines === timelines && cached.today === today) return cached.summary;

  const summary = summarizeWeek(timelines, activities, week, today);
  summaryCache.set(activities, {timelines, today, summary});
  return summary;
}

export function getCurrentWeekSummary(store: AppStore, today: LocalDate): WeekSummary {
  return getWeekSummary(store, getContainingWeek(store, today), today);
}

/** Returns the summaries of the `weekCount` weeks that end with the current week, oldest first. */
export function listRecentWeekSummaries(store: AppStore, weekCount: number, today: LocalDate): WeekSummary[] {
  return listWeeks(getContainingWeek(store, today), weekCount).map(week =>
    getWeekSummary(store, week, today),
  );
}

/** Returns the summaries of the `weekCount` weeks before the current week, oldest first. */
export function listEndedWeekSummaries(store: AppStore, weekCount: number, today: LocalDate): WeekSummary[] {
  return listRecentWeekSummaries(store, weekCount + 1, today).slice(0, -1);
}
