import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {LOAD_ERROR} from '../format/errorText';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useColors} from '../hooks/useColors';
import {SPACING} from '../theme/layout';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

export function LoadStatus({hasFailed, onRetry}: {hasFailed: boolean; onRetry: () => void}): ReactNode {
  const colors = useColors();
  useAnnouncement(hasFailed ? LOAD_ERROR : undefined);
  if (!hasFailed) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading"
        color={colors.secondaryText}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState icon={CircleAlert} title={LOAD_ERROR} message="Nothing has been changed.">
      <Button title="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: {padding: SPACING.xl},
});
