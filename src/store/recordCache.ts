import sortBy from 'lodash/sortBy';
import type {Activity} from '../domain/activity';
import type {GoalTimeline} from '../domain/goalTimeline';
import {DEFAULT_SETTINGS, type Settings} from '../domain/settings';
import type {Week} from '../domain/week';
import type {MemoryTables} from './memoryTables';
import type {Changes, TableName, Tables} from './tables';

/** Parsed records. Each getter returns the same object until a change affects its records. */
export interface RecordCache {
  getSettings: () => Settings;
  /** Every goal, including deleted ones, oldest first. */
  getGoalTimelines: () => GoalTimeline[];
  /** The activities that start in `week`, including hidden ones, oldest first. */
  getWeekActivities: (week: Week) => Activity[];
  /** Must be called before `changes` are applied, while the replaced records can still be read. */
  invalidate: (changes: Changes) => void;
}

const GOAL_TABLE_NAMES = ['goals', 'pauseIntervals', 'goalWeekSnapshots'] as const;

export function buildGoalTimelines(tables: Pick<Tables, (typeof GOAL_TABLE_NAMES)[number]>): GoalTimeline[] {
  const pauseIntervals = sortBy(tables.pauseIntervals, 'startDate');
  const snapshots = sortBy(tables.goalWeekSnapshots, 'weekStart');
  return sortBy(tables.goals, ['createdAt', 'name', 'id']).map(goal => ({
    goal,
    pauseIntervals: pauseIntervals.filter(interval => interval.goalId === goal.id),
    snapshots: snapshots.filter(snapshot => snapshot.goalId === goal.id),
  }));
}

function affectsTable({clearAllTables, put, remove}: Changes, tableName: TableName): boolean {
  return clearAllTables === true || put?.[tableName] !== undefined || remove?.[tableName] !== undefined;
}

export function createRecordCache(memory: MemoryTables): RecordCache {
  let settings: Settings | undefined;
  let timelines: GoalTimeline[] | undefined;
  const entriesByStartMs = new Map<number, {endMs: number; activities: Activity[]}>();

  function invalidateWeeks({put, remove}: Changes): void {
    const newActivities = put?.activities ?? [];
    const changedIds = [...newActivities.map(activity => activity.id), ...(remove?.activities ?? [])];
    const oldActivities = changedIds.flatMap(id => memory.getRecord('activities', id) ?? []);
    let earliestMs = Infinity;
    let latestMs = -Infinity;
    for (const {startAt} of [...oldActivities, ...newActivities]) {
      earliestMs = Math.min(earliestMs, startAt);
      latestMs = Math.max(latestMs, startAt);
    }
    entriesByStartMs.forEach(({endMs}, startMs) => {
      if (startMs <= latestMs && earliestMs < endMs) entriesByStartMs.delete(startMs);
    });
  }

  return {
    getSettings() {
      settings ??= memory.getRecord('settings', DEFAULT_SETTINGS.id) ?? DEFAULT_SETTINGS;
      return settings;
    },
    getGoalTimelines() {
      timelines ??= buildGoalTimelines({
        goals: memory.listRecords('goals'),
        pauseIntervals: memory.listRecords('pauseIntervals'),
        goalWeekSnapshots: memory.listRecords('goalWeekSnapshots'),
      });
      return timelines;
    },
    getWeekActivities(week) {
      const entry = entriesByStartMs.get(week.startMs);
      if (entry?.endMs === week.endMs) return entry.activities;
      const activities = memory.listActivities(week);
      entriesByStartMs.set(week.startMs, {endMs: week.endMs, activities});
      return activities;
    },
    invalidate(changes) {
      if (affectsTable(changes, 'settings')) settings = undefined;
      if (GOAL_TABLE_NAMES.some(tableName => affectsTable(changes, tableName))) timelines = undefined;
      if (changes.clearAllTables) entriesByStartMs.clear();
      else invalidateWeeks(changes);
    },
  };
}
