import {parseLocalTime} from '../../test/time';
import {getDateFormats} from './dateFormats';

test('formats a Gregorian date when the locale has another calendar', () => {
  const {formatShortDate} = getDateFormats({languageTag: 'en-u-ca-buddhist', hourCycle: 'h23'});

  expect(formatShortDate('2026-12-31', '2027-01-04')).toBe('Dec 31, 2026');
});

test('formats a time with hourCycle instead of the default of the locale', () => {
  const {formatTime} = getDateFormats({languageTag: 'en-US', hourCycle: 'h23'});

  expect(formatTime(parseLocalTime('2027-01-04 18:05'))).toBe('18:05');
});
