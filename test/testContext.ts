import {join} from 'node:path';
import {getLocalDate, type LocalDate} from '../src/domain/localDate';
import {DEFAULT_SETTINGS, type Settings} from '../src/domain/settings';
import type {WeekSummary} from '../src/domain/weekSummary';
import type {AppStore} from '../src/store/AppStore';
import {openStore} from '../src/store/openStore';
import {getContainingWeek, getWeekSummary} from '../src/store/queries/weeks';
import type {Tables} from '../src/store/tables';
import {createTemporaryDirectory, registerCleanup} from './cleanup';
import {createFakeClock, type FakeClock} from './fakes/fakeClock';
import {createFaultyDatabaseFile, type FaultyDatabaseFile} from './fakes/faultyDatabaseFile';
import {createNodeDatabaseFile} from './nodeDatabaseFile';
import {parseLocalTime} from './time';

/** The local time (`YYYY-MM-DD HH:mm`) and the stored records at the start of a test. */
export interface InitialState extends Partial<Omit<Tables, 'settings'>> {
  now: string;
  settings?: Partial<Settings>;
}

export interface TestDevice {
  clock: FakeClock;
  databaseFile: FaultyDatabaseFile;
  databasePath: string;
}

export interface TestContext extends TestDevice {
  store: AppStore;
}

/** Creates a clock and a SQLite file that holds `initialState`, with onboarding completed by default. */
export async function createTestDevice({now, settings, ...tables}: InitialState): Promise<TestDevice> {
  const clock = createFakeClock(parseLocalTime(now));
  const databasePath = join(createTemporaryDirectory(), 'test.sqlite');
  const databaseFile = createFaultyDatabaseFile(createNodeDatabaseFile(databasePath));
  const store = await openStore(databaseFile, clock.getNow());
  await store.commitChanges(() => ({
    put: {...tables, settings: [{...DEFAULT_SETTINGS, onboarded: true, ...settings}]},
  }));
  await store.close();
  return {clock, databaseFile, databasePath};
}

/** Opens a new store on the device's file, as a launch does. */
export async function launchStore(device: TestDevice): Promise<TestContext> {
  const store = await openStore(device.databaseFile, device.clock.getNow());
  registerCleanup(store.close);
  return {...device, store};
}

export async function createTestContext(initialState: InitialState): Promise<TestContext> {
  return launchStore(await createTestDevice(initialState));
}

/** Loads and summarizes the week that contains `date`. */
export async function loadWeekSummary({store, clock}: TestContext, date: LocalDate): Promise<WeekSummary> {
  const week = getContainingWeek(store, date);
  await store.loadActivitiesSince(week.startDate);
  return getWeekSummary(store, week, getLocalDate(clock.getNow()));
}

export async function loadWeekScore(context: TestContext, date: LocalDate): Promise<number | null> {
  return (await loadWeekSummary(context, date)).weekScore;
}
