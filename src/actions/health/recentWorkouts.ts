import {addDays, getDayStartMs, getLocalDate} from '../../domain/localDate';
import type {WorkoutBatch} from '../../services/HealthSource';
import type {HealthContext} from './ImportContext';

/** A workout can reach Health days after its start, so each import overlaps the previous one. */
const OVERLAP_DAY_COUNT = 28;

export async function readRecentWorkouts({store, clock, healthSource}: HealthContext): Promise<WorkoutBatch> {
  const now = clock.getNow();
  const lastImportDate = getLocalDate(Math.min(store.getSettings().lastImportAt ?? now, now));
  const overlapStartMs = getDayStartMs(addDays(lastImportDate, -OVERLAP_DAY_COUNT));
  // lastImportAt is too late if the clock was set forward, so also read everything after the latest workout.
  const latestStartAt = (await store.readLatestImportedStartAt()) ?? now;
  return healthSource.readWorkouts({startMs: Math.min(overlapStartMs, latestStartAt + 1), endMs: now});
}
