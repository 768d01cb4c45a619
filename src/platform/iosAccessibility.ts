import {AccessibilityInfo, Dimensions, PixelRatio} from 'react-native';
import type {Accessibility} from '../services/Accessibility';

export const iosAccessibility: Accessibility = {
  // Without `queue`, the screen change that follows a save cuts the announcement off.
  announceMessage: message => AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true}),
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  getFontScale: () => PixelRatio.getFontScale(),
  subscribeToFontScale(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
