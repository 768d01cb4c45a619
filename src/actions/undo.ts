import type {Commit} from '../store/AppStore';
import type {ActionContext} from './ActionContext';

/** Restores the records that `commit` changed. Valid only until the user's next write. */
export function undoCommit({store}: ActionContext, commit: Commit): Promise<Commit> {
  return store.commitChanges(() => commit.inverse);
}
