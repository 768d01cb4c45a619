import {
  type ActivityInput,
  createManualActivity,
  listInvalidActivityFields,
  setActivityGoal,
} from '../domain/activity';
import {selectGoalId} from '../domain/assignment';
import {getLocalDate} from '../domain/localDate';
import type {AppStore, Commit} from '../store/AppStore';
import {listAssignableActivities} from '../store/queries/goals';
import {requireActivity, requireGoalTimeline, requireManualActivity} from '../store/queries/records';
import {getContainingWeek, getWeekSummary} from '../store/queries/weeks';
import type {ActionContext} from './ActionContext';

export interface NewActivityInput extends Omit<ActivityInput, 'goalId'> {
  /** Undefined selects a goal automatically. Null is the user's choice of Unassigned. */
  goalId?: string | null;
}

function assertGoalAssignable(store: AppStore, goalId: string | null): void {
  if (goalId !== null) requireGoalTimeline(store, goalId);
}

function assertInputValid({store, clock}: ActionContext, input: ActivityInput, storedStartAt?: number): void {
  const invalidFields = listInvalidActivityFields(input, clock.getNow(), storedStartAt);
  if (invalidFields.length > 0) {
    throw new Error(`ActivityInput has invalid fields: ${invalidFields.join(', ')}`);
  }
  assertGoalAssignable(store, input.goalId);
}

/** The caller creates `activityId` once for each form, so that a repeated call stores one activity. */
export async function logActivity(
  context: ActionContext,
  activityId: string,
  input: NewActivityInput,
): Promise<Commit> {
  const {store, clock} = context;
  const week = getContainingWeek(store, getLocalDate(input.startAt));
  await store.loadActivitiesSince(week.startDate);
  return store.commitChanges(() => {
    if (store.getActivity(activityId)) return {};
    const now = clock.getNow();
    const {goalId = selectGoalId(input, getWeekSummary(store, week, getLocalDate(now)))} = input;
    const activity = createManualActivity(activityId, {...input, goalId}, now);
    assertInputValid(context, activity);
    return {put: {activities: [activity]}};
  });
}

export function editActivity(
  context: ActionContext,
  activityId: string,
  input: ActivityInput,
): Promise<Commit> {
  return context.store.commitChanges(() => {
    const activity = requireManualActivity(context.store, activityId);
    assertInputValid(context, input, activity.startAt);
    const assignedActivity =
      input.goalId === activity.goalId ? activity : setActivityGoal(activity, input.goalId);
    return {put: {activities: [{...assignedActivity, ...input}]}};
  });
}

export function editActivityNote(
  {store}: ActionContext,
  activityId: string,
  note: string | null,
): Promise<Commit> {
  return store.commitChanges(() => ({put: {activities: [{...requireActivity(store, activityId), note}]}}));
}

export function reassignActivity(
  {store}: ActionContext,
  activityId: string,
  goalId: string | null,
): Promise<Commit> {
  return store.commitChanges(() => {
    assertGoalAssignable(store, goalId);
    return {put: {activities: [setActivityGoal(requireActivity(store, activityId), goalId)]}};
  });
}

/** Assigns this week's Unassigned activities that the goal accepts. */
export function assignMatchingActivities({store, clock}: ActionContext, goalId: string): Promise<Commit> {
  return store.commitChanges(() => {
    const activities = listAssignableActivities(store, goalId, getLocalDate(clock.getNow()));
    return {put: {activities: activities.map(activity => setActivityGoal(activity, goalId))}};
  });
}

export function setActivityHidden(
  {store}: ActionContext,
  activityId: string,
  hidden: boolean,
): Promise<Commit> {
  return store.commitChanges(() => ({put: {activities: [{...requireActivity(store, activityId), hidden}]}}));
}

/** Imported activities can only be hidden, because the next import would add a deleted one again. */
export function deleteActivity({store}: ActionContext, activityId: string): Promise<Commit> {
  return store.commitChanges(() => ({remove: {activities: [requireManualActivity(store, activityId).id]}}));
}
