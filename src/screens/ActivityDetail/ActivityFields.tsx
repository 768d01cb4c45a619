import type {ReactNode} from 'react';
import {ActivityIcon} from '../../components/ActivityIcon';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card, ListCard} from '../../components/Card';
import {ValueRow} from '../../components/ListRow';
import {Row, RowBody} from '../../components/Row';
import {Section} from '../../components/Section';
import type {Activity} from '../../domain/activity';
import {type ActivityResult, getEarnedCredit} from '../../domain/activityResult';
import {ACTIVITY_TYPE_NAMES, formatActivityKind, SOURCE_NAMES, UNASSIGNED} from '../../format/activityText';
import {formatMinuteRange} from '../../format/goalText';
import {formatCredit} from '../../format/numberText';
import {useDateFormats} from '../../hooks/useDateFormats';
import {useQuery} from '../../hooks/useQuery';
import {useToday} from '../../hooks/useToday';
import {getActivityResult} from '../../store/queries/activities';

function explainCredit({activity, assignment}: ActivityResult): string {
  if (activity.hidden) return 'Hidden activities don’t count toward any goal.';
  if (activity.formerGoalId) return 'Its goal was deleted. Weeks before the deletion keep their scores.';
  if (!assignment) return 'Assign it to a goal to earn credit.';
  const {minMinutes, idealMinutes} = assignment.targets;
  if (assignment.credit === 0) return `It stays in your history, but credit starts at ${minMinutes} min.`;
  if (!assignment.isEligible) {
    return 'The goal was paused or not yet created that week, so it isn’t in the score.';
  }
  return `Credit is based on that week’s target of ${formatMinuteRange(minMinutes, idealMinutes)}.`;
}

export function ActivityFields({activity}: {activity: Activity}): ReactNode {
  const today = useToday();
  const {formatDateTime} = useDateFormats();
  const result = useQuery(store => getActivityResult(store, activity, today));
  const {assignment} = result;

  return (
    <>
      <Card>
        <Row>
          <ActivityIcon type={activity.type} size={46} />
          <RowBody>
            <AppText role="heading" variant="title">
              {formatActivityKind(activity)}
            </AppText>
            <AppText variant="subhead" color="secondaryText">
              {formatDateTime(activity.startAt, today)}
            </AppText>
          </RowBody>
          {activity.hidden && <Badge text="Hidden" color="notice" />}
        </Row>
        {activity.note !== null && <AppText selectable>{activity.note}</AppText>}
      </Card>
      <Section footer={explainCredit(result)}>
        <ListCard>
          <ValueRow title="Type" value={ACTIVITY_TYPE_NAMES[activity.type]} />
          <ValueRow title="Duration" value={`${activity.durationMin} min`} />
          <ValueRow title="Source" value={SOURCE_NAMES[activity.source]} />
          {activity.sourceName !== null && <ValueRow title="Recorded by" value={activity.sourceName} />}
          <ValueRow title="Goal" value={assignment?.goal.name ?? UNASSIGNED} />
          <ValueRow title="Credit" value={formatCredit(getEarnedCredit(activity, assignment))} />
        </ListCard>
      </Section>
    </>
  );
}
