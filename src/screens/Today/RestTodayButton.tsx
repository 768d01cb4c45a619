import {type ReactNode, useMemo} from 'react';
import {excludePlanDate} from '../../actions/guidance';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import type {WeekPlanInput} from '../../domain/planConstraints';
import {hasMovableSessionToday, type WeekPlan} from '../../domain/weekPlan';
import {useAppContext} from '../../hooks/useAppContext';
import {useWriteFeedback} from '../../hooks/useWriteFeedback';

export function RestTodayButton({planInput, plan}: {planInput: WeekPlanInput; plan: WeekPlan}): ReactNode {
  const context = useAppContext();
  const {runGuardedWrite} = useWriteFeedback();
  const hasMovableSession = useMemo(() => hasMovableSessionToday(planInput, plan), [planInput, plan]);
  const {today, excludedPlanDate} = planInput;
  const isTodayExcluded = excludedPlanDate === today;

  if (!isTodayExcluded && !hasMovableSession) return null;
  const label = isTodayExcluded ? 'Plan today again' : 'Rest today';
  return (
    <Touchable
      label={label}
      onPress={() => void runGuardedWrite(() => excludePlanDate(context, isTodayExcluded ? null : today))}
    >
      <AppText variant="subheadStrong" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}
