import {logActivity} from '../../src/actions/activities';
import {restoreBackup} from '../../src/actions/backup';
import {createGoal} from '../../src/actions/goals';
import {updateSettings} from '../../src/actions/settings';
import {buildActivityInput, buildGoal} from '../builders';
import {buildBackup, buildRecentWorkouts, BULK_ROW_COUNT, listBulkTimes} from './sampleData';
import {launchApp, readTables, relaunchApp, type TestApp} from './testApp';
import {readVerifiedTables} from './verifiedTables';

/** Launches an app whose file cannot grow, so that SQLite itself returns SQLITE_FULL. */
async function launchFullApp() {
  const app = await launchApp();
  await updateSettings(app, {healthImportEnabled: true});
  await createGoal(app, 'running', buildGoal());
  // SQLite raises a lower limit to the current page count.
  await app.database.execute('PRAGMA max_page_count = 1');
  return app;
}

async function allowAnotherPage({database}: TestApp) {
  const [row] = await database.execute('PRAGMA max_page_count');
  await database.execute(`PRAGMA max_page_count = ${Number(row?.max_page_count) + 1}`);
}

/** Allows one more page after each failure, which must change nothing. Resolves with the failure count. */
async function retryUntilSaved(app: TestApp, runWrite: () => Promise<unknown>) {
  const initialTables = await readTables(app);
  for (let failureCount = 0; ; failureCount += 1) {
    const [result] = await Promise.allSettled([runWrite()]);
    if (result.status === 'fulfilled') return failureCount;
    expect(result.reason).toMatchObject({code: 'SQLITE_FULL'});
    expect(await readVerifiedTables(app)).toEqual(initialTables);
    await allowAnotherPage(app);
  }
}

async function countActivitiesAfterRelaunch(app: TestApp) {
  await relaunchApp(app);
  return (await readTables(app)).activities.length;
}

test('logActivity stores each activity once when retried after SQLITE_FULL', async () => {
  const app = await launchFullApp();
  let failureCount = 0;

  for (const time of listBulkTimes('2027-02-08').slice(0, 40)) {
    const input = buildActivityInput(time, {note: 'n'.repeat(200)});
    failureCount += await retryUntilSaved(app, () => logActivity(app, time, input));
  }

  expect(failureCount).toBeGreaterThan(1);
  expect(await countActivitiesAfterRelaunch(app)).toBe(40);
});

test('importWorkouts changes nothing until every workout fits', async () => {
  const app = await launchFullApp();
  app.healthKit.setRecords({workouts: buildRecentWorkouts()});

  const failureCount = await retryUntilSaved(app, app.importer.importWorkouts);

  expect(failureCount).toBeGreaterThan(1);
  expect(await countActivitiesAfterRelaunch(app)).toBe(BULK_ROW_COUNT);
});

test('restoreBackup keeps the current rows until the whole backup fits', async () => {
  const app = await launchFullApp();

  const failureCount = await retryUntilSaved(app, () => restoreBackup(app, buildBackup()));

  expect(failureCount).toBeGreaterThan(1);
  expect(await countActivitiesAfterRelaunch(app)).toBe(BULK_ROW_COUNT);
});
