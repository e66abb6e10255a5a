import { appendValue } from '../appendValue';
import { listSenses, readGlossary, type Sense } from '../glossary';
import { parseEnglishTerm } from './englishTerm';
import type { Candidate, Lexicon } from './lexicon';

/** Indexes the senses of the glossary or the phrasebook. Earlier senses are preferred. */
export function createSenseLexicon(senses: readonly Sense[]): Lexicon {
  const index = new Map<string, Candidate[]>();
  for (const { term, text, meaning } of senses) {
    const { headword, marker, letterCase } = parseEnglishTerm(term);
    appendValue(index, headword, { text, meaning, marker, letterCase, isCommon: true });
  }
  return { getCandidates: (headword) => index.get(headword) ?? [] };
}

export function loadGlossaryLexicon(): Lexicon {
  return createSenseLexicon(readGlossary('en').flatMap(listSenses));
}
