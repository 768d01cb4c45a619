import noop from 'lodash/noop';
import {type Backup, MAX_BACKUP_BYTE_COUNT} from '../domain/backup/backup';
import {BackupError, type BackupProblem} from '../domain/backup/backupProblem';
import {type DataSummary, summarizeData} from '../domain/backup/dataSummary';
import {buildRestoredTables} from '../domain/backup/restoredTables';
import {getLocalDate} from '../domain/localDate';
import {countUtf8Bytes} from '../domain/utf8';
import type {Clock} from '../services/Clock';
import type {ReplaceableDatabaseFile} from '../services/Database';
import type {Files, PickedFile, ShareStatus} from '../services/Files';
import type {OnProgress} from '../store/OnProgress';
import {openStore} from '../store/openStore';
import type {ActionContext} from './ActionContext';
import {parseBackup, serializeBackup} from './backupCodec';
import type {FilesContext} from './FilesContext';
import {scaleProgress} from './progress';
import {updateSettings} from './settings';

/** `unrestorable` means that the user received a file with every row, which `pickBackup` would refuse. */
export type BackUpResult = {status: ShareStatus} | {status: 'unrestorable'; problem: BackupProblem};

export type BackupValidation =
  {status: 'valid'; backup: Backup; summary: DataSummary} | {status: 'invalid'; problem: BackupProblem};

async function validateBackup(
  byteCount: number,
  readText: () => Promise<string>,
  onProgress: OnProgress,
): Promise<BackupValidation> {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) return {status: 'invalid', problem: {cause: 'tooLarge'}};
  try {
    const backup = await parseBackup(await readText(), onProgress);
    return {status: 'valid', backup, summary: summarizeData(backup.tables)};
  } catch (error) {
    if (error instanceof BackupError) return {status: 'invalid', problem: error.problem};
    throw error;
  }
}

async function readBackupText(file: PickedFile): Promise<string> {
  try {
    return await file.readText();
  } catch (error) {
    throw new BackupError({cause: 'unreadable'}, {cause: error});
  }
}

/** Progress reaches 1 before the share sheet opens. */
export async function backUpData(
  context: FilesContext,
  onProgress: OnProgress = noop,
): Promise<BackUpResult> {
  const {store, clock, files} = context;
  onProgress(0);
  const createdAt = clock.getNow();
  // The settings row does not exist until a setting is first saved.
  const tables = {
    ...(await store.readAllTables(scaleProgress(onProgress, 0, 0.5))),
    settings: [store.getSettings()],
  };
  const text = await serializeBackup({createdAt, tables}, scaleProgress(onProgress, 0.5, 0.6));
  const validation = await validateBackup(
    countUtf8Bytes(text),
    () => Promise.resolve(text),
    scaleProgress(onProgress, 0.6, 0.95),
  );
  onProgress(1);

  const name = `flexible-fitness-backup-${getLocalDate(createdAt)}.json`;
  const status = await files.shareTextFile({name, text});
  if (status === 'cancelled') return {status};
  if (validation.status === 'invalid') return {status: 'unrestorable', problem: validation.problem};
  await updateSettings(context, {lastBackupAt: createdAt});
  return {status};
}

/** Resolves with null when the user cancels. Progress starts after the picker closes. */
export async function pickBackup(
  files: Files,
  onProgress: OnProgress = noop,
): Promise<BackupValidation | null> {
  const file = await files.pickFile();
  if (!file) return null;
  try {
    onProgress(0);
    return await validateBackup(await file.readByteCount(), () => readBackupText(file), onProgress);
  } finally {
    await file.removeCopy();
  }
}

/** Resolves with null when a stored row is unreadable, because that must not prevent a restore. */
export async function readCurrentDataSummary({store}: ActionContext): Promise<DataSummary | null> {
  try {
    return summarizeData(await store.readAllTables());
  } catch (error) {
    console.warn('readAllTables failed before a restore', error);
    return null;
  }
}

export async function restoreBackup(
  {store, clock}: ActionContext,
  backup: Backup,
  onProgress: OnProgress = noop,
): Promise<void> {
  onProgress(0);
  await store.replaceAllTables(
    () => buildRestoredTables(backup, store.getSettings(), clock.getNow()),
    scaleProgress(onProgress, 0, 0.9),
  );
  onProgress(1);
}

/** For a database that `openStore` rejects. Afterwards `openStore` opens the restored data. */
export function restoreIntoNewDatabase(
  {databaseFile, clock}: {databaseFile: ReplaceableDatabaseFile; clock: Clock},
  backup: Backup,
  onProgress: OnProgress = noop,
): Promise<void> {
  return databaseFile.replaceFile(async newFile => {
    const store = await openStore(newFile, clock.getNow());
    try {
      await restoreBackup({store, clock}, backup, onProgress);
    } finally {
      await store.close();
    }
  });
}
