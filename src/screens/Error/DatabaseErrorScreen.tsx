import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {restoreIntoNewDatabase} from '../../actions/backup';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FileTaskStatus} from '../../components/FileTaskStatus';
import {FullScreenPage} from '../../components/FullScreenPage';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFileTask} from '../../hooks/useFileTask';
import {useRestoreTask} from '../../hooks/useRestoreTask';
import {useServices} from '../../hooks/useServices';
import {UnsupportedSchemaVersionError} from '../../store/prepareDatabase';

const TITLE = 'Couldn’t open your data';
const UNREADABLE_MESSAGE =
  'Nothing has been changed. Try again, and check that your iPhone has free storage. If that doesn’t help, you can restore a backup.';
const NEWER_VERSION_MESSAGE =
  'It was saved by a newer version of Flexible Fitness. Nothing has been changed. Update the app to open it.';

export function DatabaseErrorScreen({error, onRetry}: {error: unknown; onRetry: () => void}): ReactNode {
  const services = useServices();
  const {taskState, runTask} = useFileTask();
  const restoreTask = useRestoreTask({
    describeEffect: () =>
      Promise.resolve(
        'The app continues from this backup. The data that couldn’t be opened is kept aside, unchanged.',
      ),
    writeBackup: (backup, onProgress) => restoreIntoNewDatabase(services, backup, onProgress).then(onRetry),
  });
  useAnnouncement(TITLE);

  return (
    <FullScreenPage
      footer={
        <FileTaskStatus taskState={taskState}>
          <Button variant="filled" title="Retry" onPress={onRetry} />
          <Button variant="plain" title="Restore from backup" onPress={() => void runTask(restoreTask)} />
        </FileTaskStatus>
      }
    >
      <EmptyState
        icon={CircleAlert}
        title={TITLE}
        message={error instanceof UnsupportedSchemaVersionError ? NEWER_VERSION_MESSAGE : UNREADABLE_MESSAGE}
      />
    </FullScreenPage>
  );
}
