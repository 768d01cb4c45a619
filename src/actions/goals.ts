import isEqual from 'lodash/isEqual';
import {type GoalInput, goalInputSchema, pickTargets} from '../domain/goal';
import {findWeekSnapshot} from '../domain/goalTimeline';
import {createGoalWeekSnapshot} from '../domain/goalWeekSnapshot';
import {getLocalDate} from '../domain/localDate';
import {addWeeks} from '../domain/week';
import type {Commit} from '../store/AppStore';
import {listGoalActivities} from '../store/queries/goals';
import {requireGoalTimeline} from '../store/queries/records';
import {getContainingWeek} from '../store/queries/weeks';
import type {ActionContext} from './ActionContext';

/** The caller creates `goalId` once for each form, so that a repeated call stores one goal. */
export function createGoal({store, clock}: ActionContext, goalId: string, input: GoalInput): Promise<Commit> {
  return store.commitChanges(() => {
    const now = clock.getNow();
    const goal = {
      ...goalInputSchema.parse(input),
      id: goalId,
      createdAt: now,
      updatedAt: now,
      deletedAt: null,
      suggestionDismissedOn: null,
    };
    return {put: {goals: [goal]}};
  });
}

/** Applies to the current and later weeks. Ended weeks keep their targets through a snapshot. */
export function editGoal(
  {store, clock}: ActionContext,
  goalId: string,
  input: Partial<GoalInput>,
): Promise<Commit> {
  return store.commitChanges(() => {
    const now = clock.getNow();
    const timeline = requireGoalTimeline(store, goalId);
    const {goal} = timeline;
    const editedGoal = {...goal, ...goalInputSchema.parse({...goal, ...input}), updatedAt: now};

    const lastWeekStart = addWeeks(getContainingWeek(store, getLocalDate(now)), -1).startDate;
    const hasNewTargets = !isEqual(pickTargets(goal), pickTargets(editedGoal));
    const needsSnapshot = hasNewTargets && !findWeekSnapshot(timeline, lastWeekStart);
    const goalWeekSnapshots = needsSnapshot ? [createGoalWeekSnapshot(goal, lastWeekStart)] : [];
    return {put: {goals: [editedGoal], goalWeekSnapshots}};
  });
}

export async function deleteGoal({store, clock}: ActionContext, goalId: string): Promise<Commit> {
  await store.loadAllActivities();
  return store.commitChanges(() => {
    const now = clock.getNow();
    const goal = {...requireGoalTimeline(store, goalId).goal, updatedAt: now, deletedAt: now};
    const activities = listGoalActivities(store, goalId).map(activity => ({
      ...activity,
      goalId: null,
      formerGoalId: goalId,
    }));
    return {put: {goals: [goal], activities}};
  });
}
