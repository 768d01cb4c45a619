import {buildActivity, buildGoal} from '../../test/builders';
import {createTestContext, createTestDevice, launchStore} from '../../test/testContext';
import {createWeek} from '../domain/week';
import {openStore} from './openStore';

const OLD_RUN = buildActivity('2027-01-04 07:00');
const RECENT_RUN = buildActivity('2027-05-31 07:00');
const INITIAL_STATE = {now: '2027-06-01 12:00', goals: [buildGoal()], activities: [OLD_RUN, RECENT_RUN]};

describe('the loaded range', () => {
  test('holds only recent activities after launch', async () => {
    const {store} = await createTestContext(INITIAL_STATE);

    expect([store.getActivity(OLD_RUN.id), store.getActivity(RECENT_RUN.id)]).toEqual([
      undefined,
      RECENT_RUN,
    ]);
  });

  test('makes a read of an earlier week throw', async () => {
    const {store} = await createTestContext(INITIAL_STATE);

    expect(() => store.getWeekActivities(createWeek('2027-01-04'))).toThrow('is before loadedSinceMs');
  });

  test('is extended by loadActivitiesSince', async () => {
    const {store} = await createTestContext(INITIAL_STATE);

    await store.loadActivitiesSince('2027-01-04');

    expect(store.getWeekActivities(createWeek('2027-01-04'))).toEqual([OLD_RUN]);
  });

  test('is unchanged after a failed read', async () => {
    const {store, databaseFile} = await createTestContext(INITIAL_STATE);
    databaseFile.failReads();

    await expect(store.loadActivitiesSince('2027-01-04')).rejects.toThrow('disk I/O error');

    expect(store.hasActivitiesLoadedSince('2027-01-04')).toBe(false);
  });
});

describe('commitChanges', () => {
  test.each([
    "'); DROP TABLE activities; --",
    '\uFFFDstart',
    '\uFFFC',
    '{"json": 1}',
    '123',
    'ジョギング 🏃‍♀️',
  ])('stores the note %j unchanged', async note => {
    const context = await createTestContext(INITIAL_STATE);

    await context.store.commitChanges(() => ({put: {activities: [{...RECENT_RUN, note}]}}));

    expect((await launchStore(context)).store.getActivity(RECENT_RUN.id)?.note).toBe(note);
  });

  test('rejects a record that could not be read again', async () => {
    const {store} = await createTestContext(INITIAL_STATE);

    await expect(
      store.commitChanges(() => ({put: {activities: [{...RECENT_RUN, durationMin: 0}]}})),
    ).rejects.toThrow('durationMin');
  });

  test('builds each commit from the result of the previous one', async () => {
    const {store} = await createTestContext(INITIAL_STATE);
    const incrementWeekStartDay = () =>
      store.commitChanges(() => ({
        put: {settings: [{...store.getSettings(), weekStartDay: store.getSettings().weekStartDay + 1}]},
      }));

    await Promise.all([incrementWeekStartDay(), incrementWeekStartDay()]);

    expect(store.getSettings().weekStartDay).toBe(3);
  });

  test("stores more values than SQLite's parameter limit", async () => {
    const {store} = await createTestContext({...INITIAL_STATE, activities: []});
    const activities = Array.from({length: 3000}, (_, index) => ({...RECENT_RUN, id: String(index)}));

    await store.commitChanges(() => ({put: {activities}}));

    expect((await store.readAllTables()).activities).toHaveLength(3000);
  });

  test('removes a moved activity from its previous week', async () => {
    const {store} = await createTestContext(INITIAL_STATE);
    const week = createWeek('2027-05-31');
    expect(store.getWeekActivities(week)).toHaveLength(1);

    await store.commitChanges(() => ({put: {activities: [{...RECENT_RUN, startAt: OLD_RUN.startAt}]}}));

    expect(store.getWeekActivities(week)).toEqual([]);
  });
});

test('a failed read at launch leaves every row', async () => {
  const device = await createTestDevice(INITIAL_STATE);
  device.databaseFile.failReads();
  await expect(openStore(device.databaseFile, device.clock.getNow())).rejects.toThrow('disk I/O error');

  device.databaseFile.clearFaults();
  const {store} = await launchStore(device);

  expect((await store.readAllTables()).activities).toEqual([OLD_RUN, RECENT_RUN]);
});
