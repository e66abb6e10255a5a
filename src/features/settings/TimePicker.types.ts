export interface TimePickerProps {
  label: string;
  /** A time of day as HH:mm. */
  value: string;
  /** Replaces the system's locale, and with it the 24-hour setting. Only iOS supports it. */
  locale?: string;
  onChange: (value: string) => void;
}
