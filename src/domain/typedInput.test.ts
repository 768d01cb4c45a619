import {cleanOptionalText, parseWholeNumber} from './typedInput';

test.each(['45', ' 45 ', '045', '٤٥', '۴۵', '४५', '৪৫', '๔๕', '４５', '\uFFFC45'])(
  'parses %j as 45',
  text => {
    expect(parseWholeNumber(text)).toBe(45);
  },
);

test.each(['', ' ', '4.5', '4,5', '-45', '1e2', '4 5', '45 min', '0x2D', '²'])('parses %j as NaN', text => {
  expect(parseWholeNumber(text)).toBeNaN();
});

test.each([
  ['  Felt good \n', 'Felt good'],
  ['\uFFFCDictated', 'Dictated'],
  ['Two\nlines 🏃', 'Two\nlines 🏃'],
  [' \uFFFC ', null],
])('cleans %j to %j', (text, expectedText) => {
  expect(cleanOptionalText(text)).toBe(expectedText);
});
