import {z} from 'zod';
import {activitySchema} from '../domain/activity';
import {goalSchema} from '../domain/goal';
import {goalWeekSnapshotSchema} from '../domain/goalWeekSnapshot';
import {pauseIntervalSchema} from '../domain/pauseInterval';
import {settingsSchema} from '../domain/settings';
import type {SqlValue} from '../services/Database';
import type {Records, TableName} from './tables';

const booleanColumn = z.codec(z.literal([0, 1]), z.boolean(), {
  decode: integer => integer === 1,
  encode: value => (value ? 1 : 0),
});

const stringListColumn = z.codec(z.string(), z.array(z.string()), {
  decode: json => JSON.parse(json) as string[],
  encode: values => JSON.stringify(values),
});

/** Converts between records and SQL rows, and validates in both directions. Each key is a column name. */
export type RowCodec<Name extends TableName> = z.ZodType<Records[Name], Record<string, SqlValue>>;

export const ROW_CODECS: {[Name in TableName]: RowCodec<Name>} = {
  settings: z.object({
    ...settingsSchema.shape,
    onboarded: booleanColumn,
    healthImportEnabled: booleanColumn,
    healthConnected: booleanColumn,
    reminderOn: booleanColumn,
  }),
  goals: z.object({...goalSchema.shape, activityTypes: stringListColumn}),
  goalWeekSnapshots: goalWeekSnapshotSchema,
  pauseIntervals: pauseIntervalSchema,
  activities: z.object({
    ...activitySchema.shape,
    hidden: booleanColumn,
    distinctActivityIds: stringListColumn,
  }),
};
