import {buildGoal} from '../../test/builders';
import {goalInputSchema} from './goal';
import {listInvalidFields} from './validation';

test.each([
  {minMinutes: 1, idealMinutes: 1, perWeek: 1},
  {minMinutes: 300, idealMinutes: 480, perWeek: 14},
  {name: '🏃'.repeat(40)},
])('accepts %j', values => {
  expect(listInvalidFields(goalInputSchema, buildGoal(values))).toEqual([]);
});

test.each([
  ['name', {name: ''}],
  ['name', {name: 'x'.repeat(41)}],
  ['activityTypes', {activityTypes: []}],
  ['minMinutes', {minMinutes: 0}],
  ['minMinutes', {minMinutes: 301, idealMinutes: 400}],
  ['idealMinutes', {idealMinutes: 19}],
  ['idealMinutes', {idealMinutes: 481}],
  ['perWeek', {perWeek: 0}],
  ['perWeek', {perWeek: 15}],
  ['perWeek', {perWeek: NaN}],
])('rejects %s in %j', (field, values) => {
  expect(listInvalidFields(goalInputSchema, buildGoal(values))).toEqual([field]);
});
