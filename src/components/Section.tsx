import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/layout';
import {AppText} from './AppText';
import {FieldError} from './FieldError';

interface SectionProps {
  title?: string;
  error?: string;
  footer?: string;
  children: ReactNode;
}

export function Section({title, error, footer, children}: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="subheadStrong" color="secondaryText" style={styles.inset}>
          {title}
        </AppText>
      )}
      {error !== undefined && (
        <View style={styles.inset}>
          <FieldError message={error} />
        </View>
      )}
      {children}
      {footer !== undefined && (
        <AppText variant="footnote" color="secondaryText" style={styles.inset}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: SPACING.sm, marginTop: SPACING.sm},
  inset: {paddingHorizontal: SPACING.lg},
});
