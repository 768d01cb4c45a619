import type {LucideIcon} from 'lucide-react-native';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useColors} from '../../hooks/useColors';
import type {ColorName} from '../../theme/colors';
import {SPACING} from '../../theme/layout';

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  color: ColorName;
  onPress: () => void;
}

/** Reveals `actions` on a swipe to the left. For VoiceOver, the row must also offer each one. */
export function SwipeActions({actions, children}: {actions: SwipeAction[]; children: ReactNode}): ReactNode {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      childrenContainerStyle={{backgroundColor: colors.surface}}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View aria-hidden={!isOpen} style={[styles.actions, !isOpen && styles.closed]}>
          {actions.map(({label, icon, color, onPress}) => (
            <Touchable
              key={label}
              label={label}
              tabIndex={-1}
              style={[styles.action, {backgroundColor: colors[color]}]}
              onPress={() => {
                swipeable.close();
                onPress();
              }}
            >
              <Icon glyph={icon} color="onAccent" />
              <AppText variant="smallControl" color="onAccent">
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row'},
  closed: {opacity: 0},
  action: {minWidth: 80, alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.sm},
});
