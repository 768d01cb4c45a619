import {z} from 'zod';
import type {Activity} from '../domain/activity';
import type {TimeRange} from '../domain/localDate';
import type {Database, SqlValue} from '../services/Database';
import type {OnProgress} from './OnProgress';
import {ROW_CODECS} from './rowCodecs';
import type {Records, TableName, Tables} from './tables';

const PAGE_ROW_COUNT = 1000;

async function selectRecords<Name extends TableName>(
  database: Database,
  tableName: Name,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<Records[Name][]> {
  const rows = await database.execute(`SELECT * FROM ${tableName} ${clauses}`, parameters);
  return rows.map(ROW_CODECS[tableName].decodeRow);
}

export function selectActivities(database: Database, {startMs, endMs}: TimeRange): Promise<Activity[]> {
  return selectRecords(database, 'activities', 'WHERE startAt >= ? AND startAt < ? ORDER BY startAt', [
    startMs,
    endMs,
  ]);
}

export function selectGoalActivitiesBefore(
  database: Database,
  goalId: string,
  endMs: number,
): Promise<Activity[]> {
  return selectRecords(database, 'activities', 'WHERE goalId = ? AND startAt < ?', [goalId, endMs]);
}

export async function selectVisibleActivityCount(database: Database, goalId: string): Promise<number> {
  const sql = 'SELECT count(*) AS activityCount FROM activities WHERE goalId = ? AND NOT hidden';
  const [row] = await database.execute(sql, [goalId]);
  return z.number().parse(row?.activityCount);
}

/** Reads every table, but only the activities that start at or after `activitiesSinceMs`. */
export async function selectTables(database: Database, activitiesSinceMs: number): Promise<Tables> {
  return {
    settings: await selectRecords(database, 'settings'),
    goals: await selectRecords(database, 'goals'),
    goalWeekSnapshots: await selectRecords(database, 'goalWeekSnapshots'),
    pauseIntervals: await selectRecords(database, 'pauseIntervals'),
    activities: await selectRecords(database, 'activities', 'WHERE startAt >= ? ORDER BY startAt', [
      activitiesSinceMs,
    ]),
  };
}

async function selectPageStartTimes(database: Database): Promise<number[]> {
  const rows = await database.execute(
    `SELECT startAt FROM (SELECT startAt, row_number() OVER (ORDER BY startAt) AS rowNumber FROM activities)
    WHERE rowNumber % ${PAGE_ROW_COUNT} = 1 ORDER BY startAt`,
  );
  return rows.map(row => z.number().parse(row.startAt));
}

/** Reads activities in pages. The UI runs while each statement executes on SQLite's thread. */
export async function selectAllTables(database: Database, onProgress?: OnProgress): Promise<Tables> {
  const tables = await selectTables(database, Number.MAX_SAFE_INTEGER);
  const startTimes = await selectPageStartTimes(database);
  const pages: Activity[][] = [];
  for (const [pageIndex, startMs] of startTimes.entries()) {
    const endMs = startTimes[pageIndex + 1] ?? Number.MAX_SAFE_INTEGER;
    pages.push(await selectActivities(database, {startMs, endMs}));
    onProgress?.(pages.length / startTimes.length);
  }
  return {...tables, activities: pages.flat()};
}

export async function selectLastManualActivity(database: Database): Promise<Activity | undefined> {
  const clauses = "WHERE source = 'manual' ORDER BY createdAt DESC, rowid DESC LIMIT 1";
  const [activity] = await selectRecords(database, 'activities', clauses);
  return activity;
}

export async function selectEarliestStartAt(database: Database): Promise<number> {
  const [row] = await database.execute('SELECT min(startAt) AS startAt FROM activities');
  return z.number().nullable().parse(row?.startAt) ?? Infinity;
}

export async function selectLatestImportedStartAt(database: Database): Promise<number | null> {
  const [row] = await database.execute(
    "SELECT max(startAt) AS startAt FROM activities WHERE source = 'health'",
  );
  return z.number().nullable().parse(row?.startAt);
}

export async function selectCustomLabels(database: Database): Promise<string[]> {
  const rows = await database.execute(
    'SELECT customLabel FROM activities WHERE customLabel IS NOT NULL GROUP BY customLabel ORDER BY count(*) DESC',
  );
  return rows.map(row => z.string().parse(row.customLabel));
}
