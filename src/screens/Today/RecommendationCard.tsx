import {useNavigation} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import Plus from 'lucide-react-native/icons/plus';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActivityIcon} from '../../components/ActivityIcon';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Button, ButtonRow} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row, RowBody} from '../../components/Row';
import {Touchable} from '../../components/Touchable';
import {getPrimaryKind, type Goal} from '../../domain/goal';
import type {Recommendation} from '../../domain/recommendation';
import type {GoalProgress} from '../../domain/weekSummary';
import {formatSessionFraction, formatSpokenSessionCount} from '../../format/goalText';
import {formatRecommendation} from '../../format/recommendationText';
import {LAYOUT_STYLES, SPACING} from '../../theme/layout';

const PLANNED_TODAY = 'Planned today';

interface RecommendationCardProps {
  progress: GoalProgress;
  recommendation: Recommendation;
  isPlannedToday: boolean;
  recoveryAdvice: string | undefined;
  pauseNotice: string | undefined;
  onLog: (goal: Goal, durationMin: number) => void;
}

export const RecommendationCard = memo(function RecommendationCard({
  progress,
  recommendation,
  isPlannedToday,
  recoveryAdvice,
  pauseNotice,
  onLog,
}: RecommendationCardProps): ReactNode {
  const navigation = useNavigation();
  const {goal, targets} = progress;
  const text = [formatRecommendation(recommendation), pauseNotice].filter(Boolean).join('\n');
  const labelParts = [
    goal.name,
    formatSpokenSessionCount(progress),
    isPlannedToday && PLANNED_TODAY,
    text,
    recoveryAdvice,
  ];

  return (
    <Card>
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('GoalDetail', {goalId: goal.id})}
      >
        <Row>
          <ActivityIcon type={getPrimaryKind(goal).type} />
          <RowBody>
            <View style={[LAYOUT_STYLES.wrap, styles.titleLine]}>
              <AppText variant="headline">{goal.name}</AppText>
              {isPlannedToday && <Badge text={PLANNED_TODAY} />}
            </View>
            <AppText variant="subhead" color="secondaryText">
              {text}
            </AppText>
            {recoveryAdvice !== undefined && (
              <AppText variant="footnote" color="notice">
                {recoveryAdvice}
              </AppText>
            )}
          </RowBody>
          <AppText variant="headline" style={LAYOUT_STYLES.fixed}>
            {formatSessionFraction(progress)}
          </AppText>
        </Row>
      </Touchable>
      <ButtonRow>
        {uniq([targets.minMinutes, targets.idealMinutes]).map(durationMin => (
          <Button
            key={durationMin}
            icon={Plus}
            title={`${durationMin} min`}
            label={`Log ${durationMin} min ${goal.name}`}
            onPress={() => onLog(goal, durationMin)}
          />
        ))}
      </ButtonRow>
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  titleLine: {rowGap: SPACING.xxs},
});
