import { Asset } from 'expo-asset';

import type { Voice } from '../../core/course/courseItem';
import type { ClipPlayer } from '../../services/clipPlayer';
import { getClipAsset } from './getClipAsset';

function getClipUrl(itemId: string, voice: Voice): string {
  return Asset.fromModule(getClipAsset(itemId, voice)).uri;
}

/** `play` rejects when the next clip interrupts it, and before the page's first user gesture. */
function reportUnexpectedError(error: unknown): void {
  const isExpected =
    error instanceof DOMException && ['AbortError', 'NotAllowedError'].includes(error.name);
  if (!isExpected) console.warn('Audio clip failed to load or play:', error);
}

/**
 * Uses an audio element directly, because expo-audio's browser build leaves `play` rejections
 * unhandled. The element is reused, because Safari grants autoplay to one element at a time.
 */
export function createClipPlayer(): ClipPlayer {
  const audio = new Audio();
  return {
    preloadClip(itemId, voice) {
      fetch(getClipUrl(itemId, voice))
        .then((response) => response.blob())
        .catch(reportUnexpectedError);
    },
    playClip(itemId, voice) {
      audio.src = getClipUrl(itemId, voice);
      audio.play().catch(reportUnexpectedError);
    },
    stopClip: () => audio.pause(),
  };
}
