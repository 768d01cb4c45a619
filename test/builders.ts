import times from 'lodash/times';
import {type Activity, type ActivityInput, createManualActivity} from '../src/domain/activity';
import type {Goal} from '../src/domain/goal';
import type {GoalTimeline} from '../src/domain/goalTimeline';
import {addDays, type LocalDate} from '../src/domain/localDate';
import {createPauseInterval, type PauseDates} from '../src/domain/pauseInterval';
import {getWeek} from '../src/domain/week';
import {summarizeWeek, type WeekSummary} from '../src/domain/weekSummary';
import {parseLocalTime} from './time';

/** Running, 20–40 minutes, 3 a week, created on Monday 4 January 2027. The id is the lowercase name. */
export function buildGoal(overrides: Partial<Goal> = {}): Goal {
  const {name = 'Running', createdAt = parseLocalTime('2027-01-04 06:00')} = overrides;
  return {
    id: name.toLowerCase(),
    name,
    activityTypes: ['running'],
    minMinutes: 20,
    idealMinutes: 40,
    perWeek: 3,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    suggestionDismissedOn: null,
    ...overrides,
  };
}

/** Strength, 20–40 minutes, 2 a week. */
export function buildStrengthGoal(overrides: Partial<Goal> = {}): Goal {
  return buildGoal({name: 'Strength', activityTypes: ['strength'], perWeek: 2, ...overrides});
}

/** A 40-minute run at `localTime`. `goalId` defaults to the type, which is the id of the goal with that name. */
export function buildActivityInput(localTime: string, overrides: Partial<ActivityInput> = {}): ActivityInput {
  const {type = 'running'} = overrides;
  const startAt = parseLocalTime(localTime);
  return {type, customLabel: null, startAt, durationMin: 40, goalId: type, note: null, ...overrides};
}

/** A manual activity with the defaults of `buildActivityInput`. */
export function buildActivity(localTime: string, overrides: Partial<Activity> = {}): Activity {
  const input = buildActivityInput(localTime, {type: overrides.type ?? 'running'});
  return {...createManualActivity(`${input.type} ${localTime}`, input, input.startAt), ...overrides};
}

/** `runCounts[n]` runs on consecutive days from Monday of the nth week after 4 January 2027. */
export function buildWeeklyRuns(runCounts: number[]): Activity[] {
  return runCounts.flatMap((runCount, weekIndex) =>
    times(runCount, dayIndex => buildActivity(`${addDays('2027-01-04', 7 * weekIndex + dayIndex)} 07:00`)),
  );
}

export function buildTimeline(goal: Goal = buildGoal(), pauses: PauseDates[] = []): GoalTimeline {
  return {goal, pauseIntervals: pauses.map(dates => createPauseInterval(goal.id, dates)), snapshots: []};
}

/** Summarizes the Monday-based week that contains `today`. */
export function buildWeekSummary(
  today: LocalDate,
  timelines: GoalTimeline[],
  activities: Activity[] = [],
): WeekSummary {
  return summarizeWeek(timelines, activities, getWeek(today, 1), today);
}
