import rangeRight from 'lodash/rangeRight';
import {createFakeClock} from './fakeClock';
import {createFakeNotifications} from './fakeNotifications';

const TEXT = {title: 'Title', body: 'Body'};

test('keeps the 64 earliest notifications', () => {
  const notifications = createFakeNotifications(createFakeClock(0), 'authorized');

  for (const fireDate of rangeRight(1, 71)) notifications.postLocalNotification({...TEXT, fireDate});

  expect(notifications.listPendingNotifications().at(-1)?.fireDate).toBe(64);
});

test('discards a notification that is posted before permission is granted', () => {
  const notifications = createFakeNotifications(createFakeClock(0));

  notifications.postLocalNotification({...TEXT, fireDate: 1});
  notifications.setPermission('authorized');

  expect(notifications.listPendingNotifications()).toEqual([]);
});

test('shows no prompt after a denial', () => {
  const notifications = createFakeNotifications(createFakeClock(0), 'denied');

  notifications.registerRemoteNotifications();

  expect(notifications.getPermission()).toBe('denied');
});
