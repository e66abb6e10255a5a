import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { AppProviders } from '../../src/features/shell/AppProviders';
import { getKeyTestId, listItemKeys } from '../../tools/browser/keys';
import { createLearnerEntries, openTestStores } from './stores';
import { createTestServices } from './testServices';

/** Runs pending promises, and the timers that are due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on the store `entries`. The default is a fresh install. */
export async function renderApp({ entries = new Map(), url = '/', services: overrides } = {}) {
  const services = createTestServices({ keyValueStore: createMemoryStore(entries), ...overrides });
  renderRouter('./src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
  return { services, entries, readStores: () => openTestStores(createMemoryStore(entries)) };
}

/** Takes the options of `renderApp` and of `createLearnerEntries`. */
export async function renderAppForLearner({ url, services, ...learner } = {}) {
  return renderApp({ url, services, entries: await createLearnerEntries(learner) });
}

export async function pressElement(element) {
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

export function getKey(key) {
  return screen.getByTestId(getKeyTestId(key));
}

export function getKeyColor(key) {
  const face = getKey(key).findAll((element) => element.type === 'View')[1];
  return StyleSheet.flatten(face.props.style).backgroundColor;
}

export async function typeKeys(keys) {
  const elementsByKey = new Map(Array.from(new Set(keys), (key) => [key, getKey(key)]));
  for (const key of keys) fireEvent(elementsByKey.get(key), 'accessibilityAction');
  await advanceTime();
}

export function typeItems(items) {
  return typeKeys(items.flatMap(listItemKeys));
}
