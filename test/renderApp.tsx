import {act, render, screen} from '@testing-library/react-native';
import {App} from '../src/App';
import {createHealthKitSource} from '../src/platform/healthKitSource';
import {createNotificationScheduler} from '../src/platform/notificationScheduler';
import type {HapticFeedback} from '../src/services/Haptics';
import type {Services} from '../src/services/Services';
import {createFakeAccessibility} from './fakes/fakeAccessibility';
import {FakeDateTimePicker} from './fakes/FakeDateTimePicker';
import {createFakeDialogs} from './fakes/fakeDialogs';
import {createFakeFiles} from './fakes/fakeFiles';
import {createFakeHealthKit, type HealthKitMode, type HealthRecords} from './fakes/fakeHealthKit';
import {createFakeNotifications} from './fakes/fakeNotifications';
import {createFakeOperatingSystem} from './fakes/fakeOperatingSystem';
import {advanceTime, DISTINCT_TAP_DELAY_MS} from './interactions';
import {createTestDevice, type InitialState, launchStore} from './testContext';
import {parseLocalTime} from './time';

interface AppOptions extends InitialState {
  healthRecords?: HealthRecords;
  healthMode?: HealthKitMode;
  launchUrl?: string;
}

/** Creates the real app with a real SQLite file and fake device services, without launching it. */
export async function createApp({
  healthRecords,
  healthMode = 'allowed',
  launchUrl,
  ...initialState
}: AppOptions) {
  const device = await createTestDevice(initialState);
  const healthKit = createFakeHealthKit(healthRecords);
  healthKit.setMode(healthMode);
  const notifications = createFakeNotifications(device.clock);
  const playedHaptics: HapticFeedback[] = [];
  const services = {
    accessibility: createFakeAccessibility(),
    clock: device.clock,
    databaseFile: device.databaseFile,
    dateLocale: {languageTag: 'en-US', hourCycle: 'h23'},
    DateTimePicker: FakeDateTimePicker,
    dialogs: createFakeDialogs(),
    files: createFakeFiles(),
    haptics: {playFeedback: feedback => playedHaptics.push(feedback)},
    healthSource: createHealthKitSource(healthKit),
    operatingSystem: createFakeOperatingSystem(launchUrl),
    reminderScheduler: createNotificationScheduler(notifications),
  } satisfies Services;

  /** Runs an event from outside React, and waits for the work that it starts. */
  async function emitEvent(emit: () => void) {
    await act(async () => emit());
    await advanceTime();
  }

  async function launchApp() {
    await render(<App services={services} />);
    await advanceTime();
  }

  return {
    ...device,
    ...services,
    healthKit,
    notifications,
    playedHaptics,
    emitEvent,
    launchApp,
    async relaunchApp() {
      await screen.unmount();
      await launchApp();
    },
    answerDialog: (label: string) => emitEvent(() => services.dialogs.pressButton(label)),
    async setTime(localTime: string) {
      await emitEvent(() => device.clock.setNow(parseLocalTime(localTime)));
      await advanceTime(DISTINCT_TAP_DELAY_MS);
    },
    enterForeground: () => emitEvent(services.operatingSystem.emitForeground),
    openUrl: (url: string) => emitEvent(() => services.operatingSystem.emitUrl(url)),
    /** Reads the committed rows through a second connection. */
    readTables: async () => (await launchStore(device)).store.readAllTables(),
  };
}

export type TestApp = Awaited<ReturnType<typeof createApp>>;

export async function renderApp(options: AppOptions) {
  const app = await createApp(options);
  await app.launchApp();
  return app;
}
