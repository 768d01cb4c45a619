import {assignMatchingActivities, deleteActivity, logActivity} from '../../src/actions/activities';
import {restoreBackup, restoreIntoNewDatabase} from '../../src/actions/backup';
import {deleteAllData} from '../../src/actions/deleteAllData';
import {createGoal, deleteGoal, editGoal} from '../../src/actions/goals';
import {addPauseInterval} from '../../src/actions/pauses';
import {updateSettings} from '../../src/actions/settings';
import {buildActivityInput, buildGoal, buildStrengthGoal} from '../builders';
import {buildBackup, buildRecentWorkouts} from './sampleData';
import {relaunchApp, type TestApp} from './testApp';

/** Each step is one atomic write that changes the rows. The last one empties them, so the cycle can repeat. */
export const WRITE_CYCLE: ((app: TestApp) => Promise<unknown>)[] = [
  app => updateSettings(app, {onboarded: true, healthImportEnabled: true}),
  app => createGoal(app, 'running', buildGoal()),
  app => logActivity(app, 'first', buildActivityInput('2027-03-01 07:00', {type: 'strength', goalId: null})),
  app => logActivity(app, 'second', buildActivityInput('2027-03-02 07:00', {type: 'strength', goalId: null})),
  app => createGoal(app, 'strength', buildStrengthGoal()),
  app => assignMatchingActivities(app, 'strength'),
  app => {
    app.healthKit.setRecords({workouts: buildRecentWorkouts()});
    return app.importer.importWorkouts();
  },
  app => editGoal(app, 'running', {perWeek: 4}),
  app => addPauseInterval(app, ['running', 'strength'], {startDate: '2027-03-02', endDate: null}),
  app => addPauseInterval(app, ['running', 'strength'], {startDate: '2027-02-22', endDate: '2027-03-03'}),
  app => deleteActivity(app, 'first'),
  app => deleteGoal(app, 'running'),
  app => restoreBackup(app, buildBackup()),
  app => deleteGoal(app, 'cycling'),
  async app => {
    await restoreIntoNewDatabase(app, buildBackup());
    await relaunchApp(app);
  },
  deleteAllData,
];
