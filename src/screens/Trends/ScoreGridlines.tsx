import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useColors} from '../../hooks/useColors';

export const SCORE_LABEL_WIDTH = 28;
const LABEL_HEIGHT = 18;

/** Fills its parent, with 100 at the top edge and 0 at the bottom edge. */
export function ScoreGridlines(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.gridlines]}>
      {[100, 50, 0].map(score => (
        <View key={score} style={styles.gridline}>
          <View style={[styles.line, {backgroundColor: colors.separator}]} />
          <AppText variant="chartLabel" color="secondaryText" style={styles.label}>
            {score}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gridlines: {top: -LABEL_HEIGHT / 2, bottom: -LABEL_HEIGHT / 2, justifyContent: 'space-between'},
  gridline: {height: LABEL_HEIGHT, flexDirection: 'row', alignItems: 'center'},
  line: {flex: 1, height: StyleSheet.hairlineWidth},
  label: {width: SCORE_LABEL_WIDTH, textAlign: 'right'},
});
