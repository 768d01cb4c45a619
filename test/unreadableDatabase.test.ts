import {cpSync, mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {restoreIntoNewDatabase} from '../src/actions/backup';
import {SCHEMA_VERSION} from '../src/store/migrations';
import {openStore} from '../src/store/openStore';
import {createTemporaryDirectory, registerCleanup} from './cleanup';
import {createFakeClock} from './fakes/fakeClock';
import {createNodeDatabaseFile} from './nodeDatabaseFile';
import {nodeFileSystem} from './nodeFileSystem';
import {buildSampleBackup} from './sampleBackup';

const PAGE_SIZE = 4096;
const USER_VERSION_OFFSET = 60;
const FILE_NAMES = ['test.sqlite', 'test.sqlite-shm', 'test.sqlite-wal'];

function createDevice() {
  const directory = createTemporaryDirectory();
  const path = join(directory, 'test.sqlite');
  const clock = createFakeClock(buildSampleBackup().createdAt);
  return {directory, path, clock, databaseFile: createNodeDatabaseFile(path)};
}

/** Each of the three files contains only its own name. */
function createUnreadableDevice() {
  const device = createDevice();
  for (const name of FILE_NAMES) writeFileSync(join(device.directory, name), name);
  return device;
}

async function readStoredTables({databaseFile, clock}) {
  const store = await openStore(databaseFile, clock.getNow());
  registerCleanup(store.close);
  return store.readAllTables();
}

describe('openStore', () => {
  test.each([
    ['a newer version', bytes => bytes.writeUInt32BE(SCHEMA_VERSION + 1, USER_VERSION_OFFSET), 'exceeds'],
    ['a damaged header', bytes => bytes.write('damaged'), 'not a database'],
    ['damaged pages', bytes => bytes.fill(0xff, PAGE_SIZE), 'malformed'],
    ['an invalid row', bytes => bytes.write('99:99', bytes.indexOf('07:30')), 'reminderTime'],
  ])('rejects a database with %s without changing a byte', async (_description, editBytes, message) => {
    const {path, databaseFile, clock} = createDevice();
    const bytes = readFileSync(join(__dirname, `fixtures/database-v${SCHEMA_VERSION}.sqlite`));
    editBytes(bytes);
    writeFileSync(path, bytes);

    await expect(openStore(databaseFile, clock.getNow())).rejects.toMatchObject({
      message: expect.stringContaining(message),
    });
    expect(readFileSync(path).equals(bytes)).toBe(true);
    expect(readFileSync(`${path}-wal`, {flag: 'a+'})).toHaveLength(0);
  });
});

describe('restoreIntoNewDatabase', () => {
  test('makes the next launch open the restored rows', async () => {
    const device = createUnreadableDevice();

    await restoreIntoNewDatabase(device, buildSampleBackup());

    const tables = await readStoredTables({...device, databaseFile: createNodeDatabaseFile(device.path)});
    expect(tables).toEqual({...buildSampleBackup().tables, settings: [expect.anything()]});
  });

  test('leaves Health and the reminder off', async () => {
    const device = createUnreadableDevice();

    await restoreIntoNewDatabase(device, buildSampleBackup());

    expect((await readStoredTables(device)).settings).toMatchObject([
      {healthImportEnabled: false, healthConnected: false, reminderOn: false},
    ]);
  });

  test('does not modify the previous file, -shm or -wal', async () => {
    const device = createUnreadableDevice();

    await restoreIntoNewDatabase(device, buildSampleBackup());

    expect(FILE_NAMES.map(name => readFileSync(join(device.directory, name), 'utf8'))).toEqual(FILE_NAMES);
  });

  test('does not overwrite the file of an earlier restore', async () => {
    const device = createUnreadableDevice();
    for (const name of ['database-9', 'database-10']) mkdirSync(join(device.directory, name));
    const earlierPath = join(device.directory, 'database-10/test.sqlite');
    writeFileSync(earlierPath, 'damaged');

    await restoreIntoNewDatabase(device, buildSampleBackup());

    expect(readFileSync(earlierPath, 'utf8')).toBe('damaged');
  });

  test('leaves only the previous files when the write fails', async () => {
    const device = createUnreadableDevice();

    await expect(restoreIntoNewDatabase(device, buildSampleBackup({goals: []}))).rejects.toMatchObject({
      message: 'FOREIGN KEY constraint failed',
    });
    expect(readdirSync(device.directory)).toEqual(FILE_NAMES);
  });

  test('leaves only the previous files when the rename fails', async () => {
    const device = createUnreadableDevice();
    jest.spyOn(nodeFileSystem, 'mv').mockRejectedValue(new Error('Failed to rename'));

    await expect(restoreIntoNewDatabase(device, buildSampleBackup())).rejects.toThrow('Failed to rename');
    expect(readdirSync(device.directory)).toEqual(FILE_NAMES);
  });

  test('keeps the previous file current when the process ends before the rename', async () => {
    const [device, relaunchedDevice] = [createUnreadableDevice(), createDevice()];
    const copyFiles = () => cpSync(device.directory, relaunchedDevice.directory, {recursive: true});

    await restoreIntoNewDatabase(device, buildSampleBackup(), copyFiles);

    await expect(readStoredTables(relaunchedDevice)).rejects.toMatchObject({
      message: 'file is not a database',
    });
  });

  test('discards the file of an interrupted restore', async () => {
    const device = createUnreadableDevice();
    mkdirSync(join(device.directory, 'database-staging'));
    writeFileSync(join(device.directory, 'database-staging/test.sqlite'), 'incomplete');

    await restoreIntoNewDatabase(device, buildSampleBackup());

    expect((await readStoredTables(device)).activities).toHaveLength(8);
  });
});

describe('deleteReplacedFiles', () => {
  test('deletes every generation except the current one', async () => {
    const device = createUnreadableDevice();
    await restoreIntoNewDatabase(device, buildSampleBackup());
    await restoreIntoNewDatabase(device, buildSampleBackup());

    await device.databaseFile.deleteReplacedFiles();

    expect(readdirSync(device.directory)).toEqual(['database-2']);
  });

  test('keeps a file that was never replaced', async () => {
    const device = createUnreadableDevice();

    await device.databaseFile.deleteReplacedFiles();

    expect(readdirSync(device.directory)).toEqual(FILE_NAMES);
  });
});
