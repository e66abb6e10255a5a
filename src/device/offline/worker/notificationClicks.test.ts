import { handleNotificationClicks } from './notificationClicks';

/** Dispatches a click in a mock worker scope, and returns the scope's `clients`. */
async function clickNotification(openClients) {
  const clients = { matchAll: async () => openClients, openWindow: jest.fn() };
  globalThis.self = { addEventListener: jest.fn(), clients };
  handleNotificationClicks();
  const [, listener] = self.addEventListener.mock.lastCall;
  await new Promise((waitUntil) => listener({ notification: { close: jest.fn() }, waitUntil }));
  return clients;
}

test('a click focuses an open tab', async () => {
  const client = { focus: jest.fn() };
  await clickNotification([client]);
  expect(client.focus).toHaveBeenCalledTimes(1);
});

test('a click opens the app if no tab is open', async () => {
  expect((await clickNotification([])).openWindow).toHaveBeenCalledWith('/');
});
