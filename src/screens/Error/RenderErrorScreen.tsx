import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FullScreenPage} from '../../components/FullScreenPage';
import {useAnnouncement} from '../../hooks/useAnnouncement';

const TITLE = 'Something went wrong';

export function RenderErrorScreen({onRetry}: {onRetry: () => void}): ReactNode {
  useAnnouncement(TITLE);
  return (
    <FullScreenPage footer={<Button variant="filled" title="Retry" onPress={onRetry} />}>
      <EmptyState
        icon={CircleAlert}
        title={TITLE}
        message="This screen couldn’t be shown. Everything you saved is still there."
      />
    </FullScreenPage>
  );
}
