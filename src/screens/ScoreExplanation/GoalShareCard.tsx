import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActivityIcon} from '../../components/ActivityIcon';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {FractionBar} from '../../components/FractionBar';
import {Row, RowBody} from '../../components/Row';
import {getPrimaryKind} from '../../domain/goal';
import {roundHalfUp} from '../../domain/score';
import {type GoalShare, hasFullScore} from '../../domain/scoreExplanation';
import {countRemainingSessions} from '../../domain/weekSummary';
import {formatActivityTitle} from '../../format/activityText';
import {formatSpokenSessionCount} from '../../format/goalText';
import {formatCount, formatCredit, formatScore} from '../../format/numberText';
import {useDateFormats} from '../../hooks/useDateFormats';
import {LAYOUT_STYLES, SPACING} from '../../theme/layout';

function formatPoints(points: number): string {
  return String(roundHalfUp(points * 10) / 10);
}

export function GoalShareCard({
  share: {progress, points, maxPoints, hasPausedDay, projectedScores},
}: {
  share: GoalShare;
}): ReactNode {
  const {formatShortWeekday} = useDateFormats();
  const {goal, targets, sessions, creditSum, goalScore} = progress;
  const {type} = getPrimaryKind(goal);
  const creditText = `${formatCredit(creditSum)} of ${formatCount(targets.perWeek, 'credit')}`;

  return (
    <Card>
      <Row accessible>
        <ActivityIcon type={type} />
        <RowBody>
          <View style={[LAYOUT_STYLES.wrap, styles.titleLine]}>
            <AppText variant="headline">
              {goal.deletedAt === null ? goal.name : `${goal.name} (deleted)`}
            </AppText>
            <AppText variant="subheadStrong">
              {formatPoints(points)} of {formatPoints(maxPoints)} points
            </AppText>
          </View>
          <AppText variant="subhead" color="secondaryText">
            {formatSpokenSessionCount(progress)}, {creditText}
          </AppText>
        </RowBody>
      </Row>
      <FractionBar fraction={goalScore} color={type} />
      {sessions.map(({activity, date, credit}) => (
        <Row key={activity.id} accessible>
          <AppText variant="subhead">
            {formatShortWeekday(date)} · {formatActivityTitle(activity)}
          </AppText>
          <AppText variant="subhead" color="secondaryText" style={LAYOUT_STYLES.fixed}>
            {formatCredit(credit)} credit
          </AppText>
        </Row>
      ))}
      {countRemainingSessions(progress) === 0 && !hasFullScore(progress) && (
        <AppText variant="subhead" color="secondaryText">
          You met this goal. Sessions shorter than your ideal {targets.idealMinutes} min earn less than a full
          credit, so they add up to {creditText}.
        </AppText>
      )}
      {hasPausedDay && (
        <AppText variant="subhead" color="secondaryText">
          Paused for part of this week. A goal is only left out when it is paused all week.
        </AppText>
      )}
      {projectedScores.map(({durationMin, weekScore}) => (
        <AppText key={durationMin} variant="subhead" color="accent">
          One more {durationMin} min session: score {formatScore(weekScore)}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleLine: {justifyContent: 'space-between', rowGap: SPACING.xxs},
});
