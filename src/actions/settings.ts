import type {Settings} from '../domain/settings';
import type {Commit} from '../store/AppStore';
import type {ActionContext} from './ActionContext';

export function updateSettings({store}: ActionContext, values: Partial<Settings>): Promise<Commit> {
  return store.commitChanges(() => ({put: {settings: [{...store.getSettings(), ...values}]}}));
}

export function completeOnboarding(context: ActionContext, weekStartDay: number): Promise<Commit> {
  return updateSettings(context, {weekStartDay, onboarded: true});
}

export function setWeekStartDay(context: ActionContext, weekStartDay: number): Promise<Commit> {
  return updateSettings(context, {weekStartDay});
}
