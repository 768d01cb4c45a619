import noop from 'lodash/noop';
import {restoreIntoNewDatabase} from '../../src/actions/backup';
import {createGoal} from '../../src/actions/goals';
import type {Settings} from '../../src/domain/settings';
import type {ReplaceableDatabaseFile} from '../../src/services/Database';
import {buildGoal} from '../builders';
import {createFaultyDatabaseFile} from '../fakes/faultyDatabaseFile';
import {buildBackup, BULK_ROW_COUNT} from './sampleData';
import {createDevice, launchApp, readTables, relaunchApp, type TestApp} from './testApp';
import {readVerifiedTables} from './verifiedTables';
import {launchPopulatedApp, WRITE_ACTIONS, type WriteAction} from './writeActions';

type ShouldFail = (sql: string) => boolean;

/** These follow a committed clear and are best effort. */
const PURGE_STATEMENTS = ['VACUUM', 'PRAGMA wal_checkpoint(TRUNCATE)'];

function createFailureAtIndex(statementIndex: number): ShouldFail {
  let statementCount = 0;
  return () => statementCount++ === statementIndex;
}

/** Runs `runOperation` without a failure, and returns one fault for each statement that it executed. */
async function listFaults(runOperation: (shouldFail: ShouldFail) => Promise<unknown>) {
  const statements: string[] = [];
  await runOperation(sql => {
    statements.push(sql);
    return false;
  });
  expect(statements).toContain('COMMIT');
  return statements
    .map((sql, index) => ({
      sql,
      shouldFail: createFailureAtIndex(index),
      earlierCommitCount: statements.slice(0, index).filter(earlierSql => earlierSql === 'COMMIT').length,
    }))
    .filter(({sql}) => !PURGE_STATEMENTS.includes(sql));
}

/** Fails each statement of `runAction` in a new app, retries, and returns the rows after each stage. */
async function failEachStatement(runAction: WriteAction, settings?: Partial<Settings>) {
  const faultlessApp = await launchPopulatedApp(settings);
  const initialTables = await readVerifiedTables(faultlessApp);
  const faults = await listFaults(shouldFail => {
    faultlessApp.databaseFile.failStatements(shouldFail);
    return runAction(faultlessApp);
  });
  const finalTables = await readVerifiedTables(faultlessApp);
  expect(finalTables).not.toEqual(initialTables);

  const outcomes = [];
  for (const {shouldFail, earlierCommitCount} of faults) {
    const app = await launchPopulatedApp(settings);
    app.databaseFile.failStatements(shouldFail);
    await expect(runAction(app)).rejects.toThrow('disk I/O error');
    const tablesAfterFailure = await readVerifiedTables(app);
    await runAction(app);
    outcomes.push({earlierCommitCount, tablesAfterFailure, tablesAfterRetry: await readVerifiedTables(app)});
  }
  return {initialTables, finalTables, outcomes};
}

function restoreIntoFaultyFile({clock, databaseFile}: TestApp, shouldFail: ShouldFail) {
  const replaceFile: ReplaceableDatabaseFile['replaceFile'] = populateFile =>
    databaseFile.replaceFile(newFile => {
      const faultyFile = createFaultyDatabaseFile({...databaseFile, ...newFile});
      faultyFile.failStatements(shouldFail);
      return populateFile(faultyFile);
    });
  return restoreIntoNewDatabase({clock, databaseFile: {...databaseFile, replaceFile}}, buildBackup());
}

