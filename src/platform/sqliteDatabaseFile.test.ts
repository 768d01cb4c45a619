import {cpSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {createTemporaryDirectory} from '../../test/cleanup';
import {openLibsql} from '../../test/nodeDatabaseFile';
import {nodeFileSystem} from '../../test/nodeFileSystem';
import {createSqliteDatabaseFile} from './sqliteDatabaseFile';

const FILE_NAME = 'flexible-fitness.sqlite';
const LOG_NAME = 'flexible-fitness.sqlite-wal';

// Without prepared statements, libsql closes the file immediately, as op-sqlite does.
async function openAsync({name, location, readOnly}) {
  const libsql = openLibsql(join(location, name), readOnly);
  return {
    async execute(sql) {
      libsql.exec(sql);
      return {rows: []};
    },
    async closeAsync() {
      libsql.close();
    },
  };
}

/** Copies the files of an open database, which is the state after iOS terminates the app. */
function createDirectoryWithLog() {
  const [sourceDirectory, directory] = [createTemporaryDirectory(), createTemporaryDirectory()];
  const libsql = openLibsql(join(sourceDirectory, FILE_NAME), false);
  libsql.exec("CREATE TABLE notes (text); PRAGMA journal_mode = WAL; INSERT INTO notes VALUES ('note')");
  cpSync(sourceDirectory, directory, {recursive: true});
  libsql.close();
  return directory;
}

test.each([
  ['are intact', []],
  ['have a damaged file header', [FILE_NAME]],
  ['have a damaged log header', [LOG_NAME]],
])('close does not modify a file and write-ahead log that %s', async (_description, damagedNames) => {
  const libraryDirectory = createDirectoryWithLog();
  for (const name of damagedNames) writeFileSync(join(libraryDirectory, name), 'damaged', {flag: 'r+'});
  const readFiles = () =>
    [FILE_NAME, LOG_NAME].map(name => readFileSync(join(libraryDirectory, name), 'hex'));
  const expectedContents = readFiles();
  const database = await createSqliteDatabaseFile({
    openAsync,
    fileSystem: nodeFileSystem,
    libraryDirectory,
  }).open();
  await Promise.allSettled([database.execute('SELECT * FROM notes')]);

  await database.close();

  expect(readFiles()).toEqual(expectedContents);
});
