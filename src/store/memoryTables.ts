import range from 'lodash/range';
import {createStore, type Row, type Store, type Tables as TinyBaseTables} from 'tinybase/store';
import type {Activity} from '../domain/activity';
import {MS_PER_UTC_DAY, type TimeRange} from '../domain/localDate';
import {type Changes, type Records, TABLE_NAMES, type TableName, type Tables} from './tables';

/** Typed access to the TinyBase store that holds the loaded records. */
export interface MemoryTables {
  tinyBaseStore: Store;
  getRecord: <Name extends TableName>(tableName: Name, id: string) => Records[Name] | undefined;
  listRecords: <Name extends TableName>(tableName: Name) => Records[Name][];
  /** Returns the activities that start in `timeRange`, oldest first. */
  listActivities: (timeRange: TimeRange) => Activity[];
  applyChanges: (changes: Changes) => void;
  /** Must be called after the persister has loaded `tinyBaseStore`. `applyChanges` then maintains the index. */
  indexActivities: () => void;
}

// Activities are indexed by UTC day, which depends on neither the time zone nor the week start.
function getUtcDay(epochMs: number): number {
  return Math.floor(epochMs / MS_PER_UTC_DAY);
}

// A record is one JSON cell. TinyBase drops a string cell that starts with U+FFFD, and its cost is per cell.
function createRow(record: Records[TableName]): Row {
  return {json: JSON.stringify(record)};
}

export function createTinyBaseTables(tables: Tables): TinyBaseTables {
  return Object.fromEntries(
    TABLE_NAMES.map(tableName => [
      tableName,
      Object.fromEntries(tables[tableName].map(record => [record.id, createRow(record)])),
    ]),
  );
}

export function createMemoryTables(): MemoryTables {
  const store = createStore();
  // TinyBase's own indexes run a listener for each row, which doubles the time to load it.
  const activityIdsByUtcDay = new Map<number, Set<string>>();

  function parseRow<Name extends TableName>(tableName: Name, id: string): Records[Name] {
    // Every row was written by createRow from a validated record of this table.
    return JSON.parse(store.getCell(tableName, id, 'json') as string) as Records[Name];
  }

  function getRecord<Name extends TableName>(tableName: Name, id: string): Records[Name] | undefined {
    return store.hasRow(tableName, id) ? parseRow(tableName, id) : undefined;
  }

  function listRecords<Name extends TableName>(tableName: Name): Records[Name][] {
    return store.getRowIds(tableName).map(id => parseRow(tableName, id));
  }

  function addToIndex({id, startAt}: Activity): void {
    const utcDay = getUtcDay(startAt);
    const ids = activityIdsByUtcDay.get(utcDay) ?? new Set();
    activityIdsByUtcDay.set(utcDay, ids.add(id));
  }

  function removeFromIndex(id: string): void {
    const activity = getRecord('activities', id);
    if (activity) activityIdsByUtcDay.get(getUtcDay(activity.startAt))?.delete(id);
  }

  /** Reads the replaced records, so it must run before `changes` reach the store. */
  function updateIndex({clearAllTables, put, remove}: Changes): void {
    if (clearAllTables) activityIdsByUtcDay.clear();
    for (const id of remove?.activities ?? []) removeFromIndex(id);
    for (const activity of put?.activities ?? []) {
      removeFromIndex(activity.id);
      addToIndex(activity);
    }
  }

  return {
    tinyBaseStore: store,
    getRecord,
    listRecords,
    indexActivities: () => listRecords('activities').forEach(addToIndex),
    listActivities: ({startMs, endMs}) =>
      range(getUtcDay(startMs), getUtcDay(endMs) + 1)
        .flatMap(utcDay => [...(activityIdsByUtcDay.get(utcDay) ?? [])])
        .map(id => parseRow('activities', id))
        .filter(activity => activity.startAt >= startMs && activity.startAt < endMs)
        .sort((first, second) => first.startAt - second.startAt || (first.id < second.id ? -1 : 1)),
    applyChanges: changes => {
      updateIndex(changes);
      store.transaction(() => {
        if (changes.clearAllTables) store.delTables();
        for (const tableName of TABLE_NAMES) {
          for (const id of changes.remove?.[tableName] ?? []) store.delRow(tableName, id);
          for (const record of changes.put?.[tableName] ?? []) {
            store.setRow(tableName, record.id, createRow(record));
          }
        }
      });
    },
  };
}
