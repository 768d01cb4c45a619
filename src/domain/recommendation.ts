import type {Goal} from './goal';
import type {LocalDate} from './localDate';
import {countRemainingDays, type Week} from './week';
import {countCreditedSessions, countRemainingSessions, type GoalProgress} from './weekSummary';

export type Recommendation =
  | {state: 'doneToday'; isAnotherSessionNeeded: boolean}
  | {state: 'goalMet'}
  | {state: 'todayMatters'; minMinutes: number; maxMinutes: number; isOnPace: boolean}
  | {state: 'flexible'; suggestedMinutes: number; remainingDayCount: number};

export function buildRecommendation(
  progress: GoalProgress,
  week: Week,
  today: LocalDate,
  isRecoveryLow: boolean,
): Recommendation {
  const remainingSessionCount = countRemainingSessions(progress);
  const remainingDayCount = countRemainingDays(week, today);
  const {minMinutes, idealMinutes} = progress.targets;
  const suggestedMinutes = isRecoveryLow ? minMinutes : idealMinutes;

  if (countCreditedSessions(progress.sessions, today) > 0) {
    return {state: 'doneToday', isAnotherSessionNeeded: remainingSessionCount >= remainingDayCount};
  }
  if (remainingSessionCount === 0) return {state: 'goalMet'};
  if (remainingSessionCount >= remainingDayCount) {
    const isOnPace = remainingSessionCount === remainingDayCount;
    return {state: 'todayMatters', minMinutes, maxMinutes: suggestedMinutes, isOnPace};
  }
  return {state: 'flexible', suggestedMinutes, remainingDayCount};
}

/** Low-intensity goals are offered as an alternative when recovery is low. */
export function isLowIntensityGoal(goal: Goal): boolean {
  return goal.activityTypes.includes('mobility') || goal.activityTypes.includes('walking');
}
