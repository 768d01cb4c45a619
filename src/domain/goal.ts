import {z} from 'zod';
import {type ActivityKind, customLabelSchema, parseActivityKind} from './activityType';
import {instantSchema, localDateSchema} from './localDate';

export const MAX_GOAL_NAME_LENGTH = 40;
export const MAX_MIN_MINUTES = 300;
export const MAX_IDEAL_MINUTES = 480;
export const MAX_PER_WEEK = 14;

export const goalTargetsSchema = z
  .object({
    minMinutes: z.int().min(1).max(MAX_MIN_MINUTES),
    idealMinutes: z.int().min(1).max(MAX_IDEAL_MINUTES),
    perWeek: z.int().min(1).max(MAX_PER_WEEK),
  })
  .refine(targets => targets.idealMinutes >= targets.minMinutes, {
    path: ['idealMinutes'],
    error: 'idealMinutes must be at least minMinutes',
  });

export const goalInputSchema = goalTargetsSchema.safeExtend({
  name: z.string().min(1).max(MAX_GOAL_NAME_LENGTH),
  /** Each entry is an `ActivityType` or a custom label. */
  activityTypes: z.array(customLabelSchema).min(1),
});

export const goalSchema = goalInputSchema.safeExtend({
  id: z.string().min(1),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** A deleted goal keeps its row, because earlier weeks are still scored against it. */
  deletedAt: instantSchema.nullable(),
  /** The date on which the user last dismissed a suggestion to change `perWeek`. */
  suggestionDismissedOn: localDateSchema.nullable(),
});

export type GoalTargets = z.infer<typeof goalTargetsSchema>;
export type GoalInput = z.infer<typeof goalInputSchema>;
export type Goal = z.infer<typeof goalSchema>;

export function pickTargets({minMinutes, idealMinutes, perWeek}: GoalTargets): GoalTargets {
  return {minMinutes, idealMinutes, perWeek};
}

/** The goal's first type, which selects its icon and color. */
export function getPrimaryKind(goal: Pick<Goal, 'activityTypes'>): ActivityKind {
  return parseActivityKind(goal.activityTypes[0] ?? 'other');
}
