import { readPackageFile } from './packageFiles';

/** Returns the mainland Pinyin of Simplified words and phrases. */
export function readPhrasePinyin(): Map<string, string> {
  const source = readPackageFile('@pinyin-pro/data', 'json/complete.json');
  const rows = JSON.parse(source) as Record<string, [pinyin: string, probability: number]>;
  return new Map(Object.entries(rows).map(([phrase, [pinyin]]) => [phrase, pinyin]));
}
