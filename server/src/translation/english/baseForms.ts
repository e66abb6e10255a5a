import lemmatizer from 'wink-lemmatizer';

import type { EnglishTerm } from './englishTerm';

/** CC-CEDICT uses American spelling. */
function convertToAmericanSpelling(headword: string): string {
  return headword
    .replace(/(\w{3})our(?=s?\b|ite|hood|ful)/g, '$1or')
    .replace(/(\w{2}[tb])re(?=s?\b)/g, '$1er')
    .replace(/(\w{4})is(?=(e[sd]?|ing|ations?)\b)/g, '$1iz')
    .replace(/(lic|def|off)ence/g, '$1ense');
}

/**
 * Returns the terms to look up when `term` itself has no good entry: its American spelling, its
 * singular, and its infinitive. Chinese nouns and verbs do not inflect.
 */
export function listBaseForms(term: EnglishTerm): EnglishTerm[] {
  const headword = convertToAmericanSpelling(term.headword);
  const singular = headword.replace(/[a-z]+$/, (word) => lemmatizer.noun(word));
  const infinitive = headword.replace(/^[a-z]+/, (word) => lemmatizer.verb(word));
  const forms: EnglishTerm[] = [
    { ...term, headword },
    { ...term, headword: singular },
    { ...term, headword: infinitive, marker: 'infinitive' },
  ];
  return forms.filter((form) => form.headword !== term.headword);
}

/** Returns "big" for "bigger" and "quick" for "quickly", which are suggestions but not translations. */
export function listRelatedWords(word: string): string[] {
  return [lemmatizer.adjective(word.toLowerCase()), word.replace(/ily$/, 'y').replace(/ly$/, '')];
}
