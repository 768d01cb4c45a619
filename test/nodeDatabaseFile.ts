import Libsql from 'libsql';
import {mkdirSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {pathToFileURL} from 'node:url';
import type {SqliteConnection} from '../src/platform/sqliteDatabase';
import {createSqliteDatabaseFile} from '../src/platform/sqliteDatabaseFile';
import type {ReplaceableDatabaseFile} from '../src/services/Database';
import {nodeFileSystem} from './nodeFileSystem';

export function openLibsql(path: string, readOnly: boolean): Libsql.Database {
  mkdirSync(dirname(path), {recursive: true});
  return new Libsql(readOnly ? `file:${pathToFileURL(path).pathname}?mode=ro` : path);
}

function createConnection(libsql: Libsql.Database): SqliteConnection {
  return {
    async execute(sql, parameters = []) {
      const statement = libsql.prepare(sql);
      if (statement.columns().length > 0) {
        return {rows: statement.all(parameters) as Record<string, unknown>[]};
      }
      statement.run(parameters);
      return {rows: []};
    },
    // libsql releases the file only after the connection's prepared statements are garbage-collected.
    async closeAsync() {
      libsql.close();
    },
  };
}

/** The app's adapter on a real SQLite file, opened with libsql in place of op-sqlite. */
export function createNodeDatabaseFile(path: string): ReplaceableDatabaseFile {
  return createSqliteDatabaseFile({
    openAsync: async ({name, location, readOnly}) =>
      createConnection(openLibsql(join(location, name), readOnly)),
    fileSystem: nodeFileSystem,
    libraryDirectory: dirname(path),
    fileName: basename(path),
  });
}
