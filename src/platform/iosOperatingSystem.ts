import {AppState, Linking, Settings} from 'react-native';
import type {OperatingSystem} from '../services/OperatingSystem';

export const iosOperatingSystem: OperatingSystem = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  async getLaunchUrl() {
    // SceneDelegate.swift sets this flag when it reloads JavaScript, so that the launch link opens only once.
    if (Settings.get('isInitialUrlStale')) return null;
    return (await Linking.getInitialURL()) ?? null;
  },
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({url}) => listener(url));
    return () => subscription.remove();
  },
  openSettings: () => Linking.openSettings(),
};
