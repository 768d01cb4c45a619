import range from 'lodash/range';
import {copyFileSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {parseBackup, serializeBackup} from '../src/actions/backupCodec';
import {BACKUP_VERSION, listColumns} from '../src/domain/backup/backup';
import {SCHEMA_VERSION} from '../src/store/migrations';
import {openStore} from '../src/store/openStore';
import {prepareDatabase} from '../src/store/prepareDatabase';
import {TABLE_NAMES} from '../src/store/tables';
import {createTemporaryDirectory, registerCleanup} from './cleanup';
import {createNodeDatabaseFile} from './nodeDatabaseFile';
import {buildSampleBackup} from './sampleBackup';

function copyDatabaseFixture(version: number) {
  const path = join(createTemporaryDirectory(), 'test.sqlite');
  copyFileSync(join(__dirname, `fixtures/database-v${version}.sqlite`), path);
  return createNodeDatabaseFile(path);
}

function readBackupFixture(version: number) {
  return readFileSync(join(__dirname, `fixtures/backup-v${version}.json`), 'utf8');
}

async function readMigratedSchema(databaseFile) {
  const database = await databaseFile.open();
  registerCleanup(database.close);
  await prepareDatabase(database);
  return database.execute('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

describe.each(range(1, SCHEMA_VERSION + 1))('database version %i', version => {
  test('opens with every row', async () => {
    const {createdAt, tables} = buildSampleBackup();

    const store = await openStore(copyDatabaseFixture(version), createdAt);
    registerCleanup(store.close);

    expect(await store.readAllTables()).toEqual(tables);
  });

  test('migrates to the schema of a new database', async () => {
    const newFile = createNodeDatabaseFile(join(createTemporaryDirectory(), 'test.sqlite'));

    expect(await readMigratedSchema(copyDatabaseFixture(version))).toEqual(await readMigratedSchema(newFile));
  });
});

test.each(range(1, BACKUP_VERSION + 1))('backup version %i parses with every row', async version => {
  expect(await parseBackup(readBackupFixture(version))).toEqual(buildSampleBackup());
});

test('serializeBackup produces the fixture of BACKUP_VERSION', async () => {
  const text = await serializeBackup(buildSampleBackup());

  expect(JSON.parse(text)).toEqual(JSON.parse(readBackupFixture(BACKUP_VERSION)));
});

test.each(TABLE_NAMES)('the sample has a value in every column of %s', tableName => {
  const records = buildSampleBackup().tables[tableName];

  const emptyColumns = listColumns(tableName).filter(column =>
    records.every(record => record[column] === null),
  );

  expect(emptyColumns).toEqual([]);
});
