import type {ReactNode} from 'react';
import {backUpData} from '../../actions/backup';
import {exportCsv} from '../../actions/csvExport';
import {ListCard} from '../../components/Card';
import {FileTaskStatus} from '../../components/FileTaskStatus';
import {ActionRow, ValueRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {formatBackupProblem} from '../../format/backupText';
import {useAppContext} from '../../hooks/useAppContext';
import {useDateFormats} from '../../hooks/useDateFormats';
import {type FileTask, useFileTask} from '../../hooks/useFileTask';
import {useQuery} from '../../hooks/useQuery';
import {useStoreRestoreTask} from '../../hooks/useRestoreTask';
import {useToday} from '../../hooks/useToday';

export function BackupSection(): ReactNode {
  const context = useAppContext();
  const today = useToday();
  const {formatDateTime} = useDateFormats();
  const lastBackupAt = useQuery(store => store.getSettings().lastBackupAt);
  const {taskState, runTask} = useFileTask();
  const restoreTask = useStoreRestoreTask();

  const backupTask: FileTask = {
    progressLabel: 'Preparing the backup',
    failureMessage: 'Couldn’t finish the backup, try again',
    async run(onProgress) {
      const result = await backUpData(context, onProgress);
      if (result.status === 'unrestorable') {
        return `The file has all your data, but the app can’t restore it. ${formatBackupProblem(result.problem)}`;
      }
    },
  };

  const exportTask: FileTask = {
    progressLabel: 'Preparing the export',
    failureMessage: 'Couldn’t export, try again',
    run: onProgress => exportCsv(context, onProgress).then(() => undefined),
  };

  return (
    <Section
      title="Your data"
      footer="There is no account and no server. Your data stays on this iPhone and in its backups."
    >
      <FileTaskStatus taskState={taskState}>
        <ListCard>
          <ValueRow
            title="Last backup"
            value={lastBackupAt === null ? 'Never' : formatDateTime(lastBackupAt, today)}
          />
          <ActionRow title="Back up" onPress={() => void runTask(backupTask)} />
          <ActionRow title="Restore from backup" onPress={() => void runTask(restoreTask)} />
          <ActionRow title="Export CSV" onPress={() => void runTask(exportTask)} />
        </ListCard>
      </FileTaskStatus>
    </Section>
  );
}
