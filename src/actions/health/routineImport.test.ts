import {buildActivity, buildActivityInput, buildGoal} from '../../../test/builders';
import {buildRawHrvSample, buildRawWorkout, GARMIN_SOURCE, STRAVA_SOURCE} from '../../../test/healthBuilders';
import {
  addHealthImporter,
  createHealthTestContext,
  type HealthTestContext,
  readStoredActivities,
} from '../../../test/healthTestContext';
import {launchStore, loadWeekScore, loadWeekSummary} from '../../../test/testContext';
import {parseLocalTime, setTimeZone} from '../../../test/time';
import {findDuplicatePairs} from '../../domain/health/duplicates';
import {createWeek} from '../../domain/week';
import {editActivityNote, logActivity, reassignActivity, setActivityHidden} from '../activities';

const INITIAL_STATE = {now: '2027-01-06 08:00', goals: [buildGoal()]};
const MONDAY_RUN = buildRawWorkout('2027-01-04 07:00', {id: 'A'});
const TUESDAY_RUN = buildRawWorkout('2027-01-05 07:00', {id: 'B'});

function importAtTime({clock, importer}: HealthTestContext, localTime: string) {
  clock.setNow(parseLocalTime(localTime));
  return importer.importWorkouts();
}

describe('new workouts', () => {
  test('are stored as assigned activities', async () => {
    const context = await createHealthTestContext(INITIAL_STATE, {workouts: [MONDAY_RUN]});

    await context.importer.importWorkouts();

    expect(await readStoredActivities(context)).toMatchObject([
      {id: 'health-A', externalId: 'A', source: 'health', goalId: 'running', durationMin: 40, hidden: false},
    ]);
  });

  test.each([
    [1170, 0.7],
    [1169, 0],
  ])('of %d s earn credit %d', async (duration, creditSum) => {
    const context = await createHealthTestContext(INITIAL_STATE, {workouts: [{...MONDAY_RUN, duration}]});

    await context.importer.importWorkouts();

    expect((await loadWeekSummary(context, '2027-01-04')).goalProgress).toMatchObject([{creditSum}]);
  });

  test('are counted in the settings, apart from invalid records', async () => {
    const context = await createHealthTestContext(INITIAL_STATE, {
      workouts: [MONDAY_RUN, {...MONDAY_RUN, id: null}, TUESDAY_RUN],
    });

    await context.importer.importWorkouts();

    expect(context.store.getSettings()).toMatchObject({
      lastImportAt: parseLocalTime('2027-01-06 08:00'),
      lastImportAddedCount: 2,
      lastImportSkippedCount: 1,
    });
  });

  test('are assigned in start order, counting stored activities and the same import, week by week', async () => {
    const context = await createHealthTestContext(
      {
        now: '2027-01-12 08:00',
        goals: [buildGoal(), buildGoal({name: 'Trail'})],
        activities: [buildActivity('2027-01-04 07:00')],
      },
      {workouts: ['05', '06', '11'].map(day => buildRawWorkout(`2027-01-${day} 07:00`))},
    );

    await context.importer.importWorkouts();

    const goalIds = (await readStoredActivities(context)).map(activity => activity.goalId);
    expect(goalIds).toEqual(['running', 'trail', 'running', 'running']);
  });

  test('are not stored, and lastImportAt is unchanged, when the commit fails', async () => {
    const context = await createHealthTestContext(INITIAL_STATE, {workouts: [MONDAY_RUN]});
    context.databaseFile.failStatements(sql => sql.startsWith('INSERT INTO activities'));

    await expect(context.importer.importWorkouts()).rejects.toThrow('disk I/O error');

    expect(await context.store.readAllTables()).toMatchObject({
      activities: [],
      settings: [{lastImportAt: null}],
    });
  });
});

