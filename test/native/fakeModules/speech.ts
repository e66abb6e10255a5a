/**
 * Replaces expo-speech's native module, so it must run before that library is imported. Returns the
 * engine's state. Each of its `voices` has `events`, which the engine emits for every utterance.
 */
export function installSpeechModule() {
  const engine = { voices: [], isShutDown: false, utterances: [] };
  globalThis.expo.modules.ExpoSpeech = {
    getVoices: async () => (engine.isShutDown ? new Promise(() => {}) : engine.voices),
    stop: async () => {},
    async speak(id, text, { voice: identifier }) {
      engine.utterances.push(`${identifier} ${text}`);
      const { events } = engine.voices.find((voice) => voice.identifier === identifier);
      for (const event of events) this.emit(`Exponent.${event}`, { id });
    },
  };
  return engine;
}
