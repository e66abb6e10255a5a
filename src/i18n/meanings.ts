import { once } from 'es-toolkit/function/once';

import { COURSE_ITEMS } from '../core/course/course';
import type { Dictionary } from '../core/dictionary/dictionary';
import { listAllPackItems } from '../core/packs/packs';
import { getLanguage, getMeanings } from './language';

/** Returns an own item's meaning, or a bundled item's or chat line's in the current language. */
export function getMeaning({ id, meaning }: { id: string; meaning?: string }): string {
  return meaning ?? getMeanings()[id] ?? '';
}

const getBundledItemsByText = once(
  () => new Map([...COURSE_ITEMS, ...listAllPackItems()].map((item) => [item.hanzi, item])),
);

/** The dictionary has only English, so other languages know only the words of the course and packs. */
export function findWordMeaning(
  dictionary: Dictionary,
  word: string,
  zhuyin?: readonly string[],
): string | undefined {
  if (getLanguage() === 'en') return dictionary.findMeaning(word, zhuyin);
  const item = getBundledItemsByText().get(word);
  const isSameReading = !zhuyin || zhuyin.join() === item?.zhuyin.join();
  return item && isSameReading ? getMeaning(item) : undefined;
}

/** Returns a dictionary that gives meanings in the current language, or else in English. */
export function localizeDictionary(dictionary: Dictionary): Dictionary {
  return {
    ...dictionary,
    findMeaning: (word, zhuyin) =>
      findWordMeaning(dictionary, word, zhuyin) ?? dictionary.findMeaning(word, zhuyin),
  };
}
