export interface Connectivity {
  /**
   * Calls `listener` with the current state as soon as it is known, and after each change.
   * Returns a function that unsubscribes.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
