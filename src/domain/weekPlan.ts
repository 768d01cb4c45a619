import times from 'lodash/times';
import type {DayCounts} from './dayCounts';
import type {LocalDate} from './localDate';
import {buildPlanConstraints, type PlanConstraints, type WeekPlanInput} from './planConstraints';
import {distributeSessions} from './planSearch';
import {listWeekDates} from './week';

interface PlannedSession {
  goalId: string;
  date: LocalDate;
}

/** The sessions still to do, by date and then oldest goal first. Two sessions on one date are two entries. */
export type WeekPlan = PlannedSession[];

/**
 * Plans as if nothing were logged today, so logging a planned session cannot change the result. A goal with
 * more logged than planned sessions today is then fixed at its logged count, and the week is planned again
 * with no addition to today. Each repetition fixes at least one more goal.
 */
function distributeAroundLoggedSessions(
  goals: PlanConstraints[],
  dayCount: number,
): Record<string, DayCounts> {
  const countsByGoalId = distributeSessions(goals, dayCount);
  const countPlannedToday = (goal: PlanConstraints): number => countsByGoalId[goal.goalId]?.[0] ?? 0;
  const countLoggedToday = (goal: PlanConstraints): number => goal.loggedCounts[0] ?? 0;
  const exceedsPlan = (goal: PlanConstraints): boolean => countLoggedToday(goal) > countPlannedToday(goal);
  if (!goals.some(exceedsPlan)) return countsByGoalId;

  const narrowedGoals = goals.map(goal => ({
    ...goal,
    minCounts: exceedsPlan(goal) ? [countLoggedToday(goal), ...goal.minCounts.slice(1)] : goal.minCounts,
    maxCounts: [Math.max(countLoggedToday(goal), countPlannedToday(goal)), ...goal.maxCounts.slice(1)],
  }));
  return distributeAroundLoggedSessions(narrowedGoals, dayCount);
}

/** Selects a date for each session that is still open, by the priorities in docs/week-plan.md. */
export function buildWeekPlan(input: WeekPlanInput): WeekPlan {
  const dates = listWeekDates(input.summary.week).filter(date => date >= input.today);
  const goals = input.summary.goalProgress
    .filter(({goal}) => goal.deletedAt === null)
    .map(progress => buildPlanConstraints(progress, dates, input));
  const countsByGoalId = distributeAroundLoggedSessions(goals, dates.length);

  return dates.flatMap((date, dayIndex) =>
    goals.flatMap(({goalId, loggedCounts}) => {
      const sessionCount = (countsByGoalId[goalId]?.[dayIndex] ?? 0) - (loggedCounts[dayIndex] ?? 0);
      return times(sessionCount, () => ({goalId, date}));
    }),
  );
}

/** Whether excluding today would move a session of `plan`, which was built from `input`. */
export function hasMovableSessionToday(input: WeekPlanInput, plan: WeekPlan): boolean {
  const countSessionsToday = (sessions: WeekPlan): number =>
    sessions.filter(({date}) => date === input.today).length;
  return (
    countSessionsToday(buildWeekPlan({...input, excludedPlanDate: input.today})) < countSessionsToday(plan)
  );
}
