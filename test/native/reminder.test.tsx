import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { describeOnAndroid } from '../support/androidBack';
import {
  advanceTime,
  emitAppState,
  pressButton,
  renderApp,
  renderAppForLearner,
  setSwitch,
} from '../support/renderApp';
import { installNotificationModules } from './fakeModules/notifications';
import { installPermissionsModule } from './fakeModules/permissions';

// The preset simulates Expo Go, where expo-notifications warns on import.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const system = installNotificationModules();
const permissionsModule = installPermissionsModule();
const { AndroidImportance } = jest.requireActual('expo-notifications');
const { createReminders } = jest.requireActual('../../src/device/reminders/reminders');

const LATE_WARNING = /up to an hour late/;

beforeEach(() => {
  Object.assign(system, { permission: 'undetermined', promptAnswer: 'granted' });
  system.channels.clear();
  system.notifications.clear();
  permissionsModule.canScheduleExactAlarms.mockResolvedValue(true);
});

function listTriggers() {
  return Array.from(system.notifications.values(), ({ trigger }) => trigger);
}

async function turnReminderOn() {
  const services = { reminders: createReminders() };
  const app = await renderAppForLearner({ url: '/settings', services });
  await setSwitch('Daily reminder', true);
  return app;
}

function restartApp({ entries }) {
  screen.unmount();
  return renderApp({ entries, url: '/settings', services: { reminders: createReminders() } });
}

async function pickTime(hour, minute) {
  if (Platform.OS === 'android') await pressButton(/8:00/);
  const picker = Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open;
  picker.mock.lastCall[0].onValueChange({}, new Date(2020, 0, 1, hour, minute));
  await advanceTime();
}

function expectReminderRefused() {
  // The time is shown only while the reminder is on.
  expect(screen.queryByText('Reminder time')).toBeNull();
  expect(screen.getByText(/Notifications aren’t allowed/)).toBeOnTheScreen();
  expect(listTriggers()).toEqual([]);
}

test('with the permission granted, one daily notification is scheduled for 20:00', async () => {
  await turnReminderOn();
  expect(listTriggers()).toMatchObject([{ type: 'daily', hour: 20, minute: 0 }]);
  expect(screen.queryByText(LATE_WARNING)).toBeNull();
});

test('a refused permission turns the reminder off', async () => {
  system.promptAnswer = 'denied';
  await turnReminderOn();
  expectReminderRefused();
});

test('a permission that is withdrawn later turns the reminder off', async () => {
  await turnReminderOn();
  system.permission = 'denied';
  await emitAppState('active');
  expectReminderRefused();
});

test('a new time replaces the notification', async () => {
  await turnReminderOn();
  await pickTime(7, 30);
  expect(listTriggers()).toMatchObject([{ hour: 7, minute: 30 }]);
});

test('a return to the foreground keeps the pending alarm', async () => {
  await turnReminderOn();
  const [trigger] = listTriggers();
  await emitAppState('active');
  expect(listTriggers()[0]).toBe(trigger);
});

test('turning the reminder off and on schedules it again', async () => {
  await turnReminderOn();
  await setSwitch('Daily reminder', false);
  await setSwitch('Daily reminder', true);
  expect(listTriggers()).toHaveLength(1);
});

describe('after a restart', () => {
  test('there is still one notification', async () => {
    await restartApp(await turnReminderOn());
    expect(listTriggers()).toHaveLength(1);
  });

  test('an alarm that the system dropped is scheduled at the stored time', async () => {
    const app = await turnReminderOn();
    await pickTime(7, 30);
    system.notifications.clear();
    await restartApp(app);
    expect(listTriggers()).toMatchObject([{ hour: 7, minute: 30 }]);
  });

  test('turning the reminder off cancels the notification', async () => {
    await restartApp(await turnReminderOn());
    await setSwitch('Daily reminder', false);
    expect(listTriggers()).toEqual([]);
  });
});

describeOnAndroid('on Android', () => {
  test('a blocked channel turns the reminder off', async () => {
    await turnReminderOn();
    system.channels.get(listTriggers()[0].channelId).importance = AndroidImportance.NONE;
    await emitAppState('active');
    expectReminderRefused();
  });

  describe('without the exact alarm permission', () => {
    async function grantExactAlarms() {
      permissionsModule.canScheduleExactAlarms.mockResolvedValue(true);
      await emitAppState('active');
    }

    beforeEach(async () => {
      permissionsModule.canScheduleExactAlarms.mockResolvedValue(false);
      await turnReminderOn();
    });

    test('a warning links to its system setting', async () => {
      expect(screen.getByText(LATE_WARNING)).toBeOnTheScreen();
      await pressButton('Allow alarms');
      expect(permissionsModule.openSettings).toHaveBeenCalledWith('alarms');
    });

    test('granting it removes the warning', async () => {
      await grantExactAlarms();
      expect(screen.queryByText(LATE_WARNING)).toBeNull();
    });

    test('granting it replaces the inexact alarm', async () => {
      const [inexactTrigger] = listTriggers();
      await grantExactAlarms();
      expect(listTriggers()).toEqual([inexactTrigger]);
      expect(listTriggers()[0]).not.toBe(inexactTrigger);
    });
  });
});
