import partition from 'lodash/partition';
import type {Activity} from '../activity';
import {normalizeLabel} from '../activityType';
import {MS_PER_MINUTE, type TimeRange} from '../localDate';

/** Activities whose starts are further apart never describe one workout. This bounds every search. */
export const MAX_START_DISTANCE_MS = 24 * 60 * MS_PER_MINUTE;

const MAX_MS_BEFORE_WORKOUT = 10 * MS_PER_MINUTE;

// The log form defaults to the current time, so an entry made after a workout starts after its end.
const MAX_MS_AFTER_WORKOUT = 30 * MS_PER_MINUTE;

/** A manual and an imported activity that are flagged as a possible duplicate. */
export interface DuplicatePair {
  manualActivity: Activity;
  healthActivity: Activity;
}

export function getActivityEndAt({startAt, endAt, durationMin}: Activity): number {
  return endAt ?? startAt + durationMin * MS_PER_MINUTE;
}

/** Returns the range that holds every copy and possible duplicate of the activities in `timeRange`. */
export function getDuplicateSearchRange(timeRange: TimeRange): TimeRange {
  return {startMs: timeRange.startMs - MAX_START_DISTANCE_MS, endMs: timeRange.endMs + MAX_START_DISTANCE_MS};
}

export function isWithinStartDistance(first: Activity, second: Activity): boolean {
  return Math.abs(first.startAt - second.startAt) < MAX_START_DISTANCE_MS;
}

function hasSameKind(first: Activity, second: Activity): boolean {
  return (
    first.type === second.type ||
    // For a goal with several types, one-tap logging has to guess one.
    (first.goalId !== null && first.goalId === second.goalId) ||
    normalizeLabel(first.customLabel ?? first.type) === normalizeLabel(second.customLabel ?? second.type)
  );
}

function isPossibleDuplicate(manualActivity: Activity, healthActivity: Activity): boolean {
  return (
    manualActivity.startAt >= healthActivity.startAt - MAX_MS_BEFORE_WORKOUT &&
    manualActivity.startAt <= getActivityEndAt(healthActivity) + MAX_MS_AFTER_WORKOUT &&
    isWithinStartDistance(manualActivity, healthActivity) &&
    hasSameKind(manualActivity, healthActivity) &&
    !manualActivity.distinctActivityIds.includes(healthActivity.id)
  );
}

/** Pairs are derived on read, so they do not depend on which activity was stored first. */
export function findDuplicatePairs(activities: Activity[]): DuplicatePair[] {
  const [manualActivities, healthActivities] = partition(
    activities.filter(activity => !activity.hidden),
    activity => activity.source === 'manual',
  );
  return manualActivities.flatMap(manualActivity =>
    healthActivities
      .filter(healthActivity => isPossibleDuplicate(manualActivity, healthActivity))
      .map(healthActivity => ({manualActivity, healthActivity})),
  );
}
