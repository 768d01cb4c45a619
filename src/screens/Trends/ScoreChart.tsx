import isEqual from 'lodash/isEqual';
import Pause from 'lucide-react-native/icons/pause';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChartBar} from '../../components/ChartBar';
import {Icon} from '../../components/Icon';
import {containsDate} from '../../domain/week';
import {isPausedWeek, type WeekSummary} from '../../domain/weekSummary';
import {useColors} from '../../hooks/useColors';
import {useToday} from '../../hooks/useToday';
import {SPACING} from '../../theme/layout';
import {SCORE_LABEL_WIDTH, ScoreGridlines} from './ScoreGridlines';
import {WeekAxis} from './WeekAxis';
import {WeekButton} from './WeekButton';

const CHART_HEIGHT = 120;

// Leaves gaps between the bars on the narrowest iPhone.
const TOTAL_BAR_WIDTH = 216;

export const ScoreChart = memo(function ScoreChart({summaries}: {summaries: WeekSummary[]}): ReactNode {
  const colors = useColors();
  const today = useToday();
  const barWidth = Math.floor(TOTAL_BAR_WIDTH / summaries.length);

  return (
    <View>
      <View style={styles.bars}>
        <ScoreGridlines />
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
      <View style={styles.axis}>
        <WeekAxis summaries={summaries} />
      </View>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  bars: {flexDirection: 'row', marginTop: SPACING.sm, paddingRight: SCORE_LABEL_WIDTH},
  column: {flex: 1, height: CHART_HEIGHT, alignItems: 'center', justifyContent: 'flex-end'},
  currentWeek: {opacity: 0.45},
  axis: {paddingRight: SCORE_LABEL_WIDTH},
});
