import type {LucideIcon} from 'lucide-react-native';
import {Children, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useColors} from '../hooks/useColors';
import {RADIUS, SPACING} from '../theme/layout';
import {AppText} from './AppText';
import {InlineIcon} from './Icon';
import {Row, RowBody} from './Row';
import {Touchable} from './Touchable';

interface ButtonProps {
  title: string;
  /** The accessibility label, when `title` alone is not clear. */
  label?: string;
  variant?: 'filled' | 'tinted' | 'plain';
  icon?: LucideIcon;
  disabled?: boolean;
  onPress: () => void;
}

export function Button({
  title,
  label = title,
  variant = 'tinted',
  icon,
  disabled,
  onPress,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const isFilled = variant === 'filled';
  const color = isFilled ? 'onAccent' : 'accent';
  const backgroundColor = {filled: colors.accent, tinted: colors.accentBackground, plain: 'transparent'}[
    variant
  ];
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, isFilled && styles.filled, {backgroundColor}]}
    >
      {icon && <InlineIcon glyph={icon} color={color} size={18} />}
      <AppText variant={isFilled ? 'headline' : 'subheadStrong'} color={color} isCentered>
        {title}
      </AppText>
    </Touchable>
  );
}

/** Buttons of equal width. */
export function ButtonRow({children}: {children: ReactNode}): ReactNode {
  return <Row style={styles.row}>{Children.map(children, child => child && <RowBody>{child}</RowBody>)}</Row>;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  filled: {minHeight: 50, borderRadius: 14, gap: SPACING.sm},
  row: {gap: SPACING.sm},
});
