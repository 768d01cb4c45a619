import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {SPACING} from '../theme/layout';

/** Spreads its children horizontally, and stacks them at the accessibility text sizes. */
export function Row({style, ...viewProps}: ViewProps): ReactNode {
  const isLargeText = useIsLargeText();
  return <View style={[isLargeText ? styles.stacked : styles.horizontal, style]} {...viewProps} />;
}

/** The child of a Row that takes the remaining width. */
export function RowBody({style, ...viewProps}: ViewProps): ReactNode {
  const isLargeText = useIsLargeText();
  return <View style={[isLargeText ? styles.stackedBody : styles.horizontalBody, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  horizontal: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md},
  stacked: {alignItems: 'flex-start', gap: SPACING.sm},
  horizontalBody: {flex: 1, gap: SPACING.xxs},
  stackedBody: {alignSelf: 'stretch', gap: SPACING.xxs},
});
