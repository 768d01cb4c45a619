export type HapticFeedback = 'save' | 'goalMet';

export interface Haptics {
  playFeedback: (feedback: HapticFeedback) => void;
}
