import clamp from 'lodash/clamp';
import {type Activity, MAX_DURATION_MIN} from '../activity';
import type {ActivityKind} from '../activityType';
import {roundHalfUp} from '../score';

const SECONDS_PER_MINUTE = 60;

/** A validated workout from the health store. Each field becomes the `Activity` field of the same name. */
export interface HealthWorkout extends ActivityKind {
  externalId: string;
  startAt: number;
  endAt: number;
  durationMin: number;
  sourceId: string | null;
  sourceName: string | null;
}

export function convertToDurationMin(durationSeconds: number): number {
  return clamp(roundHalfUp(durationSeconds / SECONDS_PER_MINUTE), 1, MAX_DURATION_MIN);
}

/** The id depends only on `externalId`, so the primary key prevents a second row for one workout. */
export function createImportedActivity(workout: HealthWorkout, now: number): Activity {
  return {
    ...workout,
    id: `health-${workout.externalId}`,
    source: 'health',
    goalId: null,
    note: null,
    hidden: false,
    createdAt: now,
    formerGoalId: null,
    distinctActivityIds: [],
    duplicateOfId: null,
  };
}
