import type {ReplaceableDatabaseFile} from '../services/Database';
import type {ActionContext} from './ActionContext';

export async function deleteAllData({
  store,
  databaseFile,
}: ActionContext & {databaseFile: ReplaceableDatabaseFile}): Promise<void> {
  // Files kept after a restore from the error screen go first, so that a failure leaves the current data intact.
  await databaseFile.deleteReplacedFiles();
  await store.replaceAllTables(() => ({}));
}
