import type { EnglishTerm, LetterCase, TermMarker } from './englishTerm';

/** One translation and three alternatives. */
export const MAX_CANDIDATE_COUNT = 4;

export interface Candidate {
  readonly text: string;
  readonly meaning: string;
  readonly marker: TermMarker;
  readonly letterCase: LetterCase;
  /** Whether `text` is an everyday word and this is one of its main senses. */
  readonly isCommon: boolean;
}

export interface Lexicon {
  /** Returns the translations of `headword`, best first. */
  getCandidates(headword: string): readonly Candidate[];
}

/** For each marker of a query, the markers of the entries that answer it. */
const MATCHING_MARKERS: Readonly<Record<TermMarker, readonly TermMarker[]>> = {
  infinitive: ['infinitive'],
  article: ['article', 'none'],
  none: ['none', 'infinitive'],
};

/** For each letter case of a query, the letter cases of the entries in order of preference. */
const PREFERRED_CASES: Readonly<Record<LetterCase, readonly LetterCase[]>> = {
  lowercase: ['lowercase', 'capitalized', 'acronym'],
  capitalized: ['capitalized', 'lowercase', 'acronym'],
  acronym: ['acronym', 'lowercase', 'capitalized'],
};

export function findCandidates(lexicon: Lexicon, term: EnglishTerm): Candidate[] {
  const getCaseRank = ({ letterCase }: Candidate) =>
    PREFERRED_CASES[term.letterCase].indexOf(letterCase);
  const candidates = lexicon
    .getCandidates(term.headword)
    .filter((candidate) => MATCHING_MARKERS[term.marker].includes(candidate.marker))
    .sort((left, right) => getCaseRank(left) - getCaseRank(right));
  // An entry has an article only where the article changes the meaning, as in "a little".
  const articleCandidates = candidates.filter((candidate) => candidate.marker === 'article');
  return articleCandidates.length > 0 ? articleCandidates : candidates;
}
