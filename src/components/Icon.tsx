import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useColors} from '../hooks/useColors';
import {useIsLargeText} from '../hooks/useIsLargeText';
import type {ColorName} from '../theme/colors';

const LARGE_TEXT_SCALE = 1.75;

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

/** An icon on a line of text, which grows with it at the accessibility text sizes. */
export function InlineIcon({size, ...iconProps}: Required<IconProps>): ReactNode {
  return <Icon {...iconProps} size={useIsLargeText() ? size * LARGE_TEXT_SCALE : size} />;
}
