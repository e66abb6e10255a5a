import { partition } from 'es-toolkit';

import { CheapestList } from './CheapestList';
import { BOUNDARY_TOKEN, type ScoredLexicon } from './ScoredLexicon';
import type { SyllableMatch, SyllableMatcher } from './syllableMatch';
import { createEmptyPrefix, extendPrefixes, type WordPrefix } from './wordPrefix';

export const T = { words: 24, beam: 8, abbr: 30, end: 1 };

/** A conversion of the input up to `prefix.end`, as a linked list from its last word. */
export interface Path {
  readonly word: number;
  readonly prefix: WordPrefix;
  readonly previous: Path | null;
  readonly lastToken: number;
  readonly isAbbreviated: boolean;
  readonly cost: number;
}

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

function compareCosts(left: Path, right: Path): number {
  return left.cost - right.cost;
}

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
      .paths.map((path) => ({
        ...path,
        cost: path.cost + T.end * this.lexicon.getTransitionCost(path.lastToken, BOUNDARY_TOKEN),
      }))
      .sort(compareCosts);
  }

  /** Returns the likeliest single words for the input up to `end`, which are already scored. */
  listLikelyFirstWords(end: number): Path[] {
    return this.getColumn(end).paths.filter((path) => path.previous === null);
  }

  /** Searches for up to `maxCount` single words for the input up to `end`, cheapest first. */
  searchFirstWords(end: number, maxCount: number): Path[] {
    const prefixes = this.getColumn(end).prefixes.filter(({ start }) => start === 0);
    return this.createPaths(prefixes, maxCount).sort(compareCosts);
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
      ...this.createPaths(firstPrefixes, T.words),
      ...this.createPaths(laterPrefixes, T.words),
    ].sort(compareCosts);
    const openPrefixes = prefixes.filter(
      ({ node }) => lexicon.getChildOffset(node) < lexicon.getChildOffset(node + 1),
    );
    if (paths.length > 0) openPrefixes.unshift(createEmptyPrefix(end));
    return { prefixes, openPrefixes, paths, beam: paths.slice(0, T.beam) };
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
      lastToken: lexicon.getLastToken(word),
      isAbbreviated: prefix.isAbbreviated || (previous?.isAbbreviated ?? false),
      cost: bestCost + lexicon.getCost(word),
    };
  }
}

/** Returns the cost of `previous` plus the penalties for continuing it with `prefix`. */
function getBaseCost(previous: Path | null, prefix: WordPrefix): number {
  const isFirstAbbreviation = prefix.isAbbreviated && !previous?.isAbbreviated;
  return (previous?.cost ?? 0) + prefix.penalty + (isFirstAbbreviation ? T.abbr : 0);
}
