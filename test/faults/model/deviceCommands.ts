import fc from 'fast-check';
import {setTimeZone} from '../../time';
import {relaunchApp} from '../testApp';
import {DAY_MS, getMidnightMs, getWeekStartDate, MINUTE_MS, shiftDate} from './calendar';
import {defineCommand} from './command';
import {getToday, verifyHistory} from './verification';

// Havana skips midnight on 14 March 2027. Kiritimati and Honolulu show the same time on different dates.
const TIME_ZONES = [
  'America/New_York',
  'America/Havana',
  'Asia/Kathmandu',
  'Pacific/Auckland',
  'Pacific/Honolulu',
  'Pacific/Kiritimati',
];

const moveClockCommand = defineCommand(
  'moveClock',
  {
    dayCount: fc.oneof(
      fc.integer({min: 1, max: 8}),
      fc.integer({min: -8, max: 25}),
      fc.integer({min: -80, max: 90}),
    ),
  },
  (_, {clock}, {dayCount}) => clock.setNow(clock.getNow() + dayCount * DAY_MS),
);

const moveToWeekEndCommand = defineCommand(
  'moveClockToWeekEnd',
  {offsetMin: fc.integer({min: -5, max: 1})},
  ({data}, app, {offsetMin}) => {
    const endDate = getWeekStartDate(shiftDate(getToday(app), 7), data.settings.weekStartDay);
    app.clock.setNow(getMidnightMs(endDate) + offsetMin * MINUTE_MS);
  },
);

const setTimeZoneCommand = defineCommand(
  'setTimeZone',
  {timeZone: fc.constantFrom(...TIME_ZONES)},
  (_, __, {timeZone}) => setTimeZone(timeZone),
);

const relaunchCommand = defineCommand('relaunch', {}, async (model, app) => {
  await relaunchApp(app);
  model.undo = undefined;
});

const scrollHistoryCommand = defineCommand(
  'scrollHistory',
  {weekCount: fc.nat(16)},
  ({data}, app, {weekCount}) => verifyHistory(data, app, weekCount),
);

export const DEVICE_COMMANDS = [
  {weight: 9, arbitrary: moveClockCommand},
  {weight: 3, arbitrary: moveToWeekEndCommand},
  {weight: 3, arbitrary: setTimeZoneCommand},
  {weight: 3, arbitrary: relaunchCommand},
  {weight: 2, arbitrary: scrollHistoryCommand},
];
