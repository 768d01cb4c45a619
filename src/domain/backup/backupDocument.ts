import xor from 'lodash/xor';
import {z} from 'zod';
import {EARLIEST_START_AT} from '../activity';
import {instantSchema} from '../localDate';
import {removeByteOrderMark} from '../utf8';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupRecords,
  type BackupTableName,
  listColumns,
  RECORD_SCHEMAS,
} from './backup';
import {BackupError} from './backupProblem';

const formatSchema = z.object({format: z.literal(BACKUP_FORMAT)});

const newerVersionSchema = z.object({version: z.int().gt(BACKUP_VERSION)});

const documentSchema = formatSchema.extend({
  version: z.literal(BACKUP_VERSION),
  createdAt: instantSchema.min(EARLIEST_START_AT),
  tables: z.partialRecord(z.object(RECORD_SCHEMAS).keyof(), z.unknown()),
});

const encodedTableSchema = z.object({columns: z.array(z.string()), rows: z.array(z.unknown())});

/** The JSON value of a backup file. Its tables are not validated. */
export type BackupDocument = z.infer<typeof documentSchema>;

/** Each valid row is an array with one value for each column. */
export type EncodedTable = z.infer<typeof encodedTableSchema>;

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new BackupError({cause: 'empty'});
  try {
    return JSON.parse(removeByteOrderMark(text));
  } catch (error) {
    const cause = text.includes(`"${BACKUP_FORMAT}"`) ? 'invalidJson' : 'notBackup';
    throw new BackupError({cause}, {cause: error});
  }
}

export function parseBackupDocument(text: string): BackupDocument {
  const json = parseJson(text);
  if (!formatSchema.safeParse(json).success) throw new BackupError({cause: 'notBackup'});
  if (newerVersionSchema.safeParse(json).success) throw new BackupError({cause: 'newerVersion'});
  const {data: document} = documentSchema.safeParse(json);
  if (!document) throw new BackupError({cause: 'invalidHeader'});
  return document;
}

export function getEncodedTable(document: BackupDocument, tableName: BackupTableName): EncodedTable {
  const expectedColumns = listColumns(tableName);
  const {data: table} = encodedTableSchema.safeParse(document.tables[tableName]);
  if (table?.columns.length !== expectedColumns.length || xor(table.columns, expectedColumns).length > 0) {
    throw new BackupError({cause: 'invalidTable', tableName});
  }
  return table;
}

export function encodeRow(columns: string[], record: Record<string, unknown>): unknown[] {
  return columns.map(column => record[column]);
}

export function decodeRow<Name extends BackupTableName>(
  columns: string[],
  row: unknown,
  location: {tableName: Name; rowIndex: number},
): BackupRecords[Name] {
  if (!Array.isArray(row) || row.length !== columns.length) {
    throw new BackupError({cause: 'invalidRow', ...location});
  }
  const values: Record<string, unknown> = {};
  columns.forEach((column, columnIndex) => {
    values[column] = row[columnIndex];
  });

  const schemas: {[Key in BackupTableName]: z.ZodType<BackupRecords[Key]>} = RECORD_SCHEMAS;
  const result = schemas[location.tableName].safeParse(values);
  if (result.success) return result.data;
  const column = String(result.error.issues[0]?.path[0]);
  throw new BackupError({cause: 'invalidValue', ...location, column, value: values[column]});
}
