import type {RecoverySamples} from '../../domain/health/recovery';
import type {ImportContext} from './ImportContext';
import {buildImportedActivities, countAddedWorkouts, loadRelatedActivities} from './importedActivities';
import {readRecentWorkouts} from './recentWorkouts';
import {hasRecoverySample} from './recoverySamples';

export interface ImportCounts {
  /** New workouts. Copies from several apps count once. */
  addedCount: number;
  /** Invalid records. */
  skippedCount: number;
}

export interface ImportResult extends ImportCounts {
  healthConnected: boolean;
}

/**
 * Commits the new workouts together with `lastImportAt`. Resolves with null when cancelled. Awaits
 * `recoverySamples` only when Health returns no workout, so a slow recovery query delays none.
 */
export async function runRoutineImport(
  context: ImportContext,
  recoverySamples: Promise<RecoverySamples>,
): Promise<ImportResult | null> {
  const {store, clock, healthSource, isCancelled} = context;
  const startedAt = clock.getNow();
  const {workouts, skippedCount} = await readRecentWorkouts(context);
  // A query without permission returns an empty result, so only a record proves access.
  const healthConnected =
    workouts.length + skippedCount > 0 ||
    (await healthSource.hasWorkoutBefore(startedAt)) ||
    hasRecoverySample(await recoverySamples);

  await loadRelatedActivities(store, workouts);
  let result: ImportResult | null = null;
  await store.commitChanges(() => {
    if (isCancelled()) return {};
    const activities = buildImportedActivities(context, workouts);
    const addedCount = countAddedWorkouts(activities);
    result = {addedCount, skippedCount, healthConnected};
    // Without access `lastImportAt` stays, so that the first import with access covers the time in between.
    const lastImport = healthConnected
      ? {lastImportAt: startedAt, lastImportAddedCount: addedCount, lastImportSkippedCount: skippedCount}
      : {};
    return {put: {activities, settings: [{...store.getSettings(), ...lastImport, healthConnected}]}};
  });
  return result;
}
