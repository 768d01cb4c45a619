import {arc} from 'd3-shape';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {getPrimaryKind} from '../domain/goal';
import type {WeekSummary} from '../domain/weekSummary';
import {formatScore} from '../format/numberText';
import {useColors} from '../hooks/useColors';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {getTintColor} from '../theme/colors';
import {AppText} from './AppText';

const OUTER_RADIUS = 66;
const THICKNESS = 13;
const GAP_ANGLE = 0.07;
const FULL_ANGLE = 2 * Math.PI;

/** Returns the path of the first `fraction` of one of `arcCount` equal arcs. */
function buildArcPath(arcIndex: number, arcCount: number, fraction: number): string {
  const slotAngle = FULL_ANGLE / arcCount;
  const gapAngle = arcCount === 1 ? 0 : Math.min(GAP_ANGLE, slotAngle / 4);
  const startAngle = arcIndex * slotAngle + gapAngle / 2;
  const endAngle = startAngle + fraction * (slotAngle - gapAngle);
  const generatePath = arc().cornerRadius(THICKNESS / 2);
  return (
    generatePath({innerRadius: OUTER_RADIUS - THICKNESS, outerRadius: OUTER_RADIUS, startAngle, endAngle}) ??
    ''
  );
}

/** The eligible goals share the circle evenly. The parent supplies the accessibility label. */
export function ScoreRing({summary}: {summary: WeekSummary}): ReactNode {
  const colors = useColors();
  const size = OUTER_RADIUS * (useIsLargeText() ? 2.8 : 2);
  const eligibleGoals = summary.goalProgress.filter(progress => progress.isEligible);
  const viewBox = [-OUTER_RADIUS, -OUTER_RADIUS, 2 * OUTER_RADIUS, 2 * OUTER_RADIUS].join(' ');

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={viewBox}>
        {eligibleGoals.length === 0 && <Path d={buildArcPath(0, 1, 1)} fill={colors.fill} />}
        {eligibleGoals.map(({goal, goalScore}, index) => {
          const color = colors[getPrimaryKind(goal).type];
          return (
            <G key={goal.id}>
              <Path d={buildArcPath(index, eligibleGoals.length, 1)} fill={getTintColor(color)} />
              {goalScore > 0 && (
                <Path d={buildArcPath(index, eligibleGoals.length, goalScore)} fill={color} />
              )}
            </G>
          );
        })}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatScore(summary.weekScore)}
        </AppText>
        <AppText variant="chartLabel" color="secondaryText" style={styles.caption}>
          Idem Score
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: {alignItems: 'center', justifyContent: 'center', paddingHorizontal: THICKNESS + 6},
  caption: {marginTop: -4},
});
