import type {ReactNode} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import {useColors} from '../hooks/useColors';
import {MIN_TARGET_SIZE, SPACING} from '../theme/layout';
import {MAX_FONT_SCALES, TEXT_STYLES} from '../theme/typography';
import {AppText} from './AppText';
import {FieldError} from './FieldError';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({label, error, ...inputProps}: TextFieldProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.field, error !== undefined && styles.fieldWithError]}>
      <AppText aria-hidden variant="footnote" color="secondaryText">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALES.body}
        placeholderTextColor={colors.secondaryText}
        // A multiline field grows, and the form scrolls to keep it above the keyboard.
        scrollEnabled={false}
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        style={[TEXT_STYLES.body, styles.input, {color: colors.text}]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
  fieldWithError: {paddingBottom: SPACING.md},
  input: {minHeight: MIN_TARGET_SIZE, paddingTop: SPACING.xs, paddingBottom: SPACING.md},
});
