import {buildGoal} from '../../test/builders';
import {calculateSessionCredit} from './score';

test.each([
  [19, 0],
  [20, 0.7],
  [30, 0.85],
  [40, 1],
  [720, 1],
])('%i minutes earn %d with targets 20–40', (durationMin, expectedCredit) => {
  expect(calculateSessionCredit(durationMin, buildGoal())).toBeCloseTo(expectedCredit, 10);
});

test('returns 1 at minMinutes when idealMinutes equals minMinutes', () => {
  expect(calculateSessionCredit(20, buildGoal({idealMinutes: 20}))).toBe(1);
});
