import {useSyncExternalStore} from 'react';
import {MS_PER_MINUTE} from '../domain/localDate';
import {useServices} from './useServices';

/** Returns the start of the current minute, in epoch milliseconds. */
export function useCurrentMinute(): number {
  const {clock} = useServices();
  return useSyncExternalStore(
    clock.subscribe,
    () => Math.floor(clock.getNow() / MS_PER_MINUTE) * MS_PER_MINUTE,
  );
}
