import {buildActivity, buildActivityInput, buildGoal} from '../../test/builders';
import {
  createFakeNotifications,
  type FakeNotifications,
  type NotificationPermission,
} from '../../test/fakes/fakeNotifications';
import {createTestContext, launchStore} from '../../test/testContext';
import {parseLocalTime, setTimeZone} from '../../test/time';
import {getLocalDate, getLocalTime} from '../domain/localDate';
import {createNotificationScheduler} from '../platform/notificationScheduler';
import {logActivity} from './activities';
import {addPauseInterval} from './pauses';
import {createReminderSync, setReminderOn, setReminderTime} from './reminders';
import {deleteAllData} from './deleteAllData';
import {setWeekStartDay} from './settings';
import {undoCommit} from './undo';

const THIRD_RUN = buildActivityInput('2027-03-11 07:00');

/** Thursday noon with Running at 2/3, after the sync at launch. */
async function createSyncedContext({
  reminderOn = true,
  permission = 'authorized',
}: {reminderOn?: boolean; permission?: NotificationPermission} = {}) {
  const testContext = await createTestContext({
    now: '2027-03-11 12:00',
    settings: {reminderOn},
    goals: [buildGoal()],
    activities: [buildActivity('2027-03-08 07:00'), buildActivity('2027-03-09 07:00')],
  });
  const notifications = createFakeNotifications(testContext.clock, permission);
  const context = {
    ...testContext,
    notifications,
    reminderScheduler: createNotificationScheduler(notifications),
  };
  const {syncReminders} = createReminderSync(context);
  await syncReminders();
  return {...context, syncReminders};
}

function listPendingTimes({notifications}: {notifications: FakeNotifications}) {
  return notifications
    .listPendingNotifications()
    .map(({fireDate}) => `${getLocalDate(fireDate)} ${getLocalTime(fireDate)}`);
}

describe('setReminderOn', () => {
  test('stores the setting although permission is denied', async () => {
    const context = await createSyncedContext({reminderOn: false, permission: 'denied'});

    await setReminderOn(context, true);

    expect((await launchStore(context)).store.getSettings().reminderOn).toBe(true);
  });

  test.each([
    [true, 'prompting'],
    [false, 'notDetermined'],
  ])('with reminderOn %s leaves the permission %s', async (reminderOn, expectedPermission) => {
    const context = await createSyncedContext({reminderOn: false, permission: 'notDetermined'});

    await setReminderOn(context, reminderOn);

    expect(context.notifications.getPermission()).toBe(expectedPermission);
  });

  test('shows no prompt when the write fails', async () => {
    const context = await createSyncedContext({reminderOn: false, permission: 'notDetermined'});
    context.databaseFile.failWrites();

    await expect(setReminderOn(context, true)).rejects.toThrow();

    expect(context.notifications.getPermission()).toBe('notDetermined');
  });
});

describe('setReminderTime', () => {
  test('moves the reminders at the next sync', async () => {
    const context = await createSyncedContext();

    await setReminderTime(context, '07:30');
    await context.syncReminders();

    expect(listPendingTimes(context).slice(0, 2)).toEqual(['2027-03-12 07:30', '2027-03-13 07:30']);
  });

  test.each(['24:00', '7:30', '07:30:00', ''])('rejects "%s"', async reminderTime => {
    await expect(setReminderTime(await createSyncedContext(), reminderTime)).rejects.toThrow();
  });
});

