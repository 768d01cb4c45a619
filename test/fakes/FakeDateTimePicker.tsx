import dayjs from 'dayjs';
import type {ReactNode} from 'react';
import {TextInput} from 'react-native';
import type {DateTimePickerProps} from '../../src/services/DateTimePicker';
import {parseLocalTime} from '../time';

const FORMATS = {date: 'YYYY-MM-DD', time: 'HH:mm', datetime: 'YYYY-MM-DD HH:mm'};

/** A text field. Like the iOS picker, it keeps the part of `value` that its mode does not show. */
export function FakeDateTimePicker({label, mode, value, onChange}: DateTimePickerProps): ReactNode {
  function handleChangeText(text: string): void {
    const localTimes = {
      date: `${text} ${dayjs(value).format(FORMATS.time)}`,
      time: `${dayjs(value).format(FORMATS.date)} ${text}`,
      datetime: text,
    };
    onChange(parseLocalTime(localTimes[mode]));
  }

  return (
    <TextInput
      aria-label={label}
      value={dayjs(value).format(FORMATS[mode])}
      onChangeText={handleChangeText}
    />
  );
}
