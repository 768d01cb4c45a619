import {formatCredit, formatTotalDuration} from './numberText';

test.each([
  [0.7 + 0.075, '0.78'],
  [1, '1.00'],
  [0, '0.00'],
  [null, '—'],
])('formats credit %d as %s', (credit, expectedText) => {
  expect(formatCredit(credit)).toBe(expectedText);
});

test.each([
  [0, '0 min'],
  [59, '59 min'],
  [60, '1 h'],
  [920, '15 h 20 min'],
])('formats %i minutes as %s', (totalMinutes, expectedText) => {
  expect(formatTotalDuration(totalMinutes)).toBe(expectedText);
});
