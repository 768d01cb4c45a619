import {buildActivity, buildGoal, buildTimeline, buildWeekSummary} from '../../test/builders';
import {parseLocalTime} from '../../test/time';
import type {Activity} from './activity';
import {selectGoalId} from './assignment';
import type {Goal} from './goal';

function selectGoal(goals: Goal[], values: Partial<Activity> = {}, earlierActivities: Activity[] = []) {
  const timelines = goals.map(goal => buildTimeline(goal));
  return selectGoalId(
    buildActivity('2027-01-08 07:00', values),
    buildWeekSummary('2027-01-08', timelines, earlierActivities),
  );
}

function buildSessions(...goalIds: string[]) {
  return goalIds.map(goalId => buildActivity('2027-01-04 07:00', {goalId}));
}

describe('matching', () => {
  const tennisGoal = buildGoal({name: 'Tennis', activityTypes: ['Tennis']});

  test('returns null when no goal accepts the type', () => {
    expect(selectGoal([buildGoal()], {type: 'dance'})).toBeNull();
  });

  test('matches customLabel ignoring case and outer spaces', () => {
    const goals = [buildGoal({name: 'Swimming', activityTypes: ['Swimming']}), tennisGoal];

    expect(selectGoal(goals, {type: 'other', customLabel: 'tennis '})).toBe('tennis');
  });

  test('prefers a label match to plain other, even with more sessions', () => {
    const goals = [buildGoal({name: 'Anything', activityTypes: ['other']}), tennisGoal];

    expect(selectGoal(goals, {type: 'other', customLabel: 'Tennis'}, buildSessions('tennis'))).toBe('tennis');
  });

  test('matches the label of an activity with a built-in type', () => {
    expect(
      selectGoal([buildGoal({name: 'Yoga', activityTypes: ['Yoga']})], {
        type: 'mobility',
        customLabel: 'Yoga',
      }),
    ).toBe('yoga');
  });

  test.each(['createdAt', 'deletedAt'])('skips a goal with %s in a later week', field => {
    expect(selectGoal([buildGoal({[field]: parseLocalTime('2027-01-12 07:00')})])).toBeNull();
  });

  test.each([
    ['2027-01-05 07:00', 'running'],
    ['2027-01-06 07:00', null],
  ])('with a pause from 6 January, assigns %s to %j', (localTime, expectedGoalId) => {
    const timeline = buildTimeline(buildGoal(), [{startDate: '2027-01-06', endDate: null}]);

    expect(selectGoalId(buildActivity(localTime), buildWeekSummary('2027-01-08', [timeline]))).toBe(
      expectedGoalId,
    );
  });
});

describe('ranking', () => {
  test('prefers the fewest credited sessions', () => {
    expect(selectGoal([buildGoal(), buildGoal({name: 'Trail'})], {}, buildSessions('running'))).toBe('trail');
  });

  test('then prefers a goal for which the activity earns credit', () => {
    const longRunGoal = buildGoal({name: 'Long run', minMinutes: 60, idealMinutes: 90, perWeek: 1});

    expect(selectGoal([longRunGoal, buildGoal()], {durationMin: 30})).toBe('running');
  });

  test('then prefers a goal that is not yet met', () => {
    expect(
      selectGoal(
        [buildGoal({name: 'Trail', perWeek: 1}), buildGoal()],
        {},
        buildSessions('trail', 'running'),
      ),
    ).toBe('running');
  });

  test('then prefers the oldest goal', () => {
    expect(
      selectGoal([buildGoal(), buildGoal({name: 'Trail', createdAt: parseLocalTime('2027-01-01 07:00')})]),
    ).toBe('trail');
  });
});
