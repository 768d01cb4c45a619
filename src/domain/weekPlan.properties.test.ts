import fc from 'fast-check';
import {
  countFreeSlots,
  countFreeSlotsSince,
  countInflexibleSessions,
  countRemainingSessions,
  hasTodayMattersState,
  isHighIntensity,
  matchesLowestPeak,
} from '../../test/planOracle';
import {
  countOccurrences,
  followPlan,
  type GoalScenario,
  listPlannedDays,
  logSessionToday,
  type PlanScenario,
  planScenarioArbitrary,
} from '../../test/planScenarios';

const WEEK_COUNT = Number(process.env.PLAN_WEEK_COUNT ?? 300);

function assertForEachWeek(assertWeek: (scenario: PlanScenario) => void) {
  fc.assert(fc.property(planScenarioArbitrary, assertWeek), {numRuns: WEEK_COUNT});
}

function assertForEachGoal(
  overrides: Partial<PlanScenario>,
  assertGoal: (goal: GoalScenario, plannedDays: number[], today: number) => void,
) {
  assertForEachWeek(scenario => {
    const plannedDays = listPlannedDays({...scenario, ...overrides});
    scenario.goals.forEach((goal, index) => assertGoal(goal, plannedDays[index] ?? [], scenario.today));
  });
}

test('plans nothing on a paused day or above the daily cap', () => {
  assertForEachGoal({}, (goal, plannedDays) => {
    expect(plannedDays.filter(day => countOccurrences(plannedDays, day) > countFreeSlots(goal, day))).toEqual(
      [],
    );
  });
});

test('plans exactly the remaining sessions that fit', () => {
  assertForEachGoal({}, (goal, plannedDays, today) => {
    expect(plannedDays).toHaveLength(
      Math.min(countRemainingSessions(goal), countFreeSlotsSince(goal, today)),
    );
  });
});

test('plans a todayMatters goal today', () => {
  assertForEachGoal({}, (goal, plannedDays, today) => {
    if (hasTodayMattersState(goal, today)) expect(plannedDays).toContain(today);
  });
});

test('plans only inflexible sessions on the excluded date', () => {
  assertForEachGoal({isTodayExcluded: true}, (goal, plannedDays, today) => {
    expect(countOccurrences(plannedDays, today)).toBe(countInflexibleSessions(goal, today));
  });
});

test('plans only inflexible high-intensity sessions today when recovery is well below usual', () => {
  assertForEachGoal({isRecoveryWellBelowUsual: true}, (goal, plannedDays, today) => {
    if (!isHighIntensity(goal)) return;
    expect(countOccurrences(plannedDays, today)).toBe(countInflexibleSessions(goal, today));
  });
});

test('the busiest day matches an exhaustive search in at least 99% of weeks', () => {
  const matchCount = fc.sample(planScenarioArbitrary, WEEK_COUNT).filter(matchesLowestPeak).length;

  expect(matchCount / WEEK_COUNT).toBeGreaterThanOrEqual(0.99);
});

test("logging one of today's planned sessions, in any order, removes it and changes nothing else", () => {
  function assertEachOrder(scenario: PlanScenario, plannedDays: number[][]) {
    plannedDays.forEach((days, goalIndex) => {
      if (days[0] !== scenario.today) return;
      const nextScenario = logSessionToday(scenario, goalIndex);
      const expectedDays = plannedDays.map((otherDays, index) =>
        index === goalIndex ? days.slice(1) : otherDays,
      );
      expect(listPlannedDays(nextScenario)).toEqual(expectedDays);
      assertEachOrder(nextScenario, expectedDays);
    });
  }

  assertForEachWeek(scenario => assertEachOrder(scenario, listPlannedDays(scenario)));
});

test('following the plan meets every goal that can still be met within its daily cap', () => {
  assertForEachWeek(scenario => {
    const expectedCounts = scenario.goals.map(goal =>
      Math.max(0, countRemainingSessions(goal) - countFreeSlotsSince(goal, scenario.today)),
    );

    expect(followPlan(scenario).goals.map(countRemainingSessions)).toEqual(expectedCounts);
  });
});
