import type {Activity} from '../domain/activity';
import type {GoalTimeline} from '../domain/goalTimeline';
import type {LocalDate, TimeRange} from '../domain/localDate';
import type {Settings} from '../domain/settings';
import type {Week} from '../domain/week';
import type {OnProgress} from './OnProgress';
import type {Changes, Tables} from './tables';

export interface Commit {
  changes: Changes;
  /** The changes that restore every record that the commit wrote or removed. */
  inverse: Changes;
}

/**
 * The app's committed data. `get` and `list` methods read memory, which holds all goals and settings but only
 * the loaded range of activities. `read` methods query SQLite, and do not extend the loaded range.
 */
export interface AppStore {
  /** Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
  /** Increases with each commit and each extension of the loaded range. */
  getRevision: () => number;

  getSettings: () => Settings;
  /** Every goal, including deleted ones, oldest first. Returns the same array until a goal changes. */
  getGoalTimelines: () => GoalTimeline[];
  /** Returns undefined when the activity does not exist or is not loaded. */
  getActivity: (id: string) => Activity | undefined;
  /** Oldest first, including hidden activities. Throws when `timeRange` starts before the loaded range. */
  listActivities: (timeRange: TimeRange) => Activity[];
  /** Like `listActivities`, but returns the same array until one of the week's activities changes. */
  getWeekActivities: (week: Week) => Activity[];
  /** In no particular order, including hidden activities. Throws until `loadGoalActivities` has resolved. */
  listGoalActivities: (goalId: string) => Activity[];

  /** No stored activity starts before this instant. Infinity when none has been stored. */
  getEarliestStartAt: () => number;
  hasActivitiesLoadedSince: (date: LocalDate) => boolean;
  loadActivitiesSince: (date: LocalDate) => Promise<void>;
  /** Loads the goal's activities of any date. The loaded range stays the same. */
  loadGoalActivities: (goalId: string) => Promise<void>;

  readLastManualActivity: () => Promise<Activity | undefined>;
  readLatestImportedStartAt: () => Promise<number | null>;
  readVisibleActivityCount: (goalId: string) => Promise<number>;
  /** The distinct `customLabel` values, most frequent first. */
  readCustomLabels: () => Promise<string[]>;
  /** Every stored record, with activities oldest first. */
  readAllTables: (onProgress?: OnProgress) => Promise<Tables>;

  /**
   * The only write path. Calls `buildChanges` once earlier commits have finished, writes its result in one
   * SQLite transaction, and only then updates memory. On rejection nothing has changed.
   */
  commitChanges: (buildChanges: () => Omit<Changes, 'clearAllTables'>) => Promise<Commit>;
  /** Replaces every stored record in one transaction, with the guarantees of `commitChanges`. */
  replaceAllTables: (buildTables: () => Partial<Tables>, onProgress?: OnProgress) => Promise<void>;

  close: () => Promise<void>;
}
