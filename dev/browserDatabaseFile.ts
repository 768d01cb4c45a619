import {openAsync} from '@op-engineering/op-sqlite';
import {createSqliteDatabase} from '../src/platform/sqliteDatabase';
import type {Database, ReplaceableDatabaseFile} from '../src/services/Database';

const GENERATION_KEY = 'databaseGeneration';

function getCurrentGeneration(): number {
  return Number(localStorage.getItem(GENERATION_KEY) ?? 0);
}

async function openGeneration(generation: number): Promise<Database> {
  return createSqliteDatabase(await openAsync({name: `flexible-fitness-${generation}.sqlite`}));
}

/**
 * op-sqlite's web build, in the origin private file system. It can neither rename nor delete a file, so
 * localStorage selects the current file, and replaced files remain until the site's data is cleared.
 */
export function createBrowserDatabaseFile(): ReplaceableDatabaseFile {
  return {
    open: () => openGeneration(getCurrentGeneration()),
    async replaceFile(populateFile) {
      const generation = getCurrentGeneration() + 1;
      await populateFile({open: () => openGeneration(generation)});
      localStorage.setItem(GENERATION_KEY, String(generation));
    },
    deleteReplacedFiles: () => Promise.resolve(),
  };
}
