import { Platform } from 'react-native';

/**
 * Replaces the native modules of expo-notifications, so it must run before that library is imported.
 * Returns the system's state. `promptAnswer` is the permission that the learner gives when asked.
 */
export function installNotificationModules() {
  const system = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    channels: new Map(),
    notifications: new Map(),
  };
  const getPermission = () => ({
    status: system.permission,
    granted: system.permission === 'granted',
  });

  Object.assign(globalThis.expo.modules, {
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: async () => getPermission(),
      async requestPermissionsAsync() {
        const canPrompt = Platform.OS === 'ios' || system.channels.size > 0;
        if (canPrompt && system.permission === 'undetermined')
          system.permission = system.promptAnswer;
        return getPermission();
      },
    },
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationChannelManager: {
      getNotificationChannelAsync: async (id) => system.channels.get(id) ?? null,
      async setNotificationChannelAsync(id, channel) {
        // Android keeps the learner's own settings for an existing channel.
        if (!system.channels.has(id)) system.channels.set(id, channel);
      },
    },
    ExpoNotificationScheduler: {
      async scheduleNotificationAsync(id, content, trigger) {
        system.notifications.set(id, { content, trigger });
        return id;
      },
      async cancelScheduledNotificationAsync(id) {
        system.notifications.delete(id);
      },
    },
  });
  return system;
}
