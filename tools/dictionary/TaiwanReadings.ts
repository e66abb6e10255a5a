import { getTone, NEUTRAL_TONE, removeTone, replaceTone } from '../../src/core/zhuyin/syllable';
import {
  DEFAULT_READINGS,
  IGNORED_TAIWAN_NOTES,
  READING_REPLACEMENTS,
  SENSE_REPLACEMENTS,
} from './corrections/characterReadings';
import { WORD_READINGS } from './corrections/wordReadings';
import { countCurrentSenses } from './glosses';
import { PairCounter } from './PairCounter';
import type { CedictEntry } from './sources/cedict';

/** Input methods refuse the neutral tone on any other character, as in 朋友 and 喜歡. */
const NEUTRAL_CHARACTERS = new Set('的了著得地嗎呢吧們麼子裳啊呀啦嘛');
const NEUTRAL_WHEN_DOUBLED = new Set('爸媽哥姊姐弟妹伯叔舅嬸謝');

/** The weight of one sense of a lone character. An occurrence in a word weighs 1. */
const SENSE_WEIGHT = 0.3;

function isNeutral(syllable: string): boolean {
  return getTone(syllable) === NEUTRAL_TONE;
}

/** Turns the mainland readings of the sources into the readings that are typed in Taiwan. */
export class TaiwanReadings {
  /** Both maps are keyed by the text followed by its mainland syllables. */
  private readonly syllableReplacements = new Map<string, string>();
  private readonly wordReplacements = new Map<string, readonly string[]>();
  private readonly readingWeights = new PairCounter();
  private readonly defaultReadings = new Map(
    DEFAULT_READINGS.map(({ text, zhuyin }) => [text, zhuyin.join('')]),
  );

  constructor(
    entries: readonly CedictEntry[],
    private readonly cnsReadings: ReadonlyMap<string, readonly string[]>,
  ) {
    this.collectSyllableReplacements(entries);
    this.countReadings(entries);
    this.collectWordReplacements(entries);
  }

  listCharacters(): string[] {
    return [
      ...new Set([
        ...this.cnsReadings.keys(),
        ...this.readingWeights.listKeys(),
        ...this.defaultReadings.keys(),
      ]),
    ];
  }

  /** Returns the readings that CC-CEDICT uses for `character`, commonest first. */
  listReadings(character: string): string[] {
    const readings = this.readingWeights.listValues(character);
    const typedReadings = readings.filter(
      (reading) => !isNeutral(reading) || NEUTRAL_CHARACTERS.has(character),
    );
    return typedReadings.length > 0 ? typedReadings : readings;
  }

  getDefaultReading(character: string): string {
    return (
      this.defaultReadings.get(character) ??
      this.listReadings(character)[0] ??
      this.cnsReadings.get(character)?.[0] ??
      ''
    );
  }

  isStandardReading(character: string, reading: string): boolean {
    return this.cnsReadings.get(character)?.includes(reading) ?? false;
  }

  convertWord(text: string, mainlandZhuyin: readonly string[]): string[] {
    const characters = Array.from(text);
    const syllables = characters.map((character, index) =>
      this.convertSyllable(character, mainlandZhuyin[index] ?? ''),
    );
    if (characters.length === 1) return syllables;

    const zhuyin = this.restoreTones(text, syllables);
    // Shorter words are replaced first, so that the longest word has the last say.
    for (let length = 2; length <= characters.length; length++) {
      for (let start = 0, end = length; end <= characters.length; start++, end++) {
        const key =
          characters.slice(start, end).join('') + mainlandZhuyin.slice(start, end).join('');
        const replacement = this.wordReplacements.get(key);
        if (replacement) zhuyin.splice(start, length, ...replacement);
      }
    }
    return zhuyin;
  }

