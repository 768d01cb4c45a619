import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import {
  addCounts,
  calculateDotProduct,
  clampTargetCount,
  type DayCounts,
  listDistributions,
} from './dayCounts';
import type {PlanConstraints} from './planConstraints';

// The second pass lets each goal adapt to the goals that were planned after it.
const PASS_COUNT = 2;

// A pair on consecutive days costs 1, so the day between two sessions is cheaper than a shared day.
const SAME_DAY_PAIR_COST = 4;

/** Weighs the pairs of sessions that are on one day or on consecutive days. */
function calculateSpacingCost(counts: DayCounts, yesterdayCount: number): number {
  return counts.reduce((cost, count, dayIndex) => {
    const previousCount = counts[dayIndex - 1] ?? yesterdayCount;
    return cost + count * previousCount + (SAME_DAY_PAIR_COST * count * (count - 1)) / 2;
  }, 0);
}

/** Keeps the cheapest distributions by the first cost, then the cheapest of those by the second, and so on. */
function selectCheapest(
  distributions: DayCounts[],
  costFunctions: ((counts: DayCounts) => number)[],
): DayCounts {
  let candidates = distributions;
  for (const calculateCost of costFunctions) {
    const costs = candidates.map(calculateCost);
    const lowestCost = Math.min(...costs);
    candidates = candidates.filter((_, index) => costs[index] === lowestCost);
  }
  return candidates[0] ?? [];
}

/** Applies priorities 4–6 of docs/week-plan.md by choosing one goal's days at a time, around the other goals. */
export function distributeSessions(goals: PlanConstraints[], dayCount: number): Record<string, DayCounts> {
  const zeroCounts = new Array<number>(dayCount).fill(0);
  const countsByGoalId: Record<string, DayCounts> = {};
  const balancedSessionsPerDay = Math.ceil(sumBy(goals, clampTargetCount) / dayCount);
  const highIntensityGoals = goals.filter(goal => goal.isHighIntensity);
  const highIntensityYesterdayCount = sumBy(highIntensityGoals, goal => goal.yesterdayCount);

  function sumOtherCounts(group: PlanConstraints[], goal: PlanConstraints): DayCounts {
    return group
      .filter(other => other !== goal)
      .map(other => countsByGoalId[other.goalId] ?? other.minCounts)
      .reduce(addCounts, zeroCounts);
  }

  function planGoal(goal: PlanConstraints): DayCounts {
    const otherCounts = sumOtherCounts(goals, goal);
    const otherHighIntensityCounts = sumOtherCounts(highIntensityGoals, goal);
    const calculateHighIntensityCost = (counts: DayCounts): number =>
      goal.isHighIntensity
        ? calculateSpacingCost(addCounts(counts, otherHighIntensityCounts), highIntensityYesterdayCount)
        : 0;

    return selectCheapest(listDistributions(goal), [
      // Priority 4: the sessions above an even spread, squared so that the busiest day weighs most.
      counts =>
        sumBy(addCounts(counts, otherCounts), count => Math.max(0, count - balancedSessionsPerDay) ** 2),
      // Priority 5: spacing.
      counts => calculateSpacingCost(counts, goal.yesterdayCount) + calculateHighIntensityCost(counts),
      // Priority 6: the usual weekdays.
      counts => -calculateDotProduct(counts, goal.weekdaySessionCounts),
      // Remaining ties: days without other sessions, and then the earliest days.
      counts => calculateDotProduct(counts, otherCounts),
    ]);
  }

  // The goals with the fewest available days go first, and then the most frequent ones.
  const orderedGoals = sortBy(goals, [
    goal => goal.maxCounts.filter(count => count > 0).length,
    goal => -goal.perWeek,
  ]);
  for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
    for (const goal of orderedGoals) countsByGoalId[goal.goalId] = planGoal(goal);
  }
  return countsByGoalId;
}
