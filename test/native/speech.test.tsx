import { screen } from '@testing-library/react-native';

import { seedLessonFolder } from '../support/items';
import {
  advanceTime,
  emitAppState,
  pressButton,
  pressControl,
  renderAppForLearner,
} from '../support/renderApp';
import { installSpeechModule } from './fakeModules/speech';

const engine = installSpeechModule();
const { createSpeech } = jest.requireActual('../../src/device/speech/speech');

const MISSING_VOICE_MESSAGE = 'Install a Taiwan Mandarin voice in system settings.';
const LONGEST_TIMEOUT_MS = 10_000;

const WORKING_VOICE = {
  identifier: 'working',
  language: 'zh-TW',
  events: ['speakingStarted', 'speakingDone'],
};
const FAILING_VOICE = { identifier: 'failing', language: 'zh-TW', events: ['speakingError'] };
const SILENT_VOICE = { identifier: 'silent', language: 'zh-TW', events: [] };

/** Starts a session that autoplays 你好, and waits for the adapter's timeouts. */
async function startSession({ voices = [], isShutDown = false }) {
  Object.assign(engine, { voices, isShutDown, utterances: [] });
  await renderAppForLearner({
    url: '/picker',
    completedStageCount: 7,
    seed: seedLessonFolder,
    services: { speech: createSpeech() },
  });
  await pressControl('checkbox', /Lesson 1/);
  await pressButton('Start');
  await advanceTime(LONGEST_TIMEOUT_MS);
}

function getPlayButton() {
  return screen.getByRole('button', { name: 'Play sound' });
}

test.each([FAILING_VOICE, SILENT_VOICE])(
  'after a $identifier voice, the next voice speaks',
  async (voice) => {
    await startSession({ voices: [voice, WORKING_VOICE] });
    expect(engine.utterances).toEqual([`${voice.identifier} 你好`, 'working 你好']);
  },
);

test('a voice that failed is not tried again in the session', async () => {
  await startSession({ voices: [FAILING_VOICE, WORKING_VOICE] });
  await pressButton('Play sound');
  expect(engine.utterances).toEqual(['failing 你好', 'working 你好', 'working 你好']);
});

test('a long utterance does not time out', async () => {
  await startSession({ voices: [{ ...WORKING_VOICE, events: ['speakingStarted'] }] });
  expect(getPlayButton()).toBeEnabled();
});

test.each([
  { name: 'only a mainland voice', voices: [{ ...WORKING_VOICE, language: 'zh-CN' }] },
  { name: 'voices that all fail', voices: [FAILING_VOICE, SILENT_VOICE] },
  { name: 'an engine that never answers', isShutDown: true },
])('with $name, the play button is disabled and says why', async (engineState) => {
  await startSession(engineState);
  expect(getPlayButton()).toBeDisabled();
  expect(screen.getByText(MISSING_VOICE_MESSAGE)).toBeOnTheScreen();
});

test('a voice that is downloaded in the system settings is used on return', async () => {
  await startSession({ voices: [FAILING_VOICE] });
  engine.voices = [WORKING_VOICE];
  await emitAppState('active');
  await pressButton('Play sound');
  expect(engine.utterances.at(-1)).toBe('working 你好');
});