  private collectSyllableReplacements(entries: readonly CedictEntry[]): void {
    for (const { traditional, zhuyin, taiwanZhuyin, isProperNoun } of entries) {
      if (taiwanZhuyin?.length === 1 && !isProperNoun && !IGNORED_TAIWAN_NOTES.has(traditional)) {
        this.syllableReplacements.set(traditional + zhuyin.join(''), taiwanZhuyin.join(''));
      }
    }
    for (const { text, zhuyin } of READING_REPLACEMENTS) {
      const [mainlandReading = '', taiwanReading = ''] = zhuyin;
      this.syllableReplacements.set(text + mainlandReading, taiwanReading);
    }
  }

  private countReadings(entries: readonly CedictEntry[]): void {
    for (const { traditional, zhuyin, definitions } of entries) {
      const weight = zhuyin.length > 1 ? 1 : SENSE_WEIGHT * countCurrentSenses(definitions);
      Array.from(traditional).forEach((character, index) => {
        this.readingWeights.addWeight(
          character,
          this.convertSyllable(character, zhuyin[index] ?? ''),
          weight,
        );
      });
    }
  }

  private collectWordReplacements(entries: readonly CedictEntry[]): void {
    const mainlandReadings = new PairCounter();
    for (const entry of entries) {
      const { traditional, zhuyin, taiwanZhuyin = this.findSenseReading(entry) } = entry;
      mainlandReadings.addWeight(traditional, zhuyin.join(''), 1);
      if (taiwanZhuyin && zhuyin.length > 1) {
        this.wordReplacements.set(
          traditional + zhuyin.join(''),
          this.restoreTones(traditional, taiwanZhuyin),
        );
      }
    }
    for (const { text, zhuyin } of WORD_READINGS) {
      // The correction of a word with several readings only selects the default among them.
      const [mainlandReading, ...otherReadings] = mainlandReadings.listValues(text);
      if (mainlandReading && otherReadings.length === 0)
        this.wordReplacements.set(text + mainlandReading, zhuyin);
    }
  }

  private findSenseReading({
    traditional,
    zhuyin,
    definitions,
  }: CedictEntry): string[] | undefined {
    const replacement = SENSE_REPLACEMENTS.find(
      ({ character, keywords }) =>
        traditional.includes(character) &&
        keywords.some((keyword) => definitions.join().includes(keyword)),
    );
    if (!replacement) return undefined;
    return Array.from(traditional, (character, index) =>
      character === replacement.character && zhuyin[index] === replacement.mainlandReading
        ? replacement.taiwanReading
        : this.convertSyllable(character, zhuyin[index] ?? ''),
    );
  }

  private convertSyllable(character: string, syllable: string): string {
    const replacement = this.syllableReplacements.get(character + syllable);
    if (replacement) return replacement;
    const standardReadings = this.cnsReadings.get(character) ?? [];
    const isListed =
      standardReadings.includes(syllable) || this.defaultReadings.get(character) === syllable;
    if (isListed || isNeutral(syllable) || character === '兒') return syllable;
    const onlyReading = standardReadings.length === 1 ? standardReadings[0] : undefined;
    return findFullTone(syllable, standardReadings) ?? onlyReading ?? syllable;
  }

  /** Undoes the tone changes of speech: the sandhi of 一 and 不, and most neutral tones. */
  private restoreTones(text: string, zhuyin: readonly string[]): string[] {
    const characters = Array.from(text);
    return characters.map((character, index) => {
      const syllable = zhuyin[index] ?? '';
      if (character === '一') return 'ㄧ';
      if (character === '不' && removeTone(syllable) === 'ㄅㄨ') return 'ㄅㄨˋ';
      if (character === '兒' && isNeutral(syllable)) return 'ㄦ';
      if (characters[index - 1] === character && NEUTRAL_WHEN_DOUBLED.has(character))
        return replaceTone(syllable, NEUTRAL_TONE);
      if (!isNeutral(syllable) || NEUTRAL_CHARACTERS.has(character)) return syllable;
      const readings = [
        ...this.listReadings(character),
        ...(this.cnsReadings.get(character) ?? []),
      ];
      return findFullTone(syllable, readings) ?? syllable;
    });
  }
}

function findFullTone(syllable: string, readings: readonly string[]): string | undefined {
  return readings.find(
    (reading) => !isNeutral(reading) && removeTone(reading) === removeTone(syllable),
  );
}
