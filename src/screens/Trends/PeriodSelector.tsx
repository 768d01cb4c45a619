import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useColors} from '../../hooks/useColors';
import {RADIUS, SPACING} from '../../theme/layout';

export const PERIOD_WEEK_COUNTS = {'12 weeks': 12, '6 months': 26, Year: 52};

interface PeriodSelectorProps {
  weekCount: number;
  onChange: (weekCount: number) => void;
}

export function PeriodSelector({weekCount, onChange}: PeriodSelectorProps): ReactNode {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Period" style={[styles.selector, {backgroundColor: colors.fill}]}>
      {Object.entries(PERIOD_WEEK_COUNTS).map(([label, value]) => (
        <Touchable
          key={label}
          role="radio"
          label={label}
          aria-checked={value === weekCount}
          onPress={() => onChange(value)}
          style={[styles.segment, value === weekCount && {backgroundColor: colors.selectedSegment}]}
        >
          <AppText variant="smallControl" isCentered>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  selector: {flexDirection: 'row', padding: SPACING.xxs, borderRadius: RADIUS.control},
  segment: {flex: 1, borderRadius: RADIUS.control - SPACING.xxs},
});
