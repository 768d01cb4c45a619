import mean from 'lodash/mean';
import type {GoalTargets} from './goal';

const MINIMUM_CREDIT = 0.7;

// Larger than the floating-point error of any week's sum, so that an exact tie always rounds up.
const ROUNDING_TOLERANCE = 1e-9;

export function roundHalfUp(value: number): number {
  return Math.round(value + ROUNDING_TOLERANCE);
}

export function calculateSessionCredit(durationMin: number, {minMinutes, idealMinutes}: GoalTargets): number {
  if (durationMin < minMinutes) return 0;
  if (durationMin >= idealMinutes) return 1;
  return MINIMUM_CREDIT + ((1 - MINIMUM_CREDIT) * (durationMin - minMinutes)) / (idealMinutes - minMinutes);
}

export function calculateGoalScore(creditSum: number, {perWeek}: GoalTargets): number {
  return Math.min(1, creditSum / perWeek);
}

/** Returns 0–100, or null when `goalScores` is empty. */
export function calculateWeekScore(goalScores: number[]): number | null {
  return goalScores.length === 0 ? null : roundHalfUp(100 * mean(goalScores));
}
