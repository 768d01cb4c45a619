import {buildSampleBackup, buildSampleSettings} from '../../../test/sampleBackup';
import {parseLocalTime} from '../../../test/time';
import {DEFAULT_SETTINGS} from '../settings';
import {buildRestoredTables} from './restoredTables';

const BACKUP_TIME = '2027-01-25 12:00';

function restoreSettings(backupSettings, now = '2027-06-01 12:00') {
  const backup = buildSampleBackup({settings: [buildSampleSettings(backupSettings)]});
  const deviceSettings = {...DEFAULT_SETTINGS, lastImportAt: parseLocalTime(now)};
  return buildRestoredTables(backup, deviceSettings, parseLocalTime(now)).settings[0];
}

test('takes preferences and dismissals from the backup', () => {
  expect(restoreSettings({})).toMatchObject({
    weekStartDay: 7,
    reminderTime: '07:30',
    excludedPlanDate: '2027-01-25',
    reviewDismissedOn: '2027-01-24',
    breakOfferEndDate: '2027-01-17',
  });
});

test('completes onboarding', () => {
  expect(restoreSettings({onboarded: false})?.onboarded).toBe(true);
});

test('sets lastBackupAt to the creation time of the backup', () => {
  expect(restoreSettings({})?.lastBackupAt).toBe(parseLocalTime(BACKUP_TIME));
});

test.each([
  ['2027-01-20 08:00', '2027-01-20 08:00'],
  [null, BACKUP_TIME],
  ['2027-05-01 08:00', BACKUP_TIME],
])('restores lastImportAt %p as %p', (localTime, expectedTime) => {
  const lastImportAt = localTime && parseLocalTime(localTime);

  expect(restoreSettings({lastImportAt})?.lastImportAt).toBe(parseLocalTime(expectedTime));
});

test('limits lastImportAt to the current time', () => {
  expect(restoreSettings({}, '2027-01-01 12:00')?.lastImportAt).toBe(parseLocalTime('2027-01-01 12:00'));
});
