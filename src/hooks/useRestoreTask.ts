import {pickBackup, readCurrentDataSummary, restoreBackup} from '../actions/backup';
import type {Backup} from '../domain/backup/backup';
import {getLocalDate} from '../domain/localDate';
import {formatBackupProblem, formatDataSummary} from '../format/backupText';
import type {OnProgress} from '../store/OnProgress';
import {useAppContext} from './useAppContext';
import {useDateFormats} from './useDateFormats';
import type {FileTask} from './useFileTask';
import {useImportFeedback} from './useImportFeedback';
import {useServices} from './useServices';
import {useSetToast} from './useSetToast';
import {useToday} from './useToday';

interface RestoreTarget {
  /** Resolves with a sentence on what happens to the current data. */
  describeEffect: () => Promise<string>;
  writeBackup: (backup: Backup, onProgress: OnProgress) => Promise<void>;
}

/** Picks a file, validates it, asks for confirmation, and then writes it to `target`. */
export function useRestoreTask({describeEffect, writeBackup}: RestoreTarget): FileTask {
  const {files, dialogs} = useServices();
  const today = useToday();
  const dateFormats = useDateFormats();

  return {
    progressLabel: 'Restoring',
    failureMessage: 'Couldn’t restore, and nothing was changed. Try again.',
    async run(onProgress) {
      const picked = await pickBackup(files, onProgress);
      if (!picked) return;
      if (picked.status === 'invalid') return `${formatBackupProblem(picked.problem)} Nothing was changed.`;

      const isConfirmed = await dialogs.confirmAction({
        title: `Restore the backup from ${dateFormats.formatShortDate(getLocalDate(picked.backup.createdAt), today)}?`,
        message: `It holds ${formatDataSummary(picked.summary, today, dateFormats)}.\n\n${await describeEffect()}`,
        confirmLabel: 'Restore',
        isDestructive: true,
      });
      if (isConfirmed) await writeBackup(picked.backup, onProgress);
    },
  };
}

/** A restore that replaces the contents of the open store. */
export function useStoreRestoreTask(): FileTask {
  const context = useAppContext();
  const today = useToday();
  const dateFormats = useDateFormats();
  const setToast = useSetToast();
  const {startAutomaticImport} = useImportFeedback();

  return useRestoreTask({
    async describeEffect() {
      const summary = await readCurrentDataSummary(context);
      if (summary?.goalCount === 0 && summary.activityCount === 0) {
        return 'There are no goals or activities to replace.';
      }
      const contents = summary ? `: ${formatDataSummary(summary, today, dateFormats)}` : '';
      return `It replaces everything in the app now${contents}.`;
    },
    async writeBackup(backup, onProgress) {
      setToast(null);
      context.healthImporter.resetImports();
      await restoreBackup(context, backup, onProgress);
      setToast({message: 'Backup restored'});
      startAutomaticImport();
    },
  });
}
