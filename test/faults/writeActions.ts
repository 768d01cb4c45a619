import * as activities from '../../src/actions/activities';
import {backUpData, restoreBackup} from '../../src/actions/backup';
import {deleteAllData} from '../../src/actions/deleteAllData';
import {createGoal, deleteGoal, editGoal} from '../../src/actions/goals';
import {dismissSuggestion, dismissWeeklyReview, excludePlanDate} from '../../src/actions/guidance';
import {dismissDuplicateFlag} from '../../src/actions/health/dismissDuplicateFlag';
import * as pauses from '../../src/actions/pauses';
import {setReminderOn, setReminderTime} from '../../src/actions/reminders';
import {completeOnboarding, setWeekStartDay} from '../../src/actions/settings';
import {undoCommit} from '../../src/actions/undo';
import {createGoalWeekSnapshot} from '../../src/domain/goalWeekSnapshot';
import {createPauseInterval} from '../../src/domain/pauseInterval';
import {DEFAULT_SETTINGS, type Settings} from '../../src/domain/settings';
import type {Commit} from '../../src/store/AppStore';
import {buildActivity, buildActivityInput, buildGoal, buildStrengthGoal} from '../builders';
import {buildImportedActivity, buildRawWorkout} from '../healthBuilders';
import {buildBackup, buildRecentWorkouts} from './sampleData';
import {launchApp, type TestApp} from './testApp';

export interface PopulatedApp extends TestApp {
  lastCommit: Commit;
}

export type WriteAction = (app: PopulatedApp) => Promise<unknown>;

const GOAL_IDS = ['running', 'strength'];
const STRENGTH_PAUSE = createPauseInterval('strength', {startDate: '2027-03-01', endDate: null});
const EARLIER_PAUSE_DATES = {startDate: '2027-02-22', endDate: '2027-03-08'};
const BREAK_OFFER = {goalIds: GOAL_IDS, startDate: '2027-02-01', endDate: '2027-03-01', weekCount: 4};

/** Launches an app in which every action changes rows. Its oldest run is outside the loaded range. */
export async function launchPopulatedApp(settings: Partial<Settings> = {}): Promise<PopulatedApp> {
  const app = await launchApp();
  await app.store.replaceAllTables(() => ({
    settings: [{...DEFAULT_SETTINGS, healthImportEnabled: true, ...settings}],
    goals: [buildGoal(), buildStrengthGoal()],
    goalWeekSnapshots: [createGoalWeekSnapshot(buildGoal({perWeek: 2}), '2027-01-11')],
    pauseIntervals: [createPauseInterval('strength', {startDate: '2027-03-02', endDate: null})],
    activities: [
      buildActivity('2026-11-02 07:00'),
      buildActivity('2027-03-01 07:00', {goalId: null}),
      buildActivity('2027-03-01 18:00', {goalId: null}),
      buildActivity('2027-03-02 07:00', {id: 'manual'}),
      buildImportedActivity('2027-03-02 07:05', {id: 'health-run', externalId: 'run'}),
    ],
  }));
  app.healthKit.setRecords({workouts: [buildRawWorkout('2026-10-05 07:00'), ...buildRecentWorkouts()]});
  // This replaces the stored interval, so its undo both removes and inserts a row.
  return Object.assign(app, {lastCommit: await pauses.addPauseInterval(app, ['strength'], STRENGTH_PAUSE)});
}

/** Every action that commits one transaction to the open store. */
export const WRITE_ACTIONS = {
  logActivity: app => activities.logActivity(app, 'new', buildActivityInput('2026-12-01 07:00')),
  editActivity: app => activities.editActivity(app, 'manual', buildActivityInput('2027-02-10 07:00')),
  editActivityNote: app => activities.editActivityNote(app, 'health-run', 'Windy'),
  reassignActivity: app => activities.reassignActivity(app, 'manual', 'strength'),
  assignMatchingActivities: app => activities.assignMatchingActivities(app, 'running'),
  setActivityHidden: app => activities.setActivityHidden(app, 'health-run', true),
  deleteActivity: app => activities.deleteActivity(app, 'manual'),
  dismissDuplicateFlag: app => dismissDuplicateFlag(app, 'manual', 'health-run'),

  createGoal: app => createGoal(app, 'walking', buildGoal({name: 'Walking'})),
  editGoal: app => editGoal(app, 'running', {perWeek: 4}),
  deleteGoal: app => deleteGoal(app, 'running'),

  addPauseInterval: app => pauses.addPauseInterval(app, GOAL_IDS, EARLIER_PAUSE_DATES),
  editPauseInterval: app => pauses.editPauseInterval(app, STRENGTH_PAUSE, EARLIER_PAUSE_DATES),
  deletePauseInterval: app => pauses.deletePauseInterval(app, STRENGTH_PAUSE),
  pauseGoal: app => pauses.pauseGoal(app, 'running'),
  resumeGoals: app => pauses.resumeGoals(app, GOAL_IDS),
  acceptBreakOffer: app => pauses.acceptBreakOffer(app, BREAK_OFFER),
  declineBreakOffer: app => pauses.declineBreakOffer(app, BREAK_OFFER),

  excludePlanDate: app => excludePlanDate(app, '2027-03-03'),
  dismissSuggestion: app => dismissSuggestion(app, 'running'),
  dismissWeeklyReview,
  completeOnboarding: app => completeOnboarding(app, 7),
  setWeekStartDay: app => setWeekStartDay(app, 7),
  setReminderOn: app => setReminderOn(app, true),
  setReminderTime: app => setReminderTime(app, '07:30'),

  undoCommit: app => undoCommit(app, app.lastCommit),
  importWorkouts: app => app.importer.importWorkouts(),
  disconnectHealth: app => app.importer.disconnectHealth(),
  backUpData: app => backUpData(app),
  restoreBackup: app => restoreBackup(app, buildBackup()),
  deleteAllData,
} satisfies Record<string, WriteAction>;
