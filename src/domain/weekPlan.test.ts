import {
  buildActivity,
  buildGoal,
  buildStrengthGoal,
  buildTimeline,
  buildWeekSummary,
} from '../../test/builders';
import {
  FRI,
  type GoalScenario,
  listPlannedDays,
  MON,
  SAT,
  SUN,
  THU,
  TUE,
  WED,
} from '../../test/planScenarios';
import type {Activity} from './activity';
import type {Goal} from './goal';
import {buildWeekPlan} from './weekPlan';

const RUNNING = {types: ['running'], perWeek: 3};
const STRENGTH = {types: ['strength'], perWeek: 2};
const MOBILITY = {types: ['mobility'], perWeek: 2};

function listGoalDays(today: number, goal: GoalScenario, options = {}) {
  return listPlannedDays({today, goals: [goal], ...options}).flat();
}

function buildSaturdayPlan(goals: Goal[], activities: Activity[] = []) {
  return buildWeekPlan({
    summary: buildWeekSummary(
      '2027-01-09',
      goals.map(goal => buildTimeline(goal)),
      activities,
    ),
    today: '2027-01-09',
    excludedPlanDate: '2027-01-08',
    isRecoveryWellBelowUsual: false,
    endedWeekSummaries: [],
  });
}

describe('result', () => {
  test('is sorted by date and then by goal', () => {
    expect(buildSaturdayPlan([buildStrengthGoal(), buildGoal()])).toEqual([
      {goalId: 'strength', date: '2027-01-09'},
      {goalId: 'running', date: '2027-01-09'},
      {goalId: 'strength', date: '2027-01-10'},
      {goalId: 'running', date: '2027-01-10'},
    ]);
  });

  test('is empty without goals', () => {
    expect(buildSaturdayPlan([])).toEqual([]);
  });

  test('omits a deleted goal', () => {
    expect(buildSaturdayPlan([buildGoal({deletedAt: Date.UTC(2027, 0, 8)})])).toEqual([]);
  });

  test('omits a met goal', () => {
    expect(listGoalDays(THU, {...STRENGTH, loggedDays: [MON, TUE, WED]})).toEqual([]);
  });

  test('ignores a session without credit', () => {
    const shortRun = buildActivity('2027-01-09 07:00', {durationMin: 10});

    expect(buildSaturdayPlan([buildGoal()], [shortRun])[0]?.date).toBe('2027-01-09');
  });
});

describe('priority 1: pauses and the daily cap', () => {
  test('plans a goal that is paused today on the days after it resumes', () => {
    expect(listGoalDays(MON, {...STRENGTH, pausedDays: [MON, TUE, WED, THU]})).toEqual([FRI, SUN]);
  });

  test('plans the sessions before a later pause', () => {
    expect(listGoalDays(MON, {...RUNNING, pausedDays: [THU, FRI, SAT, SUN]})).toEqual([MON, TUE, WED]);
  });

  test.each([
    [7, [SAT, SUN]],
    [8, [SAT, SAT, SUN, SUN]],
  ])('omits what exceeds the cap for perWeek %i', (perWeek, expectedDays) => {
    expect(listGoalDays(SAT, {...RUNNING, perWeek})).toEqual(expectedDays);
  });

  test.each([
    [7, [SUN]],
    [8, [SAT, SUN, SUN]],
  ])("counts today's session toward the cap for perWeek %i", (perWeek, expectedDays) => {
    expect(listGoalDays(SAT, {...RUNNING, perWeek, loggedDays: [SAT]})).toEqual(expectedDays);
  });

  test("counts a session that starts tomorrow toward tomorrow's cap", () => {
    expect(listGoalDays(FRI, {...RUNNING, perWeek: 5, loggedDays: [SAT]})).toEqual([FRI, SUN]);
  });
});

describe('priority 2: todayMatters', () => {
  test('plans the goal today although the later days could hold its sessions', () => {
    const walking = {types: ['walking'], perWeek: 8, loggedDays: [MON, MON, TUE, TUE, WED, WED]};

    expect(listGoalDays(SAT, walking, {isTodayExcluded: true})).toEqual([SAT, SUN]);
  });

  test('plans the goal today when recovery is well below usual', () => {
    expect(listGoalDays(SAT, STRENGTH, {isRecoveryWellBelowUsual: true})).toEqual([SAT, SUN]);
  });
});

