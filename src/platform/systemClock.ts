import {MS_PER_MINUTE} from '../domain/localDate';
import type {Clock} from '../services/Clock';
import type {OperatingSystem} from '../services/OperatingSystem';

export function createSystemClock(operatingSystem: OperatingSystem): Clock {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleTick(): void {
    clearTimeout(timer);
    timer = setTimeout(handleTick, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
    for (const listener of [...listeners]) listener();
  }

  // Timers do not run while the app is suspended.
  operatingSystem.subscribeToForeground(handleTick);
  handleTick();

  return {
    getNow: () => Date.now(),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
