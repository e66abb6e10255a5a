import type { Voice } from '../../src/core/course/courseItem';

/** Returns the directory's path relative to the project root. */
export function getClipDirectory(voice: Voice): string {
  return `assets/audio/${voice}`;
}

/** Returns the clip's path relative to the project root. */
export function getClipPath(itemId: string, voice: Voice): string {
  return `${getClipDirectory(voice)}/${itemId}.mp3`;
}
