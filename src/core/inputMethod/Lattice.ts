import { partition } from 'es-toolkit/array/partition';

import { CheapestList } from './CheapestList';
import { compareCosts, getBaseCost, isSingleWord, type Path } from './path';
import { BOUNDARY_TOKEN, type ScoredLexicon } from './ScoredLexicon';
import type { SyllableMatch, SyllableMatcher } from './syllableMatch';
import { createEmptyPrefix, extendPrefixes, type WordPrefix } from './wordPrefix';

/** How many words end in a column, and how many of their paths the next word can continue. */
const COLUMN_WORD_COUNT = 64;
const BEAM_WIDTH = 16;
/** Someone who types one word is often in the middle of a clause, so its boundaries count less. */
const SINGLE_WORD_BOUNDARY_WEIGHT = 0.25;

/** A word that matches the input. `cost` estimates its best path, without the transition to it. */
interface WordMatch {
  readonly word: number;
  readonly prefix: WordPrefix;
  readonly cost: number;
}

/** What ends at one index of the input. */
interface Column {
  readonly prefixes: readonly WordPrefix[];
  /** The prefixes that a further syllable can extend. */
  readonly openPrefixes: readonly WordPrefix[];
  /** Cheapest first. */
  readonly paths: readonly Path[];
  /** The paths that a further word can extend. */
  readonly beam: readonly Path[];
}

const FIRST_COLUMN: Column = {
  prefixes: [],
  openPrefixes: [createEmptyPrefix(0)],
  paths: [],
  beam: [],
};

/** A Viterbi beam search with a column for each input index. A new key computes one column. */
export class Lattice {
  private input = '';
  private contextToken = BOUNDARY_TOKEN;
  private readonly columns: Column[] = [FIRST_COLUMN];

  constructor(
    private readonly lexicon: ScoredLexicon,
    private readonly matchSyllables: SyllableMatcher,
  ) {}

  /** Reuses the columns of the prefix that `input` shares with the previous input. */
  setInput(input: string, contextToken: number): void {
    let sharedLength = contextToken === this.contextToken ? this.input.length : 0;
    while (!input.startsWith(this.input.slice(0, sharedLength))) sharedLength--;
    this.input = input;
    this.contextToken = contextToken;
    this.columns.length = sharedLength + 1;
    for (let end = sharedLength + 1; end <= input.length; end++) {
      this.columns.push(this.computeColumn(end));
    }
  }

  /** Returns the conversions of the whole input as a complete clause, cheapest first. */
  listCompletePaths(): Path[] {
    return this.getColumn(this.input.length)
      .paths.map((path) => ({ ...path, cost: this.getCompleteCost(path) }))
      .sort(compareCosts);
  }

  /** Returns the likeliest single words for the input up to `end`, which are already scored. */
  listLikelyFirstWords(end: number): Path[] {
    return this.getColumn(end).paths.filter(isSingleWord);
  }

  /** Searches for up to `maxCount` single words for the input up to `end`, cheapest first. */
  searchFirstWords(end: number, maxCount: number): Path[] {
    const prefixes = this.getColumn(end).prefixes.filter(({ start }) => start === 0);
    return this.createPaths(prefixes, maxCount).sort(compareCosts);
  }

  private getCompleteCost(path: Path): number {
    const { lexicon } = this;
    const endCost = lexicon.getTransitionCost(path.lastToken, BOUNDARY_TOKEN);
    if (!isSingleWord(path)) return path.cost + endCost;
    const startCost =
      this.contextToken === BOUNDARY_TOKEN
        ? lexicon.getTransitionCost(BOUNDARY_TOKEN, path.firstToken)
        : 0;
    return path.cost - startCost + SINGLE_WORD_BOUNDARY_WEIGHT * (startCost + endCost);
  }

  private getColumn(index: number): Column {
    return this.columns[index] ?? FIRST_COLUMN;
  }

  /** A tone that no word has is ignored, so that the rest of the input still converts. */
  private computeColumn(end: number): Column {
    const matches = this.matchSyllables(this.input, end);
    const column = this.createColumn(end, matches);
    if (column.paths.length > 0) return column;
    const tonelessMatches = matches.map((match) => ({ ...match, tone: null }));
    return this.createColumn(end, tonelessMatches);
  }

  private createColumn(end: number, matches: readonly SyllableMatch[]): Column {
    const { lexicon } = this;
    const prefixes = matches.flatMap((match) =>
      extendPrefixes(lexicon, this.getColumn(match.start).openPrefixes, match, end),
    );
    // First words are selected separately, because they are also the candidates for a partial pick.
    const [firstPrefixes, laterPrefixes] = partition(prefixes, ({ start }) => start === 0);
    const paths = [
      ...this.createPaths(firstPrefixes, COLUMN_WORD_COUNT),
      ...this.createPaths(laterPrefixes, COLUMN_WORD_COUNT),
    ].sort(compareCosts);
    const openPrefixes = prefixes.filter(
      ({ node }) => lexicon.getChildOffset(node) < lexicon.getChildOffset(node + 1),
    );
    if (paths.length > 0) openPrefixes.unshift(createEmptyPrefix(end));
    return { prefixes, openPrefixes, paths, beam: paths.slice(0, BEAM_WIDTH) };
  }

  /** Returns the best path to each of the `maxCount` likeliest words of `prefixes`. */
  private createPaths(prefixes: readonly WordPrefix[], maxCount: number): Path[] {
    const { lexicon } = this;
    const matches = new CheapestList<WordMatch>(maxCount);
    for (const prefix of prefixes) {
      const baseCost = getBaseCost(this.getColumn(prefix.start).beam[0] ?? null, prefix);
      const wordsEnd = lexicon.getWordOffset(prefix.node + 1);
      for (let word = lexicon.getWordOffset(prefix.node); word < wordsEnd; word++) {
        const cost = baseCost + lexicon.getCost(word);
        if (cost >= matches.costLimit) break;
        const hasTones = (lexicon.getTones(word) & prefix.toneMask) === prefix.tones;
        if (hasTones) matches.add({ word, prefix, cost });
      }
    }
    return matches.items.map((match) => this.createBestPath(match));
  }

  private createBestPath({ word, prefix }: WordMatch): Path {
    const { lexicon } = this;
    const firstToken = lexicon.getFirstToken(word);
    let previous: Path | null = null;
    let bestCost =
      prefix.start === 0
        ? getBaseCost(null, prefix) + lexicon.getTransitionCost(this.contextToken, firstToken)
        : Infinity;
    for (const path of this.getColumn(prefix.start).beam) {
      const cost =
        getBaseCost(path, prefix) + lexicon.getTransitionCost(path.lastToken, firstToken);
      if (cost < bestCost) {
        previous = path;
        bestCost = cost;
      }
    }
    return {
      word,
      prefix,
      previous,
      firstToken,
      lastToken: lexicon.getLastToken(word),
      isAbbreviated: prefix.isAbbreviated || (previous?.isAbbreviated ?? false),
      cost: bestCost + lexicon.getCost(word),
    };
  }
}
