import sum from 'lodash/sum';
import {addCounts, clampTargetCount, type DayCounts, type SessionBounds} from './dayCounts';

/** One count for each subset of the remaining days (at most 128). The index is the subset's bit mask. */
export type SubsetCounts = number[];

export function sumSubsets(counts: DayCounts): SubsetCounts {
  return counts.reduce((sums, count) => sums.concat(sums.map(subsetSum => subsetSum + count)), [0]);
}

/** Counts, for each subset of days, the goal's sessions that cannot be on a day outside it. */
export function countConfinedSessions(bounds: SessionBounds): SubsetCounts {
  const unusedCapacity = sum(bounds.maxCounts) - clampTargetCount(bounds);
  const minSums = sumSubsets(bounds.minCounts);
  return sumSubsets(bounds.maxCounts).map((maxSum, subset) =>
    Math.max(maxSum - unusedCapacity, minSums[subset] ?? 0),
  );
}

/**
 * Returns how many sessions each subset of days can take, beyond those confined to it, while the busiest day
 * stays as small as possible. A daily limit is reachable exactly when no subset's confined sessions exceed
 * the limit times its day count (the max-flow min-cut theorem).
 */
export function calculateSpareCapacity(goals: SessionBounds[], dayCount: number): SubsetCounts {
  const subsetSizes = sumSubsets(new Array<number>(dayCount).fill(1));
  const confinedCounts = goals.map(countConfinedSessions).reduce(
    addCounts,
    subsetSizes.map(() => 0),
  );
  const dailyMeans = subsetSizes.map((size, subset) =>
    size === 0 ? 0 : (confinedCounts[subset] ?? 0) / size,
  );
  const dailyLimit = Math.ceil(Math.max(...dailyMeans));
  return subsetSizes.map((size, subset) => dailyLimit * size - (confinedCounts[subset] ?? 0));
}
