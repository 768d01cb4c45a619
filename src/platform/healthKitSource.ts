import type {HealthInputOptions} from 'react-native-health';
import {z} from 'zod';
import {EARLIEST_START_AT} from '../domain/activity';
import type {TimeRange} from '../domain/localDate';
import type {HealthSource} from '../services/HealthSource';
import {callHealthKit, type HealthKitCallback, runHealthKitQuery} from './healthKitCalls';
import {
  asleepRecordSchema,
  hrvRecordSchema,
  parseValidRecords,
  quantityRecordSchema,
  workoutRecordSchema,
} from './healthKitRecords';

const READ_PERMISSIONS = ['Workout', 'HeartRateVariability', 'RestingHeartRate', 'SleepAnalysis'] as const;

type QueryMethod = (options: HealthInputOptions, callback: HealthKitCallback) => void;
type SampleMethodName = 'getHeartRateVariabilitySamples' | 'getRestingHeartRateSamples' | 'getSleepSamples';

export interface HealthKitPermissions<Permission = string> {
  read: Permission[];
  write: Permission[];
}

/**
 * The part of react-native-health in use. Results are `unknown`, because its declared types are inaccurate.
 * `Permission` is a string at run time, and an enum in the library's declarations.
 */
export interface HealthKitLibrary<Permission = string> extends Record<SampleMethodName, QueryMethod> {
  Constants: {Permissions: Record<(typeof READ_PERMISSIONS)[number], Permission>};
  initHealthKit: (
    options: {permissions: HealthKitPermissions<Permission>},
    callback: HealthKitCallback,
  ) => void;
  /** The only workout query whose records have a `duration`. */
  getAnchoredWorkouts: QueryMethod;
}

const recordListSchema = z.array(z.unknown());
const anchoredResultSchema = z.object({data: recordListSchema});

/**
 * The native parser requires the milliseconds that toISOString writes. Each query uses
 * HKQueryOptionStrictStartDate, which matches a record whose start is at or after `startDate` and before
 * `endDate`.
 */
function createQueryOptions({startMs, endMs}: TimeRange): HealthInputOptions {
  return {startDate: new Date(startMs).toISOString(), endDate: new Date(endMs).toISOString()};
}

export function createHealthKitSource<Permission>(
  appleHealthKit: HealthKitLibrary<Permission>,
): HealthSource {
  async function queryWorkouts(options: HealthInputOptions): Promise<unknown[]> {
    const result = await runHealthKitQuery(callback => appleHealthKit.getAnchoredWorkouts(options, callback));
    return anchoredResultSchema.parse(result).data;
  }

  async function querySamples<Sample>(
    methodName: SampleMethodName,
    schema: z.ZodType<Sample>,
    timeRange: TimeRange,
  ): Promise<Sample[]> {
    const options = createQueryOptions(timeRange);
    const result = await runHealthKitQuery(callback => appleHealthKit[methodName](options, callback));
    return parseValidRecords(schema, recordListSchema.parse(result));
  }

  return {
    // Each native query creates the HKHealthStore itself, so later launches do not call initHealthKit.
    async requestReadAccess() {
      const read = READ_PERMISSIONS.map(name => appleHealthKit.Constants.Permissions[name]);
      await callHealthKit(callback =>
        appleHealthKit.initHealthKit({permissions: {read, write: []}}, callback),
      );
    },
    async readWorkouts(timeRange) {
      const records = await queryWorkouts(createQueryOptions(timeRange));
      const workouts = parseValidRecords(workoutRecordSchema, records);
      return {workouts, skippedCount: records.length - workouts.length};
    },
    async hasWorkoutBefore(endMs) {
      const records = await queryWorkouts({
        ...createQueryOptions({startMs: EARLIEST_START_AT, endMs}),
        limit: 1,
      });
      return records.length > 0;
    },
    readHrvSamples: timeRange => querySamples('getHeartRateVariabilitySamples', hrvRecordSchema, timeRange),
    readRestingHrSamples: timeRange =>
      querySamples('getRestingHeartRateSamples', quantityRecordSchema, timeRange),
    readSleepIntervals: timeRange => querySamples('getSleepSamples', asleepRecordSchema, timeRange),
  };
}
