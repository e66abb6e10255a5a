import { partition } from 'es-toolkit/array/partition';

import type { Lattice } from './Lattice';
import { ABBREVIATION_PENALTY, compareCosts, isSingleWord, type Path } from './path';
import { MAX_WORD_LENGTH } from './syllableCodes';
import type { WordPrefix } from './wordPrefix';

/** Limits on the alternative conversions of the whole input that join several words. */
const MAX_PHRASE_COUNT = 2;
const MAX_PHRASE_COST_MARGIN = 20;
/** Subtracted from the cost of a word typed as initials, but not of a fragment such as 我先. */
const INITIALS_BONUS = 12;
/** Someone who types a tone rarely abbreviates, so ㄉㄢˋ offers 蛋 before 檔案. */
const TONED_ABBREVIATION_PENALTY = 20;
/** How many words of each intermediate length come before the single characters. */
const LEADING_WORD_COUNT = 4;
/** Exceeds the number of characters that share any one syllable and tone. */
const MAX_WORD_COUNT_PER_LENGTH = 200;

/** Alternatives favour words whose initials were typed, so that ㄐㄧ offers 加油 as well as 雞. */
function getAlternativeCost(path: Path): number {
  const { syllableCount, end, penalty, toneMask } = path.prefix;
  if (path.isAbbreviated && toneMask !== 0) return path.cost + TONED_ABBREVIATION_PENALTY;
  const hasOneKeyPerSyllable = syllableCount === end;
  if (!hasOneKeyPerSyllable) return path.cost;
  const costWithoutPenalties =
    path.cost - penalty - (path.isAbbreviated ? ABBREVIATION_PENALTY : 0);
  const isOneToken = path.firstToken === path.lastToken;
  return costWithoutPenalties - (isOneToken ? INITIALS_BONUS : 0);
}

function sortAlternatives(paths: readonly Path[]): Path[] {
  return paths.map((path) => ({ ...path, cost: getAlternativeCost(path) })).sort(compareCosts);
}

/** Returns the single words and the likeliest phrases that convert the whole input. */
export function listWholeConversions(lattice: Lattice): Path[] {
  const [bestPath, ...otherPaths] = lattice.listCompletePaths();
  if (!bestPath) return [];
  const [words, phrases] = partition(otherPaths, isSingleWord);
  const likelyPhrases = phrases
    .filter(({ cost }) => cost <= bestPath.cost + MAX_PHRASE_COST_MARGIN)
    .slice(0, MAX_PHRASE_COUNT);
  return [bestPath, ...sortAlternatives([...words, ...likelyPhrases])];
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
    const words = sortAlternatives(lattice.listLikelyFirstWords(end));
    yield* end === ends[0] ? words : words.slice(0, LEADING_WORD_COUNT);
  }
  for (const end of ends) yield* lattice.searchFirstWords(end, MAX_WORD_COUNT_PER_LENGTH);
}
