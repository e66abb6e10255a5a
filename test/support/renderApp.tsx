import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, StyleSheet } from 'react-native';

import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { listItemKeys } from '../../src/core/typing/typingTarget';
import { UNSORTED_FOLDER_ID } from '../../src/core/words/folder';
import { AppLoader } from '../../src/features/shell/AppLoader';
import { AppProviders } from '../../src/features/shell/AppProviders';
import { StorageError } from '../../src/services/keyValueStore';
import { getKeyTestId } from '../../src/ui/keyboard/keyTestId';
import { createLearnerEntries, openTestStores } from './stores';
import { createTestServices } from './testServices';

/** Runs pending promises, and the timers that are due within `durationMs`. */
export function advanceTime(durationMs = 60) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on the store `entries`. The default is a fresh install. */
export async function renderApp({ entries = new Map(), url = '/', services: overrides } = {}) {
  const services = createTestServices({ keyValueStore: createMemoryStore(entries), ...overrides });
  AppState.addEventListener.mockClear();
  const loader = new AppLoader(services);
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders loader={loader}>{children}</AppProviders>,
  });
  await advanceTime();
  return { services, entries, readStores: () => openTestStores(createMemoryStore(entries)) };
}

/** Takes the options of `renderApp` and of `createLearnerEntries`. */
export async function renderAppForLearner({ url, services, ...learner } = {}) {
  return renderApp({ url, services, entries: await createLearnerEntries(learner) });
}

/** Opens a session whose only item is the learner's own `item`. */
export async function openOwnItemSession(item, { mode = 'typing', settings } = {}) {
  const seed = ({ words }) => words.addItems([item], UNSORTED_FOLDER_ID, 'typed');
  const entries = await createLearnerEntries({ completedStageCount: 7, settings, seed });
  const { words } = await openTestStores(createMemoryStore(entries));
  return renderApp({
    entries,
    url: `/practice?kind=custom&mode=${mode}&itemIds=${words.items[0].id}`,
  });
}

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

/** Presses the last control with this role and name, which is the dialog's if one is open. */
export function pressControl(role, name) {
  return pressElement(screen.getAllByRole(role, { name }).at(-1));
}

export function pressButton(name) {
  return pressControl('button', name);
}

function getKey(key) {
  return screen.getByTestId(getKeyTestId(key));
}

export function getKeyColor(key) {
  const face = getKey(key).findAll((element) => element.type === 'View')[1];
  return StyleSheet.flatten(face.props.style).backgroundColor;
}

export async function typeKeys(keys) {
  const elementsByKey = new Map(Array.from(new Set(keys), (key) => [key, getKey(key)]));
  // One `act` renders once, however many keys there are.
  act(() => {
    for (const key of keys) fireEvent(elementsByKey.get(key), 'accessibilityAction');
  });
  await advanceTime();
}

/** A finished item stays on screen for a moment. */
export function waitForNextItem() {
  return advanceTime(1100);
}

export async function typeItems(items) {
  await typeKeys(items.flatMap(listItemKeys));
  await waitForNextItem();
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function setSwitch(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await advanceTime();
}

/** Makes the next pick of a file return `content`, which is a string or bytes. */
export function mockPickedFile(services, content, name = 'file.txt') {
  services.files.pickFile.mockResolvedValueOnce({
    status: 'picked',
    name,
    bytes: Uint8Array.from(Buffer.from(content)),
  });
}

/** Makes every commit fail as if the storage were full. Returns a function that ends the failure. */
export function mockFullStorage(services) {
  const spy = jest
    .spyOn(services.keyValueStore, 'commit')
    .mockRejectedValue(new StorageError('full'));
  return () => spy.mockRestore();
}

export async function emitAppState(appState) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)));
  await advanceTime();
}

export async function pressHardwareKey(key) {
  fireEvent(screen.getByTestId('hardware-keyboard'), 'keyPress', key);
  await advanceTime();
}
