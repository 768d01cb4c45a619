export interface Accessibility {
  announceMessage: (message: string) => void;
  isScreenReaderEnabled: () => Promise<boolean>;
  /** The Dynamic Type multiplier: 1 by default, and about 3.6 at the largest size. */
  getFontScale: () => number;
  /** Returns the unsubscribe function. */
  subscribeToFontScale: (listener: () => void) => () => void;
}
