import type {Database, SqlValue} from '../services/Database';

/** The methods of op-sqlite's `DB` that the app uses. */
export interface SqliteConnection {
  execute: (sql: string, parameters?: SqlValue[]) => Promise<{rows: Record<string, unknown>[]}>;
  closeAsync: () => Promise<void>;
}

/**
 * op-sqlite binds an integer above 32 bits as a double, which an INTEGER column stores without loss. It returns
 * every number as a double, and passes text as UTF-8 with its length. No value needs conversion.
 */
export function createSqliteDatabase(connection: SqliteConnection): Database {
  return {
    execute: async (sql, parameters) => (await connection.execute(sql, parameters)).rows,
    close: () => connection.closeAsync(),
  };
}
