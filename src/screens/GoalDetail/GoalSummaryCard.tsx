import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ActivityIcon} from '../../components/ActivityIcon';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Row, RowBody} from '../../components/Row';
import {SessionBar} from '../../components/SessionBar';
import {parseActivityKind} from '../../domain/activityType';
import {getPrimaryKind} from '../../domain/goal';
import type {GoalProgress} from '../../domain/weekSummary';
import {formatActivityKind} from '../../format/activityText';
import {
  formatPauseStatus,
  formatSessionFraction,
  formatSpokenSessionCount,
  formatTargets,
} from '../../format/goalText';
import {useDateFormats} from '../../hooks/useDateFormats';
import {useToday} from '../../hooks/useToday';
import {LAYOUT_STYLES} from '../../theme/layout';

export function GoalSummaryCard({progress}: {progress: GoalProgress}): ReactNode {
  const today = useToday();
  const dateFormats = useDateFormats();
  const pauseStatus = formatPauseStatus(progress.pauseIntervals, today, dateFormats);
  const typeNames = progress.goal.activityTypes.map(parseActivityKind).map(formatActivityKind);

  return (
    <Card>
      <Row>
        <ActivityIcon type={getPrimaryKind(progress.goal).type} size={46} />
        <RowBody>
          <AppText
            variant="title"
            role="heading"
            aria-label={`${formatSpokenSessionCount(progress)} this week`}
          >
            {formatSessionFraction(progress)} this week
          </AppText>
          <AppText variant="subhead" color="secondaryText">
            {formatTargets(progress.targets)}
          </AppText>
        </RowBody>
      </Row>
      <SessionBar progress={progress} />
      <View style={LAYOUT_STYLES.wrap}>
        {pauseStatus !== null && <Badge text={pauseStatus} color="notice" />}
        <AppText variant="footnote" color="secondaryText">
          Counts {typeNames.join(', ')}
        </AppText>
      </View>
    </Card>
  );
}
