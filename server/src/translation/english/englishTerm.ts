/** A leading "to" or article separates "to book" from "a book". */
export type TermMarker = 'infinitive' | 'article' | 'none';

/** Separates "turkey" from "Turkey", and "us" from "US". A dotted "a.m." is also an acronym. */
export type LetterCase = 'lowercase' | 'capitalized' | 'acronym';

export interface EnglishTerm {
  /** The normalized text without its marker. */
  readonly headword: string;
  readonly marker: TermMarker;
  readonly letterCase: LetterCase;
}

const DOTTED_ACRONYM = /^[a-z](\. ?[a-z])+\b/i;
const UPPERCASE_WORD = /^[A-Z]{2,}\W*$/;

/** Applied in order to lower-case, decomposed text. */
const NORMALIZATION_RULES: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  [/\p{Mark}/gu, ''],
  [/[‘’ʼ`]/g, "'"],
  [/\b(can't|cannot)\b/g, 'can not'],
  [/\bwon't\b/g, 'will not'],
  [/n't\b/g, ' not'],
  [/\b(do|does|did|is|are)nt\b/g, '$1 not'],
  [/\bi'?m\b/g, 'i am'],
  [/'re\b/g, ' are'],
  [/'ll\b/g, ' will'],
  [/'ve\b/g, ' have'],
  [/'d\b/g, ' would'],
  [/\b(it|he|she|here|there|who)'s\b/g, '$1 is'],
  [/\b(that|what|where|how)'?s\b/g, '$1 is'],
  [/(?<=\b[a-z]\.) (?=[a-z]\b)/g, ''],
  // A minus sign and a decimal point change the value of a number; a thousands separator does not.
  [/^\p{Dash}(?=\d)/gu, 'minus '],
  [/'|\.(?!\d)|(?<=\d),(?=\d{3}\b)/g, ''],
  [/[\s,!?;:"“”。\p{Dash}]+/gu, ' '],
];

function getLetterCase(text: string, marker: TermMarker): LetterCase {
  const phrase = text.normalize('NFKC').replace(/^\W+/, '');
  const headword = marker === 'none' ? phrase : phrase.replace(/^\w+\W+/, '');
  if (DOTTED_ACRONYM.test(headword) || UPPERCASE_WORD.test(headword)) return 'acronym';
  return /^[A-Z]/.test(headword) ? 'capitalized' : 'lowercase';
}

function getMarker(firstWord: string | undefined): TermMarker {
  if (!firstWord) return 'none';
  return firstWord === 'to' ? 'infinitive' : 'article';
}

export function normalizeEnglishText(text: string): string {
  let phrase = text.normalize('NFKD').toLowerCase();
  for (const [pattern, replacement] of NORMALIZATION_RULES) {
    phrase = phrase.replace(pattern, replacement);
  }
  return phrase.trim();
}

/** Normalizes a query, a glossary term or a dictionary gloss, so that they can be compared. */
export function parseEnglishTerm(text: string): EnglishTerm {
  const phrase = normalizeEnglishText(text);
  const [, firstWord, headword = phrase] = /^(to|an?|the) (.+)$/.exec(phrase) ?? [];
  const marker = getMarker(firstWord);
  return { headword, marker, letterCase: getLetterCase(text, marker) };
}
