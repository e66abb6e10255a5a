import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { getAvailableVoicesAsync, speak, stop, type Voice, VoiceQuality } from 'expo-speech';
import { AppState } from 'react-native';

import type { Speech } from '../../services/speech';
import { isTaiwanMandarin, SPEECH_LANGUAGE } from './voiceLanguage';

/** Covers the start of Android's speech engine. An engine that was shut down never answers. */
const VOICE_LIST_TIMEOUT_MS = 10_000;
/** expo-speech sends no event when either platform refuses an utterance outright. */
const START_TIMEOUT_MS = 5000;

/** Prefers Android voices that are marked local, and avoids iOS's robotic Eloquence voices. */
function rateVoice({ identifier, quality }: Voice): number {
  if (identifier.includes('eloquence')) return 0;
  if (identifier.endsWith('-local')) return 3;
  return quality === VoiceQuality.Enhanced ? 2 : 1;
}

/** Returns the best voice first. Android's list includes voices that are not downloaded. */
async function listLocalVoices(): Promise<Voice[]> {
  const voices = await withTimeout(getAvailableVoicesAsync, VOICE_LIST_TIMEOUT_MS).catch(
    (): Voice[] => [],
  );
  return voices
    .filter((voice) => isTaiwanMandarin(voice.language) && !voice.identifier.includes('-network'))
    .sort((left, right) => rateVoice(right) - rateVoice(left));
}

/** Resolves to false if `voice` reports an error or does not start. */
function trySpeakText(text: string, voice: Voice): Promise<boolean> {
  return new Promise((resolve) => {
    const startTimeout = setTimeout(() => resolve(false), START_TIMEOUT_MS);
    speak(text, {
      // Given only a language, Android falls back to the device's language.
      language: SPEECH_LANGUAGE,
      voice: voice.identifier,
      onStart: () => clearTimeout(startTimeout),
      onDone: () => resolve(true),
      onStopped: () => resolve(true),
      onError: () => resolve(false),
    });
  });
}

export function createSpeech(): Speech {
  const listeners = new Set<(isAvailable: boolean) => void>();
  /** The voices that have not failed since they were listed. */
  let usableVoices: Promise<Voice[]> | undefined;
  let latestRequestId = 0;

  function setUsableVoices(voices: Promise<Voice[]>): void {
    usableVoices = voices;
    void voices.then(({ length }) => listeners.forEach((listener) => listener(length > 0)));
  }

  async function speakText(text: string): Promise<void> {
    const requestId = ++latestRequestId;
    usableVoices ??= listLocalVoices();
    // Without `stop`, the utterance would be queued behind the current one.
    const [[voice, ...otherVoices]] = await Promise.all([usableVoices, stop()]);
    if (!voice || requestId !== latestRequestId) return;
    const hasSpoken = await trySpeakText(text, voice);
    if (hasSpoken || requestId !== latestRequestId) return;
    setUsableVoices(Promise.resolve(otherVoices));
    await speakText(text);
  }

  return {
    subscribeToAvailability(listener) {
      listeners.add(listener);
      setUsableVoices(listLocalVoices());
      // The learner may come back from installing a voice in the system settings.
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') setUsableVoices(listLocalVoices());
      });
      return () => {
        listeners.delete(listener);
        subscription.remove();
      };
    },
    speakText: (text) => void speakText(text),
    stopSpeaking() {
      latestRequestId += 1;
      // Android starts its speech engine on any call, which course audio does not need.
      if (usableVoices) void stop();
    },
  };
}
