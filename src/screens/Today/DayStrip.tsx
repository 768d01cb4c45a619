import {useNavigation} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import type {Activity} from '../../domain/activity';
import {getPrimaryKind, type Goal} from '../../domain/goal';
import {getDayOfMonth, getLocalDate, type LocalDate} from '../../domain/localDate';
import {listWeekDates} from '../../domain/week';
import type {WeekPlan} from '../../domain/weekPlan';
import {findGoalProgress, type WeekSummary} from '../../domain/weekSummary';
import {formatActivityTitle} from '../../format/activityText';
import {useColors} from '../../hooks/useColors';
import {useDateFormats} from '../../hooks/useDateFormats';
import {useToday} from '../../hooks/useToday';
import {RADIUS, SPACING} from '../../theme/layout';

const MAX_DOT_COUNT = 6;

interface DayProps {
  date: LocalDate;
  activities: Activity[];
  plannedGoals: Goal[];
}

/** A filled dot is an activity, and a hollow dot is a planned session. */
function DayDots({activities, plannedGoals}: Omit<DayProps, 'date'>): ReactNode {
  const colors = useColors();
  const dotStyles = [
    ...activities.map(({type}) => ({borderColor: colors[type], backgroundColor: colors[type]})),
    ...plannedGoals.map(goal => ({borderColor: colors[getPrimaryKind(goal).type]})),
  ];
  return (
    <View style={styles.dots}>
      {dotStyles.slice(0, MAX_DOT_COUNT).map((dotStyle, index) => (
        <View key={index} style={[styles.dot, dotStyle]} />
      ))}
      {dotStyles.length > MAX_DOT_COUNT && (
        <AppText variant="chartLabel" color="secondaryText">
          +{dotStyles.length - MAX_DOT_COUNT}
        </AppText>
      )}
    </View>
  );
}

const Day = memo(function Day({date, activities, plannedGoals}: DayProps): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const today = useToday();
  const {formatLongDate, formatWeekdayInitial} = useDateFormats();
  const isToday = date === today;
  const label = [
    formatLongDate(date),
    ...activities.map(formatActivityTitle),
    ...plannedGoals.map(goal => `${goal.name} planned`),
  ].join('. ');

  const content = (
    <>
      <AppText variant="chartLabel" color="secondaryText">
        {formatWeekdayInitial(date)}
      </AppText>
      <View style={[styles.dayNumber, isToday && {backgroundColor: colors.accent}]}>
        <AppText variant="smallControl" color={isToday ? 'onAccent' : 'text'}>
          {getDayOfMonth(date)}
        </AppText>
      </View>
      <DayDots activities={activities} plannedGoals={plannedGoals} />
    </>
  );

  if (date > today) {
    return (
      <View accessible role="img" aria-label={label} style={styles.day}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={label}
      accessibilityHint="Logs an activity on this day"
      onPress={() => navigation.navigate('LogActivity', isToday ? {} : {date})}
      style={styles.day}
    >
      {content}
    </Touchable>
  );
}, isEqual);

export function DayStrip({summary, plan}: {summary: WeekSummary; plan: WeekPlan}): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.strip, {borderColor: colors.separator}]}>
      {listWeekDates(summary.week).map(date => (
        <Day
          key={date}
          date={date}
          activities={summary.activities.filter(activity => getLocalDate(activity.startAt) === date)}
          plannedGoals={plan
            .filter(session => session.date === date)
            .flatMap(session => findGoalProgress(summary, session.goalId)?.goal ?? [])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth, paddingTop: SPACING.md},
  day: {flex: 1, alignItems: 'center', justifyContent: 'flex-start', gap: 3},
  dayNumber: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  dots: {width: 34, minHeight: 9, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 3},
  dot: {width: 9, height: 9, borderWidth: 1.5, borderRadius: RADIUS.pill},
});
