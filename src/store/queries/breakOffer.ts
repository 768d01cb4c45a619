import {isActiveAllWeek} from '../../domain/goalTimeline';
import type {LocalDate} from '../../domain/localDate';
import {addWeeks, listWeeks, type Week} from '../../domain/week';
import type {AppStore} from '../AppStore';
import {listExistingTimelines} from './records';
import {getContainingWeek, getWeekSummary} from './weeks';

const MIN_INACTIVE_WEEK_COUNT = 2;

// Inactive weeks that ended earlier than this are not offered.
const SEARCH_WEEK_COUNT = 4;

/** Consecutive inactive weeks that can be marked as a pause of `goalIds`. `endDate` is exclusive. */
export interface BreakOffer {
  goalIds: string[];
  startDate: LocalDate;
  endDate: LocalDate;
  weekCount: number;
}

/** An inactive week has no credited session, although a goal that still exists was active on all seven days. */
async function isWeekInactive(store: AppStore, week: Week, today: LocalDate): Promise<boolean> {
  await store.loadActivitiesSince(week.startDate);
  const {goalProgress} = getWeekSummary(store, week, today);
  return (
    goalProgress.every(progress => progress.creditedSessionCount === 0) &&
    goalProgress.some(progress => progress.goal.deletedAt === null && isActiveAllWeek(progress, week))
  );
}

/** Finds the latest inactive weeks, unless the user has answered an offer for any of them. */
export async function findBreakOffer(store: AppStore, today: LocalDate): Promise<BreakOffer | null> {
  const {breakOfferEndDate} = store.getSettings();
  const endedWeeks = listWeeks(addWeeks(getContainingWeek(store, today), -1), SEARCH_WEEK_COUNT);

  for (const lastWeek of endedWeeks.reverse()) {
    let weekCount = 0;
    let week = lastWeek;
    while (await isWeekInactive(store, week, today)) {
      if (breakOfferEndDate !== null && week.startDate < breakOfferEndDate) return null;
      weekCount += 1;
      week = addWeeks(week, -1);
    }
    if (weekCount >= MIN_INACTIVE_WEEK_COUNT) {
      const timelines = listExistingTimelines(store).filter(({goal}) => goal.createdAt < lastWeek.endMs);
      const goalIds = timelines.map(({goal}) => goal.id);
      return {goalIds, startDate: week.endDate, endDate: lastWeek.endDate, weekCount};
    }
  }
  return null;
}
