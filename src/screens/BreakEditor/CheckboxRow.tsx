import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ActivityIcon} from '../../components/ActivityIcon';
import {AppText} from '../../components/AppText';
import {InlineIcon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import type {ActivityType} from '../../domain/activityType';
import {LAYOUT_STYLES, SPACING} from '../../theme/layout';

interface CheckboxRowProps {
  title: string;
  /** Selects the leading icon. */
  activityType?: ActivityType;
  isChecked: boolean;
  onPress: () => void;
}

export function CheckboxRow({title, activityType, isChecked, onPress}: CheckboxRowProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      label={title}
      aria-checked={isChecked}
      onPress={onPress}
      style={[LAYOUT_STYLES.listRow, styles.row]}
    >
      {activityType && <ActivityIcon type={activityType} size={30} />}
      <AppText style={LAYOUT_STYLES.fill}>{title}</AppText>
      <InlineIcon
        glyph={isChecked ? CircleCheck : Circle}
        color={isChecked ? 'accent' : 'secondaryText'}
        size={24}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
});
