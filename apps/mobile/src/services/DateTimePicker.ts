export interface DateTimePickerProps {
  isOpen: boolean;
  /** `date` keeps the time of `value`, and `time` keeps its date. */
  mode: 'date' | 'time';
  title: string;
  value: Date;
  onChange(value: Date): void;
  onClose(): void;
}
