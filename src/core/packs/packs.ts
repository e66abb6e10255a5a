import { memoize } from 'es-toolkit/function/memoize';
import { once } from 'es-toolkit/function/once';

import { findCourseItem } from '../course/course';
import type { PracticeItem } from '../typing/typingTarget';
import { TOPICS } from './chinese/topics';

// The content modules are referenced only inside functions, so that inline requires evaluate them
// on first use.

export type TopicId = (typeof TOPICS)[number]['id'];
export type PackId = (typeof TOPICS)[number]['packs'][number]['id'];

/** The items of one session. `id` is stored in the learner's data, so it must never change. */
export interface Pack {
  readonly id: PackId;
  /** One item per line: its id, its text and its syllables, separated by spaces. */
  readonly itemTable: string;
}

export interface Topic {
  readonly id: TopicId;
  readonly packs: readonly Pack[];
}

/** `id` appears in stored sessions, so it must never change. */
export interface PackItem extends PracticeItem {
  readonly packId: PackId;
  readonly kind: 'word' | 'sentence';
}

const ITEM_ID_PREFIX = /^(word|sentence)-/;

/** Returns the topics in teaching order. */
export function listTopics(): readonly Topic[] {
  return TOPICS;
}

/** Returns the packs of every topic, in teaching order. */
export function listPacks(): Pack[] {
  return listTopics().flatMap((topic) => topic.packs);
}

export function findPack(packId: string): Pack | undefined {
  return listPacks().find((pack) => pack.id === packId);
}

function parseItem(line: string, packId: PackId): PackItem {
  const [id = '', hanzi = '', ...zhuyin] = line.trim().split(' ');
  const kind = id.startsWith('sentence-') ? 'sentence' : 'word';
  return { id, packId, kind, hanzi, zhuyin };
}

/** Returns the words of `pack`, then its sentences. */
export const listPackItems: (pack: Pack) => readonly PackItem[] = memoize((pack: Pack) =>
  pack.itemTable
    .trim()
    .split('\n')
    .map((line) => parseItem(line, pack.id)),
);

/** Returns the items of every pack, in teaching order. */
export function listAllPackItems(): PackItem[] {
  return listPacks().flatMap((pack) => listPackItems(pack));
}

const getItemsById = once(() => new Map(listAllPackItems().map((item) => [item.id, item])));

/** Loads no content if `itemId` belongs to a course item or to one of the learner's own. */
export function findPackItem(itemId: string): PackItem | undefined {
  if (!ITEM_ID_PREFIX.test(itemId) || findCourseItem(itemId)) return undefined;
  return getItemsById().get(itemId);
}
