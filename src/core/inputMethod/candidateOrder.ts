import type { Lattice, Path } from './Lattice';
import { MAX_WORD_LENGTH } from './syllableCodes';
import type { WordPrefix } from './wordPrefix';

/** Limits on the conversions of the whole input that join several words. */
const MAX_PHRASE_COUNT = 3;
const MAX_PHRASE_COST_MARGIN = 20;
/** How many words of each intermediate length come before the single characters. */
const LEADING_WORD_COUNT = 4;
/** Exceeds the number of characters that share any one syllable and tone. */
const MAX_WORD_COUNT_PER_LENGTH = 200;

/** Returns the single words and the likeliest phrases that convert the whole input. */
export function listWholeConversions(lattice: Lattice): Path[] {
  const paths = lattice.listCompletePaths();
  const maxPhraseCost = (paths[0]?.cost ?? 0) + MAX_PHRASE_COST_MARGIN;
  const phrases = paths
    .filter((path) => path.previous !== null && path.cost <= maxPhraseCost)
    .slice(0, MAX_PHRASE_COUNT);
  return paths.filter((path) => path.previous === null || phrases.includes(path));
}

/** Returns the input index at which each syllable of `lastPath` ends, in ascending order. */
function listSyllableEnds(lastPath: Path): number[] {
  const ends: number[] = [];
  for (let path: Path | null = lastPath; path; path = path.previous) {
    for (let prefix: WordPrefix = path.prefix; prefix.parent; prefix = prefix.parent) {
      ends.push(prefix.end);
    }
  }
  return ends.reverse();
}

/**
 * Yields whole conversions, then likely first words from the longest, then the rare words. A text
 * can occur twice. The rare words are searched for only if the caller iterates that far.
 */
export function* generateCandidatePaths(lattice: Lattice): Generator<Path> {
  const wholeConversions = listWholeConversions(lattice);
  const [bestPath] = wholeConversions;
  if (!bestPath) return;
  yield* wholeConversions;

  // A partial pick ends where a syllable does, so that ㄏㄠˇ never leaves ㄠˇ behind.
  const ends = listSyllableEnds(bestPath).slice(0, MAX_WORD_LENGTH);
  for (const end of [...ends].reverse()) {
    const words = lattice.listLikelyFirstWords(end);
    yield* end === ends[0] ? words : words.slice(0, LEADING_WORD_COUNT);
  }
  for (const end of ends) yield* lattice.searchFirstWords(end, MAX_WORD_COUNT_PER_LENGTH);
}
