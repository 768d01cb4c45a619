/** Each `subscribe` method returns the unsubscribe function. */
export interface OperatingSystem {
  subscribeToForeground: (listener: () => void) => () => void;
  /** The first call resolves with the URL that launched the app, if any. Later calls resolve with null. */
  getLaunchUrl: () => Promise<string | null>;
  /** Reports URLs that are opened while the app is running. */
  subscribeToUrls: (listener: (url: string) => void) => () => void;
  openSettings: () => Promise<void>;
}
