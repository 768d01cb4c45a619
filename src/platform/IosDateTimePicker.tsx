import DateTimePicker from '@react-native-community/datetimepicker';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import type {DateTimePickerProps} from '../services/DateTimePicker';

export function IosDateTimePicker({label, mode, value, onChange}: DateTimePickerProps): ReactNode {
  const {fontScale} = useWindowDimensions();
  return (
    <DateTimePicker
      // The native view does not measure itself again when the text size changes.
      key={fontScale}
      accessibilityLabel={label}
      display="compact"
      mode={mode}
      value={new Date(value)}
      onValueChange={(_event, date) => onChange(date.getTime())}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  // The native view sets its own width, without regard to the available width.
  picker: {maxWidth: '100%'},
});
