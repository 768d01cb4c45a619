import {isActiveAllWeek} from '../../domain/goalTimeline';
import type {LocalDate} from '../../domain/localDate';
import {addWeeks, listWeeks, type Week} from '../../domain/week';
import type {AppStore} from '../AppStore';
import {listExistingTimelines} from './records';
import {getContainingWeek, getWeekSummary} from './weeks';

const MIN_INACTIVE_WEEK_COUNT = 2;

// Inactive weeks that ended earlier than this are not offered.
const SEARCH_WEEK_COUNT = 2;

const LOAD_STEP_WEEK_COUNT = 52;

/** Consecutive inactive weeks that can be marked as a pause of `goalIds`. `endDate` is exclusive. */
export interface BreakOffer {
  goalIds: string[];
  startDate: LocalDate;
  endDate: LocalDate;
  weekCount: number;
}

interface BreakOfferSearch {
  offer?: BreakOffer;
  /** Set when the inactive weeks reach beyond the loaded range. Load since this date and search again. */
  requiredSinceDate?: LocalDate;
}

/** An inactive week has no credited session, although a goal that still exists was active on all seven days. */
function isWeekInactive(store: AppStore, week: Week, today: LocalDate): boolean {
  const {goalProgress} = getWeekSummary(store, week, today);
  return (
    goalProgress.every(progress => progress.creditedSessionCount === 0) &&
    goalProgress.some(progress => progress.goal.deletedAt === null && isActiveAllWeek(progress, week))
  );
}

/** Finds the latest inactive weeks, unless the user has answered an offer for any of them. */
export function searchBreakOffer(store: AppStore, today: LocalDate): BreakOfferSearch {
  const {breakOfferEndDate} = store.getSettings();
  const currentWeek = getContainingWeek(store, today);

  for (const lastWeek of listWeeks(addWeeks(currentWeek, -1), SEARCH_WEEK_COUNT).reverse()) {
    let weekCount = 0;
    let week = lastWeek;
    while (isWeekInactive(store, week, today)) {
      if (breakOfferEndDate !== null && week.startDate < breakOfferEndDate) return {};
      weekCount += 1;
      week = addWeeks(week, -1);
      if (!store.hasActivitiesLoadedSince(week.startDate)) {
        return {requiredSinceDate: addWeeks(week, -LOAD_STEP_WEEK_COUNT).startDate};
      }
    }
    if (weekCount >= MIN_INACTIVE_WEEK_COUNT) {
      const timelines = listExistingTimelines(store).filter(({goal}) => goal.createdAt < lastWeek.endMs);
      const goalIds = timelines.map(({goal}) => goal.id);
      return {offer: {goalIds, startDate: week.endDate, endDate: lastWeek.endDate, weekCount}};
    }
  }
  return {};
}
