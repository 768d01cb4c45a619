import noop from 'lodash/noop';
import {createCustomPersister} from 'tinybase/persisters';
import type {Store} from 'tinybase/store';
import type {Database} from '../services/Database';
import {createTinyBaseTables} from './memoryTables';
import type {OnProgress} from './OnProgress';
import {selectTables} from './sqlReads';
import {writeChanges} from './sqlWrites';
import type {Changes} from './tables';

interface SqlitePersister {
  load: () => Promise<void>;
  save: (changes: Changes, onProgress?: OnProgress) => Promise<void>;
  destroy: () => Promise<unknown>;
}

/**
 * A TinyBase persister with two differences from the stock ones. It saves a list of changes before they reach
 * the store, because the store holds only committed rows and only part of the history. And it rejects on
 * failure, where TinyBase resolves and only calls `onIgnoredError`. Calls must not overlap.
 */
export function createSqlitePersister(
  store: Store,
  database: Database,
  activitiesSinceMs: number,
): SqlitePersister {
  let pendingSave: {changes: Changes; onProgress?: OnProgress} = {changes: {}};
  const ignoredErrors: unknown[] = [];

  const persister = createCustomPersister(
    store,
    async () => [createTinyBaseTables(await selectTables(database, activitiesSinceMs)), {}],
    () => writeChanges(database, pendingSave.changes, pendingSave.onProgress),
    // No other process writes the database, so there is no change listener to add or remove.
    noop,
    noop,
    error => ignoredErrors.push(error),
  );

  function throwIgnoredError(): void {
    if (ignoredErrors.length > 0) throw ignoredErrors.pop();
  }

  return {
    async load() {
      await persister.load();
      throwIgnoredError();
    },
    async save(changes, onProgress) {
      pendingSave = {changes, onProgress};
      await persister.save();
      pendingSave = {changes: {}};
      throwIgnoredError();
    },
    destroy: () => persister.destroy(),
  };
}
