import type { EnglishTerm, TermMarker } from './englishTerm';

/** One translation and three alternatives. */
export const MAX_CANDIDATE_COUNT = 4;

export interface Candidate {
  readonly text: string;
  readonly meaning: string;
  readonly marker: TermMarker;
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

export function findCandidates(lexicon: Lexicon, { headword, marker }: EnglishTerm): Candidate[] {
  const candidates = lexicon
    .getCandidates(headword)
    .filter((candidate) => MATCHING_MARKERS[marker].includes(candidate.marker));
  // An entry has an article only where the article changes the meaning, as in "a little".
  const articleCandidates = candidates.filter((candidate) => candidate.marker === 'article');
  return articleCandidates.length > 0 ? articleCandidates : candidates;
}
