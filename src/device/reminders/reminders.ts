import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';

import type { DailyReminder, ExactAlarmPermission, Reminders } from '../../services/reminders';

/** Scheduling with an existing identifier replaces that notification, so there is only one. */
const REMINDER_ID = 'daily-reminder';

const exactAlarmPermission: ExactAlarmPermission = {
  isGranted: canScheduleExactAlarms,
  openSettings: () => openSettings('alarms'),
};

async function createChannel({ channelName }: DailyReminder): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(REMINDER_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Android can block one channel while the app's permission stays granted. */
async function isDeliveryAllowed({ granted }: Notifications.PermissionResponse): Promise<boolean> {
  if (!granted || Platform.OS !== 'android') return granted;
  const channel = await Notifications.getNotificationChannelAsync(REMINDER_ID);
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

/** Without a handler, a notification that is due while the app is open is dropped. */
function showNotificationsInForeground(): void {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
}

export function createReminders(): Reminders {
  return {
    requiresOpenApp: false,
    exactAlarmPermission: Platform.OS === 'android' ? exactAlarmPermission : undefined,
    hasPermission: async () => isDeliveryAllowed(await Notifications.getPermissionsAsync()),
    async requestPermission(reminder) {
      // Android 13 and later show the prompt only after a channel exists.
      await createChannel(reminder);
      return isDeliveryAllowed(await Notifications.requestPermissionsAsync());
    },
    async scheduleReminder(reminder) {
      const { hour, minute, title, body } = reminder;
      const type = Notifications.SchedulableTriggerInputTypes.DAILY;
      showNotificationsInForeground();
      await createChannel(reminder);
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title, body, sound: true },
        trigger: { type, hour, minute, channelId: REMINDER_ID },
      });
    },
    cancelReminder: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
  };
}
