import {
  buildActivity,
  buildGoal,
  buildStrengthGoal,
  buildTimeline,
  buildWeekSummary,
} from '../../test/builders';
import {parseLocalTime, setTimeZone} from '../../test/time';
import type {Activity} from './activity';
import {getLocalDate, getLocalTime} from './localDate';
import {buildReminderSchedule} from './reminderSchedule';

const THREE_RUNS = ['08', '09', '11'].map(day => buildActivity(`2027-03-${day} 07:00`));

function listReminderTimes({
  now = '2027-03-11 12:00',
  reminderTime = '18:00',
  timelines = [buildTimeline()],
  activities = [] as Activity[],
}) {
  const nowMs = parseLocalTime(now);
  const summary = buildWeekSummary(getLocalDate(nowMs), timelines, activities);
  return buildReminderSchedule(summary, reminderTime, nowMs).map(
    fireAt => `${getLocalDate(fireAt)} ${getLocalTime(fireAt)}`,
  );
}

test('schedules one reminder on each of the next 60 days', () => {
  const times = listReminderTimes({});

  expect(times).toHaveLength(60);
  expect([times[0], times.at(-1)]).toEqual(['2027-03-11 18:00', '2027-05-09 18:00']);
});

test.each([
  ['2027-03-11 17:59', '2027-03-11 18:00'],
  ['2027-03-11 18:00', '2027-03-12 18:00'],
  ['2027-12-31 23:59', '2028-01-01 18:00'],
])('at %s the first reminder is at %s', (now, expectedTime) => {
  expect(listReminderTimes({now})[0]).toBe(expectedTime);
});

describe('met goals', () => {
  test('skips the rest of a week in which every goal is met', () => {
    expect(listReminderTimes({activities: THREE_RUNS})[0]).toBe('2027-03-15 18:00');
  });

  test('keeps the week while another goal is not met', () => {
    const timelines = [buildTimeline(), buildTimeline(buildStrengthGoal())];

    expect(listReminderTimes({timelines, activities: THREE_RUNS})[0]).toBe('2027-03-11 18:00');
  });

  test.each([
    [20, '2027-03-15 18:00'],
    [19, '2027-03-11 18:00'],
  ])('after three runs of %i minutes the first reminder is at %s', (durationMin, expectedTime) => {
    const activities = THREE_RUNS.map(run => ({...run, durationMin}));

    expect(listReminderTimes({activities})[0]).toBe(expectedTime);
  });

  test('ignores an unmet goal until its pause ends', () => {
    const pause = {startDate: '2027-03-01', endDate: '2027-03-13'};
    const timelines = [buildTimeline(), buildTimeline(buildStrengthGoal(), [pause])];

    expect(listReminderTimes({timelines, activities: THREE_RUNS})[0]).toBe('2027-03-13 18:00');
  });
});

describe('days without an active goal', () => {
  test('schedules nothing without goals', () => {
    expect(listReminderTimes({timelines: []})).toEqual([]);
  });

  test('schedules nothing for a deleted goal', () => {
    const timelines = [buildTimeline(buildGoal({deletedAt: parseLocalTime('2027-03-10 12:00')}))];

    expect(listReminderTimes({timelines})).toEqual([]);
  });

  test('stops at the start of a future pause and continues on its endDate', () => {
    const timelines = [buildTimeline(buildGoal(), [{startDate: '2027-03-13', endDate: '2027-03-24'}])];

    expect(listReminderTimes({timelines}).slice(1, 3)).toEqual(['2027-03-12 18:00', '2027-03-24 18:00']);
  });

  test('adds the first four days after a pause that outlasts the 60 days', () => {
    const timelines = [buildTimeline(buildGoal(), [{startDate: '2027-03-12', endDate: '2027-09-01'}])];

    expect(listReminderTimes({timelines})).toEqual([
      '2027-03-11 18:00',
      '2027-09-01 18:00',
      '2027-09-02 18:00',
      '2027-09-03 18:00',
      '2027-09-04 18:00',
    ]);
  });

  test('adds no days after a long pause while another goal is active', () => {
    const pause = {startDate: '2027-03-12', endDate: '2027-09-01'};
    const timelines = [buildTimeline(buildGoal(), [pause]), buildTimeline(buildStrengthGoal())];

    expect(listReminderTimes({timelines})).toHaveLength(60);
  });

  test('ends before a pause without an endDate', () => {
    const timelines = [buildTimeline(buildGoal(), [{startDate: '2027-03-12', endDate: null}])];

    expect(listReminderTimes({timelines})).toEqual(['2027-03-11 18:00']);
  });
});

describe('daylight saving time', () => {
  test.each([
    ['America/New_York', '2027-03-11'],
    ['America/New_York', '2027-11-01'],
    ['America/Santiago', '2027-09-01'],
    ['Australia/Lord_Howe', '2027-04-01'],
  ])('keeps the local time on 60 distinct dates in %s from %s', (timeZone, date) => {
    setTimeZone(timeZone);

    const times = listReminderTimes({now: `${date} 12:00`, reminderTime: '23:30'});

    expect(new Set(times.filter(time => time.endsWith('23:30'))).size).toBe(60);
  });

  test('moves a skipped time forward on that date only', () => {
    expect(listReminderTimes({now: '2027-03-13 12:00', reminderTime: '02:30'}).slice(0, 2)).toEqual([
      '2027-03-14 03:30',
      '2027-03-15 02:30',
    ]);
  });

  test('schedules a repeated time once', () => {
    expect(listReminderTimes({now: '2027-11-06 12:00', reminderTime: '01:30'}).slice(0, 2)).toEqual([
      '2027-11-07 01:30',
      '2027-11-08 01:30',
    ]);
  });
});