describe('syncReminders', () => {
  test('schedules a text without progress or health values', async () => {
    const {notifications} = await createSyncedContext();

    expect(notifications.listPendingNotifications()[0]).toMatchObject({
      title: 'Time to move?',
      body: 'See what fits today. A short session is a good start.',
    });
  });

  test('continues on Monday after the week is met on Thursday', async () => {
    const context = await createSyncedContext();

    await logActivity(context, 'id', THIRD_RUN);
    await context.syncReminders();

    expect(listPendingTimes(context)[0]).toBe('2027-03-15 18:00');
  });

  test('continues on the stored weekStartDay', async () => {
    const context = await createSyncedContext();
    await logActivity(context, 'id', THIRD_RUN);

    await setWeekStartDay(context, 7);
    await context.syncReminders();

    expect(listPendingTimes(context)[0]).toBe('2027-03-14 18:00');
  });

  test('restores the week when the session that met it is undone', async () => {
    const context = await createSyncedContext();
    const commit = await logActivity(context, 'id', THIRD_RUN);
    await context.syncReminders();

    await undoCommit(context, commit);
    await context.syncReminders();

    expect(listPendingTimes(context)[0]).toBe('2027-03-11 18:00');
  });

  test.each(['2027-03-25', '2027-09-01'])(
    'has the first reminder after a pause pending for %s',
    async endDate => {
      const context = await createSyncedContext();

      await addPauseInterval(context, ['running'], {startDate: '2027-03-11', endDate});
      await context.syncReminders();

      expect(listPendingTimes(context)[0]).toBe(`${endDate} 18:00`);
    },
  );

  test('replenishes the reminders that were delivered', async () => {
    const context = await createSyncedContext();
    context.clock.setNow(parseLocalTime('2027-03-21 12:00'));
    expect(listPendingTimes(context)).toHaveLength(50);

    await context.syncReminders();

    expect(listPendingTimes(context)).toHaveLength(60);
  });

  test('uses the local time of a new time zone', async () => {
    const context = await createSyncedContext();

    setTimeZone('Asia/Tokyo');
    await context.syncReminders();

    expect(listPendingTimes(context)[0]).toBe('2027-03-12 18:00');
  });

  test('makes no system call when the schedule is unchanged', async () => {
    const context = await createSyncedContext();
    const pendingNotifications = context.notifications.listPendingNotifications();
    jest.spyOn(context.notifications.ios, 'checkPermissions').mockRejectedValue(new Error('unexpected call'));

    await logActivity(context, 'id', {...THIRD_RUN, durationMin: 10});
    await context.syncReminders();

    expect(context.notifications.listPendingNotifications()).toBe(pendingNotifications);
  });

  test('cancels the reminders when reminderOn is turned off', async () => {
    const context = await createSyncedContext();

    await setReminderOn(context, false);
    await context.syncReminders();

    expect(listPendingTimes(context)).toEqual([]);
  });

  test('cancels the reminders after deleteAllData', async () => {
    const context = await createSyncedContext();

    await deleteAllData(context);
    await context.syncReminders();

    expect(listPendingTimes(context)).toEqual([]);
  });

  test('cancels at launch the reminders that an interrupted launch left pending', async () => {
    const context = await createSyncedContext();
    await deleteAllData(context);

    await createReminderSync({...context, ...(await launchStore(context))}).syncReminders();

    expect(listPendingTimes(context)).toEqual([]);
  });

  test('shows the prompt when reminderOn was stored without it', async () => {
    const {notifications} = await createSyncedContext({permission: 'notDetermined'});

    expect(notifications.getPermission()).toBe('prompting');
  });

  test.each(['prompting', 'denied'] as const)(
    'schedules after permission changes from %s to authorized',
    async permission => {
      const context = await createSyncedContext({permission});

      context.notifications.setPermission('authorized');
      await context.syncReminders();

      expect(listPendingTimes(context)).toHaveLength(60);
    },
  );

  test('ends with the latest schedule when an earlier call is slower', async () => {
    const context = await createSyncedContext();
    const permissions = await context.notifications.ios.checkPermissions();
    await setReminderTime(context, '07:30');
    let overlappingSync: Promise<void> | undefined;
    jest.spyOn(context.notifications.ios, 'checkPermissions').mockImplementationOnce(async () => {
      await setReminderOn(context, false);
      overlappingSync = context.syncReminders();
      return permissions;
    });

    await context.syncReminders();
    await overlappingSync;

    expect(listPendingTimes(context)).toEqual([]);
  });

  test('retries after a failed permission check', async () => {
    const context = await createSyncedContext();
    jest
      .spyOn(context.notifications.ios, 'checkPermissions')
      .mockRejectedValueOnce(new Error('native error'));
    await setReminderTime(context, '19:00');
    await expect(context.syncReminders()).rejects.toThrow('native error');

    await context.syncReminders();

    expect(listPendingTimes(context)[0]).toBe('2027-03-11 19:00');
  });

  test('restores the previous schedule after a replacement failed halfway', async () => {
    const context = await createSyncedContext();
    jest.spyOn(context.notifications, 'postLocalNotification').mockImplementationOnce(() => {
      throw new Error('native error');
    });
    await setReminderTime(context, '19:00');
    await expect(context.syncReminders()).rejects.toThrow('native error');

    await setReminderTime(context, '18:00');
    await context.syncReminders();

    expect(listPendingTimes(context)).toHaveLength(60);
  });
});
