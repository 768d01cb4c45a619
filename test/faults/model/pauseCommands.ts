import fc from 'fast-check';
import map from 'lodash/map';
import sortBy from 'lodash/sortBy';
import without from 'lodash/without';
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

/** Overlapping pauses merge, except a future one inside a current one without an end. `pauses` are sorted. */
function mergePauses(pauses: PauseDates[], today: string): PauseDates[] {
  const [first, second, ...laterPauses] = pauses;
  if (!first || !second) return pauses;
  const isScheduledInside = first.endDate === null && coversDate(first, today) && second.startDate > today;
  if (isScheduledInside || !coversDate(first, second.startDate)) {
    return [first, ...mergePauses([second, ...laterPauses], today)];
  }
  const {endDate} = second.endDate !== null && coversDate(first, second.endDate) ? first : second;
  return mergePauses([{startDate: first.startDate, endDate}, ...laterPauses], today);
}

function setPauses(app: TestApp, goal: ModelGoal, pauses: PauseDates[]): void {
  goal.pauses = mergePauses(sortBy(pauses, 'startDate'), getToday(app));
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
    for (const goal of goals) setPauses(app, goal, [...goal.pauses, getPauseDates(app, span)]);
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
    setPauses(app, goal, [...without(goal.pauses, pause), getPauseDates(app, span)]);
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
    setPauses(app, goal, without(goal.pauses, pause));
    return actions.deletePauseInterval(app, createPauseInterval(goal.id, pause));
  },
);

const pauseCommand = defineWrite('pauseGoal', {index: indexArbitrary}, async (model, app, {index}) => {
  const goal = selectGoal(model, index);
  if (!goal) return;
  setPauses(app, goal, [...goal.pauses, {startDate: getToday(app), endDate: null}]);
  return actions.pauseGoal(app, goal.id);
});

const resumeCommand = defineWrite('resumeGoals', {isNextWeek: fc.boolean()}, (model, app, {isNextWeek}) => {
  const today = getToday(app);
  const endDate = isNextWeek
    ? getWeekStartDate(shiftDate(today, 7), model.data.settings.weekStartDay)
    : today;
  const goals = listExistingGoals(model);
  for (const goal of goals) {
    const pauses = goal.pauses.map(pause => (coversDate(pause, today) ? {...pause, endDate} : pause));
    setPauses(
      app,
      goal,
      pauses.filter(pause => coversDate(pause, pause.startDate)),
    );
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
      if (goalIds.includes(goal.id)) setPauses(app, goal, [...goal.pauses, {startDate, endDate}]);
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
