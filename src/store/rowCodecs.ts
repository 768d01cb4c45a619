import {z} from 'zod';
import {activitySchema} from '../domain/activity';
import {goalSchema} from '../domain/goal';
import {goalWeekSnapshotSchema} from '../domain/goalWeekSnapshot';
import {pauseIntervalSchema} from '../domain/pauseInterval';
import {settingsSchema} from '../domain/settings';
import type {SqlValue} from '../services/Database';
import type {Records, TableName} from './tables';

const booleanColumn = z.literal([0, 1]).transform(integer => integer === 1);

const stringListColumn = z
  .string()
  .transform((json): unknown => JSON.parse(json))
  .pipe(z.array(z.string()));

type FieldValue = SqlValue | boolean | string[];

/** Converts between records and SQL rows, and validates in both directions. */
interface RowCodec<Fields> {
  columns: string[];
  decodeRow: (row: Record<string, unknown>) => Fields;
  /** Returns one value for each of `columns`. */
  encodeRow: (record: Fields) => SqlValue[];
}

function encodeValue(value: FieldValue): SqlValue {
  if (typeof value === 'boolean') return value ? 1 : 0;
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

function createRowCodec<Fields extends Record<keyof Fields, FieldValue>>(
  rowSchema: z.ZodType<Fields> & {shape: object},
): RowCodec<Fields> {
  const columns = Object.keys(rowSchema.shape) as (keyof Fields & string)[];
  // Without a JIT, a compiled schema parses a row several times faster.
  const compiledSchema = z.compile(rowSchema);
  return {
    columns,
    decodeRow: row => compiledSchema.parse(row),
    encodeRow(record) {
      const row: Record<string, SqlValue> = {};
      for (const column of columns) row[column] = encodeValue(record[column]);
      // Throws for a row that could not be read back.
      compiledSchema.parse(row);
      return Object.values(row);
    },
  };
}

export const ROW_CODECS: {[Name in TableName]: RowCodec<Records[Name]>} = {
  settings: createRowCodec(
    z.object({
      ...settingsSchema.shape,
      onboarded: booleanColumn,
      healthImportEnabled: booleanColumn,
      healthConnected: booleanColumn,
      reminderOn: booleanColumn,
    }),
  ),
  goals: createRowCodec(z.object({...goalSchema.shape, activityTypes: stringListColumn})),
  goalWeekSnapshots: createRowCodec(goalWeekSnapshotSchema),
  pauseIntervals: createRowCodec(pauseIntervalSchema),
  activities: createRowCodec(
    z.object({
      ...activitySchema.shape,
      hidden: booleanColumn,
      distinctActivityIds: stringListColumn,
    }),
  ),
};
