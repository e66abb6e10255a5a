import { convertSyllableToPinyin } from '../zhuyin/pinyin';
import type { ItemContent } from './customItem';

/** Removes case, white space, diacritics and tone marks. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{Mn}|[\s'’ˊˇˋ˙]/gu, '');
}

const searchTextsByItem = new WeakMap<ItemContent, string>();

function getSearchText(item: ItemContent): string {
  const cachedText = searchTextsByItem.get(item);
  if (cachedText !== undefined) return cachedText;

  const pinyin = item.zhuyin.map(convertSyllableToPinyin).join('');
  const text = [item.hanzi, item.zhuyin.join(''), pinyin, item.meaning]
    .map(normalizeText)
    .join('\n');
  searchTextsByItem.set(item, text);
  return text;
}

/** Matches Chinese, Zhuyin, Pinyin or meaning. Tones are ignored. */
export function searchItems<T extends ItemContent>(items: readonly T[], query: string): T[] {
  const literalQuery = normalizeText(query);
  const pinyinQuery = literalQuery.replace(/([a-z])[1-5]/g, '$1').replace(/([ln])v/g, '$1u');
  return items.filter((item) => {
    const text = getSearchText(item);
    return text.includes(literalQuery) || text.includes(pinyinQuery);
  });
}
