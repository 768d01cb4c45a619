import {type Goal, type GoalTargets, pickTargets} from './goal';
import type {GoalWeekSnapshot} from './goalWeekSnapshot';
import {getLocalDate, type LocalDate} from './localDate';
import {isPausedOnDate, type PauseInterval} from './pauseInterval';
import type {Week} from './week';

/** A goal with the records that describe it over time. Both lists are sorted by date. */
export interface GoalTimeline {
  goal: Goal;
  pauseIntervals: PauseInterval[];
  snapshots: GoalWeekSnapshot[];
}

type GoalStatus = 'active' | 'paused' | 'deleted';

export function getGoalStatus({goal, pauseIntervals}: GoalTimeline, date: LocalDate): GoalStatus {
  if (goal.deletedAt !== null) return 'deleted';
  return isPausedOnDate(pauseIntervals, date) ? 'paused' : 'active';
}

export function findWeekSnapshot(timeline: GoalTimeline, weekStart: LocalDate): GoalWeekSnapshot | undefined {
  return timeline.snapshots.find(snapshot => snapshot.weekStart >= weekStart);
}

export function getWeekTargets(timeline: GoalTimeline, week: Week): GoalTargets {
  return pickTargets(findWeekSnapshot(timeline, week.startDate) ?? timeline.goal);
}

/** A goal exists from the week of `createdAt` up to, but not including, the week of `deletedAt`. */
export function existsInWeek(goal: Goal, week: Week): boolean {
  return goal.createdAt < week.endMs && (goal.deletedAt === null || goal.deletedAt >= week.endMs);
}

export function hasPausedDay({pauseIntervals}: GoalTimeline, week: Week): boolean {
  return pauseIntervals.some(
    ({startDate, endDate}) => startDate < week.endDate && (endDate === null || endDate > week.startDate),
  );
}

/** True when the goal existed, and was not paused, on all seven days of `week`. */
export function isActiveAllWeek(timeline: GoalTimeline, week: Week): boolean {
  const {goal} = timeline;
  return (
    existsInWeek(goal, week) &&
    getLocalDate(goal.createdAt) <= week.startDate &&
    !hasPausedDay(timeline, week)
  );
}
