import {createFakeOperatingSystem} from '../../test/fakes/fakeOperatingSystem';
import {parseLocalTime} from '../../test/time';
import {createSystemClock} from './systemClock';

function createSubscribedClock(localTime: string) {
  jest.useFakeTimers({now: parseLocalTime(localTime)});
  const operatingSystem = createFakeOperatingSystem();
  const clock = createSystemClock(operatingSystem);
  const tickTimes: number[] = [];
  const unsubscribe = clock.subscribe(() => tickTimes.push(clock.getNow()));
  return {operatingSystem, tickTimes, unsubscribe};
}

afterEach(() => {
  jest.useRealTimers();
});

test('ticks at the start of each minute', () => {
  const {tickTimes} = createSubscribedClock('2027-01-04 23:58:45');

  jest.advanceTimersByTime(90_000);

  expect(tickTimes).toEqual(['2027-01-04 23:59', '2027-01-05 00:00'].map(parseLocalTime));
});

test('ticks when the app enters the foreground', () => {
  const {operatingSystem, tickTimes} = createSubscribedClock('2027-01-04 22:00:00');
  jest.setSystemTime(parseLocalTime('2027-01-05 07:00:40'));

  operatingSystem.emitForeground();

  expect(tickTimes).toEqual([parseLocalTime('2027-01-05 07:00:40')]);
});

test('ticks at the start of the next minute after a suspension', () => {
  const {operatingSystem, tickTimes} = createSubscribedClock('2027-01-04 22:00:00');
  jest.setSystemTime(parseLocalTime('2027-01-05 07:00:40'));
  operatingSystem.emitForeground();

  jest.advanceTimersByTime(20_000);

  expect(tickTimes.at(-1)).toBe(parseLocalTime('2027-01-05 07:01'));
});

test('keeps one timer after the app enters the foreground', () => {
  const {operatingSystem} = createSubscribedClock('2027-01-04 22:00:00');

  operatingSystem.emitForeground();

  expect(jest.getTimerCount()).toBe(1);
});

test('does not call a listener after it unsubscribes', () => {
  const {tickTimes, unsubscribe} = createSubscribedClock('2027-01-04 22:00:00');

  unsubscribe();
  jest.advanceTimersByTime(60_000);

  expect(tickTimes).toEqual([]);
});
