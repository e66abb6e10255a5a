import { groupBy } from 'es-toolkit';

import type { AnalyzedClip } from './analysis';
import { spellInPinyin } from './spelling';

/** One speaker's untouched recordings, by toneless Pinyin. */
export type Inventory = Readonly<Record<string, readonly AnalyzedClip[]>>;

export function createInventory(recordings: readonly AnalyzedClip[]): Inventory {
  return groupBy(recordings, ({ syllables }) => spellInPinyin(syllables[0]?.toneless ?? ''));
}
