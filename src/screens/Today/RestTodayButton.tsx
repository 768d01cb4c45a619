import type {ReactNode} from 'react';
import {excludePlanDate} from '../../actions/guidance';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {buildRecommendation} from '../../domain/recommendation';
import type {WeekPlan} from '../../domain/weekPlan';
import type {WeekSummary} from '../../domain/weekSummary';
import {useAppContext} from '../../hooks/useAppContext';
import {useQuery} from '../../hooks/useQuery';
import {useToday} from '../../hooks/useToday';
import {useWriteFeedback} from '../../hooks/useWriteFeedback';

/** Shown only when it would change the plan: a "Today matters" session stays on today. */
export function RestTodayButton({summary, plan}: {summary: WeekSummary; plan: WeekPlan}): ReactNode {
  const context = useAppContext();
  const today = useToday();
  const {reportWrite} = useWriteFeedback();
  const isTodayExcluded = useQuery(store => store.getSettings().excludedPlanDate === today);
  const hasFlexibleSession = summary.goalProgress.some(
    progress =>
      plan.some(({goalId, date}) => goalId === progress.goal.id && date === today) &&
      buildRecommendation(progress, summary.week, today, false).state !== 'todayMatters',
  );

  if (!isTodayExcluded && !hasFlexibleSession) return null;
  const label = isTodayExcluded ? 'Plan today again' : 'Rest today';
  return (
    <Touchable
      label={label}
      onPress={() => void reportWrite(excludePlanDate(context, isTodayExcluded ? null : today))}
    >
      <AppText variant="subheadStrong" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}
