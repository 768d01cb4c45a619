import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/layout';
import {AppText} from './AppText';

interface SectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function Section({title, footer, children}: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="subheadStrong" color="secondaryText" style={styles.text}>
          {title}
        </AppText>
      )}
      {children}
      {footer !== undefined && (
        <AppText variant="footnote" color="secondaryText" style={styles.text}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.sm, marginTop: SPACING.sm},
  text: {paddingHorizontal: SPACING.lg},
});
