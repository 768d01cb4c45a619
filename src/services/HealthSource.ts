import type {MetricSample} from '../domain/health/recovery';
import type {HealthWorkout} from '../domain/health/workout';
import type {TimeRange} from '../domain/localDate';

/** Health returned an error, or no result within the timeout. */
export class HealthSourceError extends Error {}

export interface WorkoutBatch {
  workouts: HealthWorkout[];
  /** The number of records that failed validation. */
  skippedCount: number;
}

/**
 * Read access to the phone's health store. A query resolves with the records that start in `timeRange`, in no
 * particular order, and rejects with a `HealthSourceError`. A denied query resolves with no records.
 */
export interface HealthSource {
  /** Shows the permission prompt, unless already answered. Has no timeout, and resolves after a denial. */
  requestReadAccess: () => Promise<void>;
  readWorkouts: (timeRange: TimeRange) => Promise<WorkoutBatch>;
  hasWorkoutBefore: (endMs: number) => Promise<boolean>;
  /** Values are in milliseconds. */
  readHrvSamples: (timeRange: TimeRange) => Promise<MetricSample[]>;
  /** Values are in beats per minute. */
  readRestingHrSamples: (timeRange: TimeRange) => Promise<MetricSample[]>;
  /** The intervals in which the user was asleep. They can overlap. */
  readSleepIntervals: (timeRange: TimeRange) => Promise<TimeRange[]>;
}
