import {registerCleanup} from '../../test/cleanup';
import {createFakeHealthKit, type HealthRecords} from '../../test/fakes/fakeHealthKit';
import {
  buildRawHrvSample,
  buildRawRestingHrSample,
  buildRawSleepSample,
  buildRawWorkout,
  formatHealthKitDate,
} from '../../test/healthBuilders';
import {parseLocalTime} from '../../test/time';
import {createHealthKitSource} from './healthKitSource';

const JANUARY = {startMs: Date.UTC(2027, 0, 1), endMs: Date.UTC(2027, 1, 1)};
const RUN = buildRawWorkout('2027-01-04 07:00');

function createSource(records?: HealthRecords) {
  const healthKit = createFakeHealthKit(records);
  return {healthKit, source: createHealthKitSource(healthKit)};
}

async function readWorkout(record: unknown) {
  const {workouts} = await createSource({workouts: [record]}).source.readWorkouts(JANUARY);
  return workouts[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  registerCleanup(() => jest.useRealTimers());
});

describe('requestReadAccess', () => {
  test('requests four read permissions and no write permission', async () => {
    const {healthKit, source} = createSource();

    await source.requestReadAccess();

    expect(healthKit.getRequestedPermissions()).toEqual({
      read: ['Workout', 'HeartRateVariability', 'RestingHeartRate', 'SleepAnalysis'],
      write: [],
    });
  });

  test('has no timeout', async () => {
    const {healthKit, source} = createSource();
    healthKit.initHealthKit = (_, callback) => setTimeout(() => callback(null, true), 60_000);

    const request = source.requestReadAccess();
    await jest.advanceTimersByTimeAsync(60_000);

    await expect(request).resolves.toBeUndefined();
  });

  test('rejects with the native message', async () => {
    const {healthKit, source} = createSource();
    healthKit.initHealthKit = (_, callback) => callback({message: 'HealthKit data is not available'});

    await expect(source.requestReadAccess()).rejects.toThrow('HealthKit data is not available');
  });
});

describe('readWorkouts', () => {
  test('maps a record with every native field', async () => {
    const workout = await readWorkout({
      activityId: 24,
      id: '0A1B2C3D-0000-4000-8000-000000000001',
      activityName: 'Hiking',
      calories: 310.5,
      tracked: true,
      metadata: {HKIndoorWorkout: 0},
      sourceName: 'Apple Watch',
      sourceId: 'com.apple.health.watch',
      device: 'Watch7,1',
      distance: 2.1,
      start: '2027-01-04T07:10:00.000-0500',
      end: '2027-01-04T07:42:00.000-0500',
      duration: 1920.4,
      workoutEvents: [],
    });

    expect(workout).toEqual({
      externalId: '0A1B2C3D-0000-4000-8000-000000000001',
      type: 'walking',
      customLabel: 'Hiking',
      startAt: Date.UTC(2027, 0, 4, 12, 10),
      endAt: Date.UTC(2027, 0, 4, 12, 42),
      durationMin: 32,
      sourceId: 'com.apple.health.watch',
      sourceName: 'Apple Watch',
    });
  });

  test.each([
    [0, 1],
    [1169, 19],
    [1170, 20],
    [43_230, 720],
  ])('converts a duration of %d s to %d min', async (duration, expectedMin) => {
    const workout = await readWorkout(buildRawWorkout('2027-01-04 07:00', {duration}));

    expect(workout?.durationMin).toBe(expectedMin);
  });

  test('takes durationMin of a paused workout from duration', async () => {
    const workout = await readWorkout({...RUN, end: formatHealthKitDate('2027-01-04 07:45'), duration: 900});

    expect(workout?.durationMin).toBe(15);
  });

  test.each([
    '2027-01-04T12:00:00Z',
    '2027-01-04T12:00:00.000+0000',
    '2027-01-04T08:00:00.000-0400',
    '2027-01-04T17:45:00.000+0545',
    '2027-01-04T13:00:00+01:00',
  ])('parses the start %s', async start => {
    expect((await readWorkout({...RUN, start}))?.startAt).toBe(Date.UTC(2027, 0, 4, 12));
  });

  test('accepts a record without sourceId and sourceName', async () => {
    const workout = await readWorkout({...RUN, sourceId: undefined, sourceName: undefined});

    expect(workout).toMatchObject({sourceId: null, sourceName: null});
  });

  test.each([
    ['null', null],
    ['a string', 'Running'],
    ['a record without id', {...RUN, id: undefined}],
    ['a record without duration', {...RUN, duration: undefined}],
    ['a negative duration', {...RUN, duration: -1}],
    ['a duration of NaN', {...RUN, duration: NaN}],
    ['an unreadable start', {...RUN, start: 'yesterday'}],
    ['a start without an offset', {...RUN, start: '2027-01-04T07:00:00.000'}],
    ['a nonexistent end date', {...RUN, end: '2027-02-30T07:00:00.000-0500'}],
    ['an end before the start', {...RUN, end: formatHealthKitDate('2027-01-04 06:59')}],
  ])('skips and counts %s, and returns the other records', async (_, record) => {
    const batch = await createSource({workouts: [record, RUN]}).source.readWorkouts(JANUARY);

    expect(batch).toMatchObject({workouts: [{externalId: RUN.id}], skippedCount: 1});
  });

  test('resolves with no workouts after a denial', async () => {
    const {healthKit, source} = createSource({workouts: [RUN]});
    healthKit.setMode('denied');

    expect(await source.readWorkouts(JANUARY)).toEqual({workouts: [], skippedCount: 0});
  });

  test('rejects a result without a data array', async () => {
    const {healthKit, source} = createSource();
    healthKit.getAnchoredWorkouts = (_, callback) => callback(null, {anchor: ''});

    await expect(source.readWorkouts(JANUARY)).rejects.toThrow('expected array');
  });
});

