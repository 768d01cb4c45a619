import Libsql from 'libsql';
import type {Database, DatabaseFile} from '../src/services/Database';

function openDatabase(path: string): Database {
  const connection = new Libsql(path);
  return {
    async execute(sql, parameters = []) {
      const statement = connection.prepare(sql);
      if (statement.columns().length > 0) return statement.all(parameters) as Record<string, unknown>[];
      statement.run(parameters);
      return [];
    },
    async close() {
      connection.close();
    },
  };
}

/** A real SQLite file, opened with libsql in place of op-sqlite. */
export function createNodeDatabaseFile(path: string): DatabaseFile {
  return {open: async () => openDatabase(path)};
}
