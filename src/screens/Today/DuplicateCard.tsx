import type {ReactNode} from 'react';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DuplicateFlag} from '../../components/DuplicateFlag';
import {findDuplicatePairs} from '../../domain/health/duplicates';
import {getLocalDate} from '../../domain/localDate';
import type {WeekSummary} from '../../domain/weekSummary';
import {formatActivityTitle} from '../../format/activityText';
import {useDateFormats} from '../../hooks/useDateFormats';

/** The week's first possible duplicate, which raises the score until it is resolved. */
export function DuplicateCard({summary}: {summary: WeekSummary}): ReactNode {
  const {formatShortWeekday, formatTime} = useDateFormats();
  const [pair] = findDuplicatePairs(summary.activities);
  if (!pair) return null;

  const activity = pair.manualActivity;
  return (
    <Card>
      <AppText variant="subheadStrong">
        You logged {formatActivityTitle(activity)} on {formatShortWeekday(getLocalDate(activity.startAt))}{' '}
        {formatTime(activity.startAt)}
      </AppText>
      <DuplicateFlag activity={activity} pair={pair} />
    </Card>
  );
}
