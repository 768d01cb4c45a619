// The rules, calculated from all rows on every call. Only types are imported from src.
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type {GoalTargets} from '../../../src/domain/goal';
import type {PauseDates} from '../../../src/domain/pauseInterval';
import {getDate, getWeekStartDate, MINUTE_MS, shiftDate} from './calendar';
import type {ModelActivity, ModelData, ModelGoal} from './Model';

export function coversDate({startDate, endDate}: PauseDates, date: string): boolean {
  return startDate <= date && (endDate === null || date < endDate);
}

export function isActive(goal: ModelGoal, date: string): boolean {
  return goal.deletedAt === null && !goal.pauses.some(pause => coversDate(pause, date));
}

export function getLatestTargets(goal: ModelGoal): GoalTargets {
  return goal.edits.at(-1)?.targets ?? goal.initialTargets;
}

/** Describes the week that contains `date`. */
export function calculateWeek(data: ModelData, date: string, today: string) {
  const startDate = getWeekStartDate(date, data.settings.weekStartDay);
  const endDate = shiftDate(startDate, 7);
  const dates = range(7).map(dayCount => shiftDate(startDate, dayCount));
  const activities = data.activities.filter(
    ({hidden, startAt}) => !hidden && dates.includes(getDate(startAt)),
  );

  const goalWeeks = sortBy(data.goals, ['createdAt', 'name', 'id']).map(goal => {
    const targets = goal.edits.filter(edit => edit.date < endDate).at(-1)?.targets ?? goal.initialTargets;
    const sessions = activities.filter(
      ({goalId, formerGoalId, durationMin}) =>
        [goalId, formerGoalId].includes(goal.id) && durationMin >= targets.minMinutes,
    );
    const sessionDates = sessions.map(session => getDate(session.startAt));
    const exists =
      getDate(goal.createdAt) < endDate && (goal.deletedAt === null || getDate(goal.deletedAt) >= endDate);
    const hasUnpausedDay = dates.some(day => {
      const pause = goal.pauses.find(candidate => coversDate(candidate, day));
      return day <= today && (!pause || (pause.startDate === day && sessionDates.includes(day)));
    });
    return {goal, targets, sessions, sessionDates, isEligible: exists && hasUnpausedDay};
  });

  return {startDate, activities, goalWeeks, remainingDayCount: dates.filter(day => day >= today).length};
}

type GoalWeek = ReturnType<typeof calculateWeek>['goalWeeks'][number];

/** Returns `goalScore` as an exact fraction. A full credit is `10 * spanMin` units. */
function calculateGoalFraction({targets: {minMinutes, idealMinutes, perWeek}, sessions}: GoalWeek) {
  const spanMin = Math.max(1, idealMinutes - minMinutes);
  const unitCount = sumBy(sessions, ({durationMin}) =>
    durationMin >= idealMinutes ? 10 * spanMin : 7 * spanMin + 3 * (durationMin - minMinutes),
  );
  const maxUnitCount = 10 * spanMin * perWeek;
  return {numerator: BigInt(Math.min(unitCount, maxUnitCount)), denominator: BigInt(maxUnitCount)};
}

export function calculateScore(goalWeeks: GoalWeek[]): number | null {
  const fractions = goalWeeks.filter(goalWeek => goalWeek.isEligible).map(calculateGoalFraction);
  if (fractions.length === 0) return null;
  const sum = fractions.reduce((first, second) => ({
    numerator: first.numerator * second.denominator + second.numerator * first.denominator,
    denominator: first.denominator * second.denominator,
  }));
  const divisor = sum.denominator * BigInt(fractions.length);
  // floor(100 * mean + 1 / 2)
  return Number((200n * sum.numerator + divisor) / (2n * divisor));
}

export function getRecommendationState(goalWeek: GoalWeek, remainingDayCount: number, today: string) {
  const remainingSessionCount = goalWeek.targets.perWeek - goalWeek.sessions.length;
  if (goalWeek.sessionDates.includes(today)) return 'doneToday';
  if (remainingSessionCount <= 0) return 'goalMet';
  return remainingSessionCount >= remainingDayCount ? 'todayMatters' : 'flexible';
}

function matchesLabel(goal: ModelGoal, {customLabel}: ModelActivity): boolean {
  return goal.activityTypes.some(entry => entry.toLowerCase() === customLabel?.trim().toLowerCase());
}

export function acceptsActivity(goal: ModelGoal, activity: ModelActivity): boolean {
  return goal.activityTypes.includes(activity.type) || matchesLabel(goal, activity);
}

/** Selects the goal for an activity that is not in `data` yet. */
export function findAssignedGoalId(data: ModelData, activity: ModelActivity): string | null {
  const date = getDate(activity.startAt);
  const candidates = calculateWeek(data, date, date).goalWeeks.filter(
    ({goal, isEligible}) => isEligible && isActive(goal, date) && acceptsActivity(goal, activity),
  );
  // The sort is stable, so the oldest goal wins the remaining ties.
  const [selected] = sortBy(candidates, [
    ({goal}) => activity.type === 'other' && !matchesLabel(goal, activity),
    ({sessions}) => sessions.length,
    ({targets}) => activity.durationMin < targets.minMinutes,
    ({sessions, targets}) => sessions.length >= targets.perWeek,
  ]);
  return selected?.goal.id ?? null;
}

export function getEndAt({startAt, durationMin}: ModelActivity): number {
  return startAt + durationMin * MINUTE_MS;
}

export function isCopyOfStoredWorkout(data: ModelData, workout: ModelActivity): boolean {
  return data.activities
    .filter(stored => stored.source === 'health' && !(stored.isCopy && stored.hidden))
    .filter(stored => stored.type === workout.type && stored.sourceId !== workout.sourceId)
    .some(stored => {
      const overlapMs =
        Math.min(getEndAt(stored), getEndAt(workout)) - Math.max(stored.startAt, workout.startAt);
      return 2 * overlapMs >= Math.min(stored.durationMin, workout.durationMin) * MINUTE_MS;
    });
}

export function listPossibleDuplicates(data: ModelData) {
  const manualActivities = data.activities.filter(({source, hidden}) => source === 'manual' && !hidden);
  const workouts = data.activities.filter(({source, hidden}) => source === 'health' && !hidden);
  return manualActivities.flatMap(manual =>
    workouts
      .filter(workout => workout.type === manual.type || (manual.goalId && workout.goalId === manual.goalId))
      .filter(workout => !manual.distinctActivityIds.includes(workout.id))
      .filter(workout => manual.startAt >= workout.startAt - 10 * MINUTE_MS)
      .filter(workout => manual.startAt <= getEndAt(workout) + 30 * MINUTE_MS)
      .map(workout => ({manual, workout})),
  );
}
