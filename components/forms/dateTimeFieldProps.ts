export interface DateTimeFieldProps {
  label: string;
  /** Which part of `value` the field changes; the other part is kept. */
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
  earliest?: Date;
}
