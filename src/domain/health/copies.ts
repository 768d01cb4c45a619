import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type {Activity} from '../activity';
import {getActivityEndAt, isWithinStartDistance, MAX_START_DISTANCE_MS} from './duplicates';

function getElapsedMs(activity: Activity): number {
  return getActivityEndAt(activity) - activity.startAt;
}

/** Two apps recorded one workout when the types match and the overlap is at least half the shorter one. */
function isSameWorkout(first: Activity, second: Activity): boolean {
  if (first.type !== second.type || first.sourceId === second.sourceId) return false;
  const overlapMs =
    Math.min(getActivityEndAt(first), getActivityEndAt(second)) - Math.max(first.startAt, second.startAt);
  const shorterMs = Math.min(getElapsedMs(first), getElapsedMs(second));
  return overlapMs >= shorterMs / 2 && isWithinStartDistance(first, second);
}

/** Copies of one workout are in the same bucket or in adjacent ones. */
function getBucketIndex({startAt}: Activity): number {
  return Math.floor(startAt / MAX_START_DISTANCE_MS);
}

/** Returns the id of the record that the import kept visible. It is equal for all copies of one workout. */
export function getOriginalId({id, duplicateOfId}: Activity): string {
  return duplicateOfId ?? id;
}

/**
 * Returns `newActivities` with each copy of another record hidden. A stored record is the original, even when
 * the user hid it; among new records the longest is. Both lists hold imported activities only.
 */
export function hideCopies(newActivities: Activity[], storedActivities: Activity[]): Activity[] {
  // A hidden copy can span two separate workouts of another app, and must not hide the second one.
  const storedOriginals = storedActivities.filter(
    ({hidden, duplicateOfId}) => !hidden || duplicateOfId === null,
  );
  const originalsByBucket: Partial<Record<number, Activity[]>> = groupBy(storedOriginals, getBucketIndex);
  const result: Activity[] = [];

  for (const activity of sortBy(newActivities, [({durationMin}) => -durationMin, 'startAt', 'id'])) {
    const bucketIndex = getBucketIndex(activity);
    const original = [bucketIndex - 1, bucketIndex, bucketIndex + 1]
      .flatMap(index => originalsByBucket[index] ?? [])
      .find(candidate => isSameWorkout(candidate, activity));
    if (original) {
      result.push({...activity, hidden: true, duplicateOfId: getOriginalId(original)});
    } else {
      result.push(activity);
      (originalsByBucket[bucketIndex] ??= []).push(activity);
    }
  }
  return result;
}
