import type {ComponentProps, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '../theme/layout';

/** Must be a screen's first native view, or iOS does not collapse the large title. */
export function ScreenScrollView(props: ComponentProps<typeof ScrollView>): ReactNode {
  return (
    <ScrollView
      contentInsetAdjustmentBehavior="automatic"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});
