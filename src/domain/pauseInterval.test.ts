import fc from 'fast-check';
import {addDays} from './localDate';
import {
  endCurrentPause,
  findFirstActiveDate,
  isPausedOnDate,
  mergePauseDates,
  type PauseDates,
} from './pauseInterval';

const DATES = Array.from({length: 60}, (_, index) => addDays('2027-02-01', index));
const LATER_DATE = '2027-06-01';

const dateArbitrary = fc.constantFrom(...DATES.slice(0, 40));
const intervalsArbitrary = fc.array(
  fc
    .tuple(dateArbitrary, fc.option(fc.integer({min: 1, max: 14}), {freq: 10}))
    .map(([startDate, dayCount]) => ({
      startDate,
      endDate: dayCount === null ? null : addDays(startDate, dayCount),
    })),
  {maxLength: 6},
);

function listPausedDates(intervals: PauseDates[]) {
  return DATES.filter(date => isPausedOnDate(intervals, date));
}

test('endDate is exclusive', () => {
  expect(listPausedDates([{startDate: '2027-02-03', endDate: '2027-02-05'}])).toEqual([
    '2027-02-03',
    '2027-02-04',
  ]);
});

describe('mergePauseDates', () => {
  test('keeps the set of paused dates', () => {
    fc.assert(
      fc.property(intervalsArbitrary, intervals => {
        expect(listPausedDates(mergePauseDates(intervals, LATER_DATE))).toEqual(listPausedDates(intervals));
      }),
    );
  });

  test('puts each date in at most one interval', () => {
    fc.assert(
      fc.property(intervalsArbitrary, intervals => {
        const merged = mergePauseDates(intervals, LATER_DATE);

        expect(merged.flatMap(interval => listPausedDates([interval]))).toEqual(listPausedDates(merged));
      }),
    );
  });

  test('does not depend on the order of the intervals', () => {
    fc.assert(
      fc.property(intervalsArbitrary, intervals => {
        expect(mergePauseDates([...intervals].reverse(), LATER_DATE)).toEqual(
          mergePauseDates(intervals, LATER_DATE),
        );
      }),
    );
  });

  test('keeps adjacent intervals separate', () => {
    const intervals = [
      {startDate: '2027-02-01', endDate: '2027-02-08'},
      {startDate: '2027-02-08', endDate: null},
    ];

    expect(mergePauseDates(intervals, LATER_DATE)).toEqual(intervals);
  });
});

test('endCurrentPause makes today active and changes no earlier date', () => {
  fc.assert(
    fc.property(intervalsArbitrary, dateArbitrary, (intervals, today) => {
      const pausedDates = listPausedDates(endCurrentPause(mergePauseDates(intervals, today), today, today));

      expect(pausedDates.filter(date => date <= today)).toEqual(
        listPausedDates(intervals).filter(date => date < today),
      );
    }),
  );
});

test('findFirstActiveDate agrees with a search over each date', () => {
  fc.assert(
    fc.property(intervalsArbitrary, dateArbitrary, (intervals, today) => {
      const expectedDate = DATES.find(date => date >= today && !isPausedOnDate(intervals, date)) ?? null;

      expect(findFirstActiveDate(intervals, today)).toBe(expectedDate);
    }),
  );
});
