import type { Translation } from '../../../../src/core/api/translation';
import type { TranslationProvider } from '../translationProvider';
import { listBaseForms } from './baseForms';
import { type EnglishTerm, parseEnglishTerm } from './englishTerm';
import { type Candidate, findCandidates, type Lexicon, MAX_CANDIDATE_COUNT } from './lexicon';

/** Only one lexicon answers, so the dictionary adds no mainland words to a glossary entry. */
function lookUpTerm(lexicons: readonly Lexicon[], term: EnglishTerm): Candidate[] {
  const results = lexicons.map((lexicon) => findCandidates(lexicon, term));
  return results.find((candidates) => candidates.length > 0) ?? [];
}

function lookUpText(lexicons: readonly Lexicon[], text: string): Candidate[] {
  const term = parseEnglishTerm(text);
  const exactCandidates = lookUpTerm(lexicons, term);
  const baseFormResults = listBaseForms(term)
    .map((form) => lookUpTerm(lexicons, form))
    .filter((candidates) => candidates.length > 0);
  // "LED" is not a form of "to lead", and "led" is.
  if (exactCandidates[0]?.letterCase === 'acronym') {
    const inflectedMatch = term.letterCase === 'acronym' ? undefined : baseFormResults[0]?.[0];
    return inflectedMatch ? [inflectedMatch, ...exactCandidates] : exactCandidates;
  }
  const results =
    exactCandidates.length > 0 ? [exactCandidates, ...baseFormResults] : baseFormResults;
  // An inflected form is often the exact gloss of a rare word, so a common base form precedes it.
  return results.find(([best]) => best?.isCommon) ?? results[0] ?? [];
}

function createTranslation(candidates: readonly Candidate[]): Translation | null {
  const [best, ...alternatives] = candidates
    .filter(({ text }, index) => candidates.findIndex((other) => other.text === text) === index)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ text, meaning }) => ({ text, meaning }));
  if (!best) return null;
  if (alternatives.length === 0) return { translatedText: best.text };
  return { translatedText: best.text, alternatives };
}

/**
 * Creates a provider of English words and set phrases from `lexicons`, in order of preference.
 * It matches only the whole text, so it never joins words into a sentence.
 */
export function createEnglishProvider(lexicons: readonly Lexicon[]): TranslationProvider {
  return {
    language: 'en',
    translate: ({ text }) => Promise.resolve(createTranslation(lookUpText(lexicons, text))),
  };
}
