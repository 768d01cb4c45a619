import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import pick from 'lodash/pick';
import unionBy from 'lodash/unionBy';
import {backUpData, pickBackup, restoreBackup, restoreIntoNewDatabase} from '../../../src/actions/backup';
import {deleteAllData} from '../../../src/actions/deleteAllData';
import {undoCommit} from '../../../src/actions/undo';
import {relaunchApp, type TestApp} from '../testApp';
import {defineCommand} from './command';
import {importWorkouts} from './healthCommands';
import {createEmptyData, type Model} from './Model';
import {verifyRows} from './verification';

export async function saveBackup(model: Model, app: TestApp): Promise<void> {
  expect(await backUpData(app)).toEqual({status: 'completed'});
  app.files.setPickOutcome(app.files.sharedFiles.at(-1)?.text ?? null);
  model.data.settings.lastBackupAt = app.clock.getNow();
  model.backup = {createdAt: app.clock.getNow(), data: cloneDeep(model.data)};
  model.undo = undefined;
}

export async function restoreLatestBackup(
  model: Model,
  app: TestApp,
  {isNewDatabase}: {isNewDatabase: boolean},
): Promise<void> {
  if (!model.backup) return;
  const picked = await pickBackup(app.files);
  if (picked?.status !== 'valid') throw new Error(`pickBackup returned ${JSON.stringify(picked)}`);
  if (isNewDatabase) {
    await restoreIntoNewDatabase(app, picked.backup);
    await relaunchApp(app);
  } else {
    await restoreBackup(app, picked.backup);
  }

  const {createdAt, data} = cloneDeep(model.backup);
  const deviceSettings = (isNewDatabase ? createEmptyData() : model.data).settings;
  Object.assign(data.settings, {
    ...pick(deviceSettings, 'healthImportEnabled', 'healthConnected', 'reminderOn'),
    onboarded: true,
    lastImportAt: Math.min(data.settings.lastImportAt ?? createdAt, createdAt, app.clock.getNow()),
  });
  model.data = data;
  model.undo = undefined;
}

const deleteAllCommand = defineCommand('deleteAllData', {}, async (model, app) => {
  await deleteAllData(app);
  model.data = createEmptyData();
  model.undo = undefined;
});

// Undo restores the earlier data, and keeps what imports have added since.
const undoCommand = defineCommand(
  'undoCommit',
  {isAfterImport: fc.boolean()},
  async (model, app, {isAfterImport}) => {
    if (!model.undo) return;
    if (isAfterImport) await importWorkouts(model, app);
    const {commit, earlierData} = model.undo;
    await undoCommit(app, commit);
    const importedActivities = model.data.activities.filter(activity => activity.source === 'health');
    model.data = {
      settings: {...earlierData.settings, ...pick(model.data.settings, 'healthConnected', 'lastImportAt')},
      goals: earlierData.goals,
      activities: unionBy(earlierData.activities, importedActivities, 'id'),
    };
    model.undo = undefined;
    await verifyRows(model.data, app);
  },
);

export const DATA_COMMANDS = [
  {weight: 7, arbitrary: undoCommand},
  {weight: 3, arbitrary: defineCommand('backUpData', {}, saveBackup)},
  {weight: 3, arbitrary: defineCommand('restoreBackup', {isNewDatabase: fc.boolean()}, restoreLatestBackup)},
  {weight: 1, arbitrary: deleteAllCommand},
];
