import isEqual from 'lodash/isEqual';
import once from 'lodash/once';
import {getLocalDate} from '../domain/localDate';
import {buildReminderSchedule} from '../domain/reminderSchedule';
import {REMINDER_TEXT} from '../format/reminderText';
import type {ReminderScheduler} from '../services/ReminderScheduler';
import type {Commit} from '../store/AppStore';
import {getCurrentWeekSummary} from '../store/queries/weeks';
import {createTaskQueue} from '../store/taskQueue';
import type {ActionContext} from './ActionContext';
import {updateSettings} from './settings';

interface ReminderContext extends ActionContext {
  reminderScheduler: ReminderScheduler;
}

export interface ReminderSync {
  /**
   * Makes the system's pending reminders match the store. Call it at launch, whenever the app becomes active
   * and after each commit. Calls run one at a time, and the call after a rejected one tries again.
   */
  syncReminders: () => Promise<void>;
}

/** The setting stays on when the user denies permission, so that a later grant is enough. */
export async function setReminderOn(context: ReminderContext, reminderOn: boolean): Promise<Commit> {
  const commit = await updateSettings(context, {reminderOn});
  if (reminderOn) context.reminderScheduler.requestPermission();
  return commit;
}

/** `reminderTime` is local `HH:mm`. */
export function setReminderTime(context: ActionContext, reminderTime: string): Promise<Commit> {
  return updateSettings(context, {reminderTime});
}

function getCurrentSchedule({store, clock}: ActionContext): number[] {
  const {reminderOn, reminderTime} = store.getSettings();
  if (!reminderOn) return [];
  const now = clock.getNow();
  return buildReminderSchedule(getCurrentWeekSummary(store, getLocalDate(now)), reminderTime, now);
}

export function createReminderSync(context: ReminderContext): ReminderSync {
  const {reminderScheduler} = context;
  const enqueueTask = createTaskQueue();
  // The phone's own backup can restore reminderOn without the prompt. Until the prompt has been shown, the
  // system settings have no notification switch for the app.
  const requestPermissionOnce = once(reminderScheduler.requestPermission);
  // Null while the system's pending reminders are unknown: at launch, and after a failed replacement.
  let appliedSchedule: number[] | null = null;

  function applySchedule(schedule: number[]): void {
    if (isEqual(schedule, appliedSchedule)) return;
    appliedSchedule = null;
    reminderScheduler.replaceReminders(schedule.map(fireAt => ({fireAt, ...REMINDER_TEXT})));
    appliedSchedule = schedule;
  }

  async function syncSchedule(): Promise<void> {
    const schedule = getCurrentSchedule(context);
    if (isEqual(schedule, appliedSchedule)) return;
    if (schedule.length === 0 || (await reminderScheduler.readIsAllowed())) {
      applySchedule(schedule);
    } else {
      // iOS would discard the requests. With an empty appliedSchedule, the first call after a grant adds them.
      applySchedule([]);
      requestPermissionOnce();
    }
  }

  return {syncReminders: () => enqueueTask(syncSchedule)};
}
