import {z} from 'zod';
import {type Goal, goalTargetsSchema, pickTargets} from './goal';
import {type LocalDate, localDateSchema} from './localDate';

/** The targets of each week that starts on or before `weekStart`, back to the previous snapshot. */
export const goalWeekSnapshotSchema = goalTargetsSchema.safeExtend({
  id: z.string().min(1),
  goalId: z.string().min(1),
  weekStart: localDateSchema,
});

export type GoalWeekSnapshot = z.infer<typeof goalWeekSnapshotSchema>;

export function createGoalWeekSnapshot(goal: Goal, weekStart: LocalDate): GoalWeekSnapshot {
  return {id: `${goal.id}/${weekStart}`, goalId: goal.id, weekStart, ...pickTargets(goal)};
}
