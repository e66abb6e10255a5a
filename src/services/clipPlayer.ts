import type { Voice } from '../core/course/courseItem';

/** Plays the bundled audio of course items, one clip at a time. */
export interface ClipPlayer {
  /** Loads a clip ahead of time, so that `playClip` starts it without a delay. */
  preloadClip(itemId: string, voice: Voice): void;
  /** Stops the current clip and plays this one from its start. */
  playClip(itemId: string, voice: Voice): void;
  stopClip(): void;
}
