import pick from 'lodash/pick';
import type {Commit} from '../store/AppStore';
import type {ActionContext} from './ActionContext';

/** The automatic import can write these while Undo is offered. */
const IMPORT_SETTING_KEYS = [
  'healthConnected',
  'lastImportAt',
  'lastImportAddedCount',
  'lastImportSkippedCount',
] as const;

/** Restores the records that the commit changed. Valid only until the user's next write. */
export function undoCommit({store}: ActionContext, {inverse}: Commit): Promise<Commit> {
  return store.commitChanges(() => {
    const importSettings = pick(store.getSettings(), IMPORT_SETTING_KEYS);
    const settings = inverse.put?.settings?.map(record => ({...record, ...importSettings}));
    return {...inverse, put: {...inverse.put, settings}};
  });
}
