import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {deepStrictEqual} from 'node:assert';
import {getGoalStatus} from '../../../src/domain/goalTimeline';
import {buildRecommendation} from '../../../src/domain/recommendation';
import type {AppStore} from '../../../src/store/AppStore';
import {RECENT_DAY_COUNT} from '../../../src/store/openStore';
import {DUPLICATE_MARGIN_DAY_COUNT, findDuplicatePair} from '../../../src/store/queries/duplicates';
import {getContainingWeek, getWeekSummary} from '../../../src/store/queries/weeks';
import {readTables, type TestApp} from '../testApp';
import {getDate, getWeekStartDate, shiftDate} from './calendar';
import {createEmptyData, type ModelData} from './Model';
import * as reference from './reference';

export function getToday({clock}: TestApp): string {
  return getDate(clock.getNow());
}

function describeActualWeek(store: AppStore, date: string, today: string) {
  const {week, weekScore, activities, goalProgress} = getWeekSummary(
    store,
    getContainingWeek(store, date),
    today,
  );
  return {
    startDate: week.startDate,
    weekScore,
    activities: sortBy(activities, 'id').map(activity => ({
      id: activity.id,
      note: activity.note,
      isPossibleDuplicate: findDuplicatePair(store, activity) !== undefined,
    })),
    goals: goalProgress.map(progress => ({
      id: progress.goal.id,
      targets: progress.targets,
      creditedSessionCount: progress.creditedSessionCount,
      isEligible: progress.isEligible,
      recommendation:
        today < week.endDate && getGoalStatus(progress, today) === 'active'
          ? buildRecommendation(progress, week, today, false).state
          : null,
    })),
  };
}

function describeExpectedWeek(data: ModelData, date: string, today: string) {
  const {startDate, activities, goalWeeks, remainingDayCount} = reference.calculateWeek(data, date, today);
  const duplicates = reference.listPossibleDuplicates(data).flatMap(({manual, workout}) => [manual, workout]);
  return {
    startDate,
    weekScore: reference.calculateScore(goalWeeks),
    activities: sortBy(activities, 'id').map(activity => ({
      id: activity.id,
      note: activity.note,
      isPossibleDuplicate: duplicates.includes(activity),
    })),
    goals: goalWeeks.map(goalWeek => ({
      id: goalWeek.goal.id,
      targets: goalWeek.targets,
      creditedSessionCount: goalWeek.sessions.length,
      isEligible: goalWeek.isEligible,
      recommendation:
        remainingDayCount > 0 && reference.isActive(goalWeek.goal, today)
          ? reference.getRecommendationState(goalWeek, remainingDayCount, today)
          : null,
    })),
  };
}

/** Returns the date since which activities must be loaded to read the week of `startDate`. */
function getRequiredDate(startDate: string): string {
  return shiftDate(startDate, -DUPLICATE_MARGIN_DAY_COUNT);
}

/** Returns today and the date of each activity and each change to a goal, oldest first. */
function listEventDates({activities, goals}: ModelData, today: string): string[] {
  return [
    today,
    ...activities.map(activity => getDate(activity.startAt)),
    ...goals.flatMap(goal => [getDate(goal.createdAt), ...goal.edits.map(edit => edit.date)]),
  ].sort();
}

/** Compares the rows in SQLite with `data`. */
export async function verifyRows(data: ModelData, app: TestApp): Promise<void> {
  const {settings, ...tables} = await readTables(app);
  const goals = sortBy(data.goals, 'id');
  expect(settings[0] ?? createEmptyData().settings).toMatchObject(data.settings);
  expect(tables).toMatchObject({
    goals: goals.map(goal => ({
      ...omit(goal, 'initialTargets', 'edits', 'pauses'),
      ...reference.getLatestTargets(goal),
    })),
    pauseIntervals: goals.flatMap(({id, pauses}) => pauses.map(pause => ({goalId: id, ...pause}))),
    activities: sortBy(data.activities, 'id').map(activity => omit(activity, 'isCopy')),
  });
  // History ends at this instant.
  expect(data.activities.filter(({startAt}) => startAt < app.store.getEarliestStartAt())).toEqual([]);
}

function verifyWeek(data: ModelData, app: TestApp, date: string) {
  const week = describeActualWeek(app.store, date, getToday(app));
  // This is the most frequent assertion, and Jest's toEqual is slower.
  deepStrictEqual(week, describeExpectedWeek(data, date, getToday(app)));
  return week;
}

/** Compares the loaded weeks in which something happened. It loads only what the root component loads. */
export async function verifyLoadedWeeks(data: ModelData, app: TestApp): Promise<void> {
  const today = getToday(app);
  await app.store.loadActivitiesSince(shiftDate(today, -RECENT_DAY_COUNT));

  const startDates = uniq(
    listEventDates(data, today).map(date => getWeekStartDate(date, data.settings.weekStartDay)),
  );
  for (const date of startDates) {
    if (date > today || !app.store.hasActivitiesLoadedSince(getRequiredDate(date))) continue;
    verifyWeek(data, app, date);
  }
}

/** Loads and compares one week after another, back to the first event. Returns them, newest first. */
export async function verifyHistory(data: ModelData, app: TestApp, maxWeekCount = Infinity) {
  const today = getToday(app);
  const [firstDate = today] = listEventDates(data, today);
  const weeks = [];
  let date = getWeekStartDate(today, data.settings.weekStartDay);
  while (weeks.length < maxWeekCount && shiftDate(date, 7) > firstDate) {
    await app.store.loadActivitiesSince(getRequiredDate(date));
    weeks.push(verifyWeek(data, app, date));
    date = shiftDate(date, -7);
  }
  return weeks;
}
