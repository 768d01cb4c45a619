import sumBy from 'lodash/sumBy';
import {getGoalStatus} from './goalTimeline';
import type {LocalDate} from './localDate';
import {countRemainingDays} from './week';
import type {WeekPlan} from './weekPlan';
import {countCreditedSessions, countRemainingSessions, type WeekSummary} from './weekSummary';

export type WeekState =
  'noGoals' | 'allPaused' | 'allMet' | 'doneToday' | 'restDay' | 'onTrack' | 'partlyPlanned';

export interface WeekStatus {
  state: WeekState;
  /** Over the eligible goals, with each goal's count capped at its `perWeek`. */
  completedSessionCount: number;
  targetSessionCount: number;
  remainingDayCount: number;
}

function getWeekState({goalProgress}: WeekSummary, plan: WeekPlan, today: LocalDate): WeekState {
  if (goalProgress.every(({goal}) => goal.deletedAt !== null)) return 'noGoals';
  const activeGoals = goalProgress.filter(progress => getGoalStatus(progress, today) === 'active');
  if (activeGoals.length === 0) return 'allPaused';
  const eligibleGoals = goalProgress.filter(progress => progress.isEligible);
  if (plan.length === 0 && sumBy(eligibleGoals, countRemainingSessions) === 0) return 'allMet';

  if (!plan.some(session => session.date === today)) {
    return activeGoals.some(({sessions}) => countCreditedSessions(sessions, today) > 0)
      ? 'doneToday'
      : 'restDay';
  }
  const isEverySessionPlanned = activeGoals.every(
    progress =>
      plan.filter(({goalId}) => goalId === progress.goal.id).length === countRemainingSessions(progress),
  );
  return isEverySessionPlanned ? 'onTrack' : 'partlyPlanned';
}

export function getWeekStatus(summary: WeekSummary, plan: WeekPlan, today: LocalDate): WeekStatus {
  const eligibleGoals = summary.goalProgress.filter(progress => progress.isEligible);
  const targetSessionCount = sumBy(eligibleGoals, progress => progress.targets.perWeek);
  return {
    state: getWeekState(summary, plan, today),
    completedSessionCount: targetSessionCount - sumBy(eligibleGoals, countRemainingSessions),
    targetSessionCount,
    remainingDayCount: countRemainingDays(summary.week, today),
  };
}
