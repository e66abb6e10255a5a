import { Converter } from 'opencc-js';

import { MAX_WORD_LENGTH } from '../../src/core/inputMethod/syllableCodes';
import { Counter } from './Counter';
import type { LexiconSources } from './lexiconSources';
import type { ArpaWord } from './sources/arpa';
import { WEIGHTS } from './weights';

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
    text.length <= MAX_WORD_LENGTH && text.split('').every((unit) => characters.has(unit));

  const chewingCounts = new Counter<string>();
  // tsi.src repeats a phrase's count for each of its readings.
  for (const { text, count } of chewingEntries) {
    chewingCounts.add(text, Math.max(0, count - chewingCounts.getCount(text)));
  }
  const getTraditionalProbability = (text: string) =>
    WEIGHTS.chewing * chewingCounts.getShare(text) +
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
      const probability = traditionalProbability + WEIGHTS.arpa * arpaProbability;
      return [text, { text, probability, arpaWord, arpaProbability }];
    }),
  );
}
