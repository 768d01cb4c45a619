import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import Pause from 'lucide-react-native/icons/pause';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {isPausedWeek, type WeekSummary} from '../../domain/weekSummary';
import {useColors} from '../../hooks/useColors';
import {TINT_OPACITY} from '../../theme/colors';
import {SPACING} from '../../theme/layout';
import {WeekAxis} from './WeekAxis';
import {WeekButton} from './WeekButton';

const WEEKS_PER_ROW = 13;

function WeekCell({summary}: {summary: WeekSummary}): ReactNode {
  const colors = useColors();
  if (summary.weekScore !== null) {
    const opacity = TINT_OPACITY + ((1 - TINT_OPACITY) * summary.weekScore) / 100;
    return <View style={[styles.cell, {backgroundColor: colors.accent, opacity}]} />;
  }
  return (
    <View style={[styles.cell, styles.outlined, {borderColor: colors.separator}]}>
      {isPausedWeek(summary) && <Icon glyph={Pause} color="secondaryText" size={12} />}
    </View>
  );
}

export const YearGrid = memo(function YearGrid({summaries}: {summaries: WeekSummary[]}): ReactNode {
  return (
    <View>
      {chunk(summaries, WEEKS_PER_ROW).map((rowSummaries, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowSummaries.map(summary => (
            <WeekButton key={summary.week.startDate} summary={summary} style={styles.button}>
              <WeekCell summary={summary} />
            </WeekButton>
          ))}
        </View>
      ))}
      <WeekAxis summaries={summaries} />
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  button: {flex: 1, minHeight: 0, padding: SPACING.xxs},
  cell: {aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 6},
  outlined: {borderWidth: 1},
});
