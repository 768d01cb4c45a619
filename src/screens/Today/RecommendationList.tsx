import sortBy from 'lodash/sortBy';
import type {ReactNode} from 'react';
import {getGoalStatus} from '../../domain/goalTimeline';
import {buildRecommendation, isLowIntensityGoal} from '../../domain/recommendation';
import type {WeekPlan} from '../../domain/weekPlan';
import type {WeekSummary} from '../../domain/weekSummary';
import {formatUpcomingPause} from '../../format/goalText';
import {formatRecoveryAdvice} from '../../format/recommendationText';
import {useDateFormats} from '../../hooks/useDateFormats';
import {useToday} from '../../hooks/useToday';
import {RecommendationCard} from './RecommendationCard';
import {useQuickLog} from './useQuickLog';

interface RecommendationListProps {
  summary: WeekSummary;
  plan: WeekPlan;
  isRecoveryLow: boolean;
}

/** One card for each active goal, ordered by its next planned date. */
export function RecommendationList({summary, plan, isRecoveryLow}: RecommendationListProps): ReactNode {
  const today = useToday();
  const dateFormats = useDateFormats();
  const logSession = useQuickLog();
  const activeGoals = summary.goalProgress.filter(progress => getGoalStatus(progress, today) === 'active');
  const lowIntensityGoal = activeGoals.map(progress => progress.goal).find(isLowIntensityGoal);
  const cards = activeGoals.map(progress => ({
    progress,
    nextDate: plan.find(session => session.goalId === progress.goal.id)?.date,
  }));

  // sortBy puts undefined last.
  return sortBy(cards, 'nextDate').map(({progress, nextDate}) => {
    const recommendation = buildRecommendation(progress, summary.week, today, isRecoveryLow);
    const isSessionOpen = recommendation.state === 'todayMatters' || recommendation.state === 'flexible';
    const alternativeGoal = isLowIntensityGoal(progress.goal) ? undefined : lowIntensityGoal;
    return (
      <RecommendationCard
        key={progress.goal.id}
        progress={progress}
        recommendation={recommendation}
        isPlannedToday={nextDate === today}
        recoveryAdvice={
          isRecoveryLow && isSessionOpen ? formatRecoveryAdvice(alternativeGoal?.name) : undefined
        }
        pauseNotice={formatUpcomingPause(progress.pauseIntervals, summary.week, today, dateFormats)}
        onLog={logSession}
      />
    );
  });
}
