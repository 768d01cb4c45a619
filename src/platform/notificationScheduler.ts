import type {Notification, Notifications} from 'react-native-notifications';
import type {ReminderScheduler} from '../services/ReminderScheduler';

/** Native code reads these keys from a plain object. The library's `Notification` class has no `fireDate`. */
export interface LocalNotification extends Pick<Notification, 'title' | 'body'> {
  /** Epoch milliseconds. Without it, the notification is delivered at once. */
  fireDate?: number;
}

/** The part of react-native-notifications that the app uses. */
export interface NotificationsLibrary extends Pick<typeof Notifications, 'registerRemoteNotifications'> {
  postLocalNotification(notification: LocalNotification): number;
  ios: Pick<typeof Notifications.ios, 'cancelAllLocalNotifications' | 'checkPermissions'>;
}

export function createNotificationScheduler(notifications: NotificationsLibrary): ReminderScheduler {
  return {
    // This is the library's only permission request. The patch removes its registration for remote push.
    requestPermission: () => notifications.registerRemoteNotifications(),
    async readIsAllowed() {
      // The patch makes all three false after a denial. `alert` covers only banners, which can be off separately.
      const {alert, lockScreen, notificationCenter} = await notifications.ios.checkPermissions();
      return alert || lockScreen || notificationCenter;
    },
    replaceReminders(reminders) {
      // Removes the pending requests, including those of earlier launches, but no delivered notification.
      notifications.ios.cancelAllLocalNotifications();
      for (const {fireAt, title, body} of reminders) {
        notifications.postLocalNotification({title, body, fireDate: fireAt});
      }
    },
  };
}
