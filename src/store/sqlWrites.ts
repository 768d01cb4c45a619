import chunk from 'lodash/chunk';
import type {Database} from '../services/Database';
import type {OnProgress} from './OnProgress';
import {ROW_CODECS} from './rowCodecs';
import {type Changes, type Records, TABLE_NAMES, type TableName} from './tables';
import {runTransaction} from './transaction';

// Keeps a statement far below SQLite's limit of 32,766 parameters.
const MAX_ROWS_PER_STATEMENT = 200;

function buildUpsertSql(tableName: TableName, columns: string[], rowCount: number): string {
  const rowPlaceholders = `(${columns.map(() => '?').join()})`;
  const assignments = columns
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);
  return `INSERT INTO ${tableName} (${columns.join()})
    VALUES ${Array(rowCount).fill(rowPlaceholders).join()}
    ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`;
}

async function upsertRecords<Name extends TableName>(
  database: Database,
  tableName: Name,
  records: Records[Name][],
  onProgress?: OnProgress,
): Promise<void> {
  const {columns, encodeRow} = ROW_CODECS[tableName];
  const batches = chunk(records, MAX_ROWS_PER_STATEMENT);
  for (const [batchIndex, batch] of batches.entries()) {
    await database.execute(buildUpsertSql(tableName, columns, batch.length), batch.flatMap(encodeRow));
    onProgress?.((batchIndex + 1) / batches.length);
  }
}

/** Removes the bytes of deleted rows from the database file and the write-ahead log. */
async function purgeDeletedRows(database: Database): Promise<void> {
  try {
    await database.execute('VACUUM');
    await database.execute('PRAGMA wal_checkpoint(TRUNCATE)');
  } catch (error) {
    // The deletion is committed, and secure_delete zeroes its pages at the next automatic checkpoint.
    console.warn('Purge after clearAllTables failed', error);
  }
}

export async function writeChanges(
  database: Database,
  changes: Changes,
  onProgress?: OnProgress,
): Promise<void> {
  await runTransaction(database, async () => {
    for (const tableName of [...TABLE_NAMES].reverse()) {
      if (changes.clearAllTables) await database.execute(`DELETE FROM ${tableName}`);
      for (const id of changes.remove?.[tableName] ?? []) {
        await database.execute(`DELETE FROM ${tableName} WHERE id = ?`, [id]);
      }
    }
    for (const tableName of TABLE_NAMES) {
      const records = changes.put?.[tableName];
      const onTableProgress = tableName === 'activities' ? onProgress : undefined;
      if (records) await upsertRecords(database, tableName, records, onTableProgress);
    }
  });
  if (changes.clearAllTables) await purgeDeletedRows(database);
}