describe('a failing query', () => {
  test('succeeds when its retry does', async () => {
    const {healthKit, source} = createSource({workouts: [RUN]});
    healthKit.setMode('error');

    const query = source.readWorkouts(JANUARY);
    healthKit.setMode('allowed');
    await jest.advanceTimersByTimeAsync(500);

    expect((await query).workouts).toHaveLength(1);
  });

  test('rejects with the native message when its retry fails', async () => {
    const {healthKit, source} = createSource();
    healthKit.setMode('error');

    const outcome = source.readWorkouts(JANUARY).catch(String);
    await jest.advanceTimersByTimeAsync(500);

    expect(await outcome).toBe('Error: HealthKit call failed: Protected health data is inaccessible');
  });

  test('rejects after 10 seconds when the callback never comes', async () => {
    const {healthKit, source} = createSource();
    healthKit.setMode('timeout');

    const outcome = source.readHrvSamples(JANUARY).catch(String);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await outcome).toBe('Error: HealthKit query exceeded the timeout of 10000 ms');
  });

  test('shares one timeout with its retry', async () => {
    const {healthKit, source} = createSource();
    healthKit.setMode('error');

    const outcome = source.readWorkouts(JANUARY).catch(String);
    healthKit.setMode('timeout');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await outcome).toBe('Error: HealthKit query exceeded the timeout of 10000 ms');
  });

  test.each([
    [9999, 'fulfilled'],
    [10_000, 'rejected'],
  ])('with a callback after %d ms is %s', async (delayMs, expectedStatus) => {
    const {healthKit, source} = createSource({workouts: [RUN]});
    healthKit.setMode('timeout');

    const outcomes = Promise.allSettled([source.readWorkouts(JANUARY)]);
    await jest.advanceTimersByTimeAsync(delayMs);
    healthKit.releaseCallbacks();

    expect(await outcomes).toMatchObject([{status: expectedStatus}]);
  });
});

describe('hasWorkoutBefore', () => {
  test.each([
    ['2027-01-04 07:00', false],
    ['2027-01-04 07:01', true],
    ['2037-01-01 00:00', true],
  ])('before %s is %s for a run on 4 January at 07:00', async (endTime, expected) => {
    const {source} = createSource({workouts: [RUN]});

    expect(await source.hasWorkoutBefore(parseLocalTime(endTime))).toBe(expected);
  });
});

describe('sample queries', () => {
  test('convert HRV from seconds to milliseconds', async () => {
    const {source} = createSource({
      hrvSamples: [{...buildRawHrvSample('2027-01-04 06:00', 0), value: 0.048}],
    });

    expect(await source.readHrvSamples(JANUARY)).toEqual([
      {startMs: Date.UTC(2027, 0, 4, 11), endMs: Date.UTC(2027, 0, 4, 11), value: 48},
    ]);
  });

  test('omit malformed samples', async () => {
    const sample = buildRawRestingHrSample('2027-01-04 06:00', 55);
    const {source} = createSource({
      restingHeartRateSamples: [sample, null, {...sample, value: 0}, {...sample, value: '55'}, {value: 55}],
    });

    expect(await source.readRestingHrSamples(JANUARY)).toMatchObject([{value: 55}]);
  });

  test.each([
    ['ASLEEP', 1],
    ['CORE', 1],
    ['DEEP', 1],
    ['REM', 1],
    ['INBED', 0],
    ['AWAKE', 0],
    ['UNKNOWN', 0],
  ])('map a %s record to %d sleep intervals', async (value, expectedCount) => {
    const {source} = createSource({
      sleepSamples: [buildRawSleepSample('2027-01-03 23:00', '2027-01-04 06:00', value)],
    });

    expect(await source.readSleepIntervals(JANUARY)).toHaveLength(expectedCount);
  });
});
