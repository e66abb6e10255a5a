import { convertSyllableToPinyin } from '../../../src/core/zhuyin/pinyin';
import { NEUTRAL_TONE, replaceTone } from '../../../src/core/zhuyin/syllable';

/** Returns the toneless Pinyin of a syllable, or of an initial's name: ㄅ is "bo". */
export function spellInPinyin(toneless: string): string {
  const syllable = toneless
    .replace(/^[ㄅㄆㄇㄈ]$/, '$&ㄛ')
    .replace(/^[ㄉㄊㄋㄌㄍㄎㄏ]$/, '$&ㄜ')
    .replace(/^[ㄐㄑㄒ]$/, '$&ㄧ');
  return convertSyllableToPinyin(replaceTone(syllable, NEUTRAL_TONE));
}
