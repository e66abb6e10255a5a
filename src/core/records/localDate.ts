import { formatISO } from 'date-fns/formatISO';

/** Returns the calendar day of `date` in the device's time zone, as YYYY-MM-DD. */
export function formatLocalDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns the local time of `date` as HH:mm. */
export function formatTimeOfDay(date: Date): string {
  return formatISO(date, { representation: 'time' }).slice(0, 'HH:mm'.length);
}

export function parseTimeOfDay(time: string): { hour: number; minute: number } {
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  return { hour, minute };
}
