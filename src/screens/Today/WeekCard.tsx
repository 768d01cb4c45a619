import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Row, RowBody} from '../../components/Row';
import {ScoreRing} from '../../components/ScoreRing';
import {Touchable} from '../../components/Touchable';
import type {WeekPlanInput} from '../../domain/planConstraints';
import type {WeekPlan} from '../../domain/weekPlan';
import type {WeekStatus} from '../../domain/weekStatus';
import {formatSpokenScore} from '../../format/numberText';
import {formatWeekProgress, WEEK_STATE_TITLES} from '../../format/weekStatusText';
import {SPACING} from '../../theme/layout';
import {DayStrip} from './DayStrip';
import {RestTodayButton} from './RestTodayButton';

interface WeekCardProps {
  planInput: WeekPlanInput;
  plan: WeekPlan;
  status: WeekStatus;
}

export function WeekCard({planInput, plan, status}: WeekCardProps): ReactNode {
  const navigation = useNavigation();
  const {summary} = planInput;

  return (
    <Card>
      <Row style={styles.scoreRow}>
        <Touchable
          label={formatSpokenScore(summary.weekScore)}
          accessibilityHint="Explains the score"
          onPress={() => navigation.navigate('ScoreExplanation', {weekStart: summary.week.startDate})}
        >
          <ScoreRing summary={summary} />
        </Touchable>
        <RowBody>
          <AppText role="heading" variant="title">
            {WEEK_STATE_TITLES[status.state]}
          </AppText>
          <AppText variant="subhead" color="secondaryText">
            {formatWeekProgress(status)}
          </AppText>
          <RestTodayButton planInput={planInput} plan={plan} />
        </RowBody>
      </Row>
      <DayStrip summary={summary} plan={plan} />
    </Card>
  );
}

const styles = StyleSheet.create({
  scoreRow: {gap: SPACING.lg},
});
