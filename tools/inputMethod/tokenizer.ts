import { findBestSegments } from '../../src/core/dictionary/segmentation';
import { MAX_WORD_LENGTH } from '../../src/core/inputMethod/syllableCodes';
import type { VocabularyWord } from './vocabulary';
import { WEIGHTS } from './weights';

/**
 * Splits `text` into the language model's tokens. It follows the general model, which has no
 * bigrams for a phrase such as 我的, and keeps whole a word that its parts do not explain.
 */
export function splitIntoTokens(
  vocabulary: ReadonlyMap<string, VocabularyWord>,
  text: string,
): string[] {
  const segments = findBestSegments(text, (start) => {
    const candidates = [];
    for (let end = start + 1; end <= Math.min(text.length, start + MAX_WORD_LENGTH); end++) {
      const word = vocabulary.get(text.slice(start, end));
      if (!word) continue;
      const probability = Math.max(word.arpaProbability, WEIGHTS.tokenEvidence * word.probability);
      candidates.push({ text: word.text, cost: -Math.log(probability) });
    }
    return candidates;
  });
  return segments.map((segment) => segment.text);
}
