import type { PracticeItem } from '../typing/typingTarget';
import { containsHan, extractHanCharacters } from '../zhuyin/han';
import { isWellFormedSyllable } from '../zhuyin/syllable';

// Lengths count code points, so that a rare character or an emoji counts once.
export const MAX_HANZI_LENGTH = 60;
export const MAX_MEANING_LENGTH = 120;

export const ITEM_SOURCES = ['translate', 'typed', 'paste', 'file', 'photo'] as const;
export type ItemSource = (typeof ITEM_SOURCES)[number];

/** The part of an item that the learner writes. An unknown reading in `zhuyin` is "". */
export type ItemContent = Required<Omit<PracticeItem, 'id'>>;

export interface CustomItem extends PracticeItem {
  readonly meaning: string;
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

/** Checks the rules that do not involve the Zhuyin. */
export function validateItemText({
  hanzi,
  meaning,
}: Omit<ItemContent, 'zhuyin'>): ValidationError | null {
  if (!containsHan(hanzi)) return 'noChinese';
  if (countCodePoints(hanzi) > MAX_HANZI_LENGTH) return 'hanziTooLong';
  if (countCodePoints(meaning) > MAX_MEANING_LENGTH) return 'meaningTooLong';
  return null;
}

function hasAllReadings({ hanzi, zhuyin }: ItemContent): boolean {
  return zhuyin.length === extractHanCharacters(hanzi).length && zhuyin.every(isWellFormedSyllable);
}

/** Returns the first rule that `content` breaks, or null if it can be saved. */
export function validateItem(content: ItemContent): ValidationError | null {
  return validateItemText(content) ?? (hasAllReadings(content) ? null : 'missingReading');
}
