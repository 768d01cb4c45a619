import countBy from 'lodash/countBy';
import sum from 'lodash/sum';
import type {ActivityType} from './activityType';
import type {DayCounts, SessionBounds} from './dayCounts';
import type {Goal, GoalTargets} from './goal';
import {addDays, DAYS_PER_WEEK, type LocalDate} from './localDate';
import {isPausedOnDate} from './pauseInterval';
import {buildRecommendation, isLowIntensityGoal} from './recommendation';
import {countCreditedSessions, findGoalProgress, type GoalProgress, type WeekSummary} from './weekSummary';

const HIGH_INTENSITY_TYPES: ActivityType[] = ['running', 'cycling', 'strength', 'hiit'];

export interface WeekPlanInput {
  /** The week that contains `today`. */
  summary: WeekSummary;
  today: LocalDate;
  excludedPlanDate: LocalDate | null;
  isRecoveryWellBelowUsual: boolean;
  /** The last eight ended weeks, in any order. */
  endedWeekSummaries: WeekSummary[];
}

/** One goal's limits and preferences. Only `loggedCounts` depends on the sessions logged today. */
export interface PlanConstraints extends SessionBounds {
  goalId: string;
  isHighIntensity: boolean;
  perWeek: number;
  loggedCounts: DayCounts;
  yesterdayCount: number;
  /** The credited sessions on the same weekday in the ended weeks. */
  weekdaySessionCounts: DayCounts;
}

/** A goal that also accepts walking or mobility can be done as an easy session. */
function isHighIntensityGoal(goal: Goal): boolean {
  return HIGH_INTENSITY_TYPES.some(type => goal.activityTypes.includes(type)) && !isLowIntensityGoal(goal);
}

function getDailyCap({perWeek}: GoalTargets): number {
  return perWeek > DAYS_PER_WEEK ? 2 : 1;
}

function getWeekdayIndex(date: LocalDate): number {
  // Called once per session, where dayjs is too slow on Hermes. A date-only string is parsed as UTC.
  return new Date(date).getUTCDay();
}

/** True when the recommendation was `todayMatters` before any of today's sessions was logged. */
function isRequiredToday(progress: GoalProgress, {summary, today}: WeekPlanInput): boolean {
  const sessions = progress.sessions.filter(session => session.credit > 0 && session.date !== today);
  const dayStartProgress = {...progress, sessions, creditedSessionCount: sessions.length};
  return buildRecommendation(dayStartProgress, summary.week, today, false).state === 'todayMatters';
}

/** Expresses priorities 1–3 of docs/week-plan.md as bounds. `dates` run from today to the end of the week. */
export function buildPlanConstraints(
  progress: GoalProgress,
  dates: LocalDate[],
  input: WeekPlanInput,
): PlanConstraints {
  const {goal, targets, pauseIntervals, sessions} = progress;
  const {today, excludedPlanDate, isRecoveryWellBelowUsual, endedWeekSummaries} = input;
  const isHighIntensity = isHighIntensityGoal(goal);
  const earlierCount = sessions.filter(session => session.credit > 0 && session.date < today).length;
  const targetCount = targets.perWeek - earlierCount;
  const loggedCounts = dates.map(date => countCreditedSessions(sessions, date));

  const getCap = (date: LocalDate): number =>
    isPausedOnDate(pauseIntervals, date) ? 0 : getDailyCap(targets);
  // A later date can have a logged session after travel to the west, or after a log just before midnight.
  const laterMaxCounts = dates
    .slice(1)
    .map(date => Math.max(getCap(date), countCreditedSessions(sessions, date)));

  // A session that fits on no later day is not flexible, so it stays today.
  const overflowCount = targetCount - sum(laterMaxCounts);
  const minTodayCount = Math.min(
    getCap(today),
    Math.max(overflowCount, isRequiredToday(progress, input) ? 1 : 0),
  );
  const isTodayExcluded = excludedPlanDate === today || (isRecoveryWellBelowUsual && isHighIntensity);

  const endedWeekSessions = endedWeekSummaries
    .flatMap(summary => findGoalProgress(summary, goal.id)?.sessions ?? [])
    .filter(session => session.credit > 0);
  const countsByWeekday = countBy(endedWeekSessions, session => getWeekdayIndex(session.date));

  return {
    goalId: goal.id,
    isHighIntensity,
    perWeek: targets.perWeek,
    targetCount,
    minCounts: [minTodayCount, ...loggedCounts.slice(1)],
    maxCounts: [isTodayExcluded ? minTodayCount : getCap(today), ...laterMaxCounts],
    loggedCounts,
    yesterdayCount: countCreditedSessions([...endedWeekSessions, ...sessions], addDays(today, -1)),
    weekdaySessionCounts: dates.map(date => countsByWeekday[getWeekdayIndex(date)] ?? 0),
  };
}
