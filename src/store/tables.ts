import type {Activity} from '../domain/activity';
import type {Goal} from '../domain/goal';
import type {GoalWeekSnapshot} from '../domain/goalWeekSnapshot';
import type {PauseInterval} from '../domain/pauseInterval';
import type {Settings} from '../domain/settings';

export interface Records {
  settings: Settings;
  goals: Goal;
  goalWeekSnapshots: GoalWeekSnapshot;
  pauseIntervals: PauseInterval;
  activities: Activity;
}

export type TableName = keyof Records;

/** A referenced table precedes the tables that reference it. */
export const TABLE_NAMES: TableName[] = [
  'settings',
  'goals',
  'goalWeekSnapshots',
  'pauseIntervals',
  'activities',
];

export type Tables = {[Name in TableName]: Records[Name][]};

/** The writes of one transaction, applied in the order of these fields. */
export interface Changes {
  clearAllTables?: boolean;
  /** Record ids. */
  remove?: Partial<Record<TableName, string[]>>;
  /** Whole records, inserted or replaced by id. */
  put?: Partial<Tables>;
}
