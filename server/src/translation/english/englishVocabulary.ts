import { uniq } from 'es-toolkit';

import type { GlossedText } from '../../../../src/core/api/translation';
import { MAX_MEANING_LENGTH } from '../../../../src/core/words/customItem';
import { partitionSenses, type Phrasebook } from '../phrasebook';
import type { Vocabulary } from '../vocabulary';
import { listBaseForms, listRelatedWords } from './baseForms';
import { type EnglishTerm, normalizeEnglishText, parseEnglishTerm } from './englishTerm';
import { DETERMINERS, STOP_WORDS, VERB_PRECEDING_WORDS } from './englishWords';
import { type Candidate, findCandidates, type Lexicon } from './lexicon';
import { createSenseLexicon, loadGlossaryLexicon } from './senseLexicon';

const CONTRACTED_VERB = /['’](s|re|ll|d|ve)$/;

/** Returns the lexicons in order of preference. */
export function loadEnglishLexicons(phrasebook: Phrasebook, dictionary: Lexicon): Lexicon[] {
  const { narrowSenses, generalSenses } = partitionSenses(phrasebook);
  return [
    loadGlossaryLexicon(),
    createSenseLexicon(generalSenses),
    dictionary,
    createSenseLexicon(narrowSenses),
  ];
}

/** Only one lexicon answers, so the dictionary adds no mainland words to a glossary entry. */
function lookUpTerm(lexicons: readonly Lexicon[], term: EnglishTerm): Candidate[] {
  const results = lexicons.map((lexicon) => findCandidates(lexicon, term));
  return results.find((candidates) => candidates.length > 0) ?? [];
}

export function lookUpEnglishText(lexicons: readonly Lexicon[], text: string): Candidate[] {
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

/** Returns the marker that gives a span the part of speech that `previousWord` implies. */
function getImpliedMarker(previousWord: string): string {
  const lastWord = normalizeEnglishText(previousWord).split(' ').at(-1) ?? '';
  if (VERB_PRECEDING_WORDS.has(lastWord)) return 'to ';
  return DETERMINERS.has(lastWord) ? 'the ' : '';
}

/** Inside a sentence, "really" is not the question 真的嗎？. The meaning is saved with the item. */
function isValidSuggestion({ text, meaning }: Candidate): boolean {
  return !text.endsWith('？') && meaning.length <= MAX_MEANING_LENGTH;
}

function convertToGlossedText({ text, meaning }: Candidate): GlossedText {
  return { text, meaning };
}

export function createEnglishVocabulary(lexicons: readonly Lexicon[]): Vocabulary {
  return {
    normalizeText: normalizeEnglishText,
    // A contraction is normalized to two words.
    isStopWord: (word) =>
      normalizeEnglishText(word)
        .split(' ')
        .every((part) => STOP_WORDS.has(part)),
    lookUpText: (text) => lookUpEnglishText(lexicons, text).map(convertToGlossedText),
    lookUpSpan(span, previousWord) {
      const term = span.replace(CONTRACTED_VERB, '');
      const best = uniq([getImpliedMarker(previousWord) + term, term, ...listRelatedWords(term)])
        .flatMap((text) => lookUpEnglishText(lexicons, text))
        .find(isValidSuggestion);
      return best ? [convertToGlossedText(best)] : [];
    },
  };
}
