import { reaction } from 'mobx';
import { AppState } from 'react-native';

import { parseTimeOfDay } from '../../core/records/localDate';
import { TaskQueue } from '../../core/scheduling/TaskQueue';
import { t } from '../../i18n/i18n';
import { getLanguage } from '../../i18n/language';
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
  /** The time, UTC offset, exactness and language of the alarm that was last scheduled. */
  let scheduledAlarm: string | null = null;

  async function disableReminder(message: string): Promise<void> {
    showToast(message);
    await settings.updateSettings({ reminderOn: false }).catch(showStorageError);
  }

  async function applySettings(canPrompt: boolean): Promise<void> {
    const { reminderOn, reminderTime } = settings.current;
    if (!reminderOn) {
      scheduledAlarm = null;
      return reminders.cancelReminder();
    }
    const reminder = createReminder(reminderTime);
    const isPermitted = canPrompt
      ? await reminders.requestPermission(reminder)
      : await reminders.hasPermission();
    if (!isPermitted) return disableReminder(t('reminder.denied'));

    const isExact = (await reminders.exactAlarmPermission?.isGranted()) ?? true;
    const requestedAlarm = `${reminderTime} ${new Date().getTimezoneOffset()} ${isExact} ${getLanguage()}`;
    // Rescheduling would cancel an inexact alarm that is due but undelivered.
    if (requestedAlarm === scheduledAlarm) return;
    await reminders.scheduleReminder(reminder);
    scheduledAlarm = requestedAlarm;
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
  const disposeLanguageReaction = reaction(getLanguage, () => syncReminder({ canPrompt: false }));
  // Permissions can change in the system settings while the app is in the background.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') syncReminder({ canPrompt: false });
  });
  return () => {
    dispose();
    disposeLanguageReaction();
    subscription.remove();
  };
}
