export interface Clock {
  /** Returns epoch milliseconds. */
  getNow: () => number;
  /** Calls `listener` at the start of each minute and on foreground. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}
