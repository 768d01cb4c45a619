import noop from 'lodash/noop';
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupRecords,
  type BackupTableName,
  type BackupTables,
  listColumns,
} from '../domain/backup/backup';
import {
  type BackupDocument,
  decodeRow,
  type EncodedTable,
  encodeRow,
  getEncodedTable,
  parseBackupDocument,
} from '../domain/backup/backupDocument';
import {assertBackupIntegrity} from '../domain/backup/integrity';
import type {OnProgress} from '../store/OnProgress';
import {TABLE_NAMES} from '../store/tables';
import {mapInBatches} from './progress';

async function encodeTable(
  tables: BackupTables,
  tableName: BackupTableName,
  onProgress: OnProgress,
): Promise<EncodedTable> {
  const columns = listColumns(tableName);
  const records: Record<string, unknown>[] = tables[tableName];
  return {columns, rows: await mapInBatches(records, record => encodeRow(columns, record), onProgress)};
}

function decodeTable<Name extends BackupTableName>(
  document: BackupDocument,
  tableName: Name,
  onProgress: OnProgress = noop,
): Promise<BackupRecords[Name][]> {
  const {columns, rows} = getEncodedTable(document, tableName);
  return mapInBatches(rows, (row, rowIndex) => decodeRow(columns, row, {tableName, rowIndex}), onProgress);
}

export async function serializeBackup(
  {createdAt, tables}: Backup,
  onProgress: OnProgress = noop,
): Promise<string> {
  const document: BackupDocument = {format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, tables: {}};
  for (const tableName of TABLE_NAMES) {
    const onTableProgress = tableName === 'activities' ? onProgress : noop;
    document.tables[tableName] = await encodeTable(tables, tableName, onTableProgress);
  }
  return JSON.stringify(document);
}

/** Validates the whole text, and rejects with a `BackupError` for the first problem. */
export async function parseBackup(text: string, onProgress: OnProgress = noop): Promise<Backup> {
  const document = parseBackupDocument(text);
  const tables = {
    settings: await decodeTable(document, 'settings'),
    goals: await decodeTable(document, 'goals'),
    goalWeekSnapshots: await decodeTable(document, 'goalWeekSnapshots'),
    pauseIntervals: await decodeTable(document, 'pauseIntervals'),
    activities: await decodeTable(document, 'activities', onProgress),
  };
  assertBackupIntegrity(tables);
  return {createdAt: document.createdAt, tables};
}
