/** Each `subscribe` method returns the unsubscribe function. */
export interface OperatingSystem {
  subscribeToForeground: (listener: () => void) => () => void;
  /** Resolves with the URL that launched the app, if any. */
  getLaunchUrl: () => Promise<string | null>;
  /** Reports URLs that are opened while the app is running. */
  subscribeToUrls: (listener: (url: string) => void) => () => void;
  openSettings: () => Promise<void>;
}
