import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import type {WeekSummary} from '../../domain/weekSummary';
import {useDateFormats} from '../../hooks/useDateFormats';
import {useToday} from '../../hooks/useToday';
import {SPACING} from '../../theme/layout';

/** Labels the first and the last week of a chart. */
export function WeekAxis({summaries}: {summaries: WeekSummary[]}): ReactNode {
  const today = useToday();
  const {formatShortDate} = useDateFormats();
  return (
    <View aria-hidden style={styles.axis}>
      <AppText variant="chartLabel" color="secondaryText">
        {formatShortDate(summaries[0]?.week.startDate ?? today, today)}
      </AppText>
      <AppText variant="chartLabel" color="secondaryText">
        This week
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.xs},
});
