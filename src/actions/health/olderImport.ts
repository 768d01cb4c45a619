import {EARLIEST_START_AT} from '../../domain/activity';
import {countDaysBetween, DAYS_PER_WEEK, getLocalDate, type TimeRange} from '../../domain/localDate';
import {addWeeks} from '../../domain/week';
import {getContainingWeek} from '../../store/queries/weeks';
import type {createTaskQueue} from '../../store/taskQueue';
import {yieldToEventLoop} from '../progress';
import type {ImportContext} from './ImportContext';
import {buildImportedActivities, countAddedWorkouts, loadRelatedActivities} from './importedActivities';
import type {ImportCounts} from './routineImport';

/** Keeps each query far below the timeout, and each commit too short to block the UI. */
const RANGE_WEEK_COUNT = 4;

export interface OlderImportProgress extends ImportCounts {
  /** The share of the date ranges that are imported, from 0 to 1. */
  completedFraction: number;
}

export const INITIAL_PROGRESS: OlderImportProgress = {addedCount: 0, skippedCount: 0, completedFraction: 0};

/**
 * Returns adjacent ranges from now back to the earliest workout, newest first. They consist of whole weeks, so
 * that the workouts of each week are assigned in start order.
 */
async function listImportRanges({store, clock, healthSource}: ImportContext): Promise<TimeRange[]> {
  const now = clock.getNow();
  const nextWeek = addWeeks(getContainingWeek(store, getLocalDate(now)), 1);

  function getRangeEndMs(rangeIndex: number): number {
    return Math.min(now, addWeeks(nextWeek, -rangeIndex * RANGE_WEEK_COUNT).startMs);
  }

  // Binary search for the number of ranges. An empty range does not mark the start of the history.
  const maxDayCount = countDaysBetween(getLocalDate(EARLIEST_START_AT), nextWeek.startDate);
  let minCount = 0;
  let maxCount = Math.ceil(maxDayCount / DAYS_PER_WEEK / RANGE_WEEK_COUNT);
  while (minCount < maxCount) {
    const middleCount = Math.floor((minCount + maxCount) / 2);
    if (await healthSource.hasWorkoutBefore(getRangeEndMs(middleCount))) minCount = middleCount + 1;
    else maxCount = middleCount;
  }
  return Array.from({length: minCount}, (_, index) => ({
    startMs: getRangeEndMs(index + 1),
    endMs: getRangeEndMs(index),
  }));
}

async function importRange(context: ImportContext, timeRange: TimeRange): Promise<ImportCounts> {
  const {store, healthSource, isCancelled} = context;
  const {workouts, skippedCount} = await healthSource.readWorkouts(timeRange);
  if (workouts.length === 0) return {addedCount: 0, skippedCount};

  await loadRelatedActivities(store, workouts);
  let addedCount = 0;
  await store.commitChanges(() => {
    if (isCancelled()) return {};
    const activities = buildImportedActivities(context, workouts);
    addedCount = countAddedWorkouts(activities);
    return {put: {activities}};
  });
  return {addedCount, skippedCount};
}

/**
 * Imports the whole Health history with one commit for each range, so an interruption keeps the finished ones.
 * Each range is one task of `enqueueImport`. Resolves with null when cancelled.
 */
export async function runOlderImport(
  context: ImportContext,
  enqueueImport: ReturnType<typeof createTaskQueue>,
  onProgress: (progress: OlderImportProgress) => void,
): Promise<ImportCounts | null> {
  const ranges = await listImportRanges(context);
  let addedCount = 0;
  let skippedCount = 0;

  for (const [index, timeRange] of ranges.entries()) {
    if (context.isCancelled()) break;
    const counts = await enqueueImport(() => importRange(context, timeRange));
    addedCount += counts.addedCount;
    skippedCount += counts.skippedCount;
    onProgress({addedCount, skippedCount, completedFraction: (index + 1) / ranges.length});
    await yieldToEventLoop();
  }
  return context.isCancelled() ? null : {addedCount, skippedCount};
}