describe('a failure at each statement', () => {
  test.each(Object.entries(WRITE_ACTIONS))(
    'of %s changes nothing, and a retry applies the action once',
    async (_, runAction) => {
      const {initialTables, finalTables, outcomes} = await failEachStatement(runAction);

      for (const {tablesAfterFailure, tablesAfterRetry} of outcomes) {
        expect(tablesAfterFailure).toEqual(initialTables);
        expect(tablesAfterRetry).toEqual(finalTables);
      }
    },
  );

  test('of connectHealth keeps at most healthImportEnabled, and a retry imports once', async () => {
    const {initialTables, finalTables, outcomes} = await failEachStatement(
      app => app.importer.connectHealth(),
      {healthImportEnabled: false},
    );

    for (const {earlierCommitCount, tablesAfterFailure, tablesAfterRetry} of outcomes) {
      const settings = [{...initialTables.settings[0], healthImportEnabled: earlierCommitCount === 1}];
      expect(tablesAfterFailure).toEqual({...initialTables, settings});
      expect(tablesAfterRetry).toEqual(finalTables);
    }
  });

  test('of importOlderWorkouts keeps whole ranges, and a retry adds the rest once', async () => {
    const {initialTables, finalTables, outcomes} = await failEachStatement(app =>
      app.importer.importOlderWorkouts(),
    );

    for (const {earlierCommitCount, tablesAfterFailure, tablesAfterRetry} of outcomes) {
      const addedCount = tablesAfterFailure.activities.length - initialTables.activities.length;
      expect(addedCount).toBe(earlierCommitCount === 0 ? 0 : BULK_ROW_COUNT);
      expect(tablesAfterRetry).toEqual(finalTables);
    }
  });

  test('of restoreIntoNewDatabase keeps the current file, and a retry replaces it', async () => {
    const faultlessApp = await launchPopulatedApp();
    const faults = await listFaults(shouldFail => restoreIntoFaultyFile(faultlessApp, shouldFail));
    await relaunchApp(faultlessApp);
    const app = await launchPopulatedApp();
    const initialTables = await readTables(app);

    for (const {shouldFail} of faults) {
      await expect(restoreIntoFaultyFile(app, shouldFail)).rejects.toThrow('disk I/O error');
      await relaunchApp(app);
      expect(await readTables(app)).toEqual(initialTables);
    }
    await restoreIntoNewDatabase(app, buildBackup());
    await relaunchApp(app);

    expect(await readTables(app)).toEqual(await readTables(faultlessApp));
  });

  test('of the first launch leaves a file that the next launch can write', async () => {
    function launchFaultyApp(shouldFail: ShouldFail, device = createDevice()) {
      device.databaseFile.failStatements(shouldFail);
      return launchApp(device);
    }

    for (const {shouldFail} of await listFaults(launchFaultyApp)) {
      const device = createDevice();
      await expect(launchFaultyApp(shouldFail, device)).rejects.toThrow('disk I/O error');

      const app = await launchApp(device);
      await createGoal(app, 'running', buildGoal());

      expect((await readVerifiedTables(app)).goals).toHaveLength(1);
    }
  });
});

describe.each(['restoreBackup', 'deleteAllData'] as const)('%s', actionName => {
  test.each(PURGE_STATEMENTS)('succeeds when %s fails', async purgeSql => {
    jest.spyOn(console, 'warn').mockImplementation(noop);
    const [app, faultlessApp] = [await launchPopulatedApp(), await launchPopulatedApp()];
    await WRITE_ACTIONS[actionName](faultlessApp);
    app.databaseFile.failStatements(sql => sql === purgeSql);

    await WRITE_ACTIONS[actionName](app);

    expect(await readVerifiedTables(app)).toEqual(await readTables(faultlessApp));
  });
});

test('the next write does not commit the rows of a transaction whose ROLLBACK failed', async () => {
  const app = await launchPopulatedApp();
  const {goals, activities} = await readTables(app);
  app.databaseFile.failStatements(sql => sql === 'COMMIT' || sql === 'ROLLBACK');
  await expect(WRITE_ACTIONS.deleteGoal(app)).rejects.toThrow('disk I/O error');
  app.databaseFile.clearFaults();

  await Promise.allSettled([WRITE_ACTIONS.setWeekStartDay(app)]);

  expect(await readVerifiedTables(app)).toMatchObject({goals, activities});
});
