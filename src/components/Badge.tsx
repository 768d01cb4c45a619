import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../hooks/useColors';
import {RADIUS, SPACING} from '../theme/layout';
import {AppText} from './AppText';

interface BadgeProps {
  text: string;
  color?: 'accent' | 'notice';
}

export function Badge({text, color = 'accent'}: BadgeProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, {backgroundColor: colors[`${color}Background`]}]}>
      <AppText variant="badge" color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {maxWidth: '100%', borderRadius: RADIUS.control, paddingHorizontal: SPACING.sm, paddingVertical: 3},
});
