import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';

import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { STAGES } from '../../src/core/course/course';
import { formatLocalDate } from '../../src/core/records/localDate';
import { seedLessonFolder } from '../support/items';
import {
  advanceTime,
  emitAppState,
  enterText,
  mockFullStorage,
  pressButton,
  renderApp,
  renderAppForLearner,
  typeItems,
} from '../support/renderApp';
import { createLearnerEntries } from '../support/stores';
import { createFakeReminders } from '../support/testServices';

const openSettings = (options) => renderAppForLearner({ url: '/settings', ...options });

test('reset needs the typed confirmation', async () => {
  const { readStores } = await openSettings({ completedStageCount: 2 });
  await pressButton('Reset all progress');
  expect(screen.getByRole('button', { name: 'Reset' })).toBeDisabled();
  await enterText('Type RESET to confirm', 'reset ');
  await pressButton('Reset');
  expect((await readStores()).sessions.history.totals.sessionCount).toBe(0);
});

test('a replayed intro can be closed', async () => {
  await openSettings();
  await pressButton('Replay intro');
  await pressButton('Next');
  await pressButton('Close the intro');
  expect(screen).toHavePathname('/settings');
});

test('the first intro cannot be closed', async () => {
  await renderApp();
  expect(screen.queryByRole('button', { name: 'Close the intro' })).toBeNull();
});

test('the intro can be replayed, and ends in the Library', async () => {
  await openSettings();
  await pressButton('Replay intro');
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Start learning');
  expect(screen.getByTestId('stage-1')).toBeOnTheScreen();
});

test('a store that is slow to open shows its progress', async () => {
  jest.useFakeTimers();
  const store = createMemoryStore(await createLearnerEntries({ seed: seedLessonFolder }));
  async function readEntries(prefix, ...parameters) {
    if (['item:', 'session:'].includes(prefix)) await delay(1000);
    return store.readEntries(prefix, ...parameters);
  }
  await renderApp({ services: { keyValueStore: { ...store, readEntries } } });
  await advanceTime(1500);
  expect(screen.getByRole('progressbar', { name: /^Opening your words/ })).toBeOnTheScreen();
});

describe('storage faults', () => {
  test('a session that cannot be saved stays on screen and saves on a retry', async () => {
    const { services, readStores } = await renderAppForLearner({
      settings: { analyticsOn: false },
    });
    await pressButton(/^Stage 1/);
    const freeStorage = mockFullStorage(services);
    await typeItems(STAGES[0].rounds[0].items);
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    freeStorage();
    await pressButton('Try saving again');
    expect((await readStores()).sessions.stages[0].state).toBe('completed');
  });

  test('an unreadable record is reported', async () => {
    await renderApp({ entries: (await createLearnerEntries()).set('item:1', '{') });
    expect(screen.getByText(/1 saved record couldn’t be read/)).toBeOnTheScreen();
  });

  test('data from a newer version is explained', async () => {
    await renderApp({ entries: new Map([['format:version', '99']]) });
    expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
  });
});

test('the app opens if the fonts fail to load', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await renderAppForLearner({ services: { loadFonts: () => Promise.reject(new Error('ENOENT')) } });
  expect(screen.getByTestId('stage-1')).toBeOnTheScreen();
});

test.each([
  ['background', 2],
  ['inactive', 1],
])('after a return from the "%s" state, app_opened is %i', async (appState, expectedCount) => {
  const { entries } = await openSettings();
  await emitAppState(appState);
  await emitAppState('active');
  const { counts } = JSON.parse(entries.get(`usage:${formatLocalDate(new Date())}`));
  expect(counts).toEqual({ app_opened: expectedCount });
});

describe('"Back to Library" leaves', () => {
  function throwRenderError() {
    throw new Error('Render failure');
  }

  let consoleError;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => consoleError.mockRestore());

  test('a stack screen that throws', async () => {
    await renderAppForLearner({ services: { HardwareKeyListener: throwRenderError } });
    await pressButton(/^Stage 1/);
    await pressButton('Back to Library');
    expect(screen.getByTestId('stage-1')).toBeOnTheScreen();
  });

  test('a tab that throws', async () => {
    const reminders = createFakeReminders(true);
    Object.defineProperty(reminders, 'requiresOpenApp', { get: throwRenderError });
    await openSettings({ services: { reminders } });
    await pressButton('Back to Library');
    expect(screen.getByTestId('stage-1')).toBeOnTheScreen();
  });
});
