import {z} from 'zod';
import type {Activity} from '../domain/activity';
import type {TimeRange} from '../domain/localDate';
import type {Database, SqlValue} from '../services/Database';
import {ROW_CODECS} from './rowCodecs';
import type {Records, TableName, Tables} from './tables';

async function selectRecords<Name extends TableName>(
  database: Database,
  tableName: Name,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<Records[Name][]> {
  const rows = await database.execute(`SELECT * FROM ${tableName} ${clauses}`, parameters);
  return rows.map(row => ROW_CODECS[tableName].parse(row));
}

export function selectActivities(database: Database, {startMs, endMs}: TimeRange): Promise<Activity[]> {
  return selectRecords(database, 'activities', 'WHERE startAt >= ? AND startAt < ?', [startMs, endMs]);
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

export async function selectLastManualActivity(database: Database): Promise<Activity | undefined> {
  const clauses = "WHERE source = 'manual' ORDER BY createdAt DESC, rowid DESC LIMIT 1";
  const [activity] = await selectRecords(database, 'activities', clauses);
  return activity;
}

export async function selectEarliestStartAt(database: Database): Promise<number | null> {
  const [row] = await database.execute('SELECT min(startAt) AS startAt FROM activities');
  return z.number().nullable().parse(row?.startAt);
}
