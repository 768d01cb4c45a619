import truncate from 'lodash/truncate';
import {type BackupTableName, MAX_BACKUP_MEGABYTES} from '../domain/backup/backup';
import type {BackupProblem, RowLocation} from '../domain/backup/backupProblem';
import type {DataSummary} from '../domain/backup/dataSummary';
import {addDays, getLocalDate, type LocalDate} from '../domain/localDate';
import {formatActivityCount} from './activityText';
import type {DateFormats} from './dateFormats';
import {formatCount} from './numberText';

const MAX_VALUE_LENGTH = 40;

const TABLE_LABELS: Record<BackupTableName, {singular: string; plural: string}> = {
  settings: {singular: 'settings entry', plural: 'settings'},
  goals: {singular: 'goal', plural: 'goals'},
  goalWeekSnapshots: {singular: 'past goal target', plural: 'past goal targets'},
  pauseIntervals: {singular: 'pause', plural: 'pauses'},
  activities: {singular: 'activity', plural: 'activities'},
};

function formatRowProblem({tableName, rowIndex}: RowLocation, description: string): string {
  return `This backup is damaged: ${TABLE_LABELS[tableName].singular} ${rowIndex + 1} ${description}.`;
}

function formatValue(value: unknown): string {
  return value === null || value === ''
    ? 'empty'
    : truncate(JSON.stringify(value), {length: MAX_VALUE_LENGTH, omission: '…'});
}

export function formatBackupProblem(problem: BackupProblem): string {
  switch (problem.cause) {
    case 'tooLarge':
      return `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, the most that can be restored.`;
    case 'unreadable':
      return 'This file couldn’t be read as text. It may be damaged, or saved in an encoding other than UTF-8.';
    case 'empty':
      return 'This file is empty. Try saving or downloading it again.';
    case 'notBackup':
      return 'This file isn’t a Flexible Fitness backup. Choose a file made with “Back up” in Settings.';
    case 'invalidJson':
      return 'This backup is cut off or damaged. Try saving or downloading it again.';
    case 'newerVersion':
      return 'This backup was made by a newer version of Flexible Fitness. Update the app, then try again.';
    case 'invalidHeader':
      return 'This backup is damaged: its version, date or list of contents isn’t valid.';
    case 'invalidTable':
      return `This backup is damaged: its ${TABLE_LABELS[problem.tableName].plural} are missing or can’t be read.`;
    case 'invalidRow':
      return formatRowProblem(problem, 'has missing or extra values');
    case 'duplicateId':
      return formatRowProblem(problem, 'has the same ID as an earlier one');
    case 'missingGoal':
      return formatRowProblem(problem, 'belongs to a goal that isn’t in the file');
    case 'overlappingPause':
      return formatRowProblem(problem, 'overlaps another pause of the same goal');
    case 'invalidValue':
      return formatRowProblem(
        problem,
        `has a value that isn’t allowed (“${problem.column}” is ${formatValue(problem.value)})`,
      );
  }
}

export function formatDataSummary(
  {goalCount, activityCount, firstStartAt, lastStartAt}: DataSummary,
  today: LocalDate,
  dateFormats: DateFormats,
): string {
  const counts = `${formatCount(goalCount, 'goal')} and ${formatActivityCount(activityCount)}`;
  if (firstStartAt === null || lastStartAt === null) return counts;
  const range = {startDate: getLocalDate(firstStartAt), endDate: addDays(getLocalDate(lastStartAt), 1)};
  return `${counts} (${dateFormats.formatDateRange(range, today)})`;
}
