import type { PracticeItem } from '../typing/typingTarget';
import type { ZhuyinKey, ZhuyinSymbol } from '../zhuyin/keys';
import { getTone, getToneKey } from '../zhuyin/syllable';

export const VOICES = ['female', 'male'] as const;
export type Voice = (typeof VOICES)[number];

/** `id` names the item's audio clips and appears in stored sessions, so it must never change. */
export interface CourseItem extends PracticeItem {
  /** The key that a lesson teaches with this item. */
  readonly introducedKey?: ZhuyinKey;
}

/** `zhuyin` holds the syllables separated by spaces. */
export function defineItem(id: string, hanzi: string, zhuyin: string): CourseItem {
  return { id, hanzi, zhuyin: zhuyin.split(' ') };
}

export function defineSymbol(id: string, symbol: ZhuyinSymbol): CourseItem {
  return { ...defineItem(id, symbol, symbol), introducedKey: symbol };
}

/** A tone cannot be typed or heard alone, so a character introduces it. */
export function defineTone(id: string, hanzi: string, zhuyin: string): CourseItem {
  return { ...defineItem(id, hanzi, zhuyin), introducedKey: getToneKey(getTone(zhuyin)) };
}
