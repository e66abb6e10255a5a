import type { Voice } from '../../src/core/course/courseItem';

/** Returns the clip's path relative to the project root. */
export function getClipPath(itemId: string, voice: Voice): string {
  return `assets/audio/${voice}/${itemId}.mp3`;
}
