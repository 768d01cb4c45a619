import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type {Activity} from '../activity';
import {hideCopies} from './copies';
import {createImportedActivity, type HealthWorkout} from './workout';

/** Identifies a workout that Health returns under a new UUID, as after an app syncs its history again. */
function getContentKey({sourceId, type, startAt, endAt}: Activity): string {
  return [sourceId, type, startAt, endAt].join();
}

/**
 * Returns an Unassigned activity for each workout that is not stored yet, oldest first. `storedActivities` must
 * cover the duplicate search range of `workouts`, which suffices because a HealthKit record never changes.
 */
export function createNewActivities(
  workouts: HealthWorkout[],
  storedActivities: Activity[],
  now: number,
): Activity[] {
  const importedActivities = storedActivities.filter(activity => activity.source === 'health');
  const storedExternalIds = new Set(importedActivities.map(activity => activity.externalId));
  const storedContentKeys = new Set(importedActivities.map(getContentKey));
  const activities = workouts
    .filter(workout => !storedExternalIds.has(workout.externalId))
    .map(workout => createImportedActivity(workout, now))
    .filter(activity => !storedContentKeys.has(getContentKey(activity)));
  const uniqueActivities = uniqBy(uniqBy(activities, 'id'), getContentKey);
  return sortBy(hideCopies(uniqueActivities, importedActivities), ['startAt', 'id']);
}
