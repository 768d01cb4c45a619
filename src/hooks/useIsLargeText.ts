import {useSyncExternalStore} from 'react';
import {useServices} from './useServices';

// Between the largest standard Dynamic Type size (1.35) and the smallest accessibility size (1.79).
const LARGE_FONT_SCALE = 1.5;

/** True at the accessibility text sizes, where rows stack vertically. */
export function useIsLargeText(): boolean {
  const {accessibility} = useServices();
  return (
    useSyncExternalStore(accessibility.subscribeToFontScale, accessibility.getFontScale) > LARGE_FONT_SCALE
  );
}
