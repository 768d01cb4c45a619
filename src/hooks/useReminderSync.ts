import {useEffect} from 'react';
import {createReminderSync} from '../actions/reminders';
import {useAppContext} from './useAppContext';

/** Updates the scheduled reminders at launch, on foreground and after each store change. */
export function useReminderSync(): void {
  const context = useAppContext();

  useEffect(() => {
    const {syncReminders} = createReminderSync(context);
    function startSync(): void {
      // The next sync tries again.
      syncReminders().catch((error: unknown) => console.warn('syncReminders failed', error));
    }
    startSync();
    const unsubscribeFromStore = context.store.subscribe(startSync);
    const unsubscribeFromForeground = context.operatingSystem.subscribeToForeground(startSync);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromForeground();
    };
  }, [context]);
}
