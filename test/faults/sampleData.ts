import times from 'lodash/times';
import type {Backup} from '../../src/domain/backup/backup';
import {createGoalWeekSnapshot} from '../../src/domain/goalWeekSnapshot';
import {addDays, type LocalDate} from '../../src/domain/localDate';
import {createPauseInterval} from '../../src/domain/pauseInterval';
import {DEFAULT_SETTINGS} from '../../src/domain/settings';
import {buildActivity, buildGoal} from '../builders';
import {buildRawWorkout, type RawWorkout} from '../healthBuilders';
import {parseLocalTime} from '../time';

/** More rows than one INSERT holds, so that a write without a transaction would be partial. */
export const BULK_ROW_COUNT = 210;

/** Returns `BULK_ROW_COUNT` local times, ten a day for the three weeks from `startDate`. */
export function listBulkTimes(startDate: LocalDate): string[] {
  return times(BULK_ROW_COUNT, index => `${addDays(startDate, Math.floor(index / 10))} 1${index % 10}:00`);
}

/** Runs within the range of the first routine import. */
export function buildRecentWorkouts(): RawWorkout[] {
  return listBulkTimes('2027-02-08').map(time => buildRawWorkout(time));
}

/** A backup with rows in every table. Its only goal has the id `cycling`. */
export function buildBackup(): Backup {
  const goal = buildGoal({name: 'Cycling', activityTypes: ['cycling']});
  return {
    createdAt: parseLocalTime('2027-03-01 09:00'),
    tables: {
      settings: [{...DEFAULT_SETTINGS, onboarded: true, weekStartDay: 7}],
      goals: [goal],
      goalWeekSnapshots: [createGoalWeekSnapshot(goal, '2027-01-10')],
      pauseIntervals: [createPauseInterval(goal.id, {startDate: '2027-02-01', endDate: '2027-02-08'})],
      activities: listBulkTimes('2026-12-20').map(time => buildActivity(time, {type: 'cycling'})),
    },
  };
}
