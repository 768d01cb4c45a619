import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import {useCallback} from 'react';
import {useSyncExternalStoreWithSelector} from 'use-sync-external-store/with-selector';
import {getLocalDate, type LocalDate} from '../domain/localDate';
import type {AppStore} from '../store/AppStore';
import {useAppContext} from './useAppContext';

/**
 * Runs `query` again when the store, the date or the time zone changes, and re-renders only when the result
 * differs. A screen with a large result passes `isSubscribed: false` while it is not visible.
 */
export function useQuery<Result>(
  query: (store: AppStore, today: LocalDate) => Result,
  {isSubscribed} = {isSubscribed: true},
): Result {
  const {store, clock} = useAppContext();

  const subscribeToInputs = useCallback(
    (listener: () => void) => {
      if (!isSubscribed) return noop;
      const unsubscribeFromStore = store.subscribe(listener);
      const unsubscribeFromClock = clock.subscribe(listener);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromClock();
      };
    },
    [store, clock, isSubscribed],
  );

  function getInputVersion(): string {
    const now = clock.getNow();
    return [store.getRevision(), getLocalDate(now), new Date(now).getTimezoneOffset()].join();
  }

  return useSyncExternalStoreWithSelector(
    subscribeToInputs,
    getInputVersion,
    null,
    () => query(store, getLocalDate(clock.getNow())),
    isEqual,
  );
}
