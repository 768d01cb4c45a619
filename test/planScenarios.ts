import fc from 'fast-check';
import {ACTIVITY_TYPES} from '../src/domain/activityType';
import {addDays} from '../src/domain/localDate';
import type {WeekPlanInput} from '../src/domain/planConstraints';
import {addWeeks, createWeek, listWeekDates, listWeeks, type Week} from '../src/domain/week';
import {buildWeekPlan} from '../src/domain/weekPlan';
import {summarizeWeek} from '../src/domain/weekSummary';
import {buildActivity, buildGoal, buildTimeline} from './builders';

/** A day is an offset from Monday 8 March 2027. Negative days are in ended weeks. */
export const [MON, TUE, WED, THU, FRI, SAT, SUN] = [0, 1, 2, 3, 4, 5, 6];

const WEEK = createWeek('2027-03-08');
const ENDED_WEEKS = listWeeks(addWeeks(WEEK, -1), 8);

export interface GoalScenario {
  types: string[];
  perWeek: number;
  /** One entry for each credited session. */
  loggedDays?: number[];
  pausedDays?: number[];
}

export interface PlanScenario {
  today: number;
  goals: GoalScenario[];
  isTodayExcluded?: boolean;
  isRecoveryWellBelowUsual?: boolean;
}

function getDate(day: number) {
  return addDays(WEEK.startDate, day);
}

function buildPlanInput(scenario: PlanScenario): WeekPlanInput {
  const today = getDate(scenario.today);
  const timelines = scenario.goals.map(({types, perWeek, pausedDays = []}, index) =>
    buildTimeline(
      buildGoal({id: `goal ${index}`, activityTypes: types, perWeek}),
      pausedDays.map(day => ({startDate: getDate(day), endDate: getDate(day + 1)})),
    ),
  );
  const activities = scenario.goals.flatMap(({loggedDays = []}, index) =>
    loggedDays.map(day => buildActivity(`${getDate(day)} 12:00`, {goalId: `goal ${index}`})),
  );
  function buildSummary(week: Week) {
    const weekActivities = activities.filter(({startAt}) => startAt >= week.startMs && startAt < week.endMs);
    return summarizeWeek(timelines, weekActivities, week, today);
  }
  return {
    summary: buildSummary(WEEK),
    today,
    excludedPlanDate: scenario.isTodayExcluded ? today : null,
    isRecoveryWellBelowUsual: scenario.isRecoveryWellBelowUsual ?? false,
    endedWeekSummaries: ENDED_WEEKS.map(buildSummary),
  };
}

/** Returns, for each goal of `scenario`, the day of each session that `buildWeekPlan` plans. */
export function listPlannedDays(scenario: PlanScenario): number[][] {
  const plan = buildWeekPlan(buildPlanInput(scenario));
  const dates = listWeekDates(WEEK);
  return scenario.goals.map((_, index) =>
    plan.filter(({goalId}) => goalId === `goal ${index}`).map(({date}) => dates.indexOf(date)),
  );
}

export function countOccurrences(days: number[] | undefined, day: number): number {
  return days?.filter(candidate => candidate === day).length ?? 0;
}

export function logSessionToday(scenario: PlanScenario, goalIndex: number): PlanScenario {
  const goals = scenario.goals.map((goal, index) =>
    index === goalIndex ? {...goal, loggedDays: [...(goal.loggedDays ?? []), scenario.today]} : goal,
  );
  return {...scenario, goals};
}

/** Logs one of today's planned sessions at a time, with a new plan after each, until the week ends. */
export function followPlan(scenario: PlanScenario): PlanScenario {
  const goalIndex = listPlannedDays(scenario).findIndex(days => days.includes(scenario.today));
  if (goalIndex >= 0) return followPlan(logSessionToday(scenario, goalIndex));
  return scenario.today === SUN ? scenario : followPlan({...scenario, today: scenario.today + 1});
}

function createGoalArbitrary(today: number): fc.Arbitrary<GoalScenario> {
  const endedWeekDays = fc.array(fc.integer({min: -14, max: -1}), {maxLength: 4});
  const currentWeekDays = fc.array(fc.integer({min: MON, max: today}), {maxLength: 3});
  return fc.record({
    types: fc.tuple(fc.constantFrom(...ACTIVITY_TYPES)),
    perWeek: fc.oneof({arbitrary: fc.integer({min: 1, max: 7}), weight: 5}, fc.integer({min: 8, max: 14})),
    loggedDays: fc.tuple(endedWeekDays, currentWeekDays).map(days => days.flat()),
    pausedDays: fc.oneof(fc.constant<number[]>([]), fc.subarray([MON, TUE, WED, THU, FRI, SAT, SUN])),
  });
}

/** Weeks with one to four goals, with pauses, earlier sessions and sessions logged today. */
export const planScenarioArbitrary: fc.Arbitrary<PlanScenario> = fc
  .integer({min: MON, max: SUN})
  .chain(today =>
    fc.record({
      today: fc.constant(today),
      goals: fc.array(createGoalArbitrary(today), {minLength: 1, maxLength: 4}),
      isTodayExcluded: fc.constantFrom(false, false, false, true),
      isRecoveryWellBelowUsual: fc.constantFrom(false, false, false, true),
    }),
  );
