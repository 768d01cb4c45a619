import dropRightWhile from 'lodash/dropRightWhile';
import type {Activity} from '../../domain/activity';
import {type Assignment, findAssignment} from '../../domain/activityResult';
import {addDays, type LocalDate} from '../../domain/localDate';
import {addWeeks, listWeeks, type Week} from '../../domain/week';
import type {WeekSummary} from '../../domain/weekSummary';
import type {AppStore} from '../AppStore';
import {DUPLICATE_MARGIN_DAY_COUNT} from './duplicates';
import {getWeekSummary} from './weeks';

const MIN_PAGE_WEEK_COUNT = 8;

// Each page rebuilds the list, so pages grow with it to keep the total work linear.
const PAGE_GROWTH_RATIO = 1 / 6;

/** An undefined field matches every activity. A null `goalId` matches Unassigned. */
export interface HistoryFilter {
  goalId?: string | null;
  source?: Activity['source'];
  hidden: boolean;
}

export const NO_FILTER: HistoryFilter = {hidden: false};

export interface WeekHeaderItem {
  kind: 'weekHeader';
  key: string;
  week: Week;
  weekScore: number | null;
}

export interface ActivityItem {
  kind: 'activity';
  key: string;
  activity: Activity;
  assignment: Assignment | null;
  isFirstInWeek: boolean;
  isLastInWeek: boolean;
}

/** Consecutive weeks without a matching activity, from `startDate` to the end of `week`. */
export interface EmptyWeeksItem {
  kind: 'emptyWeeks';
  key: string;
  week: Week;
  startDate: LocalDate;
  weekCount: number;
  /** Undefined when the weeks' scores differ, which only happens with a filter. */
  weekScore: number | null | undefined;
}

export type HistoryItem = WeekHeaderItem | ActivityItem | EmptyWeeksItem;

// Lets a new page or a commit rebuild only the weeks that it changed.
const weekItemCache = new WeakMap<WeekSummary, {filter: HistoryFilter; items: HistoryItem[]}>();

export function isFilterActive({goalId, source, hidden}: HistoryFilter): boolean {
  return goalId !== undefined || source !== undefined || hidden;
}

function matchesFilter(activity: Activity, {goalId, source, hidden}: HistoryFilter): boolean {
  return (
    activity.hidden === hidden &&
    (goalId === undefined || activity.goalId === goalId) &&
    (source === undefined || activity.source === source)
  );
}

/** Returns a header and the matching activities, newest first, or nothing when no activity matches. */
function listWeekItems(store: AppStore, summary: WeekSummary, filter: HistoryFilter): HistoryItem[] {
  const cached = weekItemCache.get(summary);
  if (cached?.filter === filter) return cached.items;

  const {week, weekScore} = summary;
  const activities = store.getWeekActivities(week).filter(activity => matchesFilter(activity, filter));
  const items: HistoryItem[] = activities.reverse().map((activity, index) => ({
    kind: 'activity',
    key: activity.id,
    activity,
    assignment: findAssignment(activity, summary),
    isFirstInWeek: index === 0,
    isLastInWeek: index === activities.length - 1,
  }));
  if (items.length > 0) items.unshift({kind: 'weekHeader', key: week.startDate, week, weekScore});
  weekItemCache.set(summary, {filter, items});
  return items;
}

function appendEmptyWeek(items: HistoryItem[], {week, weekScore}: WeekSummary, filter: HistoryFilter): void {
  const previous = items.at(-1);
  // Without a filter, the current week stands alone, and paused weeks are kept apart from weeks that scored 0.
  const canExtend =
    isFilterActive(filter) ||
    (items.length > 1 && previous?.kind === 'emptyWeeks' && previous.weekScore === weekScore);
  if (previous?.kind === 'emptyWeeks' && canExtend) {
    previous.startDate = week.startDate;
    previous.weekCount += 1;
    if (previous.weekScore !== weekScore) previous.weekScore = undefined;
  } else {
    items.push({
      kind: 'emptyWeeks',
      key: `empty ${week.startDate}`,
      week,
      startDate: week.startDate,
      weekCount: 1,
      weekScore,
    });
  }
}

/** `weeks` are consecutive and newest first. */
export function listHistoryItems(
  store: AppStore,
  weeks: Week[],
  filter: HistoryFilter,
  today: LocalDate,
): HistoryItem[] {
  const items: HistoryItem[] = [];
  for (const week of weeks) {
    const summary = getWeekSummary(store, week, today);
    const weekItems = listWeekItems(store, summary, filter);
    if (weekItems.length > 0) items.push(...weekItems);
    else appendEmptyWeek(items, summary, filter);
  }
  // The list ends with the oldest match, or without a filter, with the oldest week that has a score.
  return dropRightWhile(
    items,
    item => item.kind === 'emptyWeeks' && (isFilterActive(filter) || item.weekScore === null),
  );
}

export function hasHistoryBefore(store: AppStore, week: Week): boolean {
  const firstGoalCreatedAt = store.getGoalTimelines()[0]?.goal.createdAt ?? Infinity;
  return Math.min(store.getEarliestStartAt(), firstGoalCreatedAt) < week.startMs;
}

/** Newest first. Launch has loaded these weeks. */
export function listFirstPageWeeks(currentWeek: Week): Week[] {
  return listWeeks(currentWeek, MIN_PAGE_WEEK_COUNT).reverse();
}

/** Loads and returns the weeks that follow `oldestListedWeek`, newest first. */
export async function loadNextPage(
  store: AppStore,
  oldestListedWeek: Week,
  listedWeekCount: number,
): Promise<Week[]> {
  const weekCount = Math.max(MIN_PAGE_WEEK_COUNT, Math.round(listedWeekCount * PAGE_GROWTH_RATIO));
  const {startDate} = addWeeks(oldestListedWeek, -weekCount);
  await store.loadActivitiesSince(addDays(startDate, -DUPLICATE_MARGIN_DAY_COUNT));
  return listWeeks(addWeeks(oldestListedWeek, -1), weekCount).reverse();
}
