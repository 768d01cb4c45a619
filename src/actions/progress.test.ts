import noop from 'lodash/noop';
import range from 'lodash/range';
import {mapInBatches, scaleProgress} from './progress';

test('mapInBatches passes each item with its index in the whole array', async () => {
  const sums = await mapInBatches(range(2500), (item, index) => item + index, noop);

  expect(sums).toEqual(range(0, 5000, 2));
});

test('mapInBatches reports progress after each batch', async () => {
  const fractions: number[] = [];

  await mapInBatches(range(2500), String, fraction => fractions.push(fraction));

  expect(fractions).toEqual([0.4, 0.8, 1]);
});

test('mapInBatches lets a timer run after the first batch', async () => {
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true), 0);

  const results = await mapInBatches(range(2500), () => hasTimerRun, noop);

  expect(results.indexOf(true)).toBe(1000);
});

test('scaleProgress maps 0–1 to the given range', () => {
  const fractions: number[] = [];

  [0, 0.5, 1].forEach(scaleProgress(fraction => fractions.push(fraction), 0.5, 1));

  expect(fractions).toEqual([0.5, 0.75, 1]);
});
