import type { Dictionary } from '../dictionary/dictionary';
import { splitSentences } from '../importing/text/sentences';
import { containsHan, extractHanCharacters } from '../zhuyin/han';
import { createDraft, type ItemDraft, suggestMeaning } from './itemDraft';

/** In order of preference. A space comes first, because the learner types one to mark the place. */
const SPLITTERS: readonly ((text: string) => string[])[] = [
  (text) => text.split(/(?<![A-Za-z\d\s])\s+(?![A-Za-z\d\s])/),
  splitSentences,
  (text) => text.split(/[，、；;／]|[,/](?!\d)/),
  (text) => text.split(/\s+/),
];

/** Returns the items into which `hanzi` can be split, or `hanzi` alone. Each has some Chinese. */
export function splitItemText(hanzi: string): string[] {
  const splits = SPLITTERS.map((splitText) =>
    splitText(hanzi)
      .map((text) => text.trim())
      .filter(Boolean),
  );
  return splits.find((texts) => texts.length > 1 && texts.every(containsHan)) ?? [hanzi];
}

/** Splits `draft` as `splitItemText` does. Each part keeps its Zhuyin, and the first the meaning. */
export function splitDraft(draft: ItemDraft, dictionary: Dictionary): ItemDraft[] {
  const remainingZhuyin = [...draft.zhuyin];
  return splitItemText(draft.hanzi).map((hanzi, index) => {
    const zhuyin = remainingZhuyin.splice(0, extractHanCharacters(hanzi).length);
    const meaning = index === 0 && !draft.isMeaningSuggested ? draft.meaning : '';
    return suggestMeaning(createDraft({ hanzi, zhuyin, meaning }), dictionary);
  });
}
