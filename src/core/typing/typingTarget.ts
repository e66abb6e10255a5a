import { listAcceptedReadings } from '../zhuyin/acceptedReadings';
import { splitIntoCells, type TextCell } from '../zhuyin/han';
import { isZhuyinSymbol, type ZhuyinKey } from '../zhuyin/keys';
import { convertSyllableToPinyin, convertSymbolToPinyin } from '../zhuyin/pinyin';
import { convertSyllableToKeys } from '../zhuyin/syllable';

/** The fields that course items and the learner's own items have in common. */
export interface PracticeItem {
  readonly id: string;
  /** Chinese text, or one Zhuyin symbol. */
  readonly hanzi: string;
  /** One syllable for each Han character, or the symbol itself. */
  readonly zhuyin: readonly string[];
  /** Only the learner's own items carry one. The others' are in `core/meanings`. */
  readonly meaning?: string;
}

export type KeySequence = readonly ZhuyinKey[];

export interface TargetSyllable {
  /** Every correct way to type the syllable. The first is the reading that is shown. */
  readonly keySequences: readonly KeySequence[];
  readonly pinyin: string;
}

export interface TypingTarget {
  readonly item: PracticeItem;
  readonly cells: readonly TextCell[];
  readonly syllables: readonly TargetSyllable[];
}

export function createTypingTarget(item: PracticeItem): TypingTarget {
  const { hanzi, zhuyin } = item;
  if (isZhuyinSymbol(hanzi)) {
    return {
      item,
      cells: [{ text: hanzi, syllableIndex: 0 }],
      syllables: [{ keySequences: [[hanzi]], pinyin: convertSymbolToPinyin(hanzi) }],
    };
  }
  return {
    item,
    cells: splitIntoCells(hanzi),
    syllables: listAcceptedReadings(hanzi, zhuyin).map((readings) => ({
      keySequences: readings.map(convertSyllableToKeys),
      pinyin: convertSyllableToPinyin(readings[0] ?? ''),
    })),
  };
}

/** Returns the first accepted key sequence that starts with `typedKeys`. */
export function findKeySequence(
  syllable: TargetSyllable,
  typedKeys: KeySequence,
): KeySequence | undefined {
  return syllable.keySequences.find((sequence) =>
    typedKeys.every((key, index) => sequence[index] === key),
  );
}

/** Returns the keys that type `item` in the reading that is shown. */
export function listItemKeys({ hanzi, zhuyin }: Omit<PracticeItem, 'id'>): ZhuyinKey[] {
  return isZhuyinSymbol(hanzi) ? [hanzi] : zhuyin.flatMap(convertSyllableToKeys);
}

const MAX_WORD_SYLLABLES = 6;

export function getItemKind({ hanzi, zhuyin }: PracticeItem): 'symbol' | 'word' | 'sentence' {
  if (isZhuyinSymbol(hanzi)) return 'symbol';
  return /[，。！？]/.test(hanzi) || zhuyin.length > MAX_WORD_SYLLABLES ? 'sentence' : 'word';
}
