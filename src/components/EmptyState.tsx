import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/layout';
import {AppText} from './AppText';
import {IconTile} from './IconTile';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({icon, title, message, children}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <IconTile glyph={icon} color="accent" size={56} />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText variant="subhead" color="secondaryText" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl},
  icon: {alignItems: 'center', marginBottom: SPACING.xs},
  message: {marginBottom: SPACING.sm},
});
