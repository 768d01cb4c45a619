import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../hooks/useColors';
import {type ColorName, getTintColor} from '../theme/colors';
import {RADIUS} from '../theme/layout';

/** A bar filled to `fraction`, from 0 to 1. The adjacent text states the value. */
export function FractionBar({fraction, color}: {fraction: number; color: ColorName}): ReactNode {
  const fillColor = useColors()[color];
  return (
    <View style={[styles.bar, {backgroundColor: getTintColor(fillColor)}]}>
      <View style={[styles.bar, {width: `${fraction * 100}%`, backgroundColor: fillColor}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: RADIUS.pill},
});
