import { formatISO } from 'date-fns/formatISO';

/** Returns the calendar day of `date` in the device's time zone, as YYYY-MM-DD. */
export function formatLocalDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}
