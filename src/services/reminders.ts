export interface DailyReminder {
  /** The local time of day. */
  readonly hour: number;
  readonly minute: number;
  readonly title: string;
  readonly body: string;
  /** The name of the notification category in Android's settings. */
  readonly channelName: string;
}

export interface Reminders {
  /** True if the notification is delivered only while the app is open. */
  readonly requiresOpenApp: boolean;
  hasPermission(): Promise<boolean>;
  /** Prompts if the system allows it. Resolves to whether notifications are permitted. */
  requestPermission(reminder: DailyReminder): Promise<boolean>;
  /** Replaces any reminder that is already scheduled. */
  scheduleReminder(reminder: DailyReminder): Promise<void>;
  cancelReminder(): Promise<void>;
}
