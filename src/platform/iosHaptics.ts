import HapticFeedback from 'react-native-haptic-feedback';
import type {Haptics} from '../services/Haptics';

export const iosHaptics: Haptics = {
  playFeedback: feedback =>
    HapticFeedback.trigger(feedback === 'goalMet' ? 'notificationSuccess' : 'impactLight'),
};
