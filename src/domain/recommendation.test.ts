import {buildActivity, buildTimeline, buildWeekSummary} from '../../test/builders';
import {buildRecommendation} from './recommendation';

/** Days are days of January 2027: 4 is Monday and 10 is Sunday. */
function recommendRun(today: number, runDays: number[], {durationMin = 40, isRecoveryLow = false} = {}) {
  const formatDate = (day: number) => `2027-01-${String(day).padStart(2, '0')}`;
  const runs = runDays.map(day => buildActivity(`${formatDate(day)} 07:00`, {durationMin}));
  const {goalProgress, week} = buildWeekSummary(formatDate(today), [buildTimeline()], runs);
  return goalProgress.map(progress =>
    buildRecommendation(progress, week, formatDate(today), isRecoveryLow),
  )[0];
}

test('is flexible, with idealMinutes, while more days than sessions remain', () => {
  expect(recommendRun(7, [])).toEqual({state: 'flexible', suggestedMinutes: 40, remainingDayCount: 4});
});

test.each([
  [8, true],
  [9, false],
])('with three sessions left on day %i, is todayMatters with isOnPace %j', (today, isOnPace) => {
  expect(recommendRun(today, [])).toEqual({state: 'todayMatters', minMinutes: 20, maxMinutes: 40, isOnPace});
});

test('doneToday takes precedence over goalMet', () => {
  expect(recommendRun(8, [4, 6, 8])).toEqual({state: 'doneToday', isAnotherSessionNeeded: false});
});

test('is goalMet on the day after the last session', () => {
  expect(recommendRun(9, [4, 6, 8])).toEqual({state: 'goalMet'});
});

test('doneToday asks for another session while remainingSessionCount reaches remainingDayCount', () => {
  expect(recommendRun(9, [9])).toEqual({state: 'doneToday', isAnotherSessionNeeded: true});
});

test('a session without credit is not doneToday', () => {
  expect(recommendRun(9, [9], {durationMin: 10})).toMatchObject({state: 'todayMatters'});
});

test.each([
  [7, {state: 'flexible', suggestedMinutes: 20}],
  [8, {state: 'todayMatters', maxMinutes: 20}],
])('low recovery on day %i keeps the state and suggests minMinutes', (today, expected) => {
  expect(recommendRun(today, [], {isRecoveryLow: true})).toMatchObject(expected);
});
