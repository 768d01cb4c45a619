import type {Activity} from '../../../src/domain/activity';
import type {Goal, GoalTargets} from '../../../src/domain/goal';
import type {PauseDates} from '../../../src/domain/pauseInterval';
import type {Settings} from '../../../src/domain/settings';
import type {Commit} from '../../../src/store/AppStore';

export interface ModelGoal extends Omit<Goal, keyof GoalTargets | 'updatedAt'> {
  initialTargets: GoalTargets;
  /** In the order in which they were saved. The model has no snapshots. */
  edits: {date: string; targets: GoalTargets}[];
  pauses: PauseDates[];
}

export interface ModelActivity extends Omit<
  Activity,
  'createdAt' | 'externalId' | 'endAt' | 'sourceName' | 'duplicateOfId'
> {
  /** The import hid it as another app's record of the same workout. */
  isCopy: boolean;
}

/** Everything that the app should have stored. */
export interface ModelData {
  settings: Omit<Settings, 'id' | 'lastImportAddedCount' | 'lastImportSkippedCount'>;
  goals: ModelGoal[];
  activities: ModelActivity[];
}

export interface Model {
  data: ModelData;
  /** The contents of Health, as Unassigned activities. */
  workouts: ModelActivity[];
  isHealthAllowed: boolean;
  idCount: number;
  /** Set while the UI offers Undo. */
  undo?: {commit: Commit; earlierData: ModelData};
  backup?: {createdAt: number; data: ModelData};
}

export function createEmptyData(): ModelData {
  return {
    settings: {
      onboarded: false,
      weekStartDay: 1,
      healthImportEnabled: false,
      healthConnected: false,
      lastImportAt: null,
      reminderOn: false,
      reminderTime: '18:00',
      excludedPlanDate: null,
      reviewDismissedOn: null,
      breakOfferEndDate: null,
      lastBackupAt: null,
    },
    goals: [],
    activities: [],
  };
}

export function createModel(): Model {
  return {data: createEmptyData(), workouts: [], isHealthAllowed: true, idCount: 0};
}

export function createId(model: Model, prefix: string): string {
  model.idCount += 1;
  return `${prefix}-${model.idCount}`;
}
