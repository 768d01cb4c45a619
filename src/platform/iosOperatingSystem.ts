import {AppState, Linking, Settings} from 'react-native';
import type {OperatingSystem} from '../services/OperatingSystem';

export function createIosOperatingSystem(): OperatingSystem {
  // Linking.getInitialURL repeats the launch URL for the life of the process, so a navigator that mounts again
  // would reopen it. SceneDelegate.swift sets the flag when it reloads JavaScript.
  let isInitialUrlStale = Settings.get<boolean>('isInitialUrlStale');

  return {
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    async getLaunchUrl() {
      if (isInitialUrlStale) return null;
      isInitialUrlStale = true;
      return (await Linking.getInitialURL()) ?? null;
    },
    subscribeToUrls(listener) {
      const subscription = Linking.addEventListener('url', ({url}) => listener(url));
      return () => subscription.remove();
    },
    openSettings: () => Linking.openSettings(),
  };
}
