import type { ReadingOption } from '../dictionary';
import { PARTS_OF_SPEECH, type Word } from '../word';
import { decodeText, encodeText, type PrefixMatch } from './PackedTable';
import { decodeSyllable, encodeSyllable } from './syllableCodes';

const COST_MASK = 0xff;
const HEADWORD_FLAG = 0x100;
const PART_OF_SPEECH_SHIFT = 9;

/** One unit of attributes, then the syllables. */
export function encodeWord({ zhuyin, cost, partOfSpeech, isHeadword }: Word): number[] {
  const partOfSpeechBits = PARTS_OF_SPEECH.indexOf(partOfSpeech) << PART_OF_SPEECH_SHIFT;
  return [
    partOfSpeechBits | (isHeadword ? HEADWORD_FLAG : 0) | cost,
    ...zhuyin.map(encodeSyllable),
  ];
}

export function decodeWord({ key, value }: PrefixMatch): Word {
  const attributes = value[0] ?? 0;
  const zhuyin: string[] = [];
  for (let index = 1; index < value.length; index++) zhuyin.push(decodeSyllable(value[index]));
  return {
    text: key,
    zhuyin,
    cost: attributes & COST_MASK,
    partOfSpeech: PARTS_OF_SPEECH[attributes >> PART_OF_SPEECH_SHIFT] ?? 'other',
    isHeadword: (attributes & HEADWORD_FLAG) !== 0,
  };
}

const OPTION_SEPARATOR = '\0';

/** Each option is a syllable followed by its example word. */
export function encodeReadingOptions(options: readonly ReadingOption[]): number[] {
  const fields = options.map(
    ({ reading, exampleWord }) => decodeText([encodeSyllable(reading)]) + exampleWord,
  );
  return encodeText(fields.join(OPTION_SEPARATOR));
}

export function decodeReadingOptions(value: Uint16Array): ReadingOption[] {
  return decodeText(value)
    .split(OPTION_SEPARATOR)
    .map((field) => ({
      reading: decodeSyllable(field.charCodeAt(0)),
      exampleWord: field.slice(1),
    }));
}

/** 学 is only Simplified, 后 is in both scripts, 裏 is a variant, and 學 is only Traditional. */
const CHARACTER_KINDS = ['simplified', 'shared', 'variant', 'traditional'] as const;

export interface CharacterForm {
  readonly kind: (typeof CHARACTER_KINDS)[number];
  /** The character's commonest form in Taiwan. */
  readonly traditional: string;
}

export function encodeCharacterForm({ kind, traditional }: CharacterForm): number[] {
  return [CHARACTER_KINDS.indexOf(kind), ...encodeText(traditional)];
}

export function decodeCharacterForm(value: Uint16Array): CharacterForm {
  const kind = CHARACTER_KINDS[value[0] ?? 0] ?? 'simplified';
  return { kind, traditional: decodeText(value.subarray(1)) };
}

/** A word that conversion by character gets wrong: `text` is 頭發 and `traditional` is 頭髮. */
export interface WordForm {
  readonly text: string;
  readonly traditional: string;
  readonly cost: number;
}

export function encodeWordForm({ traditional, cost }: WordForm): number[] {
  return [cost, ...encodeText(traditional)];
}

export function decodeWordForm({ key, value }: PrefixMatch): WordForm {
  return { text: key, traditional: decodeText(value.subarray(1)), cost: value[0] ?? 0 };
}

/** UTF-8, two bytes to a unit, padded with a space. */
export function encodeMeaning(meaning: string): number[] {
  const bytes = new TextEncoder().encode(`${meaning} `);
  return [...new Uint16Array(bytes.buffer, bytes.byteOffset, Math.floor(bytes.length / 2))];
}

export function decodeMeaning({ buffer, byteOffset, byteLength }: Uint16Array): string {
  return new TextDecoder().decode(new Uint8Array(buffer, byteOffset, byteLength)).trimEnd();
}
