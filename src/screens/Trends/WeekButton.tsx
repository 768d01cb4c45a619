import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Touchable} from '../../components/Touchable';
import {isPausedWeek, type WeekSummary} from '../../domain/weekSummary';
import {formatWeekTitle} from '../../format/weekText';
import {useDateFormats} from '../../hooks/useDateFormats';
import {useToday} from '../../hooks/useToday';

interface WeekButtonProps {
  summary: WeekSummary;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function describeScore(summary: WeekSummary): string {
  if (summary.weekScore !== null) return `score ${summary.weekScore}`;
  return isPausedWeek(summary) ? 'paused' : 'no goals';
}

/** A week's mark in a chart. Its label is the chart's text equivalent, and it opens the week's explanation. */
export function WeekButton({summary, style, children}: WeekButtonProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const dateFormats = useDateFormats();
  return (
    <Touchable
      label={`${formatWeekTitle(summary.week, today, dateFormats)}, ${describeScore(summary)}`}
      onPress={() => navigation.navigate('ScoreExplanation', {weekStart: summary.week.startDate})}
      style={style}
    >
      {children}
    </Touchable>
  );
}
