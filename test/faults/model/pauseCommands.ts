import fc from 'fast-check';
import map from 'lodash/map';
import pull from 'lodash/pull';
import remove from 'lodash/remove';
import sortBy from 'lodash/sortBy';
import * as actions from '../../../src/actions/pauses';
import {createPauseInterval, type PauseDates} from '../../../src/domain/pauseInterval';
import {type BreakOffer, searchBreakOffer} from '../../../src/store/queries/breakOffer';
import type {TestApp} from '../testApp';
import {getWeekStartDate, shiftDate} from './calendar';
import {defineWrite, indexArbitrary, listExistingGoals, selectGoal, selectItem} from './command';
import type {Model, ModelGoal} from './Model';
import {coversDate} from './reference';
import {getToday} from './verification';

const spanArbitrary = fc.record({
  startOffset: fc.oneof(fc.integer({min: -3, max: 3}), fc.integer({min: -30, max: 14})),
  dayCount: fc.option(fc.integer({min: 1, max: 21})),
});

function getPauseDates(app: TestApp, span: {startOffset: number; dayCount: number | null}): PauseDates {
  const startDate = shiftDate(getToday(app), span.startOffset);
  return {startDate, endDate: span.dayCount === null ? null : shiftDate(startDate, span.dayCount)};
}

/** Adds `pause`, merged with each pause that shares a date with it. */
function addPause(goal: ModelGoal, pause: PauseDates): void {
  const other = goal.pauses.find(
    candidate => coversDate(candidate, pause.startDate) || coversDate(pause, candidate.startDate),
  );
  if (!other) {
    goal.pauses = sortBy([...goal.pauses, pause], 'startDate');
    return;
  }
  pull(goal.pauses, other);
  addPause(goal, {
    startDate: coversDate(other, pause.startDate) ? other.startDate : pause.startDate,
    endDate: pause.endDate !== null && coversDate(other, pause.endDate) ? other.endDate : pause.endDate,
  });
}

function selectPause(model: Model, index: number) {
  return selectItem(
    listExistingGoals(model).flatMap(goal => goal.pauses.map(pause => ({goal, pause}))),
    index,
  );
}

async function loadBreakOffer(app: TestApp): Promise<BreakOffer | undefined> {
  const {offer, requiredSinceDate} = searchBreakOffer(app.store, getToday(app));
  if (requiredSinceDate === undefined) return offer;
  await app.store.loadActivitiesSince(requiredSinceDate);
  return loadBreakOffer(app);
}

const addCommand = defineWrite(
  'addPauseInterval',
  {goalCount: fc.integer({min: 1, max: 3}), span: spanArbitrary},
  (model, app, {goalCount, span}) => {
    const goals = listExistingGoals(model).slice(0, goalCount);
    for (const goal of goals) addPause(goal, getPauseDates(app, span));
    return actions.addPauseInterval(app, map(goals, 'id'), getPauseDates(app, span));
  },
);

const editCommand = defineWrite(
  'editPauseInterval',
  {index: indexArbitrary, span: spanArbitrary},
  async (model, app, {index, span}) => {
    const selected = selectPause(model, index);
    if (!selected) return;
    const {goal, pause} = selected;
    pull(goal.pauses, pause);
    addPause(goal, getPauseDates(app, span));
    return actions.editPauseInterval(app, createPauseInterval(goal.id, pause), getPauseDates(app, span));
  },
);

const deleteCommand = defineWrite(
  'deletePauseInterval',
  {index: indexArbitrary},
  async (model, app, {index}) => {
    const selected = selectPause(model, index);
    if (!selected) return;
    const {goal, pause} = selected;
    pull(goal.pauses, pause);
    return actions.deletePauseInterval(app, createPauseInterval(goal.id, pause));
  },
);

const pauseCommand = defineWrite('pauseGoal', {index: indexArbitrary}, async (model, app, {index}) => {
  const goal = selectGoal(model, index);
  if (!goal) return;
  addPause(goal, {startDate: getToday(app), endDate: null});
  return actions.pauseGoal(app, goal.id);
});

const resumeCommand = defineWrite('resumeGoals', {isNextWeek: fc.boolean()}, (model, app, {isNextWeek}) => {
  const today = getToday(app);
  const endDate = isNextWeek
    ? getWeekStartDate(shiftDate(today, 7), model.data.settings.weekStartDay)
    : today;
  const goals = listExistingGoals(model);
  for (const goal of goals) {
    const [pause] = remove(goal.pauses, candidate => coversDate(candidate, today));
    if (pause && pause.startDate < endDate) addPause(goal, {startDate: pause.startDate, endDate});
  }
  return actions.resumeGoals(app, map(goals, 'id'), endDate);
});

const answerOfferCommand = defineWrite(
  'answerBreakOffer',
  {isAccepted: fc.boolean()},
  async ({data}, app, {isAccepted}) => {
    const offer = await loadBreakOffer(app);
    if (!offer) return;
    const {goalIds, startDate, endDate} = offer;
    data.settings.breakOfferEndDate = endDate;
    if (!isAccepted) return actions.declineBreakOffer(app, offer);
    for (const goal of data.goals) {
      if (goalIds.includes(goal.id)) addPause(goal, {startDate, endDate});
    }
    return actions.acceptBreakOffer(app, offer);
  },
);

export const PAUSE_COMMANDS = [
  {weight: 3, arbitrary: addCommand},
  {weight: 2, arbitrary: editCommand},
  {weight: 1, arbitrary: deleteCommand},
  {weight: 2, arbitrary: pauseCommand},
  {weight: 3, arbitrary: resumeCommand},
  {weight: 2, arbitrary: answerOfferCommand},
];
