import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import type { DailyReminder, Reminders } from '../../services/reminders';

/** Timers stop while a computer sleeps, so the clock is checked at least this often. */
const MAX_TIMEOUT_MS = 60_000;

function getNextOccurrence({ hour, minute }: DailyReminder, after: Date): Date {
  const time = { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 };
  const sameDay = set(after, time);
  return sameDay > after ? sameDay : set(addDays(after, 1), time);
}

async function showNotification({ title, body }: DailyReminder, dueAt: Date): Promise<void> {
  // Notifications with one tag replace each other, so several open tabs show only one.
  const options = { body, tag: `reminder-${dueAt.toISOString()}` };
  // Mobile browsers allow notifications only through a service worker.
  const registration = await navigator.serviceWorker?.getRegistration();
  if (registration?.active) await registration.showNotification(title, options);
  else new Notification(title, options);
}

export function createReminders(): Reminders {
  const isSupported = 'Notification' in window;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleCheck(reminder: DailyReminder, lastCheckedAt: Date): void {
    const dueAt = getNextOccurrence(reminder, lastCheckedAt);
    const delayMs = Math.min(MAX_TIMEOUT_MS, dueAt.getTime() - lastCheckedAt.getTime());
    clearTimeout(timeout);
    timeout = setTimeout(() => {
      const now = new Date();
      if (now >= dueAt && Notification.permission === 'granted')
        void showNotification(reminder, dueAt);
      scheduleCheck(reminder, now);
    }, delayMs);
  }

  return {
    requiresOpenApp: true,
    hasPermission: () => Promise.resolve(isSupported && Notification.permission === 'granted'),
    requestPermission: async () =>
      isSupported && (await Notification.requestPermission()) === 'granted',
    scheduleReminder: (reminder) => Promise.resolve(scheduleCheck(reminder, new Date())),
    cancelReminder: () => Promise.resolve(clearTimeout(timeout)),
  };
}
