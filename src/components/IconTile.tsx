import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../hooks/useColors';
import {type ColorName, getTintColor} from '../theme/colors';
import {Icon} from './Icon';

interface IconTileProps {
  glyph: LucideIcon;
  color: ColorName;
  size: number;
}

export function IconTile({glyph, color, size}: IconTileProps): ReactNode {
  const backgroundColor = getTintColor(useColors()[color]);
  return (
    <View style={[styles.tile, {width: size, height: size, borderRadius: size * 0.28, backgroundColor}]}>
      <Icon glyph={glyph} color={color} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous'},
});
