import { getTone, removeTone } from '../../../src/core/zhuyin/syllable';
import type { SpokenSyllable } from '../spokenSyllables';

/** Spaces separate the syllables of `zhuyin`, and commas separate its phrases. */
export function parseUtterance(zhuyin: string): SpokenSyllable[] {
  return zhuyin.split(', ').flatMap((phrase) =>
    phrase.split(' ').map((syllable, index, syllables) => ({
      toneless: removeTone(syllable),
      tone: getTone(syllable),
      isPhraseFinal: index === syllables.length - 1,
    })),
  );
}
