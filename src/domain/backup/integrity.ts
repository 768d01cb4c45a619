import sortBy from 'lodash/sortBy';
import type {Activity} from '../activity';
import type {Goal} from '../goal';
import {createGoalWeekSnapshot, type GoalWeekSnapshot} from '../goalWeekSnapshot';
import {createPauseInterval, isPausedOnDate, type PauseInterval} from '../pauseInterval';
import type {BackupTableName, BackupTables} from './backup';
import {BackupError, type RowLocation} from './backupProblem';

type GoalsById = Map<string, Goal>;

const IMPORTED_ONLY_COLUMNS = ['externalId', 'endAt', 'sourceId', 'sourceName', 'duplicateOfId'] as const;

function assertUniqueIds(tableName: BackupTableName, ids: (string | null)[]): void {
  const seenIds = new Set<string>();
  ids.forEach((id, rowIndex) => {
    if (id === null) return;
    if (seenIds.has(id)) throw new BackupError({cause: 'duplicateId', tableName, rowIndex});
    seenIds.add(id);
  });
}

function requireGoal(goalsById: GoalsById, goalId: string, location: RowLocation): Goal {
  const goal = goalsById.get(goalId);
  if (!goal) throw new BackupError({cause: 'missingGoal', ...location});
  return goal;
}

function assertDerivedId(id: string, expectedId: string, location: RowLocation): void {
  if (id !== expectedId) throw new BackupError({cause: 'invalidValue', ...location, column: 'id', value: id});
}

function assertSnapshotIntegrity(snapshots: GoalWeekSnapshot[], goalsById: GoalsById): void {
  snapshots.forEach(({id, goalId, weekStart}, rowIndex) => {
    const location: RowLocation = {tableName: 'goalWeekSnapshots', rowIndex};
    const goal = requireGoal(goalsById, goalId, location);
    assertDerivedId(id, createGoalWeekSnapshot(goal, weekStart).id, location);
  });
}

function assertPauseIntegrity(intervals: PauseInterval[], goalsById: GoalsById): void {
  const rows = intervals.map((interval, rowIndex) => ({...interval, rowIndex}));
  let previous: PauseInterval | undefined;
  for (const row of sortBy(rows, ['goalId', 'startDate'])) {
    const location: RowLocation = {tableName: 'pauseIntervals', rowIndex: row.rowIndex};
    const goal = requireGoal(goalsById, row.goalId, location);
    assertDerivedId(row.id, createPauseInterval(goal.id, row).id, location);
    // An interval without an end may contain a scheduled one: see mergePauseDates.
    if (
      previous?.goalId === goal.id &&
      previous.endDate !== null &&
      isPausedOnDate([previous], row.startDate)
    ) {
      throw new BackupError({cause: 'overlappingPause', ...location});
    }
    previous = row;
  }
}

/** Returns the column that contradicts the deletion state of the goal that it references. */
function findGoalConflict(
  {goalId, formerGoalId}: Activity,
  goalsById: GoalsById,
  location: RowLocation,
): keyof Activity | undefined {
  if (goalId !== null && requireGoal(goalsById, goalId, location).deletedAt !== null) return 'goalId';
  if (formerGoalId === null) return undefined;
  const formerGoal = requireGoal(goalsById, formerGoalId, location);
  return formerGoal.deletedAt === null || goalId !== null ? 'formerGoalId' : undefined;
}

/** Returns the column that contradicts `source`. An imported activity's id is derived from `externalId`. */
function findSourceConflict(activity: Activity): keyof Activity | undefined {
  if (activity.source === 'manual') return IMPORTED_ONLY_COLUMNS.find(column => activity[column] !== null);
  if (!activity.externalId) return 'externalId';
  return activity.id.endsWith(activity.externalId) ? undefined : 'id';
}

function assertActivityIntegrity(activities: Activity[], goalsById: GoalsById): void {
  activities.forEach((activity, rowIndex) => {
    const location: RowLocation = {tableName: 'activities', rowIndex};
    const column = findGoalConflict(activity, goalsById, location) ?? findSourceConflict(activity);
    if (column) throw new BackupError({cause: 'invalidValue', ...location, column, value: activity[column]});
  });
}

/** Checks the invariants that the record schemas do not cover, and throws a `BackupError` for the first violation. */
export function assertBackupIntegrity(tables: BackupTables): void {
  if (tables.settings.length !== 1) throw new BackupError({cause: 'invalidTable', tableName: 'settings'});
  for (const tableName of ['goals', 'goalWeekSnapshots', 'pauseIntervals', 'activities'] as const) {
    const ids = tables[tableName].map(record => record.id);
    assertUniqueIds(tableName, ids);
  }
  const externalIds = tables.activities.map(activity => activity.externalId);
  assertUniqueIds('activities', externalIds);

  const goalsById = new Map(tables.goals.map(goal => [goal.id, goal]));
  assertSnapshotIntegrity(tables.goalWeekSnapshots, goalsById);
  assertPauseIntegrity(tables.pauseIntervals, goalsById);
  assertActivityIntegrity(tables.activities, goalsById);
}
