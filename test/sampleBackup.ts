import type {Activity} from '../src/domain/activity';
import type {Backup, BackupTables} from '../src/domain/backup/backup';
import {createGoalWeekSnapshot} from '../src/domain/goalWeekSnapshot';
import {createPauseInterval} from '../src/domain/pauseInterval';
import type {Settings} from '../src/domain/settings';
import {buildActivity, buildGoal, buildStrengthGoal} from './builders';
import {parseLocalTime} from './time';

/** The scores of the sample's Sunday-based weeks, by start date. */
export const SAMPLE_WEEK_SCORES = {'2027-01-03': 59, '2027-01-10': 17, '2027-01-17': 13};

export function buildSampleSettings(overrides: Partial<Settings> = {}): Settings {
  return {
    id: 'settings',
    onboarded: true,
    weekStartDay: 7,
    healthImportEnabled: true,
    healthConnected: true,
    lastImportAt: parseLocalTime('2027-01-25 08:00'),
    lastImportAddedCount: 2,
    lastImportSkippedCount: 1,
    reminderOn: true,
    reminderTime: '07:30',
    excludedPlanDate: '2027-01-25',
    reviewDismissedOn: '2027-01-24',
    breakOfferEndDate: '2027-01-17',
    lastBackupAt: parseLocalTime('2027-01-10 20:00'),
    ...overrides,
  };
}

function buildImportedRun(externalId: string, overrides: Partial<Activity>): Activity {
  return buildActivity('2027-01-12 07:00', {
    id: `health-${externalId}`,
    source: 'health',
    externalId,
    endAt: parseLocalTime('2027-01-12 07:45'),
    ...overrides,
  });
}

/** The contents of the files in test/fixtures. Every table has rows, and every nullable column has a value. */
export function buildSampleBackup(overrides: Partial<BackupTables> = {}): Backup {
  const deletedAt = parseLocalTime('2027-01-19 12:00');
  return {
    createdAt: parseLocalTime('2027-01-25 12:00'),
    tables: {
      settings: [buildSampleSettings()],
      goals: [
        buildGoal({
          perWeek: 4,
          updatedAt: parseLocalTime('2027-01-18 12:00'),
          suggestionDismissedOn: '2027-01-24',
        }),
        buildStrengthGoal(),
        buildGoal({
          name: 'Dance',
          activityTypes: ['dance', 'Forró'],
          perWeek: 1,
          updatedAt: deletedAt,
          deletedAt,
        }),
      ],
      goalWeekSnapshots: [createGoalWeekSnapshot(buildGoal(), '2027-01-10')],
      pauseIntervals: [
        createPauseInterval('strength', {startDate: '2027-01-10', endDate: '2027-01-17'}),
        createPauseInterval('strength', {startDate: '2027-01-24', endDate: null}),
      ],
      activities: [
        buildActivity('2027-01-04 07:00', {durationMin: 30, note: '朝ラン 🏃‍♀️, "easy"\nجري'}),
        buildActivity('2027-01-05 18:00', {type: 'strength', note: "=5x5; it's a start"}),
        buildActivity('2027-01-08 20:00', {
          type: 'other',
          customLabel: 'Forró',
          goalId: null,
          formerGoalId: 'dance',
        }),
        buildImportedRun('A1', {sourceId: 'com.apple.health.watch', sourceName: 'Apple Watch'}),
        buildImportedRun('B2', {
          sourceId: 'com.strava.stravaride',
          sourceName: 'Strava',
          hidden: true,
          duplicateOfId: 'health-A1',
        }),
        buildActivity('2027-01-12 07:50', {durationMin: 10, distinctActivityIds: ['health-A1']}),
        buildActivity('2027-01-20 07:00'),
        buildActivity('2027-01-21 12:00', {type: 'walking', goalId: null}),
      ],
      ...overrides,
    },
  };
}
