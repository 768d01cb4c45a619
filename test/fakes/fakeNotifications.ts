import sortBy from 'lodash/sortBy';
import type {LocalNotification, NotificationsLibrary} from '../../src/platform/notificationScheduler';
import type {Clock} from '../../src/services/Clock';
import {createEmitter} from './emitter';

const MAX_PENDING_COUNT = 64;

/** `prompting` is iOS's `notDetermined` while the permission prompt is on screen. */
export type NotificationPermission = 'notDetermined' | 'prompting' | 'authorized' | 'denied';

type PendingNotification = Required<LocalNotification> & {id: number};

export interface FakeNotifications extends NotificationsLibrary {
  getPermission: () => NotificationPermission;
  /** Answers the prompt or changes the system setting. Like the library, it sends the app no result. */
  setPermission: (permission: NotificationPermission) => void;
  /** Earliest first. Returns the same array until the pending notifications change. */
  listPendingNotifications: () => PendingNotification[];
  /** Calls `listener` when the permission or the pending notifications may have changed. */
  subscribe: (listener: () => void) => () => void;
}

/** react-native-notifications on iOS. A notification stops being pending when `clock` reaches its `fireDate`. */
export function createFakeNotifications(
  clock: Clock,
  initialPermission: NotificationPermission = 'notDetermined',
): FakeNotifications {
  let permission = initialPermission;
  let pendingNotifications: PendingNotification[] = [];
  let lastId = 0;
  const changes = createEmitter();
  clock.subscribe(changes.emit);

  function setPermission(newPermission: NotificationPermission): void {
    permission = newPermission;
    changes.emit();
  }

  function setPendingNotifications(notifications: PendingNotification[]): void {
    pendingNotifications = sortBy(notifications, 'fireDate').slice(0, MAX_PENDING_COUNT);
    changes.emit();
  }

  function listPendingNotifications(): PendingNotification[] {
    const undelivered = pendingNotifications.filter(({fireDate}) => fireDate > clock.getNow());
    if (undelivered.length < pendingNotifications.length) pendingNotifications = undelivered;
    return pendingNotifications;
  }

  return {
    registerRemoteNotifications() {
      if (permission === 'notDetermined') setPermission('prompting');
    },
    postLocalNotification({title, body, fireDate}) {
      lastId += 1;
      // The library passes no completion handler to iOS, so a rejected request raises no error.
      if (permission === 'authorized' && fireDate !== undefined) {
        setPendingNotifications([...listPendingNotifications(), {id: lastId, title, body, fireDate}]);
      }
      return lastId;
    },
    ios: {
      cancelAllLocalNotifications: () => setPendingNotifications([]),
      checkPermissions() {
        const isEnabled = permission === 'authorized';
        return Promise.resolve({
          alert: isEnabled,
          badge: isEnabled,
          sound: isEnabled,
          lockScreen: isEnabled,
          notificationCenter: isEnabled,
          announcement: false,
          carPlay: false,
          criticalAlert: false,
          providesAppNotificationSettings: false,
          provisional: false,
        });
      },
    },
    getPermission: () => permission,
    setPermission,
    listPendingNotifications,
    subscribe: changes.subscribe,
  };
}
