import noop from 'lodash/noop';
import {createHealthKitSource} from '../src/platform/healthKitSource';
import {createNotificationScheduler} from '../src/platform/notificationScheduler';
import {createSystemClock} from '../src/platform/systemClock';
import type {Services} from '../src/services/Services';
import {createFakeAccessibility} from '../test/fakes/fakeAccessibility';
import {createFakeHealthKit} from '../test/fakes/fakeHealthKit';
import {createFakeNotifications} from '../test/fakes/fakeNotifications';
import {createFakeOperatingSystem} from '../test/fakes/fakeOperatingSystem';
import {createFaultyDatabaseFile} from '../test/fakes/faultyDatabaseFile';
import {createBrowserDatabaseFile} from './browserDatabaseFile';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {browserDialogs} from './browserDialogs';
import {createBrowserFiles} from './browserFiles';
import {buildSampleHealthRecords} from './sampleHealthRecords';

const operatingSystem = {
  ...createFakeOperatingSystem(new URLSearchParams(location.search).get('link')),
  async openSettings() {
    await browserDialogs.chooseOption({title: 'On an iPhone, this opens the Settings app.', options: []});
  },
};
document.addEventListener('visibilitychange', () => {
  if (!document.hidden) operatingSystem.emitForeground();
});

const clock = createSystemClock(operatingSystem);

export const healthKit = createFakeHealthKit(buildSampleHealthRecords(clock.getNow()));
export const notifications = createFakeNotifications(clock, 'authorized');

export const services = {
  accessibility: createFakeAccessibility(),
  clock,
  databaseFile: createFaultyDatabaseFile(createBrowserDatabaseFile()),
  dateLocale: {languageTag: new Intl.DateTimeFormat().resolvedOptions().locale, hourCycle: undefined},
  DateTimePicker: BrowserDateTimePicker,
  dialogs: browserDialogs,
  files: createBrowserFiles(),
  haptics: {playFeedback: noop},
  healthSource: createHealthKitSource(healthKit),
  operatingSystem,
  reminderScheduler: createNotificationScheduler(notifications),
} satisfies Services;
