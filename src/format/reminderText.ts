/** Scheduled weeks ahead and shown on the lock screen, so it holds no goal name, progress or health value. */
export const REMINDER_TEXT = {
  title: 'Time to move?',
  body: 'See what fits today. A short session is a good start.',
};
