import type {Activity} from '../../domain/activity';
import {getOriginalId} from '../../domain/health/copies';
import {
  type DuplicatePair,
  findDuplicatePairs,
  getDuplicateSearchRange,
} from '../../domain/health/duplicates';
import type {Week} from '../../domain/week';
import type {AppStore} from '../AppStore';

/**
 * The number of days that must be loaded before the week or the activity's date. The search covers 24 hours,
 * which reach into a second date after a day that daylight saving time shortens.
 */
export const DUPLICATE_MARGIN_DAY_COUNT = 2;

/** Returns the possible duplicates of which at least one activity starts in `week`. */
export function listWeekDuplicatePairs(store: AppStore, week: Week): DuplicatePair[] {
  const pairs = findDuplicatePairs(store.listActivities(getDuplicateSearchRange(week)));
  return pairs.filter(({manualActivity, healthActivity}) =>
    [manualActivity, healthActivity].some(({startAt}) => startAt >= week.startMs && startAt < week.endMs),
  );
}

/** Returns the other apps' records of the same workout, hidden or not, oldest first. */
export function listActivityCopies(store: AppStore, activity: Activity): Activity[] {
  return store
    .listActivities(getDuplicateSearchRange({startMs: activity.startAt, endMs: activity.startAt}))
    .filter(
      candidate => candidate.id !== activity.id && getOriginalId(candidate) === getOriginalId(activity),
    );
}
