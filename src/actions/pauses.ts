import differenceBy from 'lodash/differenceBy';
import {getLocalDate, type LocalDate} from '../domain/localDate';
import {
  createPauseInterval,
  endCurrentPause,
  mergePauseDates,
  type PauseDates,
  pauseDatesSchema,
  type PauseInterval,
} from '../domain/pauseInterval';
import type {Commit} from '../store/AppStore';
import type {BreakOffer} from '../store/queries/breakOffer';
import {requireGoalTimeline} from '../store/queries/records';
import type {Changes} from '../store/tables';
import type {ActionContext} from './ActionContext';
import {updateSettings} from './settings';

/** Replaces each goal's intervals with the merged result of `updateIntervals`. */
function buildPauseChanges(
  {store, clock}: ActionContext,
  goalIds: string[],
  updateIntervals: (intervals: PauseInterval[]) => PauseDates[],
): Changes {
  const today = getLocalDate(clock.getNow());
  const timelines = goalIds.map(goalId => requireGoalTimeline(store, goalId));
  const oldIntervals = timelines.flatMap(timeline => timeline.pauseIntervals);
  const newIntervals = timelines.flatMap(({goal, pauseIntervals}) =>
    mergePauseDates(updateIntervals(pauseIntervals), today).map(dates => createPauseInterval(goal.id, dates)),
  );
  return {
    remove: {pauseIntervals: differenceBy(oldIntervals, newIntervals, 'id').map(interval => interval.id)},
    put: {pauseIntervals: differenceBy(newIntervals, oldIntervals, ({id, endDate}) => [id, endDate].join())},
  };
}

export function addPauseInterval(
  context: ActionContext,
  goalIds: string[],
  dates: PauseDates,
): Promise<Commit> {
  return context.store.commitChanges(() =>
    buildPauseChanges(context, goalIds, intervals => [...intervals, pauseDatesSchema.parse(dates)]),
  );
}

export function editPauseInterval(
  context: ActionContext,
  {id, goalId}: PauseInterval,
  dates: PauseDates,
): Promise<Commit> {
  return context.store.commitChanges(() =>
    buildPauseChanges(context, [goalId], intervals =>
      intervals.map(interval => (interval.id === id ? pauseDatesSchema.parse(dates) : interval)),
    ),
  );
}

export function deletePauseInterval(context: ActionContext, {id, goalId}: PauseInterval): Promise<Commit> {
  return context.store.commitChanges(() =>
    buildPauseChanges(context, [goalId], intervals => intervals.filter(interval => interval.id !== id)),
  );
}

/** Pauses the goal from today, with no end date. */
export function pauseGoal(context: ActionContext, goalId: string): Promise<Commit> {
  return addPauseInterval(context, [goalId], {
    startDate: getLocalDate(context.clock.getNow()),
    endDate: null,
  });
}

/** Ends each goal's current pause on `resumeDate`, which defaults to today. */
export function resumeGoals(
  context: ActionContext,
  goalIds: string[],
  resumeDate?: LocalDate,
): Promise<Commit> {
  return context.store.commitChanges(() => {
    const today = getLocalDate(context.clock.getNow());
    return buildPauseChanges(context, goalIds, intervals =>
      endCurrentPause(intervals, today, resumeDate ?? today),
    );
  });
}

export function acceptBreakOffer(
  context: ActionContext,
  {goalIds, startDate, endDate}: BreakOffer,
): Promise<Commit> {
  return context.store.commitChanges(() => {
    const {remove, put} = buildPauseChanges(context, goalIds, intervals => [
      ...intervals,
      {startDate, endDate},
    ]);
    return {remove, put: {...put, settings: [{...context.store.getSettings(), breakOfferEndDate: endDate}]}};
  });
}

export function declineBreakOffer(context: ActionContext, {endDate}: BreakOffer): Promise<Commit> {
  return updateSettings(context, {breakOfferEndDate: endDate});
}
