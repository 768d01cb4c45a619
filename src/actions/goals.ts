import isEqual from 'lodash/isEqual';
import {type GoalInput, goalInputSchema, pickTargets} from '../domain/goal';
import {findWeekSnapshot} from '../domain/goalTimeline';
import {createGoalWeekSnapshot} from '../domain/goalWeekSnapshot';
import {addDays, DAYS_PER_WEEK, getLocalDate} from '../domain/localDate';
import type {Commit} from '../store/AppStore';
import {requireGoalTimeline} from '../store/queries/records';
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

    // A week has ended when it starts on or before this date, for any weekStartDay that the user sets later.
    const weekStart = addDays(getLocalDate(now), -DAYS_PER_WEEK);
    // These remain from before the date moved back, and would override this edit.
    const laterSnapshots = timeline.snapshots.filter(snapshot => snapshot.weekStart > weekStart);
    if (laterSnapshots.length === 0 && isEqual(pickTargets(goal), pickTargets(editedGoal))) {
      return {put: {goals: [editedGoal]}};
    }

    const endedTargets = pickTargets(findWeekSnapshot(timeline, weekStart) ?? goal);
    const snapshot = createGoalWeekSnapshot({...goal, ...endedTargets}, weekStart);
    return {
      remove: {goalWeekSnapshots: laterSnapshots.map(({id}) => id)},
      put: {goals: [editedGoal], goalWeekSnapshots: [snapshot]},
    };
  });
}

export async function deleteGoal({store, clock}: ActionContext, goalId: string): Promise<Commit> {
  await store.loadGoalActivities(goalId);
  return store.commitChanges(() => {
    const now = clock.getNow();
    const goal = {...requireGoalTimeline(store, goalId).goal, updatedAt: now, deletedAt: now};
    const activities = store.listGoalActivities(goalId).map(activity => ({
      ...activity,
      goalId: null,
      formerGoalId: goalId,
    }));
    return {put: {goals: [goal], activities}};
  });
}
