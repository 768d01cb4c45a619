import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {FadeIn, ReduceMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useColors} from '../hooks/useColors';
import type {ToastContent} from '../hooks/useSetToast';
import {MIN_TARGET_SIZE, RADIUS, SPACING} from '../theme/layout';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

// Clears the tab bar (49 points) and the "Log activity" button on Today (66 points).
const BOTTOM_OFFSET = 49 + 66 + SPACING.lg;

// A transparent view receives no touches, so the delay keeps the second tap of a double tap off Undo. A fade
// has no motion, so it also runs with Reduce Motion.
const DELAYED_FADE_IN = FadeIn.delay(300).duration(150).reduceMotion(ReduceMotion.Never);

export function Toast({message, onUndo, onDismiss}: ToastContent & {onDismiss: () => void}): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={DELAYED_FADE_IN}
      style={[styles.toast, {bottom: insets.bottom + BOTTOM_OFFSET, backgroundColor: colors.toastBackground}]}
    >
      <AppText role="alert" variant="control" color="toastText" style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <Touchable label="Undo" onPress={onUndo} style={styles.button}>
          <AppText variant="control" color="toastAction">
            Undo
          </AppText>
        </Touchable>
      )}
      <Touchable label="Dismiss message" onPress={onDismiss} style={styles.button}>
        <Icon glyph={X} color="toastText" size={18} />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  message: {flex: 1, fontWeight: '400', paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm},
  button: {minWidth: MIN_TARGET_SIZE, alignItems: 'center'},
});
