import fc from 'fast-check';
import pull from 'lodash/pull';
import times from 'lodash/times';
import * as actions from '../../../src/actions/activities';
import {dismissDuplicateFlag} from '../../../src/actions/health/dismissDuplicateFlag';
import type {TestApp} from '../testApp';
import {getDate, getMidnightMs, MINUTE_MS} from './calendar';
import {defineWrite, indexArbitrary, selectGoal, selectItem} from './command';
import {createId, type Model, type ModelActivity} from './Model';
import {acceptsActivity, calculateWeek, findAssignedGoalId, listPossibleDuplicates} from './reference';
import {getToday} from './verification';

const MINUTES_PER_DAY = 1440;

/** Null is Unassigned. */
const goalIndexArbitrary = fc.option(indexArbitrary);
const noteArbitrary = fc.constantFrom(null, "'); DROP TABLE goals; --", '\uFFFD "é"\n👨‍👩‍👧', '007');

const startArbitrary = fc.record({
  minutesAgo: fc.oneof(
    fc.integer({min: -5, max: 60}),
    fc.nat(10 * MINUTES_PER_DAY),
    fc.nat(100 * MINUTES_PER_DAY),
  ),
  alignment: fc.constantFrom('none', 'none', 'midnight', 'latestWorkout'),
});

const activityArbitraries = {
  kind: fc.constantFrom(
    {type: 'running', customLabel: null},
    {type: 'running', customLabel: null},
    {type: 'mobility', customLabel: null},
    {type: 'other', customLabel: 'tennis '},
    {type: 'other', customLabel: 'Rowing'},
  ),
  start: startArbitrary,
  durationMin: fc.oneof(fc.constantFrom(40, 20, 25, 30, 720), fc.integer({min: 1, max: 80})),
  note: noteArbitrary,
  goalIndex: goalIndexArbitrary,
};

function getStartAt(model: Model, {clock}: TestApp, start: {minutesAgo: number; alignment: string}): number {
  const startAt = clock.getNow() - start.minutesAgo * MINUTE_MS;
  if (start.alignment === 'none') return startAt;
  if (start.alignment === 'midnight') return getMidnightMs(getDate(startAt));
  return Math.min(model.workouts.at(-1)?.startAt ?? startAt, clock.getNow());
}

function selectGoalId(model: Model, goalIndex: number | null): string | null {
  return goalIndex === null ? null : (selectGoal(model, goalIndex)?.id ?? null);
}

/** Selects an activity and loads it, as scrolling to it in History does. */
async function openActivity(
  {data}: Model,
  {store}: TestApp,
  index: number,
  source?: ModelActivity['source'],
) {
  const activity = selectItem(
    data.activities.filter(candidate => !source || candidate.source === source),
    index,
  );
  if (activity) await store.loadActivitiesSince(getDate(activity.startAt));
  return activity;
}

function assignGoal(activity: ModelActivity, goalId: string | null): void {
  if (goalId !== activity.goalId) Object.assign(activity, {goalId, formerGoalId: null});
}

const logCommand = defineWrite(
  'logActivity',
  {
    ...activityArbitraries,
    isGoalChosen: fc.constantFrom(false, false, true),
    tapCount: fc.constantFrom(1, 2),
  },
  async (model, app, {kind, start, goalIndex, isGoalChosen, tapCount, ...fields}) => {
    const goalId = isGoalChosen ? selectGoalId(model, goalIndex) : undefined;
    const input = {...kind, ...fields, startAt: getStartAt(model, app, start), goalId};
    const activity: ModelActivity = {
      ...input,
      id: createId(model, 'activity'),
      source: 'manual',
      sourceId: null,
      goalId: goalId ?? null,
      formerGoalId: null,
      hidden: false,
      isCopy: false,
      distinctActivityIds: [],
    };
    if (!isGoalChosen) activity.goalId = findAssignedGoalId(model.data, activity);
    model.data.activities.push(activity);
    const calls = times(tapCount, () => actions.logActivity(app, activity.id, input));
    // Promise.all alone would reject while the second call is still running.
    await Promise.allSettled(calls);
    const [commit] = await Promise.all(calls);
    return commit;
  },
);

const editCommand = defineWrite(
  'editActivity',
  {index: indexArbitrary, ...activityArbitraries},
  async (model, app, {index, kind, start, goalIndex, ...fields}) => {
    const activity = await openActivity(model, app, index, 'manual');
    if (!activity) return;
    const goalId = selectGoalId(model, goalIndex);
    const input = {...kind, ...fields, startAt: getStartAt(model, app, start), goalId};
    assignGoal(activity, goalId);
    Object.assign(activity, input);
    return actions.editActivity(app, activity.id, input);
  },
);

const editNoteCommand = defineWrite(
  'editActivityNote',
  {index: indexArbitrary, note: noteArbitrary},
  async (model, app, {index, note}) => {
    const activity = await openActivity(model, app, index);
    if (!activity) return;
    activity.note = note;
    return actions.editActivityNote(app, activity.id, note);
  },
);

const reassignCommand = defineWrite(
  'reassignActivity',
  {index: indexArbitrary, goalIndex: goalIndexArbitrary},
  async (model, app, {index, goalIndex}) => {
    const activity = await openActivity(model, app, index);
    if (!activity) return;
    Object.assign(activity, {goalId: selectGoalId(model, goalIndex), formerGoalId: null});
    return actions.reassignActivity(app, activity.id, activity.goalId);
  },
);

const assignMatchingCommand = defineWrite(
  'assignMatchingActivities',
  {index: indexArbitrary},
  async (model, app, {index}) => {
    const goal = selectGoal(model, index);
    if (!goal) return;
    for (const activity of calculateWeek(model.data, getToday(app), getToday(app)).activities) {
      if (activity.goalId === null && acceptsActivity(goal, activity)) assignGoal(activity, goal.id);
    }
    return actions.assignMatchingActivities(app, goal.id);
  },
);

const toggleHiddenCommand = defineWrite(
  'setActivityHidden',
  {index: indexArbitrary},
  async (model, app, {index}) => {
    const activity = await openActivity(model, app, index);
    if (!activity) return;
    activity.hidden = !activity.hidden;
    return actions.setActivityHidden(app, activity.id, activity.hidden);
  },
);

const deleteCommand = defineWrite('deleteActivity', {index: indexArbitrary}, async (model, app, {index}) => {
  const activity = await openActivity(model, app, index, 'manual');
  if (!activity) return;
  pull(model.data.activities, activity);
  return actions.deleteActivity(app, activity.id);
});

const dismissFlagCommand = defineWrite(
  'dismissDuplicateFlag',
  {index: indexArbitrary},
  async (model, app, {index}) => {
    const pair = selectItem(listPossibleDuplicates(model.data), index);
    if (!pair) return;
    await app.store.loadActivitiesSince(getDate(pair.manual.startAt));
    pair.manual.distinctActivityIds.push(pair.workout.id);
    return dismissDuplicateFlag(app, pair.manual.id, pair.workout.id);
  },
);

export const ACTIVITY_COMMANDS = [
  {weight: 16, arbitrary: logCommand},
  {weight: 3, arbitrary: editCommand},
  {weight: 1, arbitrary: editNoteCommand},
  {weight: 3, arbitrary: reassignCommand},
  {weight: 1, arbitrary: assignMatchingCommand},
  {weight: 3, arbitrary: toggleHiddenCommand},
  {weight: 2, arbitrary: deleteCommand},
  {weight: 2, arbitrary: dismissFlagCommand},
];
