import type { PracticeItem } from '../typing/typingTarget';
import { extractHanCharacters } from '../zhuyin/han';
import { isWellFormedSyllable } from '../zhuyin/syllable';

// Lengths count code points, so that a rare character or an emoji counts once.
export const MAX_HANZI_LENGTH = 60;
export const MAX_MEANING_LENGTH = 120;

export const ITEM_SOURCES = ['translate', 'typed', 'paste', 'file', 'photo'] as const;
export type ItemSource = (typeof ITEM_SOURCES)[number];

/** The part of an item that the learner writes. An unknown reading in `zhuyin` is "". */
export type ItemContent = Omit<PracticeItem, 'id'>;

export interface CustomItem extends PracticeItem {
  readonly folderId: string;
  readonly source: ItemSource;
  /** ISO 8601 instants. */
  readonly createdAt: string;
  readonly updatedAt: string;
}

export type ValidationError = 'noChinese' | 'hanziTooLong' | 'meaningTooLong' | 'missingReading';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the first rule that `content` breaks, or null if it can be saved. */
export function validateItem({ hanzi, zhuyin, meaning }: ItemContent): ValidationError | null {
  const characterCount = extractHanCharacters(hanzi).length;
  if (characterCount === 0) return 'noChinese';
  if (countCodePoints(hanzi) > MAX_HANZI_LENGTH) return 'hanziTooLong';
  if (countCodePoints(meaning) > MAX_MEANING_LENGTH) return 'meaningTooLong';
  const hasAllReadings = zhuyin.length === characterCount && zhuyin.every(isWellFormedSyllable);
  return hasAllReadings ? null : 'missingReading';
}
