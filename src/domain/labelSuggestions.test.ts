import {suggestLabels} from './labelSuggestions';

test("lists the user's labels before Health's, without built-in types", () => {
  expect(suggestLabels('', ['running', 'Bouldering'], [])).toEqual([
    'Bouldering',
    'Swimming',
    'Yoga',
    'Tennis',
  ]);
});

test('filters by the typed text, ignoring case', () => {
  expect(suggestLabels(' TENN', [], [])).toEqual(['Tennis', 'Table Tennis']);
});

test('omits excludedLabels', () => {
  expect(suggestLabels('tenn', [], ['tennis'])).toEqual(['Table Tennis']);
});
