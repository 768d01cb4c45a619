import range from 'lodash/range';
import {createIndexes} from 'tinybase/indexes';
import {createStore, type Row, type Store, type Tables as TinyBaseTables} from 'tinybase/store';
import type {Activity} from '../domain/activity';
import type {TimeRange} from '../domain/localDate';
import {type Changes, type Records, TABLE_NAMES, type TableName, type Tables} from './tables';

const MS_PER_UTC_DAY = 86_400_000;

/** Typed access to the TinyBase store that holds the loaded records. */
export interface MemoryTables {
  tinyBaseStore: Store;
  getRecord: <Name extends TableName>(tableName: Name, id: string) => Records[Name] | undefined;
  listRecords: <Name extends TableName>(tableName: Name) => Records[Name][];
  /** Returns the activities that start in `timeRange`, oldest first. */
  listActivities: (timeRange: TimeRange) => Activity[];
  applyChanges: (changes: Changes) => void;
}

// Activities are indexed by UTC day, which depends on neither the time zone nor the week start.
function getUtcDay(epochMs: number): number {
  return Math.floor(epochMs / MS_PER_UTC_DAY);
}

// A record is one JSON cell. TinyBase drops a string cell that starts with U+FFFD, and its cost is per cell.
function createRow(record: Records[TableName]): Row {
  const json = JSON.stringify(record);
  return 'startAt' in record ? {json, utcDay: getUtcDay(record.startAt)} : {json};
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
  const indexes = createIndexes(store).setIndexDefinition('activitiesByUtcDay', 'activities', 'utcDay');

  function parseRow<Name extends TableName>(tableName: Name, id: string): Records[Name] {
    // Every row was written by createRow from a validated record of this table.
    return JSON.parse(store.getCell(tableName, id, 'json') as string) as Records[Name];
  }

  return {
    tinyBaseStore: store,
    getRecord: (tableName, id) => (store.hasRow(tableName, id) ? parseRow(tableName, id) : undefined),
    listRecords: tableName => store.getRowIds(tableName).map(id => parseRow(tableName, id)),
    listActivities: ({startMs, endMs}) =>
      range(getUtcDay(startMs), getUtcDay(endMs) + 1)
        .flatMap(utcDay => indexes.getSliceRowIds('activitiesByUtcDay', String(utcDay)))
        .map(id => parseRow('activities', id))
        .filter(activity => activity.startAt >= startMs && activity.startAt < endMs)
        .sort((first, second) => first.startAt - second.startAt || (first.id < second.id ? -1 : 1)),
    applyChanges: changes => {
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
