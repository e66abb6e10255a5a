import { COURSE_ITEMS } from '../course/course';
import type { ZhuyinKey } from '../zhuyin/keys';
import { getTone, getToneKey, removeTone } from '../zhuyin/syllable';
import type { MissCause } from './missRules';

/** The explanation of a common miss, given before the learner makes it. */
export interface Tip {
  readonly cause: MissCause;
  readonly itemId: string;
  readonly syllableIndex: number;
  readonly tonelessSyllable: string;
  /** The syllable's tone key. */
  readonly expectedKey: ZhuyinKey;
}

/** A pattern matches an item's syllables, joined by spaces. It ends in the syllable of the tip. */
const TIP_PATTERNS: readonly (readonly [MissCause, RegExp])[] = [
  ['labialO', /[ㄅㄆㄇㄈ]ㄛ/],
  ['umlaut', /[ㄋㄌ]ㄩ/],
  ['hiddenUmlaut', /(^| )ㄩ/],
  ['hiddenUmlaut', /[ㄐㄑㄒ]ㄩ/],
  ['letterW', /(^| )ㄨ/],
  ['letterY', /(^| )ㄧ/],
  ['ie', /\Sㄧㄝ|ㄩㄝ/],
  ['spelledFinal', /ㄞ/],
  ['spelledFinal', /ㄢ/],
  ['ui', /\Sㄨㄟ/],
  ['iu', /\Sㄧㄡ/],
  ['un', /\Sㄨㄣ/],
  ['ian', /ㄧㄢ/],
  ['finalN', /ㄧㄣ/],
  ['finalN', /ㄧㄥ/],
  ['ong', /\Sㄨㄥ/],
  ['iong', /ㄩㄥ/],
  ['initialAlone', /[ㄓㄔㄕㄖ](?![ㄚ-ㄩ])/],
  ['initialAlone', /[ㄗㄘㄙ](?![ㄚ-ㄩ])/],
  ['thirdToneSandhi', /ˇ(?= \S+ˇ)/],
  ['textbookNeutralTone', /ㄆㄥˊ ㄧㄡˇ/],
];

function createTip([cause, pattern]: (typeof TIP_PATTERNS)[number]): Tip[] {
  for (const { id, zhuyin, introducedKey } of COURSE_ITEMS) {
    const reading = zhuyin.join(' ');
    const match = pattern.exec(reading);
    if (!match || introducedKey) continue;
    const syllableIndex = reading.slice(0, match.index + match[0].length).split(' ').length - 1;
    const syllable = zhuyin[syllableIndex] ?? '';
    const expectedKey = getToneKey(getTone(syllable));
    return [
      { cause, itemId: id, syllableIndex, tonelessSyllable: removeTone(syllable), expectedKey },
    ];
  }
  return [];
}

/** Each tip belongs to the first item of the course that has its pattern. */
export const TIPS: readonly Tip[] = TIP_PATTERNS.flatMap(createTip);
