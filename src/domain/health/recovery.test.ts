import {buildDailySamples} from '../../../test/healthBuilders';
import {parseLocalTime} from '../../../test/time';
import {assessRecovery, EMPTY_RECOVERY_SAMPLES, type RecoverySamples} from './recovery';

function buildSample(localTime: string, value: number) {
  return {startMs: parseLocalTime(localTime), endMs: parseLocalTime(localTime), value};
}

function buildBaseline(value: number, lastDate = '2027-03-07') {
  return buildDailySamples(buildSample, lastDate, Array(7).fill(value));
}

/** `baselineValue` on 1–7 March, and `currentValue` on 8 March at 06:00. */
function buildSeries(baselineValue: number, currentValue: number) {
  return [...buildBaseline(baselineValue), buildSample('2027-03-08 06:00', currentValue)];
}

function assessSamples(samples: Partial<RecoverySamples>, now = '2027-03-08 12:00') {
  return assessRecovery({...EMPTY_RECOVERY_SAMPLES, ...samples}, parseLocalTime(now));
}

describe('thresholds', () => {
  test.each([
    [60, 48, true],
    [60, 50, true],
    [60, 51, false],
    [60, 90, false],
    [42, 35.7, false],
    [33, 28.05, false],
    [47, 39.95, false],
    [58, 49.3, false],
  ])('HRV with baseline %d and value %d has isLow %s', (baselineValue, currentValue, expected) => {
    expect(assessSamples({hrvSamples: buildSeries(baselineValue, currentValue)})?.isLow).toBe(expected);
  });

  test.each([
    [55, 61, true],
    [55, 60, false],
    [55, 45, false],
    [59.4, 64.4, false],
  ])(
    'resting heart rate with baseline %d and value %d has isLow %s',
    (baselineValue, currentValue, expected) => {
      expect(assessSamples({restingHrSamples: buildSeries(baselineValue, currentValue)})?.isLow).toBe(
        expected,
      );
    },
  );

  test('one low metric is enough', () => {
    const assessment = assessSamples({
      hrvSamples: buildSeries(60, 60),
      restingHrSamples: buildSeries(55, 61),
    });

    expect(assessment).toMatchObject({
      isLow: true,
      hrv: {deviation: 'none'},
      restingHr: {deviation: 'large'},
    });
  });

  test.each([
    [51, 'none'],
    [50, 'small'],
    [48, 'small'],
    [47, 'large'],
  ])('with baseline 60 and standard deviation 12, HRV %d has deviation %s', (currentValue, deviation) => {
    const hrvSamples = buildDailySamples(buildSample, '2027-03-08', [
      48,
      72,
      48,
      72,
      48,
      72,
      48,
      72,
      currentValue,
    ]);

    expect(assessSamples({hrvSamples})?.hrv).toEqual({
      currentValue,
      baselineValue: 60,
      standardDeviation: 12,
      deviation,
    });
  });
});

describe('currentValue', () => {
  test('is the mean of the latest date', () => {
    const hrvSamples = [...buildSeries(60, 70), buildSample('2027-03-08 11:00', 40)];

    expect(assessSamples({hrvSamples})?.hrv?.currentValue).toBe(55);
  });

  test('ignores samples after now', () => {
    const hrvSamples = [...buildSeries(60, 70), buildSample('2027-03-08 13:00', 40)];

    expect(assessSamples({hrvSamples})?.hrv?.currentValue).toBe(70);
  });

  test('includes samples of that date that are older than 36 hours', () => {
    const hrvSamples = [...buildSeries(60, 70), buildSample('2027-03-08 22:00', 40)];

    expect(assessSamples({hrvSamples}, '2027-03-10 08:00')?.hrv?.currentValue).toBe(55);
  });

  test.each([
    ['2027-03-09 18:00', 48],
    ['2027-03-09 18:01', undefined],
  ])('of a sample on 8 March at 06:00, at %s, is %s', (now, expected) => {
    expect(assessSamples({hrvSamples: buildSeries(60, 48)}, now)?.hrv?.currentValue).toBe(expected);
  });

  test('uses a day-long sample that ends within the last 36 hours', () => {
    const sample = {...buildSample('2027-03-08 00:01', 57), endMs: parseLocalTime('2027-03-08 23:00')};

    const assessment = assessSamples({restingHrSamples: [...buildBaseline(55), sample]}, '2027-03-09 20:00');

    expect(assessment?.restingHr?.currentValue).toBe(57);
  });
});

describe('baselineValue', () => {
  test('weights each date equally', () => {
    const hrvSamples = [...buildSeries(60, 48), buildSample('2027-03-07 20:00', 74)];

    expect(assessSamples({hrvSamples})?.hrv?.baselineValue).toBe(61);
  });

  test('needs more than six dates', () => {
    expect(assessSamples({hrvSamples: buildSeries(60, 48).slice(1)})).toBeNull();
  });

  test.each([
    ['2027-02-14', 60],
    ['2027-02-13', undefined],
  ])('on 8 March, from seven dates that end on %s, is %s', (lastDate, expected) => {
    const hrvSamples = [...buildBaseline(60, lastDate), buildSample('2027-03-08 06:00', 48)];

    expect(assessSamples({hrvSamples})?.hrv?.baselineValue).toBe(expected);
  });
});

describe('sleep', () => {
  const sleepIntervals = [
    {startMs: parseLocalTime('2027-03-08 03:00'), endMs: parseLocalTime('2027-03-08 05:00')},
  ];

  test('never makes recovery low', () => {
    expect(assessSamples({hrvSamples: buildSeries(60, 60), sleepIntervals})).toMatchObject({
      isLow: false,
      sleepMin: 120,
    });
  });

  test('gives no assessment on its own', () => {
    expect(assessSamples({sleepIntervals})).toBeNull();
  });
});
