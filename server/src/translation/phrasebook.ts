import { partition, sortBy } from 'es-toolkit';

import type { GlossedText } from '../../../src/core/api/translation';
import { listChatLines } from '../../../src/core/chat/chat';
import { CHATS } from '../../../src/core/chat/chats';
import { COURSE_ITEMS } from '../../../src/core/course/course';
import { ENGLISH_MEANINGS } from '../../../src/core/meanings/en/meanings';
import { INDONESIAN_MEANINGS } from '../../../src/core/meanings/id/meanings';
import { JAPANESE_MEANINGS } from '../../../src/core/meanings/ja/meanings';
import type { Language, Meanings } from '../../../src/core/meanings/meanings';
import { VIETNAMESE_MEANINGS } from '../../../src/core/meanings/vi/meanings';
import { listAllPackItems } from '../../../src/core/packs/packs';
import { listSenses } from './glossary';

const MEANINGS_BY_LANGUAGE: Readonly<Record<string, Meanings>> = {
  en: ENGLISH_MEANINGS,
  ja: JAPANESE_MEANINGS,
  vi: VIETNAMESE_MEANINGS,
  id: INDONESIAN_MEANINGS,
} satisfies Record<Language, Meanings>;

/** The course, the packs and the chats, with their meanings in one language. */
export interface Phrasebook {
  readonly words: readonly GlossedText[];
  readonly sentences: readonly GlossedText[];
  readonly chatLines: readonly GlossedText[];
}

/** The phrasebook is empty for a language in which the content has no meanings. */
export function createPhrasebook(language: string): Phrasebook {
  const items = [...COURSE_ITEMS, ...listAllPackItems()];
  const listItems = (idPrefix: string) => items.filter(({ id }) => id.startsWith(idPrefix));

  function addMeanings(entries: readonly { id: string; hanzi: string }[]): GlossedText[] {
    return entries.flatMap(({ id, hanzi }) => {
      const meaning = MEANINGS_BY_LANGUAGE[language]?.[id];
      return meaning ? { text: hanzi, meaning } : [];
    });
  }

  return {
    // A lesson's character, such as 耳, is often only part of the spoken word.
    words: addMeanings([...listItems('word-'), ...listItems('character-')]),
    sentences: addMeanings(listItems('sentence-')),
    chatLines: addMeanings(Object.values(CHATS).flatMap(listChatLines)),
  };
}

/** In each list, the first senses of all words precede their second senses. */
export function partitionSenses({ words }: Phrasebook) {
  const senses = sortBy(words.flatMap(listSenses), ['senseIndex']);
  const [narrowSenses, generalSenses] = partition(senses, ({ isNarrow }) => isNarrow);
  return { narrowSenses, generalSenses };
}
