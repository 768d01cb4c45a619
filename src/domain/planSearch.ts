import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import {addCounts, calculateDotProduct, type DayCounts, listDistributions, subtractCounts} from './dayCounts';
import {calculateSpareCapacity, countConfinedSessions, type SubsetCounts, sumSubsets} from './planCapacity';
import type {PlanConstraints} from './planConstraints';

// The partial plans kept after each goal. A wider beam takes longer and barely improves the spacing.
const BEAM_WIDTH = 4;

// A pair on consecutive days costs 1, so the day between two sessions is cheaper than a shared day.
const SAME_DAY_PAIR_COST = 4;

/** Lower is better in every field. */
interface Cost {
  goalSpacing: number;
  highIntensitySpacing: number;
  habit: number;
  /** The pairs of different goals' sessions that share a day. */
  overlap: number;
  pace: number;
}

/** A plan for the goals that have been added so far. */
interface PartialPlan {
  countsByGoalId: Record<string, DayCounts>;
  totalCounts: DayCounts;
  highIntensityCounts: DayCounts;
  spareCapacity: SubsetCounts;
  cost: Cost;
}

function compareCosts(first: Cost, second: Cost): number {
  return (
    first.goalSpacing + first.highIntensitySpacing - (second.goalSpacing + second.highIntensitySpacing) ||
    first.habit - second.habit ||
    first.overlap - second.overlap ||
    first.pace - second.pace
  );
}

/** Weighs the pairs of sessions that are on one day or on consecutive days. */
function calculateSpacingCost(counts: DayCounts, yesterdayCount: number): number {
  return counts.reduce((cost, count, dayIndex) => {
    const previousCount = dayIndex === 0 ? yesterdayCount : (counts[dayIndex - 1] ?? 0);
    return cost + count * previousCount + (SAME_DAY_PAIR_COST * count * (count - 1)) / 2;
  }, 0);
}

function calculatePaceCost(counts: DayCounts, paceCounts: DayCounts): number {
  let cumulativeCount = 0;
  return counts.reduce((cost, count, dayIndex) => {
    cumulativeCount += count;
    return cost + Math.abs(cumulativeCount - (paceCounts[dayIndex] ?? 0));
  }, 0);
}

/** Adds `goal` to each of `plans` in every way, and keeps the cheapest results within the spare capacity. */
function extendPlans(
  plans: PartialPlan[],
  goal: PlanConstraints,
  highIntensityYesterdayCount: number,
): PartialPlan[] {
  const distributions = listDistributions(goal).map(counts => ({
    counts,
    spacing: calculateSpacingCost(counts, goal.yesterdayCount),
    habit: -calculateDotProduct(counts, goal.habitCounts),
    pace: calculatePaceCost(counts, goal.paceCounts),
  }));
  const candidates = plans.flatMap(plan =>
    distributions.map(({counts, spacing, habit, pace}) => {
      const highIntensityCounts = goal.isHighIntensity
        ? addCounts(plan.highIntensityCounts, counts)
        : plan.highIntensityCounts;
      const cost = {
        goalSpacing: plan.cost.goalSpacing + spacing,
        highIntensitySpacing: calculateSpacingCost(highIntensityCounts, highIntensityYesterdayCount),
        habit: plan.cost.habit + habit,
        overlap: plan.cost.overlap + calculateDotProduct(counts, plan.totalCounts),
        pace: plan.cost.pace + pace,
      };
      return {plan, counts, highIntensityCounts, cost};
    }),
  );
  candidates.sort((first, second) => compareCosts(first.cost, second.cost));

  const confinedCounts = countConfinedSessions(goal);
  const extendedPlans: PartialPlan[] = [];
  for (const {plan, counts, highIntensityCounts, cost} of candidates) {
    const unconfinedCounts = subtractCounts(sumSubsets(counts), confinedCounts);
    const spareCapacity = subtractCounts(plan.spareCapacity, unconfinedCounts);
    if (spareCapacity.some(count => count < 0)) continue;
    const countsByGoalId = {...plan.countsByGoalId, [goal.goalId]: counts};
    const totalCounts = addCounts(plan.totalCounts, counts);
    extendedPlans.push({countsByGoalId, totalCounts, highIntensityCounts, spareCapacity, cost});
    if (extendedPlans.length === BEAM_WIDTH) break;
  }
  return extendedPlans;
}

/** Applies priorities 4–6 of docs/week-plan.md with a beam search that adds one goal at a time. */
export function distributeSessions(goals: PlanConstraints[], dayCount: number): Record<string, DayCounts> {
  const zeroCounts = new Array<number>(dayCount).fill(0);
  const highIntensityYesterdayCount = sumBy(goals, goal => (goal.isHighIntensity ? goal.yesterdayCount : 0));
  let plans: PartialPlan[] = [
    {
      countsByGoalId: {},
      totalCounts: zeroCounts,
      highIntensityCounts: zeroCounts,
      spareCapacity: calculateSpareCapacity(goals, dayCount),
      cost: {goalSpacing: 0, highIntensitySpacing: 0, habit: 0, overlap: 0, pace: 0},
    },
  ];
  // The goals that are hardest to space go first. The order is constant, so ties resolve alike every day.
  for (const goal of sortBy(goals, [({isHighIntensity}) => !isHighIntensity, ({perWeek}) => -perWeek])) {
    plans = extendPlans(plans, goal, highIntensityYesterdayCount);
  }
  const [cheapestPlan] = plans;
  if (!cheapestPlan) throw new Error(`No distribution of ${goals.length} goals fits spareCapacity`);
  return cheapestPlan.countsByGoalId;
}
