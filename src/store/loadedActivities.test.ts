import {buildActivity, buildGoal, buildStrengthGoal} from '../../test/builders';
import {createTestContext} from '../../test/testContext';
import {createWeek} from '../domain/week';

const oldRun = buildActivity('2027-01-05 07:00');
const oldHiddenRun = buildActivity('2027-01-06 07:00', {hidden: true});
const oldStrength = buildActivity('2027-01-07 07:00', {type: 'strength'});
const recentRun = buildActivity('2027-09-07 07:00');
const tables = {
  goals: [buildGoal(), buildStrengthGoal()],
  activities: [oldRun, oldHiddenRun, oldStrength, recentRun],
};
const initialState = {now: '2027-09-10 12:00', ...tables};

describe('the activities of one goal', () => {
  test('readVisibleActivityCount counts unloaded activities but not hidden ones', async () => {
    const {store} = await createTestContext(initialState);

    expect(await store.readVisibleActivityCount('running')).toBe(2);
  });

  test('loadGoalActivities loads activities of any date, including hidden ones', async () => {
    const {store} = await createTestContext(initialState);

    await store.loadGoalActivities('running');

    expect(new Set(store.listGoalActivities('running'))).toEqual(new Set([oldRun, oldHiddenRun, recentRun]));
  });

  test('loadGoalActivities does not load the activities of other goals', async () => {
    const {store} = await createTestContext(initialState);

    await store.loadGoalActivities('running');

    expect(store.getActivity(oldStrength.id)).toBeUndefined();
  });

  test('listGoalActivities throws after replaceAllTables has unloaded the activities', async () => {
    const {store} = await createTestContext(initialState);
    await store.loadGoalActivities('running');

    await store.replaceAllTables(() => tables);

    expect(() => store.listGoalActivities('running')).toThrow('goalId running are not loaded');
  });
});

describe('listActivities', () => {
  const week = createWeek('2027-09-06');
  const movedRun = buildActivity('2027-09-09 07:00', {id: recentRun.id});

  test('lists an activity once after a commit moves it to another date', async () => {
    const {store} = await createTestContext(initialState);

    await store.commitChanges(() => ({put: {activities: [movedRun]}}));

    expect(store.listActivities(week)).toEqual([movedRun]);
  });

  test('lists an activity once after replaceAllTables moves it to another date', async () => {
    const {store} = await createTestContext(initialState);

    await store.replaceAllTables(() => ({...tables, activities: [movedRun]}));

    expect(store.listActivities(week)).toEqual([movedRun]);
  });

  test('omits a removed activity', async () => {
    const {store} = await createTestContext(initialState);

    await store.commitChanges(() => ({remove: {activities: [recentRun.id]}}));

    expect(store.listActivities(week)).toEqual([]);
  });
});
