import type {Activity} from '../../domain/activity';
import {getOriginalId} from '../../domain/health/copies';
import {
  type DuplicatePair,
  findDuplicatePairs,
  getDuplicateSearchRange,
} from '../../domain/health/duplicates';
import type {AppStore} from '../AppStore';

/**
 * The number of days that must be loaded before an activity's date. The search covers 24 hours, which reach
 * into a second date after a day that daylight saving time shortens.
 */
export const DUPLICATE_MARGIN_DAY_COUNT = 2;

function listNearbyActivities(store: AppStore, {startAt}: Activity): Activity[] {
  return store.listActivities(getDuplicateSearchRange({startMs: startAt, endMs: startAt}));
}

/** Returns the first possible duplicate that involves `activity`. */
export function findDuplicatePair(store: AppStore, activity: Activity): DuplicatePair | undefined {
  const candidates = listNearbyActivities(store, activity).filter(({source}) => source !== activity.source);
  return findDuplicatePairs([activity, ...candidates])[0];
}

/** Returns the other apps' records of the same workout, hidden or not, oldest first. */
export function listActivityCopies(store: AppStore, activity: Activity): Activity[] {
  return listNearbyActivities(store, activity).filter(
    candidate => candidate.id !== activity.id && getOriginalId(candidate) === getOriginalId(activity),
  );
}
