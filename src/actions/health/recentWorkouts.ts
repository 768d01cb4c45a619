import findLast from 'lodash/findLast';
import {addDays, getDayStartMs, getLocalDate} from '../../domain/localDate';
import type {WorkoutBatch} from '../../services/HealthSource';
import type {AppStore} from '../../store/AppStore';
import type {HealthContext} from './ImportContext';

/** A workout can reach Health days after its start, so each import overlaps the previous one. */
const OVERLAP_DAY_COUNT = 28;

function subtractOverlap(epochMs: number): number {
  return getDayStartMs(addDays(getLocalDate(epochMs), -OVERLAP_DAY_COUNT));
}

/** Returns the start of the latest imported activity before `beforeMs`, and loads history only that far. */
async function findLatestImportedStartAt(store: AppStore, beforeMs: number): Promise<number | null> {
  const earliestStartAt = store.getEarliestStartAt();
  let endMs = beforeMs;
  while (endMs > earliestStartAt) {
    const startMs = subtractOverlap(endMs);
    await store.loadActivitiesSince(getLocalDate(startMs));
    const activity = findLast(store.listActivities({startMs, endMs}), ({source}) => source === 'health');
    if (activity) return activity.startAt;
    endMs = startMs;
  }
  return null;
}

/**
 * Reads the workouts since the previous import.
 *
 * A `lastImportAt` that was written while the clock was set forward is later than the time that it covers, and
 * looks valid once the real time passes it. So the range also extends back to the latest stored workout.
 */
export async function readRecentWorkouts({store, clock, healthSource}: HealthContext): Promise<WorkoutBatch> {
  const now = clock.getNow();
  const {lastImportAt} = store.getSettings();
  const startMs = subtractOverlap(Math.min(lastImportAt ?? now, now));
  const batch = await healthSource.readWorkouts({startMs, endMs: now});
  if (lastImportAt === null) return batch;
  // Without recent workouts the search would load old history at every launch, so it waits for the next one.
  if (batch.workouts.length === 0 && lastImportAt <= now) return batch;

  const latestStartAt = (await findLatestImportedStartAt(store, now)) ?? startMs;
  return latestStartAt < startMs ? healthSource.readWorkouts({startMs: latestStartAt, endMs: now}) : batch;
}
