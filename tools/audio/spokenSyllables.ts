import type { CourseItem } from '../../src/core/course/courseItem';
import { extractHanCharacters } from '../../src/core/zhuyin/han';
import { isZhuyinSymbol } from '../../src/core/zhuyin/keys';
import { getTone, removeTone, type Tone } from '../../src/core/zhuyin/syllable';
import { applyYiBuSandhi } from '../../src/core/zhuyin/toneSandhi';

export interface SpokenSyllable {
  /** The syllable without its tone mark, or a symbol that stands for the symbol's name. */
  readonly toneless: string;
  /** The tone after sandhi. */
  readonly tone: Tone;
  readonly isPhraseFinal: boolean;
}

const PHRASE = /\p{Script=Han}+/gu;
const WORD_SEGMENTER = new Intl.Segmenter('zh-TW', { granularity: 'word' });

/**
 * Turns a third tone into a second tone before another third tone: first inside each word, then
 * across word boundaries from right to left. `words` holds the tones of one phrase.
 */
export function applyThirdToneSandhi(words: readonly (readonly Tone[])[]): Tone[] {
  const spokenTones: Tone[] = [];
  for (const word of words.toReversed()) {
    const followingTones = [...word.slice(1), spokenTones[0]];
    spokenTones.unshift(
      ...word.map((tone, index) => (tone === 3 && followingTones[index] === 3 ? 2 : tone)),
    );
  }
  return spokenTones;
}

/** Splits `syllables` into one group for each of `texts`, by their counts of Han characters. */
function groupSyllables(syllables: readonly string[], texts: readonly string[]): string[][] {
  const remaining = [...syllables];
  return texts.map((text) => remaining.splice(0, extractHanCharacters(text).length));
}

function listPhraseSyllables(phrase: string, syllables: readonly string[]): SpokenSyllable[] {
  const words = Array.from(WORD_SEGMENTER.segment(phrase), ({ segment }) => segment);
  const tones = applyThirdToneSandhi(
    groupSyllables(syllables, words).map((word) => word.map(getTone)),
  );
  return syllables.map((syllable, index) => ({
    toneless: removeTone(syllable),
    tone: tones[index] ?? getTone(syllable),
    isPhraseFinal: index === syllables.length - 1,
  }));
}

/** Returns what the item's clip says. A symbol's name is spoken in the first tone. */
export function listSpokenSyllables(item: Pick<CourseItem, 'hanzi' | 'zhuyin'>): SpokenSyllable[] {
  if (isZhuyinSymbol(item.hanzi)) return [{ toneless: item.hanzi, tone: 1, isPhraseFinal: true }];

  const phrases = item.hanzi.match(PHRASE) ?? [];
  const groups = groupSyllables(applyYiBuSandhi(item.hanzi, item.zhuyin), phrases);
  return phrases.flatMap((phrase, index) => listPhraseSyllables(phrase, groups[index] ?? []));
}
