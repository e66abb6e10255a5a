export interface TimePickerProps {
  label: string;
  /** A time of day as HH:mm. */
  value: string;
  onChange: (value: string) => void;
}
