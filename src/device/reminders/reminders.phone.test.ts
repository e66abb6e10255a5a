import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  cancelScheduledNotificationAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(async () => ({ importance: 5 })),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = { hour: 20, minute: 5, title: 'Title', body: 'Body', channelName: 'Channel' };
const reminders = createReminders();

beforeEach(() => jest.clearAllMocks());

test('schedules a daily trigger on the channel that it created', async () => {
  await reminders.scheduleReminder(REMINDER);
  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual({ type: 'daily', hour: 20, minute: 5, channelId });
});

test('uses one identifier to schedule, reschedule and cancel', async () => {
  await reminders.scheduleReminder(REMINDER);
  await reminders.scheduleReminder({ ...REMINDER, hour: 7 });
  await reminders.cancelReminder();
  const [identifier] = Notifications.cancelScheduledNotificationAsync.mock.lastCall;
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier }],
    [{ identifier }],
  ]);
});

test('creates the channel before it asks for permission', async () => {
  await reminders.requestPermission(REMINDER);
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('reports a denied permission', async () => {
  expect(await reminders.requestPermission(REMINDER)).toBe(false);
});

test('reports a granted permission', async () => {
  expect(await reminders.hasPermission()).toBe(true);
});

if (Platform.OS === 'android') {
  test('reports a blocked channel as a denied permission', async () => {
    const importance = Notifications.AndroidImportance.NONE;
    Notifications.getNotificationChannelAsync.mockResolvedValueOnce({ importance });
    expect(await reminders.hasPermission()).toBe(false);
  });
}
