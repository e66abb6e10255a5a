import type { Dictionary } from '../../src/core/dictionary/dictionary';
import { CODES_BY_SYLLABLE } from '../../src/core/inputMethod/syllableCodes';
import { listAcceptedReadings } from '../../src/core/zhuyin/acceptedReadings';
import { removeTone } from '../../src/core/zhuyin/syllable';
import { Counter, PairCounter } from './Counter';
import type { LexiconSources } from './lexiconSources';
import { WEIGHTS } from './weights';

// The weights of each source's readings of a word.
const DICTIONARY_WEIGHT = 1;
const CHEWING_WEIGHT = 0.5;
const READING_OPTION_WEIGHT = 0.002;

/** Scales the probability of a reading that is accepted beside the usual one. */
const VARIANT_SHARE = 0.8;

/** A word that ends in 一 or 不 takes its spoken tone from the next word. These cover each case. */
const FOLLOWING_WORDS = [
  { text: '', zhuyin: [] },
  { text: '是', zhuyin: ['ㄕˋ'] },
  { text: '天', zhuyin: ['ㄊㄧㄢ'] },
];

function isValidReading(text: string, zhuyin: readonly string[]): boolean {
  return (
    zhuyin.length === text.length &&
    zhuyin.every((syllable) => CODES_BY_SYLLABLE.has(removeTone(syllable)))
  );
}

/** Returns every way of typing the word that practice accepts when it shows `zhuyin`. */
function listVariants(text: string, zhuyin: readonly string[]): string[] {
  return FOLLOWING_WORDS.flatMap((next) =>
    listAcceptedReadings(text + next.text, [...zhuyin, ...next.zhuyin])
      .slice(0, text.length)
      .reduce((prefixes, syllables) =>
        prefixes.flatMap((prefix) => syllables.map((syllable) => `${prefix} ${syllable}`)),
      ),
  );
}

/** Combines the sources' readings. A reading is a word's syllables, separated by spaces. */
export class WordReadings {
  private readonly dictionary: Dictionary;
  private readonly chewingReadings = new PairCounter();

  constructor(
    sources: LexiconSources,
    private readonly corpusReadings: PairCounter,
  ) {
    this.dictionary = sources.dictionary;
    for (const { text, zhuyin, count } of sources.chewingEntries) {
      this.chewingReadings.add(text, zhuyin.join(' '), count + 1);
    }
  }

  /** Returns P(reading | text) for each reading of `text`. */
  getProbabilities(text: string): Map<string, number> {
    const weights = this.weighReadings(text);
    const probabilities = new Map<string, number>();
    for (const reading of weights.keys()) {
      const zhuyin = reading.split(' ');
      if (!isValidReading(text, zhuyin)) continue;
      for (const variant of listVariants(text, zhuyin)) {
        const probability = weights.getShare(reading) * (variant === reading ? 1 : VARIANT_SHARE);
        probabilities.set(variant, Math.max(probability, probabilities.get(variant) ?? 0));
      }
    }
    return probabilities;
  }

  private weighReadings(text: string): Counter<string> {
    const weights = new Counter<string>();
    weights.add(this.dictionary.getReadings(text).join(' '), DICTIONARY_WEIGHT);
    const options = text.length === 1 ? this.dictionary.listReadingOptions(text) : [];
    for (const { reading } of options) weights.add(reading, READING_OPTION_WEIGHT);

    const chewingCounts = this.chewingReadings.getCounter(text);
    for (const reading of chewingCounts.keys()) {
      weights.add(reading, CHEWING_WEIGHT * chewingCounts.getShare(reading));
    }
    for (const [reading, count] of this.corpusReadings.getCounter(text)) {
      weights.add(reading, count / WEIGHTS.readingStrength);
    }
    return weights;
  }
}
