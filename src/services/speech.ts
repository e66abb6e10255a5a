/** Speaks text with a Taiwan Mandarin voice that runs on the device. */
export interface Speech {
  /**
   * Calls `listener` with whether such a voice is installed, once it is known and whenever it may
   * have changed, as when every listed voice has failed. Returns a function that unsubscribes.
   */
  subscribeToAvailability(listener: (isAvailable: boolean) => void): () => void;
  /** Stops the current utterance first. Does nothing if no voice is available. */
  speakText(text: string): void;
  stopSpeaking(): void;
}