describe('priority 3: excludedPlanDate and recovery', () => {
  test('moves a flexible session of any type off the excluded date', () => {
    expect(listGoalDays(FRI, MOBILITY, {isTodayExcluded: true})).toEqual([SAT, SUN]);
  });

  test('ignores an earlier excludedPlanDate', () => {
    expect(buildSaturdayPlan([buildGoal({perWeek: 1})])).toEqual([{goalId: 'running', date: '2027-01-09'}]);
  });

  test.each([
    [['running'], [SAT, SUN]],
    [['cycling'], [SAT, SUN]],
    [['strength'], [SAT, SUN]],
    [['hiit'], [SAT, SUN]],
    [
      ['Swimming', 'running'],
      [SAT, SUN],
    ],
    [['walking'], [FRI, SUN]],
    [['mobility'], [FRI, SUN]],
    [['dance'], [FRI, SUN]],
    [['other'], [FRI, SUN]],
    [
      ['running', 'walking'],
      [FRI, SUN],
    ],
  ])('with recovery well below usual on Friday, plans %j on days %j', (types, expectedDays) => {
    expect(listGoalDays(FRI, {types, perWeek: 2}, {isRecoveryWellBelowUsual: true})).toEqual(expectedDays);
  });

  test('keeps a session today when a pause leaves it no later day', () => {
    const strength = {...STRENGTH, pausedDays: [FRI, SAT, SUN]};

    expect(listGoalDays(WED, strength, {isTodayExcluded: true})).toEqual([WED, THU]);
  });
});

describe('priority 4: the busiest day', () => {
  test('plans seven sessions on seven days', () => {
    const plannedDays = listPlannedDays({today: MON, goals: [RUNNING, STRENGTH, MOBILITY]});

    expect(plannedDays.flat().sort()).toEqual([MON, TUE, WED, THU, FRI, SAT, SUN]);
  });

  test('prefers consecutive days of one goal to a busier day', () => {
    const goals = [STRENGTH, {...MOBILITY, pausedDays: [SAT, SUN]}];

    expect(listPlannedDays({today: THU, goals})[0]).toEqual([SAT, SUN]);
  });

  test('counts an unplanned session that was logged today', () => {
    const goals = [
      {...RUNNING, perWeek: 1},
      {...MOBILITY, loggedDays: [MON, TUE, SAT]},
    ];

    expect(listPlannedDays({today: SAT, goals})[0]).toEqual([SUN]);
  });
});

describe('priority 5: spacing', () => {
  test('leaves a day between the sessions of one goal', () => {
    expect(listGoalDays(WED, {...MOBILITY, perWeek: 3})).toEqual([WED, FRI, SUN]);
  });

  test("leaves a day after yesterday's session", () => {
    expect(listGoalDays(SAT, {...MOBILITY, loggedDays: [FRI]})).toEqual([SUN]);
  });

  test('leaves a day after the last day of the previous week', () => {
    expect(listGoalDays(MON, {...RUNNING, loggedDays: [SUN - 7]})).toEqual([TUE, THU, SUN]);
  });

  test('leaves a day between the sessions of high-intensity goals', () => {
    expect(listPlannedDays({today: MON, goals: [{...RUNNING, perWeek: 2}, STRENGTH]})).toEqual([
      [MON, WED],
      [FRI, SUN],
    ]);
  });

  test("leaves a day after yesterday's session of another high-intensity goal", () => {
    const goals = [
      {...RUNNING, perWeek: 1},
      {...STRENGTH, loggedDays: [MON, FRI]},
    ];

    expect(listPlannedDays({today: SAT, goals})[0]).toEqual([SUN]);
  });
});

describe('priority 6: usual weekdays', () => {
  test('repeats the weekdays of the ended weeks', () => {
    expect(listGoalDays(MON, {...RUNNING, loggedDays: [TUE - 56, THU - 14, SAT - 7]})).toEqual([
      TUE,
      THU,
      SAT,
    ]);
  });

  test('prefers the most frequent weekday', () => {
    expect(listGoalDays(TUE, {...RUNNING, perWeek: 1, loggedDays: [FRI - 21, FRI - 14, WED - 7]})).toEqual([
      FRI,
    ]);
  });

  test('ranks below spacing', () => {
    expect(listGoalDays(MON, {...STRENGTH, loggedDays: [MON - 14, MON - 7, TUE - 7]})).toEqual([MON, WED]);
  });
});

test.each([
  [1, [MON]],
  [2, [MON, WED]],
  [3, [MON, WED, FRI]],
])('without history, plans perWeek %i on the earliest spaced days', (perWeek, expectedDays) => {
  expect(listGoalDays(MON, {...RUNNING, perWeek})).toEqual(expectedDays);
});
