import {z} from 'zod';
import {EARLIEST_START_AT} from '../domain/activity';
import type {MetricSample} from '../domain/health/recovery';
import {convertToDurationMin, type HealthWorkout} from '../domain/health/workout';
import {getWorkoutKind} from '../domain/health/workoutKind';
import {instantSchema, type TimeRange} from '../domain/localDate';
import {cleanOptionalText} from '../domain/typedInput';

const MS_PER_SECOND = 1000;

// The library writes UTC offsets as -0400. z.iso.datetime and the ECMAScript date format require -04:00.
const dateSchema = z
  .string()
  .transform(text => text.replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({offset: true}))
  .transform(text => Date.parse(text))
  .pipe(instantSchema.min(EARLIEST_START_AT));

export const workoutRecordSchema: z.ZodType<HealthWorkout> = z
  .object({
    id: z.string().min(1),
    activityName: z.string(),
    start: dateSchema,
    end: dateSchema,
    /** Seconds, without pauses. */
    duration: z.number().min(0),
    sourceId: z.string().nullish(),
    sourceName: z.string().nullish(),
  })
  .refine(record => record.end >= record.start)
  .transform(record => ({
    ...getWorkoutKind(record.activityName),
    externalId: record.id,
    startAt: record.start,
    endAt: record.end,
    durationMin: convertToDurationMin(record.duration),
    sourceId: cleanOptionalText(record.sourceId ?? ''),
    sourceName: cleanOptionalText(record.sourceName ?? ''),
  }));

const sampleRecordSchema = z
  .object({startDate: dateSchema, endDate: dateSchema})
  .refine(record => record.endDate >= record.startDate);

export const quantityRecordSchema: z.ZodType<MetricSample> = sampleRecordSchema
  .safeExtend({value: z.number().positive()})
  .transform(record => ({startMs: record.startDate, endMs: record.endDate, value: record.value}));

// The library returns HRV in seconds and ignores the `unit` option.
export const hrvRecordSchema: z.ZodType<MetricSample> = quantityRecordSchema.transform(sample => ({
  ...sample,
  value: sample.value * MS_PER_SECOND,
}));

/** Rejects the other values of a sleep record: INBED, AWAKE and UNKNOWN. */
export const asleepRecordSchema: z.ZodType<TimeRange> = sampleRecordSchema
  .safeExtend({value: z.enum(['ASLEEP', 'CORE', 'DEEP', 'REM'])})
  .transform(record => ({startMs: record.startDate, endMs: record.endDate}));

/** Omits the records that `schema` rejects. */
export function parseValidRecords<Output>(schema: z.ZodType<Output>, records: unknown[]): Output[] {
  return records.flatMap(record => schema.safeParse(record).data ?? []);
}
