import type {Settings} from '../settings';
import type {Backup, BackupTables} from './backup';

/** Returns the tables to store when `backup` is restored on a device that has `deviceSettings`. */
export function buildRestoredTables(
  {createdAt, tables}: Backup,
  deviceSettings: Settings,
  now: number,
): BackupTables {
  // Every field is listed, so that a new setting does not compile until its restore rule is chosen.
  const settings = tables.settings.map((backupSettings): Settings => ({
    id: backupSettings.id,
    onboarded: true,
    weekStartDay: backupSettings.weekStartDay,
    reminderTime: backupSettings.reminderTime,
    excludedPlanDate: backupSettings.excludedPlanDate,
    reviewDismissedOn: backupSettings.reviewDismissedOn,
    breakOfferEndDate: backupSettings.breakOfferEndDate,
    lastBackupAt: createdAt,

    // These depend on permission prompts that the user answered on this device.
    healthImportEnabled: deviceSettings.healthImportEnabled,
    healthConnected: deviceSettings.healthConnected,
    reminderOn: deviceSettings.reminderOn,

    // The import cursor belongs to the restored rows. A null or future cursor would skip older workouts.
    lastImportAt: Math.min(backupSettings.lastImportAt ?? createdAt, createdAt, now),
    lastImportAddedCount: backupSettings.lastImportAddedCount,
    lastImportSkippedCount: backupSettings.lastImportSkippedCount,
  }));
  return {...tables, settings};
}
