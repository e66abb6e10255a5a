import { memoize } from 'es-toolkit/function/memoize';
import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

import type { Dictionary } from '../dictionary/dictionary';
import { LongTask } from '../scheduling/LongTask';
import { convertSyllableToPinyin } from '../zhuyin/pinyin';
import type { ItemContent } from './customItem';

/** Removes case, width, white space, diacritics and tone marks. Unicode does not decompose đ. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('đ', 'd')
    .replace(/\p{Mn}|[\s'’ˊˇˋ˙]/gu, '');
}

const getPinyin = memoize(convertSyllableToPinyin);
const searchTextsByItem = new WeakMap<ItemContent, string>();

function getSearchText(item: ItemContent): string {
  const cachedText = searchTextsByItem.get(item);
  if (cachedText !== undefined) return cachedText;

  const pinyin = item.zhuyin.map((syllable) => getPinyin(syllable)).join('');
  const text = [item.hanzi, item.zhuyin.join(''), pinyin, item.meaning]
    .map(normalizeText)
    .join('\n');
  searchTextsByItem.set(item, text);
  return text;
}

function createQueryPattern(query: string, dictionary: Dictionary | undefined): RegExp {
  const literalQuery = normalizeText(query);
  const pinyinQuery = literalQuery.replace(/([a-z])[1-5]/g, '$1').replace(/([ln])v/g, '$1u');
  // A query is too short to convert by context, so 发 matches both 發 and 髮.
  const literalPattern = escapeRegExp(literalQuery).replace(/\p{Script=Han}/gu, (character) => {
    const forms = dictionary?.listTraditionalForms(character) ?? [character];
    return `[${forms.join('')}]`;
  });
  return new RegExp(`${literalPattern}|${escapeRegExp(pinyinQuery)}`, 'u');
}

/**
 * Matches Chinese, Zhuyin, Pinyin or meaning. Tones are ignored. With `dictionary`, Simplified
 * characters in `query` also match their Traditional forms.
 */
export async function searchItems<T extends ItemContent>(
  items: readonly T[],
  query: string,
  dictionary?: Dictionary,
  task = new LongTask(),
): Promise<T[]> {
  const pattern = createQueryPattern(query, dictionary);
  const matches: T[] = [];
  await task.forEach(items, (item) => {
    if (pattern.test(getSearchText(item))) matches.push(item);
  });
  return matches;
}
