import { createReadingKey } from '../../../src/core/dictionary/format/syllableCodes';
import type { Word } from '../../../src/core/dictionary/word';
import type { SourceData } from '../sourceData';

/** Returns a key for each reading of a word of several characters, other than its stored one. */
export function listOtherWordReadingKeys(
  data: SourceData,
  words: ReadonlyMap<string, Word>,
): string[] {
  return [...data.headwords.values()]
    .flat()
    .filter(({ traditional, zhuyin }) => {
      const word = words.get(traditional);
      return word?.isHeadword && zhuyin.length > 1 && zhuyin.join() !== word.zhuyin.join();
    })
    .map(({ traditional, zhuyin }) => traditional + createReadingKey(zhuyin));
}
