import {StyleSheet} from 'react-native';

export const TEXT_STYLES = StyleSheet.create({
  display: {fontSize: 42, fontWeight: '700', letterSpacing: -1},
  largeTitle: {fontSize: 30, fontWeight: '700', letterSpacing: -0.5},
  title: {fontSize: 20, fontWeight: '700'},
  headline: {fontSize: 17, fontWeight: '600'},
  body: {fontSize: 17},
  control: {fontSize: 16, fontWeight: '600'},
  subhead: {fontSize: 15},
  subheadStrong: {fontSize: 15, fontWeight: '600'},
  smallControl: {fontSize: 14, fontWeight: '600'},
  footnote: {fontSize: 13},
  badge: {fontSize: 12, fontWeight: '600'},
  chartLabel: {fontSize: 11},
});

export type TextVariant = keyof typeof TEXT_STYLES;

/**
 * React Native multiplies every size by one Dynamic Type factor, where iOS grows large styles less than small
 * ones. Running text stops near iOS's largest size; text inside a ring, chart or bar stops where it still fits.
 */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.4,
  largeTitle: 1.6,
  title: 2.4,
  headline: 2.8,
  body: 2.8,
  control: 1.4,
  subhead: 2.8,
  subheadStrong: 2.8,
  smallControl: 1.4,
  footnote: 3,
  badge: 2.8,
  chartLabel: 1.2,
};
