export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time' | 'datetime';
  /** Epoch milliseconds. */
  value: number;
  onChange: (epochMs: number) => void;
}
