import type {Accessibility} from '../../src/services/Accessibility';
import {createEmitter} from './emitter';

export interface FakeAccessibility extends Accessibility {
  announcements: string[];
  setScreenReaderEnabled: (isEnabled: boolean) => void;
  setFontScale: (fontScale: number) => void;
}

export function createFakeAccessibility(): FakeAccessibility {
  const announcements: string[] = [];
  const fontScaleChanges = createEmitter();
  let isScreenReaderEnabled = false;
  let fontScale = 1;

  return {
    announceMessage: message => announcements.push(message),
    isScreenReaderEnabled: async () => isScreenReaderEnabled,
    getFontScale: () => fontScale,
    subscribeToFontScale: fontScaleChanges.subscribe,
    announcements,
    setScreenReaderEnabled(isEnabled) {
      isScreenReaderEnabled = isEnabled;
    },
    setFontScale(newFontScale) {
      fontScale = newFontScale;
      fontScaleChanges.emit();
    },
  };
}
