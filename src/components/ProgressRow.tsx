import type {ReactNode} from 'react';
import {View} from 'react-native';
import {LAYOUT_STYLES} from '../theme/layout';
import {AppText} from './AppText';
import {FractionBar} from './FractionBar';

export function ProgressRow({label, fraction}: {label: string; fraction: number}): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={LAYOUT_STYLES.listRow}
    >
      <AppText variant="subhead" color="secondaryText">
        {label}…
      </AppText>
      <FractionBar fraction={fraction} color="accent" />
    </View>
  );
}
