import {buildGoal} from '../../../test/builders';
import {buildRawWorkout, STRAVA_SOURCE} from '../../../test/healthBuilders';
import {
  addHealthImporter,
  createHealthTestContext,
  flushPromises,
  readStoredActivities,
} from '../../../test/healthTestContext';
import {launchStore} from '../../../test/testContext';
import {addDays} from '../../domain/localDate';
import {setActivityHidden} from '../activities';
import type {HealthImporter} from './healthImporter';

const INITIAL_STATE = {now: '2027-06-02 12:00', goals: [buildGoal()]};
const RECORDS = {
  workouts: ['2015-05-01', '2021-03-01', '2027-06-01'].map(date =>
    buildRawWorkout(`${date} 07:00`, {id: date}),
  ),
};

/** Resolves between two ranges, once the older import has added a workout. */
function waitForFirstWorkout(importer: HealthImporter) {
  return new Promise<void>(resolve => {
    importer.subscribe(() => {
      if (importer.getState().olderImportProgress?.addedCount) resolve();
    });
  });
}

describe('importOlderWorkouts', () => {
  test('imports across gaps of several years', async () => {
    const {importer} = await createHealthTestContext(INITIAL_STATE, RECORDS);

    expect(await importer.importOlderWorkouts()).toEqual({addedCount: 3, skippedCount: 0});
  });

  test('adds nothing from an empty Health store', async () => {
    const {importer} = await createHealthTestContext(INITIAL_STATE);

    expect(await importer.importOlderWorkouts()).toEqual({addedCount: 0, skippedCount: 0});
  });

  test('reaches the earliest supported date', async () => {
    const {importer} = await createHealthTestContext(INITIAL_STATE, {
      workouts: [buildRawWorkout('2000-01-01 00:00')],
    });

    expect(await importer.importOlderWorkouts()).toMatchObject({addedCount: 1});
  });

  test('counts each record at a range boundary once', async () => {
    const workouts = Array.from({length: 100}, (_, index) =>
      buildRawWorkout(`${addDays('2027-01-01', index)} 00:00`),
    );
    const invalidWorkouts = workouts.map(workout => ({...workout, duration: null}));
    const {importer} = await createHealthTestContext(INITIAL_STATE, {
      workouts: [...workouts, ...invalidWorkouts],
    });

    expect(await importer.importOlderWorkouts()).toEqual({addedCount: 100, skippedCount: 100});
  });

  test('counts copies on both sides of a range boundary once', async () => {
    const workouts = ['2027-01-03', '2027-01-10', '2027-01-17', '2027-01-24'].flatMap(sunday => [
      buildRawWorkout(`${sunday} 23:59`),
      buildRawWorkout(`${addDays(sunday, 1)} 00:00`, STRAVA_SOURCE),
    ]);
    const {importer} = await createHealthTestContext(INITIAL_STATE, {workouts});

    expect(await importer.importOlderWorkouts()).toMatchObject({addedCount: 4});
  });

  test("leaves workouts before a goal's first week Unassigned", async () => {
    const context = await createHealthTestContext(INITIAL_STATE, RECORDS);

    await context.importer.importOlderWorkouts();

    expect((await readStoredActivities(context)).map(activity => activity.goalId)).toEqual([
      null,
      null,
      'running',
    ]);
  });

  test('changes no activity when it is repeated after a relaunch', async () => {
    const context = await createHealthTestContext(INITIAL_STATE, RECORDS);
    await context.importer.importOlderWorkouts();
    await setActivityHidden(context, 'health-2015-05-01', true);

    await addHealthImporter(await launchStore(context), RECORDS).importer.importOlderWorkouts();

    expect((await readStoredActivities(context)).map(activity => activity.hidden)).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('reports progress after each range', async () => {
    const {importer} = await createHealthTestContext(INITIAL_STATE, {
      workouts: [buildRawWorkout('2027-05-01 07:00'), buildRawWorkout('2027-06-01 07:00')],
    });
    const progressValues: unknown[] = [];
    importer.subscribe(() => progressValues.push(importer.getState().olderImportProgress));

    await importer.importOlderWorkouts();

    expect(progressValues).toEqual([
      {addedCount: 0, skippedCount: 0, completedFraction: 0},
      {addedCount: 1, skippedCount: 0, completedFraction: 0.5},
      {addedCount: 2, skippedCount: 0, completedFraction: 1},
      null,
    ]);
  });

  test('lets a routine import finish between two ranges', async () => {
    const {importer} = await createHealthTestContext(INITIAL_STATE, RECORDS);
    const pendingResult = importer.importOlderWorkouts();
    await waitForFirstWorkout(importer);

    await importer.importWorkouts();

    expect(importer.getState().olderImportProgress).toMatchObject({addedCount: 1});
    expect(await pendingResult).toMatchObject({addedCount: 3});
  });

  test('adds only the remaining workouts after a failed commit', async () => {
    const {importer, databaseFile} = await createHealthTestContext(INITIAL_STATE, RECORDS);
    const pendingResult = importer.importOlderWorkouts();
    await waitForFirstWorkout(importer);
    databaseFile.failWrites();
    await expect(pendingResult).rejects.toThrow('disk I/O error');
    databaseFile.clearFaults();

    expect(await importer.importOlderWorkouts()).toMatchObject({addedCount: 2});
  });

  test.each(['cancelOlderImport', 'disconnectHealth', 'resetImports'] as const)(
    'stops at %s, and keeps the finished ranges',
    async methodName => {
      const context = await createHealthTestContext(INITIAL_STATE, RECORDS);
      const pendingResult = context.importer.importOlderWorkouts();
      await waitForFirstWorkout(context.importer);

      await context.importer[methodName]();

      expect(await pendingResult).toBeNull();
      expect(await readStoredActivities(context)).toMatchObject([{externalId: '2027-06-01'}]);
    },
  );
});

describe('cancelOlderImport', () => {
  test('clears the progress while a query is pending', async () => {
    const {healthKit, importer} = await createHealthTestContext(INITIAL_STATE, RECORDS);
    healthKit.setMode('timeout');
    const pendingResult = importer.importOlderWorkouts();
    await flushPromises();
    healthKit.setMode('allowed');

    importer.cancelOlderImport();

    expect(importer.getState().olderImportProgress).toBeNull();
    healthKit.releaseCallbacks();
    expect(await pendingResult).toBeNull();
  });

  test('does not affect an import that starts right after it', async () => {
    const {importer} = await createHealthTestContext(INITIAL_STATE, RECORDS);
    const cancelledResult = importer.importOlderWorkouts();
    await waitForFirstWorkout(importer);

    importer.cancelOlderImport();

    expect(await Promise.all([cancelledResult, importer.importOlderWorkouts()])).toEqual([
      null,
      {addedCount: 2, skippedCount: 0},
    ]);
  });
});
