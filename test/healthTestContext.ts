import {createHealthImporter, type HealthImporter} from '../src/actions/health/healthImporter';
import type {Activity} from '../src/domain/activity';
import {createHealthKitSource} from '../src/platform/healthKitSource';
import {createFakeHealthKit, type FakeHealthKit, type HealthRecords} from './fakes/fakeHealthKit';
import {createTestContext, type InitialState, type TestContext} from './testContext';

export interface HealthTestContext extends TestContext {
  healthKit: FakeHealthKit;
  importer: HealthImporter;
}

/** Adds an importer that reads `records` through the real adapter. */
export function addHealthImporter(context: TestContext, records?: HealthRecords): HealthTestContext {
  const healthKit = createFakeHealthKit(records);
  const importer = createHealthImporter({...context, healthSource: createHealthKitSource(healthKit)});
  return {...context, healthKit, importer};
}

/** `healthImportEnabled` defaults to true. */
export async function createHealthTestContext(
  initialState: InitialState,
  records?: HealthRecords,
): Promise<HealthTestContext> {
  const settings = {healthImportEnabled: true, ...initialState.settings};
  return addHealthImporter(await createTestContext({...initialState, settings}), records);
}

/** Reads every activity from SQLite, oldest first. */
export async function readStoredActivities({store}: TestContext): Promise<Activity[]> {
  return (await store.readAllTables()).activities;
}

/** Resolves once all work that waits only for other promises has run. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}
