import { type CharacterContext, listCharacterContexts, startsWithHan } from './han';
import { getTone, NEUTRAL_TONE, removeTone, type Tone } from './syllable';

/** Contexts in which 一 keeps the first tone, as patterns for the text before and after it. */
const FIRST_TONE_YI_CONTEXTS: readonly { before?: RegExp; after?: RegExp }[] = [
  // Ordinals and dates: 第一次, 初一, 一月, 一號, 一樓, 一年級, 五月一日.
  { before: /(第|初|星期|禮拜|[週周])$/ },
  { after: /^(月|號|樓|年級)/ },
  { before: /月$/, after: /^日/ },
  // Digits of a number: 十一點, 一〇一, 一九九九, 九二一.
  { before: /[〇零一二三四五六七八九十]$/ },
  { after: /^[〇零一二三四五六七八九十]/ },
  // The end of a word: 統一, 唯一, 萬一, 之一, 買一送一.
  { before: /[統唯惟之專]$/ },
  { before: /萬$/, after: /^(?![千百])/ },
  { before: /買$/, after: /^送/ },
  { before: /買一送$/ },
];

function keepsFirstTone({ textBefore, textAfter }: CharacterContext): boolean {
  return FIRST_TONE_YI_CONTEXTS.some(
    ({ before, after }) => (before?.test(textBefore) ?? true) && (after?.test(textAfter) ?? true),
  );
}

/** Returns null at the end of a phrase. A neutral 個 acts as its underlying fourth tone. */
function getFollowingTone(textAfter: string, nextSyllable: string | undefined): Tone | null {
  if (!nextSyllable || !startsWithHan(textAfter)) return null;
  if (textAfter.startsWith('一')) return 1;
  return textAfter.startsWith('個') ? 4 : getTone(nextSyllable);
}

/** Returns `zhuyin` with each 一 and 不 in the tone that it is spoken in. */
export function applyYiBuSandhi(hanzi: string, zhuyin: readonly string[]): string[] {
  return listCharacterContexts(hanzi).map((context, index) => {
    const syllable = zhuyin[index] ?? '';
    const followingTone = getFollowingTone(context.textAfter, zhuyin[index + 1]);
    if (followingTone === null || followingTone === NEUTRAL_TONE) return syllable;

    if (context.character === '不' && removeTone(syllable) === 'ㄅㄨ') {
      return followingTone === 4 ? 'ㄅㄨˊ' : 'ㄅㄨˋ';
    }
    if (context.character === '一' && !keepsFirstTone(context)) {
      return followingTone === 4 ? 'ㄧˊ' : 'ㄧˋ';
    }
    return syllable;
  });
}
