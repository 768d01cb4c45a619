import {buildActivityInput} from '../../test/builders';
import {parseLocalTime} from '../../test/time';
import {listInvalidActivityFields} from './activity';

const NOON = parseLocalTime('2027-01-04 12:00');

test.each([
  ['2027-01-04 12:05', []],
  ['2027-01-04 12:06', ['startAt']],
  ['1999-12-01 12:00', ['startAt']],
])('at 12:00, a start at %s has the invalid fields %j', (localTime, expectedFields) => {
  expect(listInvalidActivityFields(buildActivityInput(localTime), NOON)).toEqual(expectedFields);
});

test('accepts a future startAt that equals storedStartAt', () => {
  const input = buildActivityInput('2027-01-05 12:00');

  expect(listInvalidActivityFields(input, NOON, input.startAt)).toEqual([]);
});

test.each([
  [0, ['durationMin']],
  [1, []],
  [720, []],
  [721, ['durationMin']],
])('durationMin %i has the invalid fields %j', (durationMin, expectedFields) => {
  expect(listInvalidActivityFields(buildActivityInput('2027-01-04 07:00', {durationMin}), NOON)).toEqual(
    expectedFields,
  );
});

test.each([
  [200, []],
  [201, ['note']],
])('a note of %i characters has the invalid fields %j', (length, expectedFields) => {
  const input = buildActivityInput('2027-01-04 07:00', {note: 'x'.repeat(length)});

  expect(listInvalidActivityFields(input, NOON)).toEqual(expectedFields);
});
