import uniq from 'lodash/uniq';
import {getGoalStatus, hasPausedDay} from './goalTimeline';
import type {LocalDate} from './localDate';
import {calculateGoalScore, calculateSessionCredit, calculateWeekScore, roundHalfUp} from './score';
import {containsDate} from './week';
import type {GoalProgress, WeekSummary} from './weekSummary';

interface ProjectedScore {
  durationMin: number;
  weekScore: number | null;
}

/** One eligible goal's part of `weekScore`. The points of all goals add up to the unrounded score. */
export interface GoalShare {
  progress: GoalProgress;
  points: number;
  maxPoints: number;
  hasPausedDay: boolean;
  /** The score after one more session of the minimum and of the ideal duration, while that can add points. */
  projectedScores: ProjectedScore[];
}

function projectScores(eligibleGoals: GoalProgress[], progress: GoalProgress): ProjectedScore[] {
  const {targets, creditSum} = progress;
  const otherScores = eligibleGoals.filter(other => other !== progress).map(other => other.goalScore);
  return uniq([targets.minMinutes, targets.idealMinutes]).map(durationMin => {
    const goalScore = calculateGoalScore(creditSum + calculateSessionCredit(durationMin, targets), targets);
    return {durationMin, weekScore: calculateWeekScore([...otherScores, goalScore])};
  });
}

export function listGoalShares({week, goalProgress}: WeekSummary, today: LocalDate): GoalShare[] {
  const eligibleGoals = goalProgress.filter(progress => progress.isEligible);
  const maxPoints = 100 / eligibleGoals.length;
  return eligibleGoals.map(progress => {
    const canAddPoints =
      containsDate(week, today) && getGoalStatus(progress, today) === 'active' && !hasFullScore(progress);
    return {
      progress,
      points: maxPoints * progress.goalScore,
      maxPoints,
      hasPausedDay: hasPausedDay(progress, week),
      projectedScores: canAddPoints ? projectScores(eligibleGoals, progress) : [],
    };
  });
}

/** Compares at the two decimals of a displayed credit, because `creditSum` has floating-point error. */
export function hasFullScore({creditSum, targets}: GoalProgress): boolean {
  return roundHalfUp(100 * creditSum) >= 100 * targets.perWeek;
}
