export interface DailyReminder {
  /** The local time of day. */
  readonly hour: number;
  readonly minute: number;
  readonly title: string;
  readonly body: string;
  /** The name of the notification category in Android's settings. */
  readonly channelName: string;
}

/** Android's "Alarms & reminders" permission. Without it, a reminder can be an hour late. */
export interface ExactAlarmPermission {
  isGranted(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface Reminders {
  /** True if the notification is delivered only while the app is open. */
  readonly requiresOpenApp: boolean;
  /** Undefined on a platform that needs no permission to deliver on time. */
  readonly exactAlarmPermission?: ExactAlarmPermission;
  hasPermission(): Promise<boolean>;
  /** Prompts if the system allows it. Resolves to whether notifications are permitted. */
  requestPermission(reminder: DailyReminder): Promise<boolean>;
  /** Replaces any reminder that is already scheduled. */
  scheduleReminder(reminder: DailyReminder): Promise<void>;
  cancelReminder(): Promise<void>;
}
