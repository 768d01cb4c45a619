import clamp from 'lodash/clamp';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {parseWholeNumber} from '../domain/typedInput';
import {useColors} from '../hooks/useColors';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {MIN_TARGET_SIZE, RADIUS} from '../theme/layout';
import {MAX_FONT_SCALES, TEXT_STYLES} from '../theme/typography';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface NumberStepperProps {
  label: string;
  /** The text as typed, which need not be a valid number. */
  text: string;
  step: number;
  maximum: number;
  variant?: 'headline' | 'display';
  onChangeText: (text: string) => void;
}

/** The buttons move to the next multiple of `step`, within 1 and `maximum`. */
export function NumberStepper({
  label,
  text,
  step,
  maximum,
  variant = 'headline',
  onChangeText,
}: NumberStepperProps): ReactNode {
  const colors = useColors();
  const isWide = useIsLargeText() || variant === 'display';
  const stepIndex = (parseWholeNumber(text) || 0) / step;
  const buttonStyle = [styles.button, {backgroundColor: colors.fill}];

  function selectStep(index: number): void {
    onChangeText(String(clamp(index * step, 1, maximum)));
  }

  return (
    <View style={styles.stepper}>
      <Touchable
        label={`Decrease ${label.toLowerCase()}`}
        accessibilityValue={{text}}
        onPress={() => selectStep(Math.ceil(stepIndex) - 1)}
        style={buttonStyle}
      >
        <Icon glyph={Minus} color="text" />
      </Touchable>
      <TextInput
        aria-label={label}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
        value={text}
        onChangeText={onChangeText}
        style={[TEXT_STYLES[variant], styles.input, isWide && styles.wideInput, {color: colors.text}]}
      />
      <Touchable
        label={`Increase ${label.toLowerCase()}`}
        accessibilityValue={{text}}
        onPress={() => selectStep(Math.floor(stepIndex) + 1)}
        style={buttonStyle}
      >
        <Icon glyph={Plus} color="text" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
  button: {width: MIN_TARGET_SIZE, alignItems: 'center', borderRadius: RADIUS.pill},
  input: {width: 56, minHeight: MIN_TARGET_SIZE, textAlign: 'center'},
  wideInput: {width: 130},
});
