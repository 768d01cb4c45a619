import fc from 'fast-check';
import {createGoal, deleteGoal, editGoal} from '../../../src/actions/goals';
import {dismissSuggestion, dismissWeeklyReview} from '../../../src/actions/guidance';
import {findWeeklyReview} from '../../../src/store/queries/today';
import {defineWrite, indexArbitrary, selectGoal} from './command';
import {createId} from './Model';
import {getToday, verifyHistory} from './verification';

const COMPARED_WEEK_COUNT = 4;

const goalArbitraries = {
  name: fc.constantFrom('Run', 'Move', "Zoë's 走 🏃"),
  activityTypes: fc.constantFrom<string[]>(
    ['running'],
    ['running', 'mobility'],
    ['Tennis', 'Yoga'],
    ['other', 'running'],
  ),
  targets: fc
    .tuple(fc.constantFrom(20, 1, 10, 45), fc.constantFrom(20, 0, 7, 30), fc.constantFrom(3, 1, 2, 4, 14))
    .map(([minMinutes, spanMin, perWeek]) => ({minMinutes, idealMinutes: minMinutes + spanMin, perWeek})),
};

export const createGoalCommand = defineWrite(
  'createGoal',
  goalArbitraries,
  async (model, app, {targets, ...fields}) => {
    const id = createId(model, 'goal');
    model.data.goals.push({
      ...fields,
      id,
      createdAt: app.clock.getNow(),
      deletedAt: null,
      suggestionDismissedOn: null,
      initialTargets: targets,
      edits: [],
      pauses: [],
    });
    await createGoal(app, id, {...fields, ...targets});
    // The UI offers no Undo here, and an import can assign workouts to the goal at any time.
    return undefined;
  },
);

const editGoalCommand = defineWrite(
  'editGoal',
  {index: indexArbitrary, ...goalArbitraries},
  async (model, app, {index, targets, ...fields}) => {
    const goal = selectGoal(model, index);
    if (!goal) return;
    const [, ...endedWeeksBefore] = await verifyHistory(model.data, app, COMPARED_WEEK_COUNT);

    Object.assign(goal, fields);
    goal.edits.push({date: getToday(app), targets});
    const commit = await editGoal(app, goal.id, {...fields, ...targets});

    const [, ...endedWeeksAfter] = await verifyHistory(model.data, app, COMPARED_WEEK_COUNT);
    expect(endedWeeksAfter).toEqual(endedWeeksBefore);
    return commit;
  },
);

const deleteGoalCommand = defineWrite('deleteGoal', {index: indexArbitrary}, async (model, app, {index}) => {
  const goal = selectGoal(model, index);
  if (!goal) return;
  goal.deletedAt = app.clock.getNow();
  for (const activity of model.data.activities) {
    if (activity.goalId === goal.id) Object.assign(activity, {goalId: null, formerGoalId: goal.id});
  }
  return deleteGoal(app, goal.id);
});

const dismissSuggestionCommand = defineWrite(
  'dismissSuggestion',
  {index: indexArbitrary},
  async (model, app, {index}) => {
    const goal = selectGoal(model, index);
    if (!goal) return;
    goal.suggestionDismissedOn = getToday(app);
    return dismissSuggestion(app, goal.id);
  },
);

const dismissWeeklyReviewCommand = defineWrite('dismissWeeklyReview', {}, ({data}, app) => {
  const today = getToday(app);
  const goalIds = findWeeklyReview(app.store, today)?.suggestions.map(({goal}) => goal.id);
  for (const goal of data.goals) {
    if (goalIds?.includes(goal.id)) goal.suggestionDismissedOn = today;
  }
  data.settings.reviewDismissedOn = today;
  return dismissWeeklyReview(app);
});

export const GOAL_COMMANDS = [
  {weight: 4, arbitrary: createGoalCommand},
  {weight: 5, arbitrary: editGoalCommand},
  {weight: 2, arbitrary: deleteGoalCommand},
  {weight: 1, arbitrary: dismissSuggestionCommand},
  {weight: 1, arbitrary: dismissWeeklyReviewCommand},
];
