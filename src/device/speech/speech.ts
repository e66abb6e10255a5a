import { getAvailableVoicesAsync, speak, stop, type Voice, VoiceQuality } from 'expo-speech';
import { AppState } from 'react-native';

import type { Speech } from '../../services/speech';
import { isTaiwanMandarin, SPEECH_LANGUAGE } from './voiceLanguage';

/** Prefers Android voices that are marked local, and avoids iOS's robotic Eloquence voices. */
function rateVoice({ identifier, quality }: Voice): number {
  if (identifier.includes('eloquence')) return 0;
  if (identifier.endsWith('-local')) return 3;
  return quality === VoiceQuality.Enhanced ? 2 : 1;
}

async function findLocalVoice(): Promise<Voice | undefined> {
  // Android rejects this call if it has no speech engine.
  const voices = await getAvailableVoicesAsync().catch((): Voice[] => []);
  return voices
    .filter((voice) => isTaiwanMandarin(voice.language) && !voice.identifier.includes('-network'))
    .sort((left, right) => rateVoice(right) - rateVoice(left))[0];
}

export function createSpeech(): Speech {
  let voiceLookup: Promise<Voice | undefined> | undefined;
  let latestRequestId = 0;

  async function speakText(text: string): Promise<void> {
    const requestId = ++latestRequestId;
    voiceLookup ??= findLocalVoice();
    // Without `stop`, the utterance would be queued behind the current one.
    const [voice] = await Promise.all([voiceLookup, stop()]);
    if (!voice || requestId !== latestRequestId) return;
    // Given only a language, Android falls back to the device's language.
    speak(text, { language: SPEECH_LANGUAGE, voice: voice.identifier });
  }

  return {
    subscribeToAvailability(listener) {
      function checkAvailability(): void {
        voiceLookup = findLocalVoice();
        void voiceLookup.then((voice) => listener(voice !== undefined));
      }
      checkAvailability();
      // The learner may come back from installing a voice in the system settings.
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') checkAvailability();
      });
      return () => subscription.remove();
    },
    speakText: (text) => void speakText(text),
    stopSpeaking() {
      latestRequestId += 1;
      // Android starts its speech engine on any call, which course audio does not need.
      if (voiceLookup) void stop();
    },
  };
}
