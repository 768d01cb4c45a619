import range from 'lodash/range';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getPrimaryKind} from '../domain/goal';
import type {GoalProgress} from '../domain/weekSummary';
import {useColors} from '../hooks/useColors';
import {getTintColor} from '../theme/colors';
import {RADIUS} from '../theme/layout';

/** One segment for each session of the week's target. The adjacent text states the count. */
export function SessionBar({progress}: {progress: GoalProgress}): ReactNode {
  const color = useColors()[getPrimaryKind(progress.goal).type];
  return (
    <View style={styles.bar}>
      {range(progress.targets.perWeek).map(index => {
        const backgroundColor = index < progress.creditedSessionCount ? color : getTintColor(color);
        return <View key={index} style={[styles.segment, {backgroundColor}]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 3},
  segment: {flex: 1, height: 6, borderRadius: RADIUS.pill},
});