describe('a repeated import', () => {
  test('adds nothing', async () => {
    const {importer} = await createHealthTestContext(INITIAL_STATE, {workouts: [MONDAY_RUN, TUESDAY_RUN]});
    await importer.importWorkouts();

    expect(await importer.importWorkouts()).toEqual({addedCount: 0, skippedCount: 0, healthConnected: true});
  });

  test('keeps a hidden workout hidden', async () => {
    const context = await createHealthTestContext(INITIAL_STATE, {workouts: [MONDAY_RUN]});
    await context.importer.importWorkouts();
    await setActivityHidden(context, 'health-A', true);

    await context.importer.importWorkouts();
    await context.importer.importWorkouts();

    expect(await readStoredActivities(context)).toMatchObject([{hidden: true}]);
    expect(await loadWeekScore(context, '2027-01-04')).toBe(0);
  });

  test("keeps the user's goal and note", async () => {
    const context = await createHealthTestContext(INITIAL_STATE, {workouts: [MONDAY_RUN]});
    await context.importer.importWorkouts();
    await reassignActivity(context, 'health-A', null);
    await editActivityNote(context, 'health-A', 'Hills');

    await context.importer.importWorkouts();

    expect(await readStoredActivities(context)).toMatchObject([{goalId: null, note: 'Hills'}]);
  });

  test('keeps a workout that Health no longer returns', async () => {
    const context = await createHealthTestContext(INITIAL_STATE, {workouts: [MONDAY_RUN, TUESDAY_RUN]});
    await context.importer.importWorkouts();
    context.healthKit.setRecords({workouts: [TUESDAY_RUN]});

    await context.importer.importWorkouts();

    expect(await loadWeekScore(context, '2027-01-04')).toBe(67);
  });

  test('ignores a stored workout under a new UUID, also in another time zone', async () => {
    const context = await createHealthTestContext(INITIAL_STATE, {workouts: [MONDAY_RUN]});
    await context.importer.importWorkouts();
    setTimeZone('Europe/Paris');
    context.healthKit.setRecords({workouts: [buildRawWorkout('2027-01-04 13:00', {id: 'new'})]});

    await context.importer.importWorkouts();

    expect(await readStoredActivities(context)).toMatchObject([{externalId: 'A'}]);
  });
});

describe('duplicates', () => {
  test('one workout under two UUIDs in one result is stored once', async () => {
    const context = await createHealthTestContext(INITIAL_STATE, {
      workouts: [MONDAY_RUN, {...MONDAY_RUN, id: 'new'}],
    });

    await context.importer.importWorkouts();

    expect(await readStoredActivities(context)).toHaveLength(1);
  });

  test('copies from three apps are all stored and count once', async () => {
    const context = await createHealthTestContext(INITIAL_STATE, {
      workouts: [
        MONDAY_RUN,
        buildRawWorkout('2027-01-04 07:00', STRAVA_SOURCE),
        buildRawWorkout('2027-01-04 07:01', GARMIN_SOURCE),
      ],
    });

    const result = await context.importer.importWorkouts();

    expect(result?.addedCount).toBe(1);
    expect(await readStoredActivities(context)).toHaveLength(3);
    expect(await loadWeekScore(context, '2027-01-04')).toBe(33);
  });

  test('a manual entry before the import is flagged, and both count', async () => {
    const activities = [buildActivity('2027-01-04 07:45')];
    const context = await createHealthTestContext({...INITIAL_STATE, activities}, {workouts: [MONDAY_RUN]});

    await context.importer.importWorkouts();

    expect(findDuplicatePairs(context.store.getWeekActivities(createWeek('2027-01-04')))).toHaveLength(1);
    expect(await loadWeekScore(context, '2027-01-04')).toBe(67);
  });

  test('a manual entry after the import is flagged', async () => {
    const context = await createHealthTestContext(INITIAL_STATE, {workouts: [MONDAY_RUN]});
    await context.importer.importWorkouts();

    await logActivity(context, 'manual', buildActivityInput('2027-01-04 07:45'));

    expect(findDuplicatePairs(context.store.getWeekActivities(createWeek('2027-01-04')))).toHaveLength(1);
  });
});

