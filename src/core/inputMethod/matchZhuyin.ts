import { isToneKey } from '../zhuyin/keys';
import { getTone } from '../zhuyin/syllable';
import { CODES_BY_SYLLABLE, SYLLABLES_BY_CODE } from './syllableCodes';
import { listFullMatches, type SyllableMatch } from './syllableMatch';

const MAX_SYMBOL_COUNT = 3;
const INITIAL_ONLY_PENALTY = 4;
/** For the rarer abbreviations: two symbols of three (ㄒㄧ for ㄒㄧㄝ), or one with a tone (ㄒˋ). */
const PARTIAL_SYLLABLE_PENALTY = 25;

/** Maps each proper prefix of a syllable to the codes of the longer syllables that it starts. */
function indexCodesByPrefix(): Map<string, { minCode: number; maxCode: number }> {
  const ranges = new Map<string, { minCode: number; maxCode: number }>();
  SYLLABLES_BY_CODE.forEach((syllable, code) => {
    for (let length = 1; length < syllable.length; length++) {
      const prefix = syllable.slice(0, length);
      ranges.set(prefix, { minCode: ranges.get(prefix)?.minCode ?? code, maxCode: code });
    }
  });
  return ranges;
}

const CODE_RANGES_BY_PREFIX = indexCodesByPrefix();

/** Matches Zhuyin keys: a full or an abbreviated syllable, with or without its tone key. */
export function matchZhuyin(keys: string, end: number): SyllableMatch[] {
  const lastKey = keys.charAt(end - 1);
  const tone = isToneKey(lastKey) ? getTone(lastKey) : null;
  const symbolsEnd = tone === null ? end : end - 1;
  const matches: SyllableMatch[] = [];
  for (let start = Math.max(0, symbolsEnd - MAX_SYMBOL_COUNT); start < symbolsEnd; start++) {
    const symbols = keys.slice(start, symbolsEnd);
    const code = CODES_BY_SYLLABLE.get(symbols);
    if (code !== undefined) matches.push(...listFullMatches(start, code, tone));

    // A tone key completes a valid syllable: ㄕˋ is 是, and never 上.
    const isComplete = code !== undefined && tone !== null;
    const range = CODE_RANGES_BY_PREFIX.get(symbols);
    if (range && !isComplete) {
      const isInitialOnly = symbols.length === 1 && tone === null;
      const penalty = isInitialOnly ? INITIAL_ONLY_PENALTY : PARTIAL_SYLLABLE_PENALTY;
      matches.push({ start, ...range, tone, isAbbreviated: true, canStartWord: true, penalty });
    }
  }
  return matches;
}
