import type {z} from 'zod';
import {activitySchema} from '../activity';
import {goalSchema} from '../goal';
import {goalWeekSnapshotSchema} from '../goalWeekSnapshot';
import {pauseIntervalSchema} from '../pauseInterval';
import {settingsSchema} from '../settings';

export const BACKUP_FORMAT = 'flexible-fitness-backup';

/** Increases with every change to a record schema. docs/data-formats.md lists the steps. */
export const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 50;

// iOS displays file sizes in decimal megabytes.
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

export const RECORD_SCHEMAS = {
  settings: settingsSchema,
  goals: goalSchema,
  goalWeekSnapshots: goalWeekSnapshotSchema,
  pauseIntervals: pauseIntervalSchema,
  activities: activitySchema,
};

export type BackupTableName = keyof typeof RECORD_SCHEMAS;
export type BackupRecords = {[Name in BackupTableName]: z.infer<(typeof RECORD_SCHEMAS)[Name]>};
export type BackupTables = {[Name in BackupTableName]: BackupRecords[Name][]};

export interface Backup {
  createdAt: number;
  tables: BackupTables;
}

export function listColumns(tableName: BackupTableName): string[] {
  return Object.keys(RECORD_SCHEMAS[tableName].shape);
}
