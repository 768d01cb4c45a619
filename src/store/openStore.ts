import minBy from 'lodash/minBy';
import type {Activity} from '../domain/activity';
import {addDays, getDayStartMs, getLocalDate} from '../domain/localDate';
import type {Database, DatabaseFile} from '../services/Database';
import type {AppStore} from './AppStore';
import {invertChanges} from './invertChanges';
import {createMemoryTables} from './memoryTables';
import {prepareDatabase} from './prepareDatabase';
import {createRecordCache} from './recordCache';
import {createSqlitePersister} from './sqlitePersister';
import {
  selectActivities,
  selectAllTables,
  selectCustomLabels,
  selectEarliestStartAt,
  selectGoalActivitiesBefore,
  selectLastManualActivity,
  selectLatestImportedStartAt,
  selectVisibleActivityCount,
} from './sqlReads';
import type {Changes} from './tables';
import {createTaskQueue} from './taskQueue';

/** Covers the current week and the eight weeks before it, for any week start day. */
export const RECENT_DAY_COUNT = 64;

// Travel to the west can move the local date back.
const TIME_ZONE_MARGIN_DAY_COUNT = 2;

function findEarliestStartAt(activities: Activity[] | undefined): number {
  return minBy(activities, 'startAt')?.startAt ?? Infinity;
}

async function loadStore(database: Database, now: number): Promise<AppStore> {
  let loadedSinceMs = getDayStartMs(
    addDays(getLocalDate(now), -RECENT_DAY_COUNT - TIME_ZONE_MARGIN_DAY_COUNT),
  );
  const loadedGoalIds = new Set<string>();
  let revision = 0;
  const enqueueTask = createTaskQueue();
  const memory = createMemoryTables();
  const cache = createRecordCache(memory);
  const persister = createSqlitePersister(memory.tinyBaseStore, database, loadedSinceMs);
  await persister.load();
  memory.indexActivities();
  let earliestStartAt = await selectEarliestStartAt(database);

  function assertLoadedSince(startMs: number): void {
    if (startMs < loadedSinceMs) {
      throw new Error(`startMs ${startMs} is before loadedSinceMs ${loadedSinceMs}`);
    }
  }

  function updateMemory(changes: Changes): void {
    revision += 1;
    cache.invalidate(changes);
    memory.applyChanges(changes);
  }

  async function extendLoadedRange(startMs: number): Promise<void> {
    if (startMs >= loadedSinceMs) return;
    const activities = await selectActivities(database, {startMs, endMs: loadedSinceMs});
    loadedSinceMs = startMs;
    updateMemory({put: {activities}});
  }

  return {
    subscribe(listener) {
      const listenerId = memory.tinyBaseStore.addDidFinishTransactionListener(listener);
      return () => memory.tinyBaseStore.delListener(listenerId);
    },
    getRevision: () => revision,

    getSettings: cache.getSettings,
    getGoalTimelines: cache.getGoalTimelines,
    getActivity: id => memory.getRecord('activities', id),
    listActivities(timeRange) {
      assertLoadedSince(timeRange.startMs);
      return memory.listActivities(timeRange);
    },
    getWeekActivities(week) {
      assertLoadedSince(week.startMs);
      return cache.getWeekActivities(week);
    },
    listGoalActivities(goalId) {
      if (!loadedGoalIds.has(goalId)) throw new Error(`The activities of goalId ${goalId} are not loaded`);
      return memory.listRecords('activities').filter(activity => activity.goalId === goalId);
    },

    getEarliestStartAt: () => earliestStartAt,
    hasActivitiesLoadedSince: date => getDayStartMs(date) >= loadedSinceMs,
    loadActivitiesSince: date => enqueueTask(() => extendLoadedRange(getDayStartMs(date))),
    loadGoalActivities: goalId =>
      enqueueTask(async () => {
        const activities = await selectGoalActivitiesBefore(database, goalId, loadedSinceMs);
        loadedGoalIds.add(goalId);
        updateMemory({put: {activities}});
      }),

    // Reads share the queue with writes, because the one connection would expose uncommitted rows.
    readLastManualActivity: () => enqueueTask(() => selectLastManualActivity(database)),
    readLatestImportedStartAt: () => enqueueTask(() => selectLatestImportedStartAt(database)),
    readVisibleActivityCount: goalId => enqueueTask(() => selectVisibleActivityCount(database, goalId)),
    readCustomLabels: () => enqueueTask(() => selectCustomLabels(database)),
    readAllTables: onProgress => enqueueTask(() => selectAllTables(database, onProgress)),

    commitChanges: buildChanges =>
      enqueueTask(async () => {
        const changes = buildChanges();
        const inverse = invertChanges(memory, changes);
        await persister.save(changes);
        earliestStartAt = Math.min(earliestStartAt, findEarliestStartAt(changes.put?.activities));
        updateMemory(changes);
        return {changes, inverse};
      }),
    replaceAllTables: (buildTables, onProgress) =>
      enqueueTask(async () => {
        const tables = buildTables();
        await persister.save({clearAllTables: true, put: tables}, onProgress);
        earliestStartAt = findEarliestStartAt(tables.activities);
        const activities = tables.activities?.filter(activity => activity.startAt >= loadedSinceMs);
        loadedGoalIds.clear();
        updateMemory({clearAllTables: true, put: {...tables, activities}});
      }),

    close: () =>
      enqueueTask(async () => {
        await persister.destroy();
        await database.close();
      }),
  };
}

/** Opens the database and loads recent data. After a failed read it rejects, so nothing can write. */
export async function openStore(databaseFile: DatabaseFile, now: number): Promise<AppStore> {
  const database = await databaseFile.open();
  try {
    await prepareDatabase(database);
    return await loadStore(database, now);
  } catch (error) {
    await database.close();
    throw error;
  }
}
