interface Reminder {
  /** Epoch milliseconds. */
  fireAt: number;
  title: string;
  body: string;
}

export interface ReminderScheduler {
  /**
   * Shows the system prompt, unless the user has answered it before. iOS makes the app active again after the
   * answer, which is the time to call `readIsAllowed`.
   */
  requestPermission: () => void;
  /** Resolves with false both before the user has answered the prompt and after a denial. */
  readIsAllowed: () => Promise<boolean>;
  /** Replaces every pending reminder. Without permission, iOS discards `reminders` and reports no error. */
  replaceReminders: (reminders: Reminder[]) => void;
}
