import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE, SPACING} from '../theme/layout';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface HeaderButtonProps {
  label: string;
  /** Shown in place of the label. */
  icon?: LucideIcon;
  isPrimary?: boolean;
  onPress: () => void;
}

export function HeaderButton({label, icon, isPrimary, onPress}: HeaderButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      {icon ? (
        <Icon glyph={icon} color="accent" size={24} />
      ) : (
        <AppText variant="control" color="accent" style={[styles.text, !isPrimary && styles.secondary]}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {minWidth: MIN_TARGET_SIZE, alignItems: 'center'},
  text: {paddingHorizontal: SPACING.md},
  secondary: {fontWeight: '400'},
});
