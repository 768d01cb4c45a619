import Pause from 'lucide-react-native/icons/pause';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ChartBar} from '../../components/ChartBar';
import {Icon} from '../../components/Icon';
import {getPrimaryKind} from '../../domain/goal';
import {existsInWeek} from '../../domain/goalTimeline';
import {containsDate} from '../../domain/week';
import {formatSessionFraction, formatSpokenSessionCount} from '../../format/goalText';
import {NO_VALUE} from '../../format/numberText';
import {formatWeekTitle} from '../../format/weekText';
import {useColors} from '../../hooks/useColors';
import {useDateFormats} from '../../hooks/useDateFormats';
import {useToday} from '../../hooks/useToday';
import type {GoalWeek} from '../../store/queries/goals';
import {SPACING} from '../../theme/layout';

const BAR_WIDTH = 26;
const MAX_BAR_HEIGHT = 110;

function describeWeek({week, progress}: GoalWeek): string {
  if (!existsInWeek(progress.goal, week)) return 'before this goal';
  return progress.isEligible ? formatSpokenSessionCount(progress) : 'paused';
}

function WeekMark({week, progress, sessionHeight}: GoalWeek & {sessionHeight: number}): ReactNode {
  const colors = useColors();
  if (!existsInWeek(progress.goal, week)) {
    return (
      <AppText variant="chartLabel" color="secondaryText">
        {NO_VALUE}
      </AppText>
    );
  }
  if (!progress.isEligible) return <Icon glyph={Pause} color="secondaryText" size={18} />;
  return (
    <>
      <AppText variant="chartLabel" color="secondaryText">
        {formatSessionFraction(progress)}
      </AppText>
      <ChartBar
        width={BAR_WIDTH}
        height={progress.creditedSessionCount * sessionHeight}
        targetHeight={progress.targets.perWeek * sessionHeight}
        color={colors[getPrimaryKind(progress.goal).type]}
      />
    </>
  );
}

export function GoalChart({goalWeeks}: {goalWeeks: GoalWeek[]}): ReactNode {
  const today = useToday();
  const dateFormats = useDateFormats();
  const counts = goalWeeks.flatMap(({progress}) => [progress.creditedSessionCount, progress.targets.perWeek]);
  const sessionHeight = MAX_BAR_HEIGHT / Math.max(...counts);

  return (
    <View style={styles.chart}>
      {goalWeeks.map(({week, progress}) => (
        <View
          key={week.startDate}
          accessible
          role="img"
          aria-label={`${formatWeekTitle(week, today, dateFormats)}, ${describeWeek({week, progress})}`}
          style={styles.column}
        >
          <WeekMark week={week} progress={progress} sessionHeight={sessionHeight} />
          <AppText variant="chartLabel" color="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
            {containsDate(week, today) ? 'Now' : dateFormats.formatNumericDate(week.startDate)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flexDirection: 'row'},
  column: {flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs},
});
