import { reaction } from 'mobx';
import { AppState } from 'react-native';

import { parseTimeOfDay } from '../../core/records/localDate';
import { TaskQueue } from '../../core/scheduling/TaskQueue';
import { t } from '../../i18n/i18n';
import type { DailyReminder, Reminders } from '../../services/reminders';
import type { SettingsStore } from '../../storage/SettingsStore';
import { showStorageError } from '../../ui/storageErrors';
import { showToast } from '../../ui/toast';

function createReminder(time: string): DailyReminder {
  return {
    ...parseTimeOfDay(time),
    title: t('reminder.notificationTitle'),
    body: t('reminder.notificationBody'),
    channelName: t('reminder.setting'),
  };
}

/**
 * Keeps the scheduled notification equal to the settings, whether they change in Settings, in
 * another tab or through a restore. Returns a function that stops it.
 */
export function startReminderSync(settings: SettingsStore, reminders: Reminders): () => void {
  /** The time and UTC offset of the reminder that was last scheduled. */
  let scheduledTime: string | null = null;

  async function disableReminder(message: string): Promise<void> {
    showToast(message);
    await settings.updateSettings({ reminderOn: false }).catch(showStorageError);
  }

  async function applySettings(canPrompt: boolean): Promise<void> {
    const { reminderOn, reminderTime } = settings.current;
    if (!reminderOn) {
      scheduledTime = null;
      return reminders.cancelReminder();
    }
    const reminder = createReminder(reminderTime);
    const isPermitted = canPrompt
      ? await reminders.requestPermission(reminder)
      : await reminders.hasPermission();
    if (!isPermitted) return disableReminder(t('reminder.denied'));

    // Android's alarms are inexact, so rescheduling can cancel one that is due but undelivered.
    const requestedTime = `${reminderTime} ${new Date().getTimezoneOffset()}`;
    if (requestedTime === scheduledTime) return;
    await reminders.scheduleReminder(reminder);
    scheduledTime = requestedTime;
  }

  const queue = new TaskQueue();
  function syncReminder({ canPrompt }: { canPrompt: boolean }): void {
    queue
      .runTask(() => applySettings(canPrompt))
      .catch((error: unknown) => {
        console.warn('The daily reminder could not be updated:', error);
        if (settings.current.reminderOn) void disableReminder(t('reminder.failed'));
      });
  }

  syncReminder({ canPrompt: false });
  const dispose = reaction(
    () => (settings.current.reminderOn ? settings.current.reminderTime : null),
    () => syncReminder({ canPrompt: true }),
  );
  // The permission can be withdrawn in the system settings while the app is in the background.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') syncReminder({ canPrompt: false });
  });
  return () => {
    dispose();
    subscription.remove();
  };
}
