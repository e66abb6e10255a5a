import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  emitAppState,
  pressButton,
  renderAppForLearner,
  setSwitch,
} from '../support/renderApp';
import { installSpeechModule } from './fakeModules/speech';

const engine = installSpeechModule();
const { createSpeech } = jest.requireActual('../../src/device/speech/speech');

const SWITCH_LABEL = 'Use this device’s voice';
const WORKING_VOICE = {
  identifier: 'working',
  language: 'zh-TW',
  events: ['speakingStarted', 'speakingDone'],
};
const FAILING_VOICE = { identifier: 'failing', language: 'zh-TW', events: ['speakingError'] };

async function renderWithVoices(voices, options) {
  Object.assign(engine, { voices, utterances: [] });
  const app = await renderAppForLearner({ services: { speech: createSpeech() }, ...options });
  await advanceTime();
  return app;
}

describe('Settings', () => {
  test("saves the choice of the device's voice and speaks a sample", async () => {
    const { readStores } = await renderWithVoices([WORKING_VOICE], { url: '/settings' });
    await setSwitch(SWITCH_LABEL, true);
    expect((await readStores()).settings.current.deviceVoiceOn).toBe(true);
    expect(engine.utterances).toEqual(['working 你好']);
  });

  test('hides the switch on a device without a voice', async () => {
    await renderWithVoices([], { url: '/settings' });
    expect(screen.getByText('Autoplay audio')).toBeOnTheScreen();
    expect(screen.queryByText(SWITCH_LABEL)).toBeNull();
  });

  test('says how to install a chosen voice that was removed', async () => {
    await renderWithVoices([], { url: '/settings', settings: { deviceVoiceOn: true } });
    expect(screen.getByText(/^Install a Taiwan Mandarin voice/)).toBeOnTheScreen();
  });
});

describe('a stage', () => {
  async function startStage(stageId, { voices = [WORKING_VOICE], deviceVoiceOn = true } = {}) {
    const { services } = await renderWithVoices(voices, {
      completedStageCount: stageId - 1,
      settings: { deviceVoiceOn },
    });
    await pressButton(new RegExp(`^Stage ${stageId}`));
    await advanceTime();
    return services.clipPlayer;
  }

  test("speaks a word with the device's voice instead of its clip", async () => {
    const { playClip } = await startStage(6);
    expect(engine.utterances).toEqual(['working 你好']);
    expect(playClip).not.toHaveBeenCalled();
  });

  test("plays a symbol's clip", async () => {
    const { playClip } = await startStage(1);
    expect(playClip.mock.calls).toEqual([['symbol-b', 'female']]);
    expect(engine.utterances).toEqual([]);
  });

  test.each([
    { name: 'switched off', deviceVoiceOn: false },
    { name: 'missing', voices: [] },
    { name: 'failing', voices: [FAILING_VOICE] },
  ])("plays a word's clip when the device's voice is $name", async (options) => {
    const { playClip } = await startStage(6, options);
    expect(playClip.mock.calls).toEqual([['word-hello', 'female']]);
  });

  test("plays clips after the device's voice is removed during the session", async () => {
    const { playClip } = await startStage(6);
    engine.voices = [];
    await emitAppState('active');
    await pressButton('Play sound');
    expect(playClip).toHaveBeenLastCalledWith('word-hello', 'female');
  });
});
