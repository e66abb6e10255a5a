import { ENGLISH_MEANINGS } from '../core/meanings/en/meanings';
import type { Meanings } from '../core/meanings/meanings';

export function getMeanings(): Meanings {
  return ENGLISH_MEANINGS;
}

/** Returns an own item's meaning, or a bundled item's or chat line's in the current language. */
export function getMeaning({ id, meaning }: { id: string; meaning?: string }): string {
  return meaning ?? getMeanings()[id] ?? '';
}
