import {z} from 'zod';
import {ACTIVITY_TYPES, customLabelSchema} from './activityType';
import {instantSchema, MS_PER_MINUTE} from './localDate';
import {listInvalidFields} from './validation';

export const MAX_DURATION_MIN = 720;
export const MAX_NOTE_LENGTH = 200;
export const MAX_FUTURE_START_MIN = 5;
export const EARLIEST_START_AT = Date.UTC(2000, 0, 1);

export const noteSchema = z.string().max(MAX_NOTE_LENGTH).nullable();

const activityInputSchema = z.object({
  type: z.enum(ACTIVITY_TYPES),
  customLabel: customLabelSchema.nullable(),
  startAt: instantSchema.min(EARLIEST_START_AT),
  durationMin: z.int().min(1).max(MAX_DURATION_MIN),
  /** Null means Unassigned. */
  goalId: z.string().nullable(),
  note: noteSchema,
});

export const activitySchema = activityInputSchema.extend({
  id: z.string().min(1),
  source: z.enum(['manual', 'health']),
  hidden: z.boolean(),
  createdAt: instantSchema,
  /** The deleted goal that this activity still counts toward in the weeks before the deletion. */
  formerGoalId: z.string().nullable(),
  /** Manual only: the imported activities that the user marked as distinct from this one. */
  distinctActivityIds: z.array(z.string()),
  /** Imported only: the HealthKit UUID. */
  externalId: z.string().nullable(),
  /** Imported only. Later than `startAt` plus `durationMin` when the workout was paused. */
  endAt: instantSchema.nullable(),
  /** Imported only: the bundle identifier of the app that recorded the workout. */
  sourceId: z.string().nullable(),
  /** Imported only: the display name of that app or device. */
  sourceName: z.string().nullable(),
  /** Imported only: the activity that the import kept when it hid this one as another app's copy. */
  duplicateOfId: z.string().nullable(),
});

export type ActivityInput = z.infer<typeof activityInputSchema>;
export type Activity = z.infer<typeof activitySchema>;

/**
 * The future limit does not apply to an unchanged `storedStartAt`, so that an activity stays editable after
 * the device's clock is set back.
 */
export function listInvalidActivityFields(
  input: ActivityInput,
  now: number,
  storedStartAt?: number,
): string[] {
  const invalidFields = listInvalidFields(activityInputSchema, input);
  const exceedsFutureLimit = input.startAt > now + MAX_FUTURE_START_MIN * MS_PER_MINUTE;
  return exceedsFutureLimit && input.startAt !== storedStartAt
    ? [...invalidFields, 'startAt']
    : invalidFields;
}

export function createManualActivity(id: string, input: ActivityInput, now: number): Activity {
  return {
    ...input,
    id,
    source: 'manual',
    hidden: false,
    createdAt: now,
    formerGoalId: null,
    distinctActivityIds: [],
    externalId: null,
    endAt: null,
    sourceId: null,
    sourceName: null,
    duplicateOfId: null,
  };
}

export function setActivityGoal(activity: Activity, goalId: string | null): Activity {
  return {...activity, goalId, formerGoalId: null};
}
