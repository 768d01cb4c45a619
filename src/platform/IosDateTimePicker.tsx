import DateTimePicker from '@react-native-community/datetimepicker';
import type {ReactNode} from 'react';
import type {DateTimePickerProps} from '../services/DateTimePicker';

export function IosDateTimePicker({label, mode, value, onChange}: DateTimePickerProps): ReactNode {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="compact"
      mode={mode}
      value={new Date(value)}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  );
}
