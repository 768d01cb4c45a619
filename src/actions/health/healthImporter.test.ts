import {registerCleanup} from '../../../test/cleanup';
import {
  buildDailySamples,
  buildRawHrvSample,
  buildRawRestingHrSample,
  buildRawSleepSample,
  buildRawWorkout,
} from '../../../test/healthBuilders';
import {
  createHealthTestContext,
  flushPromises,
  type HealthTestContext,
  readStoredActivities,
} from '../../../test/healthTestContext';
import {assessRecovery} from '../../domain/health/recovery';
import {DEFAULT_SETTINGS} from '../../domain/settings';
import {deleteAllData} from '../deleteAllData';

const ENABLED_STATE = {now: '2027-03-08 12:00'};
const DISABLED_STATE = {...ENABLED_STATE, settings: {healthImportEnabled: false}};
const RECORDS = {
  workouts: [buildRawWorkout('2027-03-07 07:00'), buildRawWorkout('2027-03-08 07:00')],
  hrvSamples: buildDailySamples(buildRawHrvSample, '2027-03-08', [...Array(7).fill(60), 48]),
  restingHeartRateSamples: buildDailySamples(buildRawRestingHrSample, '2027-03-08', Array(8).fill(55)),
};

function getAssessment({importer, clock}: HealthTestContext) {
  return assessRecovery(importer.getState().recoverySamples, clock.getNow());
}

/** Starts an import, runs `interrupt` while its queries are pending, and then delivers their results. */
async function interruptImport(
  context: HealthTestContext,
  interrupt: (context: HealthTestContext) => Promise<unknown>,
) {
  context.healthKit.setMode('timeout');
  const pendingResult = context.importer.importWorkouts();
  await flushPromises();
  context.healthKit.setMode('allowed');
  await interrupt(context);
  context.healthKit.releaseCallbacks();
  return pendingResult;
}

describe('connectHealth', () => {
  test('shows the prompt, enables the import and runs it', async () => {
    const {healthKit, importer, store} = await createHealthTestContext(DISABLED_STATE, RECORDS);

    expect(await importer.connectHealth()).toEqual({addedCount: 2, skippedCount: 0, healthConnected: true});
    expect(healthKit.getRequestedPermissions()).not.toBeNull();
    expect(store.getSettings().healthImportEnabled).toBe(true);
  });

  test('leaves the import disabled when the prompt fails', async () => {
    const {healthKit, importer, store} = await createHealthTestContext(DISABLED_STATE);
    healthKit.initHealthKit = (_, callback) => callback({message: 'HealthKit data is not available'});

    await expect(importer.connectHealth()).rejects.toThrow('HealthKit data is not available');

    expect(store.getSettings().healthImportEnabled).toBe(false);
  });

  test('does not wait for an import that started before the prompt', async () => {
    const context = await createHealthTestContext(ENABLED_STATE, RECORDS);

    await interruptImport(context, context.importer.connectHealth);

    expect(context.store.getSettings().lastImportAddedCount).toBe(2);
  });
});

describe('importWorkouts', () => {
  test('never shows the prompt', async () => {
    const {healthKit, importer} = await createHealthTestContext(ENABLED_STATE, RECORDS);

    await importer.importWorkouts();

    expect(healthKit.getRequestedPermissions()).toBeNull();
  });

  test('does not query Health while the import is disabled', async () => {
    const {healthKit, importer} = await createHealthTestContext(DISABLED_STATE, RECORDS);
    healthKit.setMode('error');

    expect(await importer.importWorkouts()).toBeNull();
  });

  test('shares the running import with two further calls', async () => {
    const context = await createHealthTestContext(ENABLED_STATE, RECORDS);
    const {importWorkouts} = context.importer;

    const results = await Promise.all([importWorkouts(), importWorkouts(), importWorkouts()]);

    expect(results.map(result => result?.addedCount)).toEqual([2, 2, 2]);
    expect(await readStoredActivities(context)).toHaveLength(2);
  });

  test('notifies subscribers when it starts and when it ends', async () => {
    const {importer} = await createHealthTestContext(ENABLED_STATE, RECORDS);
    const observedValues = new Set();
    importer.subscribe(() => observedValues.add(importer.getState().isImporting));

    await importer.importWorkouts();

    expect([...observedValues]).toEqual([true, false]);
  });

  test('succeeds after a failed import', async () => {
    const {healthKit, importer} = await createHealthTestContext(ENABLED_STATE, RECORDS);
    healthKit.setMode('error');
    await expect(importer.importWorkouts()).rejects.toThrow('Protected health data is inaccessible');
    healthKit.setMode('allowed');

    expect(await importer.importWorkouts()).toMatchObject({addedCount: 2});
  });

  test('discards a result that arrives after the timeout', async () => {
    const context = await createHealthTestContext(ENABLED_STATE, RECORDS);
    jest.useFakeTimers();
    registerCleanup(() => jest.useRealTimers());
    context.healthKit.setMode('timeout');

    const outcome = context.importer.importWorkouts().catch(String);
    await jest.advanceTimersByTimeAsync(10_000);
    context.healthKit.releaseCallbacks();
    await jest.runAllTimersAsync();

    expect(await outcome).toBe('Error: HealthKit query exceeded the timeout of 10000 ms');
    expect(await readStoredActivities(context)).toEqual([]);
  });

  test.each<[string, (context: HealthTestContext) => Promise<unknown>]>([
    ['disconnectHealth', ({importer}) => importer.disconnectHealth()],
    ['deleteAllData, even without resetImports', deleteAllData],
    [
      'a restore that keeps the import enabled',
      ({importer, store}) => {
        importer.resetImports();
        return store.replaceAllTables(() => ({settings: [{...DEFAULT_SETTINGS, healthImportEnabled: true}]}));
      },
    ],
  ])('discards a result that arrives after %s', async (_, interrupt) => {
    const context = await createHealthTestContext(ENABLED_STATE, RECORDS);

    expect(await interruptImport(context, interrupt)).toBeNull();
    expect(await readStoredActivities(context)).toEqual([]);
    expect(context.store.getSettings()).toMatchObject({healthConnected: false, lastImportAt: null});
    expect(getAssessment(context)).toBeNull();
  });
});

