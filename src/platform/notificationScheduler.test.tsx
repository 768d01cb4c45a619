// Runs the library's own JavaScript, which needs the React Native preset, over a stub of its native module.
import {NativeModules} from 'react-native';
import {createNotificationScheduler} from './notificationScheduler';

/** The result of `checkPermissions` in RNNotificationCenter.m when no setting is enabled. */
const NO_PERMISSIONS = {
  badge: false,
  sound: false,
  alert: false,
  carPlay: false,
  notificationCenter: false,
  lockScreen: false,
  criticalAlert: false,
  providesAppNotificationSettings: false,
  provisional: false,
  announcement: false,
};

const nativeCalls: unknown[][] = [];
const checkPermissions = jest.fn();

NativeModules.RNEventEmitter = {addListener: jest.fn(), removeListeners: jest.fn()};
NativeModules.RNBridgeModule = {
  checkPermissions,
  requestPermissions: (options: object) => nativeCalls.push(['requestPermissions', options]),
  cancelAllLocalNotifications: () => nativeCalls.push(['cancelAllLocalNotifications']),
  postLocalNotification: (details: object, id: number) =>
    nativeCalls.push(['postLocalNotification', details, id]),
};

// The library reads its native modules when it is loaded.
const scheduler = createNotificationScheduler(jest.requireActual('react-native-notifications').Notifications);
const reminder = {fireAt: 1_804_806_000_000, title: 'Title', body: 'Body'};

beforeEach(() => {
  nativeCalls.length = 0;
});

test('requests the default permissions', () => {
  scheduler.requestPermission();

  expect(nativeCalls).toEqual([['requestPermissions', {}]]);
});

test.each([
  [{}, false],
  [{badge: true, sound: true}, false],
  [{alert: true}, true],
  [{lockScreen: true}, true],
  [{notificationCenter: true}, true],
])('readIsAllowed maps the enabled settings %j to %s', async (enabledSettings, expected) => {
  checkPermissions.mockResolvedValue({...NO_PERMISSIONS, ...enabledSettings});

  expect(await scheduler.readIsAllowed()).toBe(expected);
});

test('cancels the pending requests, then posts a plain object with fireDate in epoch milliseconds', () => {
  scheduler.replaceReminders([reminder]);

  expect(nativeCalls).toStrictEqual([
    ['cancelAllLocalNotifications'],
    [
      'postLocalNotification',
      {title: 'Title', body: 'Body', fireDate: 1_804_806_000_000},
      expect.any(Number),
    ],
  ]);
});

test('posts each reminder with its own id', () => {
  scheduler.replaceReminders([reminder, reminder, reminder]);

  expect(new Set(nativeCalls.slice(1).map(([, , id]) => id)).size).toBe(3);
});

test('only cancels when the list is empty', () => {
  scheduler.replaceReminders([]);

  expect(nativeCalls).toEqual([['cancelAllLocalNotifications']]);
});
