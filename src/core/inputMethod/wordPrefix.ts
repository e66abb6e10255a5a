import { ROOT_NODE, type ScoredLexicon } from './ScoredLexicon';
import { BITS_PER_TONE, TONE_MASK } from './syllableCodes';
import type { SyllableMatch } from './syllableMatch';

/** The first syllables of some words: a trie node that matches the input from `start` to `end`. */
export interface WordPrefix {
  readonly node: number;
  readonly start: number;
  readonly end: number;
  readonly syllableCount: number;
  /** A word matches if its packed tones equal `tones` in the bits of `toneMask`. */
  readonly tones: number;
  readonly toneMask: number;
  readonly penalty: number;
  readonly isAbbreviated: boolean;
  /** The prefix that is one syllable shorter. */
  readonly parent: WordPrefix | null;
}

export function createEmptyPrefix(index: number): WordPrefix {
  return {
    node: ROOT_NODE,
    start: index,
    end: index,
    syllableCount: 0,
    tones: 0,
    toneMask: 0,
    penalty: 0,
    isAbbreviated: false,
    parent: null,
  };
}

/** Returns each prefix in `lexicon` that consists of one of `parents` followed by `match`. */
export function extendPrefixes(
  lexicon: ScoredLexicon,
  parents: readonly WordPrefix[],
  match: SyllableMatch,
  end: number,
): WordPrefix[] {
  const { minCode, maxCode, tone } = match;
  const prefixes: WordPrefix[] = [];
  for (const parent of parents) {
    if (parent.node === ROOT_NODE && !match.canStartWord) continue;
    const shift = parent.syllableCount * BITS_PER_TONE;
    const childrenEnd = lexicon.getChildOffset(parent.node + 1);
    for (let node = lexicon.findFirstChild(parent.node, minCode); node < childrenEnd; node++) {
      if (lexicon.getSyllableCode(node) > maxCode) break;
      prefixes.push({
        node,
        start: parent.start,
        end,
        syllableCount: parent.syllableCount + 1,
        tones: tone === null ? parent.tones : parent.tones | (tone << shift),
        toneMask: tone === null ? parent.toneMask : parent.toneMask | (TONE_MASK << shift),
        penalty: parent.penalty + match.penalty,
        isAbbreviated: parent.isAbbreviated || match.isAbbreviated,
        parent,
      });
    }
  }
  return prefixes;
}
