import type {OperatingSystem} from '../../src/services/OperatingSystem';
import {createEmitter} from './emitter';

export interface FakeOperatingSystem extends OperatingSystem {
  emitForeground: () => void;
  emitUrl: (url: string) => void;
  hasOpenedSettings: () => boolean;
}

export function createFakeOperatingSystem(launchUrl: string | null = null): FakeOperatingSystem {
  const foregrounds = createEmitter();
  const urls = createEmitter<string>();
  const pendingLaunchUrls = [launchUrl];
  let hasOpenedSettings = false;

  return {
    subscribeToForeground: foregrounds.subscribe,
    getLaunchUrl: async () => pendingLaunchUrls.pop() ?? null,
    subscribeToUrls: urls.subscribe,
    async openSettings() {
      hasOpenedSettings = true;
    },
    emitForeground: foregrounds.emit,
    emitUrl: urls.emit,
    hasOpenedSettings: () => hasOpenedSettings,
  };
}
