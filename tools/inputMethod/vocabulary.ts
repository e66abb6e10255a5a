import { Converter } from 'opencc-js';

import { MAX_WORD_LENGTH } from '../../src/core/inputMethod/syllableCodes';
import { Counter } from './Counter';
import type { LexiconSources } from './lexiconSources';
import type { ArpaWord } from './sources/arpa';
import { WEIGHTS } from './weights';

/** Excluded so that initials do not suggest them. They can be typed character by character. */
const OFFENSIVE_WORD =
  /[做作]愛|性[交愛]|[口肛]交|[強輪]姦|陰[莖道]|自慰|射精|妓女|傻逼|他媽的|[幹操]你|賤人|[淫屄屌肏婊]/;

export interface VocabularyWord {
  readonly text: string;
  /** The word's relative frequency over the public sources. */
  readonly probability: number;
  /** The word's Simplified form in the general language model. */
  readonly arpaWord: ArpaWord | undefined;
  /** The part of `arpaWord.probability` that belongs to this form: 麵 has a part of 面's. */
  readonly arpaProbability: number;
}

/** Returns every Traditional word of the sources, by its text. */
export function buildVocabulary(sources: LexiconSources): Map<string, VocabularyWord> {
  const { chewingEntries, essayCounts, arpaWords, everydayWords, characters } = sources;
  const convertToSimplified = Converter({ from: 'tw', to: 'cn' });
  const convertToTraditional = Converter({ from: 'cn', to: 'tw' });
  const isStorable = (text: string) =>
    text.length <= MAX_WORD_LENGTH &&
    !(text.length > 1 && OFFENSIVE_WORD.test(text)) &&
    text.split('').every((unit) => characters.has(unit));

  const chewingCounts = new Counter<string>();
  // tsi.src repeats a phrase's count for each of its readings.
  for (const { text, count } of chewingEntries) {
    chewingCounts.add(text, Math.max(0, count - chewingCounts.getCount(text)));
  }
  // tsi.src inflates the counts of some characters, such as 嗜, to order its own candidates.
  const getChewingShare = (text: string) =>
    Math.min(chewingCounts.getShare(text), text.length === 1 ? 2 * essayCounts.getShare(text) : 1);
  const getTraditionalProbability = (text: string) =>
    WEIGHTS.chewing * getChewingShare(text) +
    WEIGHTS.essay * essayCounts.getShare(text) +
    (chewingCounts.has(text) ? WEIGHTS.chewingWordProbability : WEIGHTS.minProbability) +
    (everydayWords.has(text) ? WEIGHTS.everydayWordProbability : 0);

  const simplifiedForms = new Map(
    [...characters, ...chewingCounts.keys(), ...essayCounts.keys(), ...everydayWords]
      .filter(isStorable)
      .map((text) => [text, convertToSimplified(text)]),
  );
  const coveredForms = new Set(simplifiedForms.values());
  for (const simplified of arpaWords.keys()) {
    if (coveredForms.has(simplified)) continue;
    const text = convertToTraditional(simplified);
    if (isStorable(text) && !simplifiedForms.has(text)) simplifiedForms.set(text, simplified);
  }

  const formTotals = new Counter<string>();
  for (const [text, simplified] of simplifiedForms) {
    formTotals.add(simplified, getTraditionalProbability(text));
  }
  return new Map(
    Array.from(simplifiedForms, ([text, simplified]) => {
      const arpaWord = arpaWords.get(simplified);
      const traditionalProbability = getTraditionalProbability(text);
      const formShare = traditionalProbability / formTotals.getCount(simplified);
      const arpaProbability = (arpaWord?.probability ?? 0) * formShare;
      const isUsedInTaiwan = chewingCounts.has(text) || everydayWords.has(text);
      const probability =
        (traditionalProbability + WEIGHTS.arpa * arpaProbability) *
        (isUsedInTaiwan ? 1 : WEIGHTS.foreignWord);
      return [text, { text, probability, arpaWord, arpaProbability }];
    }),
  );
}
