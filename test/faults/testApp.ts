import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';
import {join} from 'node:path';
import {createHealthImporter, type HealthImporter} from '../../src/actions/health/healthImporter';
import {createHealthKitSource} from '../../src/platform/healthKitSource';
import type {Database} from '../../src/services/Database';
import type {ReminderScheduler} from '../../src/services/ReminderScheduler';
import type {AppStore} from '../../src/store/AppStore';
import {openStore} from '../../src/store/openStore';
import type {Tables} from '../../src/store/tables';
import {createTemporaryDirectory, registerCleanup} from '../cleanup';
import {createFakeClock} from '../fakes/fakeClock';
import {createFakeFiles, type FakeFiles} from '../fakes/fakeFiles';
import {createFakeHealthKit, type FakeHealthKit} from '../fakes/fakeHealthKit';
import {createFaultyDatabaseFile} from '../fakes/faultyDatabaseFile';
import {createNodeDatabaseFile} from '../nodeDatabaseFile';
import type {TestDevice} from '../testContext';
import {parseLocalTime} from '../time';

/** The state that survives a relaunch. */
interface Device extends TestDevice {
  healthKit: FakeHealthKit;
  files: FakeFiles;
  reminderScheduler: ReminderScheduler;
}

/** A context that every action accepts. */
export interface TestApp extends Device {
  /** The store's own connection. */
  database: Database;
  store: AppStore;
  importer: HealthImporter;
}

/** The clock starts on Wednesday 3 March 2027, eleven days before daylight saving time in New York. */
export function createDevice(databasePath = join(createTemporaryDirectory(), 'test.sqlite')): Device {
  return {
    clock: createFakeClock(parseLocalTime('2027-03-03 12:00')),
    databasePath,
    databaseFile: createFaultyDatabaseFile(createNodeDatabaseFile(databasePath)),
    healthKit: createFakeHealthKit(),
    files: createFakeFiles(),
    reminderScheduler: {requestPermission: noop, readIsAllowed: async () => true, replaceReminders: noop},
  };
}

async function openApp(device: Device): Promise<TestApp> {
  const {clock, databaseFile, healthKit} = device;
  const database = await databaseFile.open();
  const store = await openStore({open: async () => database}, clock.getNow());
  const importer = createHealthImporter({store, clock, healthSource: createHealthKitSource(healthKit)});
  return {...device, database, store, importer};
}

export async function launchApp(device = createDevice()): Promise<TestApp> {
  const app = await openApp(device);
  registerCleanup(() => app.store.close());
  return app;
}

/** Replaces the connection, the store and the importer of `app`. */
export async function relaunchApp(app: TestApp): Promise<void> {
  await app.store.close();
  Object.assign(app, await openApp(app));
}

/** Reads every row from SQLite, sorted by id. */
export async function readTables({store}: TestApp): Promise<Tables> {
  const tables = await store.readAllTables();
  return {
    settings: tables.settings,
    goals: sortBy(tables.goals, 'id'),
    goalWeekSnapshots: sortBy(tables.goalWeekSnapshots, 'id'),
    pauseIntervals: sortBy(tables.pauseIntervals, 'id'),
    activities: sortBy(tables.activities, 'id'),
  };
}