describe('disconnectHealth', () => {
  test('disables the import and keeps the activities', async () => {
    const context = await createHealthTestContext(ENABLED_STATE, RECORDS);
    await context.importer.importWorkouts();

    await context.importer.disconnectHealth();

    expect(context.store.getSettings()).toMatchObject({healthImportEnabled: false, healthConnected: false});
    expect(await readStoredActivities(context)).toHaveLength(2);
  });
});

describe('recovery samples', () => {
  const inBedSample = buildRawSleepSample('2027-03-07 22:30', '2027-03-08 06:30', 'INBED');

  test('give a low assessment for HRV 48 with a baseline of 60', async () => {
    const context = await createHealthTestContext(ENABLED_STATE, RECORDS);

    await context.importer.importWorkouts();

    expect(getAssessment(context)).toMatchObject({
      isLow: true,
      hrv: {currentValue: 48, baselineValue: 60, deviation: 'large'},
      restingHr: {currentValue: 55, baselineValue: 55, deviation: 'none'},
    });
  });

  test('cover the whole baseline of a reading from two dates ago', async () => {
    const hrvSamples = [
      ...buildDailySamples(buildRawHrvSample, '2027-02-14', Array(7).fill(60)),
      buildRawHrvSample('2027-03-08 23:00', 51),
    ];
    const context = await createHealthTestContext({now: '2027-03-10 08:00'}, {hrvSamples});

    await context.importer.importWorkouts();

    expect(getAssessment(context)).toMatchObject({isLow: false, hrv: {baselineValue: 60}});
  });

  test.each([
    ['INBED alone', [inBedSample], null],
    [
      'INBED, ASLEEP and stages over the same hours',
      [
        inBedSample,
        buildRawSleepSample('2027-03-07 23:00', '2027-03-08 06:00'),
        buildRawSleepSample('2027-03-07 23:00', '2027-03-08 03:00', 'CORE'),
        buildRawSleepSample('2027-03-08 03:00', '2027-03-08 04:00', 'DEEP'),
        buildRawSleepSample('2027-03-08 04:00', '2027-03-08 06:00', 'REM'),
      ],
      420,
    ],
  ])('give sleepMin for %s', async (_, sleepSamples, expectedMin) => {
    const context = await createHealthTestContext(ENABLED_STATE, {...RECORDS, sleepSamples});

    await context.importer.importWorkouts();

    expect(getAssessment(context)?.sleepMin).toBe(expectedMin);
  });

  test('that fail to load discard neither the workouts nor the other metric', async () => {
    const context = await createHealthTestContext(ENABLED_STATE, RECORDS);
    context.healthKit.getHeartRateVariabilitySamples = (_, callback) =>
      callback({message: 'error getting samples'});

    expect(await context.importer.importWorkouts()).toMatchObject({addedCount: 2});
    expect(getAssessment(context)).toMatchObject({hrv: null, restingHr: {currentValue: 55}});
  });

  test('are replaced at each import', async () => {
    const context = await createHealthTestContext(ENABLED_STATE, RECORDS);
    await context.importer.importWorkouts();
    context.healthKit.setMode('denied');

    await context.importer.importWorkouts();

    expect(getAssessment(context)).toBeNull();
  });

  test.each(['disconnectHealth', 'resetImports'] as const)('are cleared by %s', async methodName => {
    const context = await createHealthTestContext(ENABLED_STATE, RECORDS);
    await context.importer.importWorkouts();

    await context.importer[methodName]();

    expect(context.importer.getState().recoverySamples).toEqual({
      hrvSamples: [],
      restingHrSamples: [],
      sleepIntervals: [],
    });
  });

  test('do not affect any stored record', async () => {
    const withSamples = await createHealthTestContext(ENABLED_STATE, RECORDS);
    const withoutSamples = await createHealthTestContext(ENABLED_STATE, {workouts: RECORDS.workouts});

    await withSamples.importer.importWorkouts();
    await withoutSamples.importer.importWorkouts();

    expect(await withSamples.store.readAllTables()).toEqual(await withoutSamples.store.readAllTables());
  });
});
