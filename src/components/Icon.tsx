import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useColors} from '../hooks/useColors';
import type {ColorName} from '../theme/colors';

interface IconProps {
  glyph: LucideIcon;
  color: ColorName;
  size?: number;
}

/** Decorative: the adjacent text or the parent's label carries the meaning. */
export function Icon({glyph: Glyph, color, size = 20}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
