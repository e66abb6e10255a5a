/** A leading "to" or article separates "to book" from "a book". */
export type TermMarker = 'infinitive' | 'article' | 'none';

export interface EnglishTerm {
  /** The normalized text without its marker. */
  readonly headword: string;
  readonly marker: TermMarker;
}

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
  [/['.]/g, ''],
  [/[\s,!?;:"“”。\p{Dash}]+/gu, ' '],
];

/** Normalizes a query, a glossary term or a dictionary gloss, so that they can be compared. */
export function parseEnglishTerm(text: string): EnglishTerm {
  let phrase = text.normalize('NFKD').toLowerCase();
  for (const [pattern, replacement] of NORMALIZATION_RULES) {
    phrase = phrase.replace(pattern, replacement);
  }
  phrase = phrase.trim();

  const [, firstWord, remainder] = /^(to|an?|the) (.+)$/.exec(phrase) ?? [];
  if (!remainder) return { headword: phrase, marker: 'none' };
  return { headword: remainder, marker: firstWord === 'to' ? 'infinitive' : 'article' };
}
