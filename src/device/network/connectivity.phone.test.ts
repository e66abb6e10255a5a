import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { connectivity } from './connectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const ONLINE = { isConnected: true, isInternetReachable: true };
const OFFLINE = { isConnected: false, isInternetReachable: false };

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function createSubscriber(initialStatePromise) {
  const states = [];
  const remove = jest.fn();
  addNetworkStateListener.mockReturnValue({ remove });
  getNetworkStateAsync.mockReturnValue(initialStatePromise);
  const unsubscribe = connectivity.subscribe((isOnline) => states.push(isOnline));
  const [emitState] = addNetworkStateListener.mock.lastCall;
  return { states, emitState, unsubscribe, remove };
}

test('reports the initial state and then each change', async () => {
  const { states, emitState } = createSubscriber(Promise.resolve(ONLINE));
  await flushPromises();
  emitState(OFFLINE);
  emitState(ONLINE);
  expect(states).toEqual([true, false, true]);
});

test('a network without internet access is offline', async () => {
  const { states } = createSubscriber(Promise.resolve({ ...ONLINE, isInternetReachable: false }));
  await flushPromises();
  expect(states).toEqual([false]);
});

test('a failed initial query counts as online', async () => {
  const { states } = createSubscriber(Promise.reject(new Error('Unavailable')));
  await flushPromises();
  expect(states).toEqual([true]);
});

test('a late initial state does not replace a newer event', async () => {
  const { states, emitState } = createSubscriber(Promise.resolve(ONLINE));
  emitState(OFFLINE);
  await flushPromises();
  expect(states).toEqual([false]);
});

test('unsubscribing removes the native listener and drops the initial state', async () => {
  const { states, unsubscribe, remove } = createSubscriber(Promise.resolve(ONLINE));
  unsubscribe();
  await flushPromises();
  expect(remove).toHaveBeenCalledTimes(1);
  expect(states).toEqual([]);
});
