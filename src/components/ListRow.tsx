import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type {ReactNode} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {useColors} from '../hooks/useColors';
import {useServices} from '../hooks/useServices';
import type {DateTimePickerProps} from '../services/DateTimePicker';
import {LAYOUT_STYLES} from '../theme/layout';
import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {InlineIcon} from './Icon';
import {Row} from './Row';
import {Touchable} from './Touchable';

interface ValueRowProps {
  title: string;
  value: string;
}

export function ValueRow({title, value}: ValueRowProps): ReactNode {
  return (
    <View accessible style={LAYOUT_STYLES.listRow}>
      <Row>
        <AppText style={LAYOUT_STYLES.fixed}>{title}</AppText>
        <AppText color="secondaryText">{value}</AppText>
      </Row>
    </View>
  );
}

export function TextRow({text}: {text: string}): ReactNode {
  return (
    <View style={LAYOUT_STYLES.listRow}>
      <AppText variant="subhead" color="secondaryText">
        {text}
      </AppText>
    </View>
  );
}

export function StatusRow({title, detail}: {title: string; detail: string}): ReactNode {
  return (
    <View accessible style={LAYOUT_STYLES.listRow}>
      <AppText variant="headline">{title}</AppText>
      <AppText variant="subhead" color="secondaryText">
        {detail}
      </AppText>
    </View>
  );
}

/** A value that opens a list of options. */
export function ChoiceRow({title, value, onPress}: ValueRowProps & {onPress: () => void}): ReactNode {
  return (
    <Touchable label={`${title}, ${value}`} onPress={onPress} style={LAYOUT_STYLES.listRow}>
      <Row>
        <AppText style={LAYOUT_STYLES.fixed}>{title}</AppText>
        <View style={LAYOUT_STYLES.inline}>
          <AppText color="secondaryText">{value}</AppText>
          <InlineIcon glyph={ChevronsUpDown} color="secondaryText" size={16} />
        </View>
      </Row>
    </Touchable>
  );
}

interface ActionRowProps {
  title: string;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function ActionRow({title, isDestructive, disabled, onPress}: ActionRowProps): ReactNode {
  return (
    <Touchable label={title} disabled={disabled} onPress={onPress} style={LAYOUT_STYLES.listRow}>
      <AppText color={isDestructive ? 'destructive' : 'accent'}>{title}</AppText>
    </Touchable>
  );
}

interface SwitchRowProps {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({title, value, onChange}: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <View style={LAYOUT_STYLES.listRow}>
      <Row>
        <AppText aria-hidden>{title}</AppText>
        <Switch
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          trackColor={{true: colors.accent}}
        />
      </Row>
    </View>
  );
}

export function DateTimeRow({error, ...pickerProps}: DateTimePickerProps & {error?: string}): ReactNode {
  const {DateTimePicker} = useServices();
  return (
    <View style={LAYOUT_STYLES.listRow}>
      <Row style={styles.pickerRow}>
        <AppText>{pickerProps.label}</AppText>
        <DateTimePicker {...pickerProps} />
      </Row>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The native picker has a fixed width, which grows with the text size.
  pickerRow: {flexWrap: 'wrap'},
});
