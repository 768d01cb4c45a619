import sumBy from 'lodash/sumBy';
import {type Goal, MAX_PER_WEEK} from './goal';
import {getGoalStatus, type GoalTimeline, isActiveAllWeek} from './goalTimeline';
import {countDaysBetween, DAYS_PER_WEEK, type LocalDate} from './localDate';
import type {Week} from './week';
import {findGoalProgress, type WeekSummary} from './weekSummary';

export const SUGGESTION_WEEK_COUNT = 4;

export interface FrequencySuggestion {
  goal: Goal;
  perWeek: number;
}

export interface WeeklyReview {
  week: Week;
  weekScore: number;
  creditedSessionCount: number;
  /** Of every visible activity, with or without credit. */
  totalMinutes: number;
  suggestions: FrequencySuggestion[];
}

function isSuggestionDismissed({suggestionDismissedOn}: Goal, today: LocalDate): boolean {
  return (
    suggestionDismissedOn !== null &&
    countDaysBetween(suggestionDismissedOn, today) < SUGGESTION_WEEK_COUNT * DAYS_PER_WEEK
  );
}

/** Only full weeks at the current `perWeek` are evidence, so applying a suggestion restarts the count. */
function suggestFrequency(
  timeline: GoalTimeline,
  summaries: WeekSummary[],
  today: LocalDate,
): FrequencySuggestion | null {
  const {goal} = timeline;
  if (getGoalStatus(timeline, today) !== 'active' || isSuggestionDismissed(goal, today)) return null;

  const sessionCounts = summaries
    .filter(summary => isActiveAllWeek(timeline, summary.week))
    .flatMap(summary => findGoalProgress(summary, goal.id) ?? [])
    .filter(progress => progress.targets.perWeek === goal.perWeek)
    .map(progress => progress.creditedSessionCount);
  if (sessionCounts.length < SUGGESTION_WEEK_COUNT) return null;

  if (goal.perWeek > 1 && Math.max(...sessionCounts) < goal.perWeek) return {goal, perWeek: goal.perWeek - 1};
  if (goal.perWeek < MAX_PER_WEEK && Math.min(...sessionCounts) > goal.perWeek) {
    return {goal, perWeek: goal.perWeek + 1};
  }
  return null;
}

/** `summaries` are the last `SUGGESTION_WEEK_COUNT` ended weeks, oldest first. Returns null without a score. */
export function buildWeeklyReview(summaries: WeekSummary[], today: LocalDate): WeeklyReview | null {
  const lastSummary = summaries.at(-1);
  if (!lastSummary) return null;
  const {week, weekScore, activities, goalProgress} = lastSummary;
  if (weekScore === null) return null;
  return {
    week,
    weekScore,
    creditedSessionCount: sumBy(goalProgress, progress => progress.creditedSessionCount),
    totalMinutes: sumBy(activities, activity => activity.durationMin),
    suggestions: goalProgress.flatMap(timeline => suggestFrequency(timeline, summaries, today) ?? []),
  };
}
