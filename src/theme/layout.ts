import {StyleSheet} from 'react-native';

export const SPACING = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const RADIUS = {control: 12, card: 18, pill: 999} as const;

export const MIN_TARGET_SIZE = 44;

export const LAYOUT_STYLES = StyleSheet.create({
  fill: {flex: 1},
  /** Text that keeps its width while its neighbor wraps. */
  fixed: {flexShrink: 0},
  /** An icon and its text. */
  inline: {flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6},
  /** Chips or badges that continue on the next line. */
  wrap: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm},
  listRow: {
    minHeight: 50,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
});
