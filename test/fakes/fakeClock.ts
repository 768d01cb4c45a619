import type {Clock} from '../../src/services/Clock';
import {createEmitter} from './emitter';

export interface FakeClock extends Clock {
  /** Sets the time and notifies subscribers, as the next minute tick would. */
  setNow: (epochMs: number) => void;
}

export function createFakeClock(initialNow: number): FakeClock {
  let now = initialNow;
  const ticks = createEmitter();
  return {
    getNow: () => now,
    subscribe: ticks.subscribe,
    setNow(epochMs) {
      now = epochMs;
      ticks.emit();
    },
  };
}
