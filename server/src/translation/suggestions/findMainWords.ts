import { uniqBy } from 'es-toolkit';

import type { GlossedText } from '../../../../src/core/api/translation';
import type { Vocabulary } from '../vocabulary';

/** A Japanese verb with its endings is up to five segments. */
const MAX_SPAN_WORD_COUNT = 5;

const segmenter = new Intl.Segmenter('und', { granularity: 'word' });

export function segmentWords(text: string): Intl.SegmentData[] {
  return [...segmenter.segment(text)].filter(({ isWordLike }) => isWordLike);
}

/** Returns the spans that start at `words[startIndex]` and stay in its clause, longest first. */
function listSpans(text: string, words: readonly Intl.SegmentData[], startIndex: number) {
  return words
    .slice(startIndex, startIndex + MAX_SPAN_WORD_COUNT)
    .map(({ index, segment }, offset) => ({
      span: text.slice(words[startIndex]?.index, index + segment.length),
      wordCount: offset + 1,
    }))
    .filter(({ span }) => !/[,.!?;、。]/.test(span))
    .reverse();
}

/** Returns the Chinese for each longest known span of `text`, skipping stop words. */
export function findMainWords(vocabulary: Vocabulary, text: string): GlossedText[] {
  const words = segmentWords(text);
  const mainWords: GlossedText[] = [];
  let nextIndex = 0;
  for (const [index, { segment }] of words.entries()) {
    if (index < nextIndex || vocabulary.isStopWord(segment)) continue;
    const previousWord = words[index - 1]?.segment ?? '';
    for (const { span, wordCount } of listSpans(text, words, index)) {
      const matches = vocabulary.lookUpSpan(span, previousWord);
      if (matches.length === 0) continue;
      mainWords.push(...matches);
      nextIndex = index + wordCount;
      break;
    }
  }
  return uniqBy(mainWords, (word) => word.text);
}
