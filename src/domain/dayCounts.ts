import clamp from 'lodash/clamp';
import rangeRight from 'lodash/rangeRight';
import sum from 'lodash/sum';

/** One count for each remaining day of the week. Index 0 is today. */
export type DayCounts = number[];

/** Limits on one goal's sessions from today onward, logged and planned together. */
export interface SessionBounds {
  /** `perWeek` minus the credited sessions before today. Negative when the goal was exceeded. */
  targetCount: number;
  minCounts: DayCounts;
  maxCounts: DayCounts;
}

export function addCounts(first: number[], second: number[]): number[] {
  return first.map((count, index) => count + (second[index] ?? 0));
}

export function calculateDotProduct(first: number[], second: number[]): number {
  return first.reduce((total, count, index) => total + count * (second[index] ?? 0), 0);
}

/** Returns `targetCount` without the sessions that do not fit. */
export function clampTargetCount({targetCount, minCounts, maxCounts}: SessionBounds): number {
  return clamp(targetCount, sum(minCounts), sum(maxCounts));
}

/** Lists every distribution of the goal's sessions within `bounds`, those with earlier sessions first. */
export function listDistributions(bounds: SessionBounds): DayCounts[] {
  const {minCounts, maxCounts} = bounds;
  let prefixes = [{counts: [] as DayCounts, unassignedCount: clampTargetCount(bounds)}];
  maxCounts.forEach((maxCount, dayIndex) => {
    const laterMin = sum(minCounts.slice(dayIndex + 1));
    const laterMax = sum(maxCounts.slice(dayIndex + 1));
    const dayOptions = rangeRight(minCounts[dayIndex] ?? 0, maxCount + 1);
    prefixes = prefixes.flatMap(({counts, unassignedCount}) =>
      dayOptions
        .filter(count => unassignedCount - count >= laterMin && unassignedCount - count <= laterMax)
        .map(count => ({counts: [...counts, count], unassignedCount: unassignedCount - count})),
    );
  });
  return prefixes.map(prefix => prefix.counts);
}
