import type {ReactNode} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useColors} from '../hooks/useColors';
import type {ColorName} from '../theme/colors';
import {MAX_FONT_SCALES, TEXT_STYLES, type TextVariant} from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles.text,
        TEXT_STYLES[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Lets text in a row wrap instead of overflowing.
  text: {flexShrink: 1},
  centered: {textAlign: 'center'},
});
