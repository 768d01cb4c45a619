import type {Goal} from '../domain/goal';
import {getLocalDate, type LocalDate} from '../domain/localDate';
import type {AppStore, Commit} from '../store/AppStore';
import {requireGoalTimeline} from '../store/queries/records';
import {findWeeklyReview} from '../store/queries/today';
import type {ActionContext} from './ActionContext';
import {updateSettings} from './settings';

/** Moves flexible sessions off `date`. Null plans every day again. */
export function excludePlanDate(context: ActionContext, date: LocalDate | null): Promise<Commit> {
  return updateSettings(context, {excludedPlanDate: date});
}

function markSuggestionDismissed(store: AppStore, goalId: string, today: LocalDate): Goal {
  return {...requireGoalTimeline(store, goalId).goal, suggestionDismissedOn: today};
}

export function dismissSuggestion({store, clock}: ActionContext, goalId: string): Promise<Commit> {
  return store.commitChanges(() => ({
    put: {goals: [markSuggestionDismissed(store, goalId, getLocalDate(clock.getNow()))]},
  }));
}

/** Also dismisses the suggestions that the review shows. */
export function dismissWeeklyReview({store, clock}: ActionContext): Promise<Commit> {
  return store.commitChanges(() => {
    const today = getLocalDate(clock.getNow());
    const suggestions = findWeeklyReview(store, today)?.suggestions ?? [];
    return {
      put: {
        settings: [{...store.getSettings(), reviewDismissedOn: today}],
        goals: suggestions.map(({goal}) => markSuggestionDismissed(store, goal.id, today)),
      },
    };
  });
}
