import pickBy from 'lodash/pickBy';
import type {Settings} from '../domain/settings';
import type {Commit} from '../store/AppStore';
import type {ActionContext} from './ActionContext';

/** Restores the records that the commit changed. Valid only until the user's next edit. */
export function undoCommit({store}: ActionContext, {changes, inverse}: Commit): Promise<Commit> {
  return store.commitChanges(() => {
    const oldSettings = inverse.put?.settings?.[0];
    const newSettings = changes.put?.settings?.[0];
    if (!oldSettings || !newSettings) return inverse;

    // An import or a backup can write other settings while Undo is offered, and those must remain.
    const oldValues = pickBy(oldSettings, (value, key) => value !== newSettings[key as keyof Settings]);
    return {...inverse, put: {...inverse.put, settings: [{...store.getSettings(), ...oldValues}]}};
  });
}
