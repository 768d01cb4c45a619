import Pause from 'lucide-react-native/icons/pause';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ChartBar} from '../../components/ChartBar';
import {Icon} from '../../components/Icon';
import {containsDate} from '../../domain/week';
import {isPausedWeek, type WeekSummary} from '../../domain/weekSummary';
import {useColors} from '../../hooks/useColors';
import {useDateFormats} from '../../hooks/useDateFormats';
import {useToday} from '../../hooks/useToday';
import {SPACING} from '../../theme/layout';
import {WeekButton} from './WeekButton';

const CHART_HEIGHT = 120;

// Leaves gaps between the bars on the narrowest iPhone.
const TOTAL_BAR_WIDTH = 228;

export function ScoreChart({summaries}: {summaries: WeekSummary[]}): ReactNode {
  const colors = useColors();
  const today = useToday();
  const {formatShortDate} = useDateFormats();
  const barWidth = Math.floor(TOTAL_BAR_WIDTH / summaries.length);

  return (
    <View>
      <View style={[styles.bars, {borderColor: colors.separator}]}>
        {summaries.map(summary => (
          <WeekButton
            key={summary.week.startDate}
            summary={summary}
            style={[styles.column, containsDate(summary.week, today) && styles.currentWeek]}
          >
            {isPausedWeek(summary) && (
              <Icon glyph={Pause} color="secondaryText" size={Math.max(barWidth, 8)} />
            )}
            {summary.weekScore !== null && (
              <ChartBar
                width={barWidth}
                height={(CHART_HEIGHT * summary.weekScore) / 100}
                color={colors.accent}
              />
            )}
          </WeekButton>
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        <AppText variant="chartLabel" color="secondaryText">
          {formatShortDate(summaries[0]?.week.startDate ?? today, today)}
        </AppText>
        <AppText variant="chartLabel" color="secondaryText">
          This week
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth, paddingBottom: SPACING.xs},
  column: {flex: 1, height: CHART_HEIGHT, alignItems: 'center', justifyContent: 'flex-end'},
  currentWeek: {opacity: 0.45},
  axis: {flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.xs},
});