describe('the query range', () => {
  test('of the first import starts 28 days ago', async () => {
    const context = await createHealthTestContext(INITIAL_STATE, {
      workouts: [
        buildRawWorkout('2026-12-08 23:59', {id: 'outside'}),
        buildRawWorkout('2026-12-09 00:00', {id: 'inside'}),
      ],
    });

    await context.importer.importWorkouts();

    expect(await readStoredActivities(context)).toMatchObject([{externalId: 'inside'}]);
  });

  test('includes a workout that reaches Health after a later import', async () => {
    const context = await createHealthTestContext(INITIAL_STATE, {workouts: [MONDAY_RUN]});
    await importAtTime(context, '2027-01-06 08:00');
    context.healthKit.setRecords({workouts: [MONDAY_RUN, buildRawWorkout('2027-01-06 07:00')]});

    expect(await importAtTime(context, '2027-01-06 18:00')).toMatchObject({addedCount: 1});
  });

  test.each(['2027-03-06 08:00', '2029-01-06 08:00'])(
    'covers the whole absence until a launch on %s',
    async now => {
      const context = await createHealthTestContext(INITIAL_STATE, {workouts: [MONDAY_RUN]});
      await context.importer.importWorkouts();
      context.clock.setNow(parseLocalTime(now));
      const {importer} = addHealthImporter(await launchStore(context), {
        workouts: [MONDAY_RUN, TUESDAY_RUN, buildRawWorkout('2027-01-20 07:00')],
      });

      expect(await importer.importWorkouts()).toMatchObject({addedCount: 2});
    },
  );

  test('misses nothing when lastImportAt is in the future', async () => {
    const context = await createHealthTestContext(INITIAL_STATE, {workouts: [MONDAY_RUN]});
    await importAtTime(context, '2027-01-06 08:00');
    await importAtTime(context, '2028-01-06 08:00');
    context.healthKit.setRecords({workouts: [MONDAY_RUN, buildRawWorkout('2027-01-07 07:00')]});

    expect(await importAtTime(context, '2027-04-01 08:00')).toMatchObject({addedCount: 1});
  });

  test('misses nothing when the real time has passed a lastImportAt from a clock that was set forward', async () => {
    const context = await createHealthTestContext(INITIAL_STATE, {workouts: [MONDAY_RUN]});
    await importAtTime(context, '2027-01-06 08:00');
    await importAtTime(context, '2027-06-01 08:00');
    const relaunchedContext = addHealthImporter(await launchStore(context), {
      workouts: [MONDAY_RUN, buildRawWorkout('2027-01-07 07:00'), buildRawWorkout('2027-06-02 07:00')],
    });

    expect(await importAtTime(relaunchedContext, '2027-06-03 08:00')).toMatchObject({addedCount: 2});
  });
});

describe('healthConnected', () => {
  test('becomes false after a denial, and lastImportAt stays', async () => {
    const context = await createHealthTestContext(INITIAL_STATE, {workouts: [MONDAY_RUN]});
    await importAtTime(context, '2027-01-06 08:00');
    context.healthKit.setMode('denied');

    await importAtTime(context, '2027-01-07 08:00');

    expect(context.store.getSettings()).toMatchObject({
      healthImportEnabled: true,
      healthConnected: false,
      lastImportAt: parseLocalTime('2027-01-06 08:00'),
    });
  });

  test('becomes true at the first import after access is allowed', async () => {
    const {healthKit, importer} = await createHealthTestContext(INITIAL_STATE, {workouts: [MONDAY_RUN]});
    healthKit.setMode('denied');
    await importer.importWorkouts();
    healthKit.setMode('allowed');

    expect(await importer.importWorkouts()).toEqual({addedCount: 1, skippedCount: 0, healthConnected: true});
  });

  test.each([
    ['no record', {}, false],
    ['only a workout from 60 days ago', {workouts: [buildRawWorkout('2026-11-07 07:00')]}, true],
    ['only an HRV sample', {hrvSamples: [buildRawHrvSample('2027-01-06 06:00', 60)]}, true],
  ])('reflects a Health store with %s', async (_, records, healthConnected) => {
    const {importer} = await createHealthTestContext(INITIAL_STATE, records);

    expect(await importer.importWorkouts()).toEqual({addedCount: 0, skippedCount: 0, healthConnected});
  });
});
