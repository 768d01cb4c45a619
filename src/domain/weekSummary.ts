import sumBy from 'lodash/sumBy';
import type {Activity} from './activity';
import type {GoalTargets} from './goal';
import {existsInWeek, getWeekTargets, type GoalTimeline} from './goalTimeline';
import {getLocalDate, type LocalDate} from './localDate';
import {findFirstActiveDate, isPausedOnDate} from './pauseInterval';
import {calculateGoalScore, calculateSessionCredit, calculateWeekScore} from './score';
import type {Week} from './week';

export interface Session {
  activity: Activity;
  date: LocalDate;
  credit: number;
}

/** One goal's result in one week. */
export interface GoalProgress extends GoalTimeline {
  targets: GoalTargets;
  /** Oldest first, including sessions without credit. */
  sessions: Session[];
  creditedSessionCount: number;
  creditSum: number;
  goalScore: number;
  /** Whether `goalScore` is part of `weekScore`. */
  isEligible: boolean;
}

export interface WeekSummary {
  week: Week;
  /** The visible activities, oldest first. */
  activities: Activity[];
  /** One entry for each stored goal, including paused and deleted goals. */
  goalProgress: GoalProgress[];
  weekScore: number | null;
}

export function countCreditedSessions(sessions: Session[], date: LocalDate): number {
  return sessions.filter(session => session.credit > 0 && session.date === date).length;
}

function hasUnpausedDay(
  {pauseIntervals}: GoalTimeline,
  sessions: Session[],
  week: Week,
  today: LocalDate,
): boolean {
  const firstActiveDate = findFirstActiveDate(pauseIntervals, week.startDate);
  if (firstActiveDate !== null && firstActiveDate < week.endDate && firstActiveDate <= today) return true;
  // For the score, a pause does not cover its first day when that day has a credited session.
  return sessions.some(({date, credit}) => {
    const earlierIntervals = pauseIntervals.filter(interval => interval.startDate < date);
    return credit > 0 && date <= today && !isPausedOnDate(earlierIntervals, date);
  });
}

function calculateGoalProgress(
  timeline: GoalTimeline,
  visibleActivities: Activity[],
  week: Week,
  today: LocalDate,
): GoalProgress {
  const targets = getWeekTargets(timeline, week);
  const sessions = visibleActivities
    .filter(activity => (activity.goalId ?? activity.formerGoalId) === timeline.goal.id)
    .map(activity => ({
      activity,
      date: getLocalDate(activity.startAt),
      credit: calculateSessionCredit(activity.durationMin, targets),
    }));
  const creditSum = sumBy(sessions, session => session.credit);
  return {
    ...timeline,
    targets,
    sessions,
    creditedSessionCount: sessions.filter(session => session.credit > 0).length,
    creditSum,
    goalScore: calculateGoalScore(creditSum, targets),
    isEligible: existsInWeek(timeline.goal, week) && hasUnpausedDay(timeline, sessions, week, today),
  };
}

/** `weekActivities` are the activities that start in `week`, oldest first. */
export function summarizeWeek(
  timelines: GoalTimeline[],
  weekActivities: Activity[],
  week: Week,
  today: LocalDate,
): WeekSummary {
  const activities = weekActivities.filter(activity => !activity.hidden);
  const goalProgress = timelines.map(timeline => calculateGoalProgress(timeline, activities, week, today));
  const goalScores = goalProgress.filter(progress => progress.isEligible).map(progress => progress.goalScore);
  return {week, activities, goalProgress, weekScore: calculateWeekScore(goalScores)};
}

export function findGoalProgress(summary: WeekSummary, goalId: string | null): GoalProgress | undefined {
  return summary.goalProgress.find(progress => progress.goal.id === goalId);
}

export function countRemainingSessions({targets, creditedSessionCount}: GoalProgress): number {
  return Math.max(0, targets.perWeek - creditedSessionCount);
}

/** True when goals existed but none counted, as opposed to a week without goals. */
export function isPausedWeek({week, goalProgress, weekScore}: WeekSummary): boolean {
  return weekScore === null && goalProgress.some(progress => existsInWeek(progress.goal, week));
}
