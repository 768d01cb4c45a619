// The week plan's rules, restated without the code under test, and an exhaustive search over them.
import range from 'lodash/range';
import sum from 'lodash/sum';
import uniqBy from 'lodash/uniqBy';
import {
  countOccurrences,
  type GoalScenario,
  listPlannedDays,
  MON,
  type PlanScenario,
  SUN,
} from './planScenarios';

export function countRemainingSessions({perWeek, loggedDays = []}: GoalScenario): number {
  return Math.max(0, perWeek - loggedDays.filter(day => day >= MON).length);
}

/** Counts the sessions that the goal can still take on `day`. */
export function countFreeSlots(goal: GoalScenario, day: number): number {
  if (goal.pausedDays?.includes(day)) return 0;
  return Math.max(0, (goal.perWeek > 7 ? 2 : 1) - countOccurrences(goal.loggedDays, day));
}

export function countFreeSlotsSince(goal: GoalScenario, firstDay: number): number {
  return sum(range(firstDay, SUN + 1).map(day => countFreeSlots(goal, day)));
}

export function hasTodayMattersState(goal: GoalScenario, today: number): boolean {
  const isPausedOrDone = [...(goal.pausedDays ?? []), ...(goal.loggedDays ?? [])].includes(today);
  return !isPausedOrDone && countRemainingSessions(goal) >= SUN + 1 - today;
}

/** Counts the sessions that cannot move off today. */
export function countInflexibleSessions(goal: GoalScenario, today: number): number {
  const overflowCount = countRemainingSessions(goal) - countFreeSlotsSince(goal, today + 1);
  return Math.min(
    countFreeSlots(goal, today),
    Math.max(overflowCount, hasTodayMattersState(goal, today) ? 1 : 0),
  );
}

export function isHighIntensity({types}: GoalScenario): boolean {
  return types.every(type => ['running', 'cycling', 'strength', 'hiit'].includes(type));
}

/** Lists each set of planned days that priorities 1–3 allow for the goal. */
function listAllowedPlans(goal: GoalScenario, scenario: PlanScenario): number[][] {
  const {today, isTodayExcluded = false, isRecoveryWellBelowUsual = false} = scenario;
  let plans: number[][] = [[]];
  for (const day of range(today, SUN + 1)) {
    const dayOptions = [[], [day], [day, day]].slice(0, countFreeSlots(goal, day) + 1);
    plans = plans.flatMap(days => dayOptions.map(option => [...days, ...option]));
  }
  const sessionCount = Math.min(countRemainingSessions(goal), countFreeSlotsSince(goal, today));
  const minTodayCount = countInflexibleSessions(goal, today);
  const maxTodayCount =
    isTodayExcluded || (isRecoveryWellBelowUsual && isHighIntensity(goal)) ? minTodayCount : 2;
  return plans.filter(days => {
    const todayCount = countOccurrences(days, today);
    return days.length === sessionCount && todayCount >= minTodayCount && todayCount <= maxTodayCount;
  });
}

/** Counts the logged and planned sessions of the busiest remaining day. */
function countPeakSessions({today, goals}: PlanScenario, plannedDays: number[]): number {
  const days = [...goals.flatMap(goal => goal.loggedDays ?? []), ...plannedDays];
  return Math.max(...range(today, SUN + 1).map(day => countOccurrences(days, day)));
}

/** Returns the lowest `countPeakSessions` over every combination of the goals' allowed plans. */
function findLowestPeak(scenario: PlanScenario): number {
  let combinations: number[][] = [[]];
  for (const goal of scenario.goals) {
    const plans = listAllowedPlans(goal, scenario);
    combinations = uniqBy(
      combinations.flatMap(days => plans.map(plan => [...days, ...plan].sort())),
      String,
    );
  }
  return Math.min(...combinations.map(days => countPeakSessions(scenario, days)));
}

export function matchesLowestPeak(scenario: PlanScenario): boolean {
  return countPeakSessions(scenario, listPlannedDays(scenario).flat()) === findLowestPeak(scenario);
}
