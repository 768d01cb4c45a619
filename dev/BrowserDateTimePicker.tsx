import dayjs from 'dayjs';
import type {ReactNode} from 'react';
import {combineDateAndTime, getLocalDate} from '../src/domain/localDate';
import type {DateTimePickerProps} from '../src/services/DateTimePicker';

const INPUT_MODES = {
  date: {type: 'date', format: 'YYYY-MM-DD'},
  time: {type: 'time', format: 'HH:mm'},
  datetime: {type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm'},
};

export function BrowserDateTimePicker({label, mode, value, onChange}: DateTimePickerProps): ReactNode {
  const {type, format} = INPUT_MODES[mode];

  function handleChange(text: string): void {
    const epochMs = mode === 'time' ? combineDateAndTime(getLocalDate(value), text) : dayjs(text).valueOf();
    // The iOS picker cannot be empty or invalid.
    if (text !== '' && !Number.isNaN(epochMs)) onChange(epochMs);
  }

  return (
    <input
      aria-label={label}
      className="date-time-picker"
      type={type}
      value={dayjs(value).format(format)}
      onChange={event => handleChange(event.target.value)}
    />
  );
}
