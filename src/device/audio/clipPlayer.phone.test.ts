import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createClipPlayer } from './clipPlayer';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));
jest.mock('./getClipAsset', () => ({ getClipAsset: (itemId, voice) => `${voice}/${itemId}` }));

let calls;

beforeEach(() => {
  calls = [];
  createAudioPlayer.mockImplementation((asset) => {
    calls.push(`create ${asset}`);
    return {
      seekTo: async (seconds) => calls.push(`seek ${asset} ${seconds}`),
      play: () => calls.push(`play ${asset}`),
      pause: () => calls.push(`pause ${asset}`),
      replace(newAsset) {
        calls.push(`replace ${asset} ${newAsset}`);
        asset = newAsset;
      },
    };
  });
});

const flushPromises = () => new Promise(setImmediate);
const filterCalls = (pattern) => calls.filter((call) => pattern.test(call));

test('plays with the silent switch on', () => {
  createClipPlayer();
  expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
});

test('plays a preloaded clip from its start without loading it again', async () => {
  const player = createClipPlayer();
  player.preloadClip('a', 'male');
  player.playClip('a', 'male');
  await flushPromises();
  expect(calls).toEqual(['create male/a', 'seek male/a 0', 'play male/a']);
});

test('pauses the current clip before it plays the next', async () => {
  const player = createClipPlayer();
  player.playClip('a', 'male');
  await flushPromises();
  player.playClip('b', 'male');
  await flushPromises();
  expect(filterCalls(/^(play|pause)/)).toEqual(['play male/a', 'pause male/a', 'play male/b']);
});

test('does not start a clip that was replaced while it was seeking', async () => {
  const player = createClipPlayer();
  player.playClip('a', 'male');
  player.playClip('b', 'male');
  await flushPromises();
  expect(filterCalls(/^play/)).toEqual(['play male/b']);
});

test('reuses the player of a clip that is neither current nor next', () => {
  const player = createClipPlayer();
  player.playClip('a', 'male');
  player.preloadClip('b', 'male');
  player.playClip('b', 'male');
  player.preloadClip('c', 'male');
  expect(filterCalls(/^(create|replace)/)).toEqual([
    'create male/a',
    'create male/b',
    'replace male/a male/c',
  ]);
});

test('logs a playback failure instead of rejecting', async () => {
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const error = new Error('Audio session activation failed');
  createAudioPlayer.mockReturnValueOnce({ seekTo: () => Promise.reject(error) });
  createClipPlayer().playClip('a', 'male');
  await flushPromises();
  expect(consoleWarn).toHaveBeenCalledWith(expect.any(String), error);
});
