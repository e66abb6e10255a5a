import type { Speech } from '../../services/speech';
import { isTaiwanMandarin, SPEECH_LANGUAGE } from './voiceLanguage';

/** Uses the Web Speech API directly, because expo-speech never resolves an empty voice list. */
export function createSpeech(): Speech {
  // Android's embedded browsers do not have the API.
  const synthesis = window.speechSynthesis as SpeechSynthesis | undefined;

  /** A voice without `localService` sends the text to a server. */
  function findLocalVoice(): SpeechSynthesisVoice | undefined {
    return synthesis
      ?.getVoices()
      .find((voice) => voice.localService && isTaiwanMandarin(voice.lang));
  }

  function stopSpeaking(): void {
    if (synthesis?.speaking || synthesis?.pending) synthesis.cancel();
  }

  return {
    subscribeToAvailability(listener) {
      const checkAvailability = () => listener(findLocalVoice() !== undefined);
      checkAvailability();
      synthesis?.addEventListener('voiceschanged', checkAvailability);
      return () => synthesis?.removeEventListener('voiceschanged', checkAvailability);
    },
    speakText(text) {
      stopSpeaking();
      const voice = findLocalVoice();
      if (!voice) return;
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.lang = SPEECH_LANGUAGE;
      utterance.voice = voice;
      synthesis?.speak(utterance);
    },
    stopSpeaking,
  };
}
