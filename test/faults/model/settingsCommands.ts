import fc from 'fast-check';
import {excludePlanDate} from '../../../src/actions/guidance';
import {setReminderOn, setReminderTime} from '../../../src/actions/reminders';
import {completeOnboarding, setWeekStartDay} from '../../../src/actions/settings';
import {defineWrite} from './command';
import {getToday} from './verification';

const weekStartArbitraries = {weekStartDay: fc.integer({min: 1, max: 7})};

const setWeekStartCommand = defineWrite(
  'setWeekStartDay',
  weekStartArbitraries,
  ({data}, app, {weekStartDay}) => {
    data.settings.weekStartDay = weekStartDay;
    return setWeekStartDay(app, weekStartDay);
  },
);

const onboardCommand = defineWrite(
  'completeOnboarding',
  weekStartArbitraries,
  ({data}, app, {weekStartDay}) => {
    Object.assign(data.settings, {weekStartDay, onboarded: true});
    return completeOnboarding(app, weekStartDay);
  },
);

const toggleReminderCommand = defineWrite('setReminderOn', {}, ({data}, app) => {
  data.settings.reminderOn = !data.settings.reminderOn;
  return setReminderOn(app, data.settings.reminderOn);
});

const setReminderTimeCommand = defineWrite(
  'setReminderTime',
  {time: fc.constantFrom('00:00', '23:59')},
  ({data}, app, {time}) => {
    data.settings.reminderTime = time;
    return setReminderTime(app, time);
  },
);

const excludePlanDateCommand = defineWrite('excludePlanDate', {}, ({data}, app) => {
  data.settings.excludedPlanDate = getToday(app);
  return excludePlanDate(app, getToday(app));
});

export const SETTINGS_COMMANDS = [
  {weight: 3, arbitrary: setWeekStartCommand},
  {weight: 1, arbitrary: onboardCommand},
  {weight: 1, arbitrary: toggleReminderCommand},
  {weight: 1, arbitrary: setReminderTimeCommand},
  {weight: 1, arbitrary: excludePlanDateCommand},
];
