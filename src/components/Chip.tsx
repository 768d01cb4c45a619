import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ActivityType} from '../domain/activityType';
import {useColors} from '../hooks/useColors';
import {LAYOUT_STYLES, MIN_TARGET_SIZE, SPACING} from '../theme/layout';
import {ACTIVITY_GLYPHS} from './ActivityIcon';
import {AppText} from './AppText';
import {InlineIcon} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  title: string;
  /** The accessibility label, when `title` alone is not clear. */
  label?: string;
  role?: 'button' | 'radio' | 'checkbox';
  /** Selects the leading icon and the color. */
  activityType?: ActivityType;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({
  title,
  label = title,
  role = 'button',
  activityType,
  trailingIcon,
  isSelected,
  onPress,
}: ChipProps): ReactNode {
  const colors = useColors();
  const color = activityType ?? 'accent';
  const glyph = role === 'checkbox' && isSelected ? Check : activityType && ACTIVITY_GLYPHS[activityType];
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[
        LAYOUT_STYLES.inline,
        styles.chip,
        {backgroundColor: isSelected ? colors[color] : colors.surface},
      ]}
    >
      {glyph && <InlineIcon glyph={glyph} color={isSelected ? 'onAccent' : color} size={18} />}
      <AppText variant="subhead" color={isSelected ? 'onAccent' : 'text'} style={styles.title}>
        {title}
      </AppText>
      {trailingIcon && <InlineIcon glyph={trailingIcon} color={isSelected ? 'onAccent' : 'text'} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {borderRadius: MIN_TARGET_SIZE / 2, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs},
  title: {fontWeight: '500'},
});
