import type {Activity} from './activity';
import type {Goal, GoalTargets} from './goal';
import {calculateSessionCredit} from './score';
import type {Week} from './week';
import {findGoalProgress, type WeekSummary} from './weekSummary';

/** What an activity earns toward its goal, by the targets of its own week. */
export interface Assignment {
  goal: Goal;
  targets: GoalTargets;
  credit: number;
  /** False when the goal is not part of that week's score. */
  isEligible: boolean;
}

export interface ActivityResult {
  activity: Activity;
  week: Week;
  /** Null when the activity is Unassigned. */
  assignment: Assignment | null;
  /** The activity earns credit, and its goal has exactly `perWeek` credited sessions. */
  completesGoal: boolean;
}

export function findAssignment(
  {goalId, durationMin}: Pick<Activity, 'goalId' | 'durationMin'>,
  summary: WeekSummary,
): Assignment | null {
  const progress = findGoalProgress(summary, goalId);
  if (!progress) return null;
  const {goal, targets, isEligible} = progress;
  return {goal, targets, isEligible, credit: calculateSessionCredit(durationMin, targets)};
}

export function buildActivityResult(activity: Activity, summary: WeekSummary): ActivityResult {
  const assignment = findAssignment(activity, summary);
  const creditedSessionCount = findGoalProgress(summary, activity.goalId)?.creditedSessionCount;
  const completesGoal =
    assignment !== null && assignment.credit > 0 && creditedSessionCount === assignment.targets.perWeek;
  return {activity, week: summary.week, assignment, completesGoal};
}

/** Returns null when the activity counts toward no goal. */
export function getEarnedCredit(activity: Activity, assignment: Assignment | null): number | null {
  return assignment && !activity.hidden ? assignment.credit : null;
}
