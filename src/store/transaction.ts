import noop from 'lodash/noop';
import type {Database} from '../services/Database';

export async function runTransaction(database: Database, runStatements: () => Promise<void>): Promise<void> {
  try {
    await database.execute('BEGIN IMMEDIATE');
    await runStatements();
    await database.execute('COMMIT');
  } catch (error) {
    // After SQLITE_FULL or an I/O error, SQLite may have rolled back already, and ROLLBACK then fails.
    await database.execute('ROLLBACK').catch(noop);
    throw error;
  }
}
