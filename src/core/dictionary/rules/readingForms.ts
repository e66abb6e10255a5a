import { containsHan } from '../../zhuyin/han';

/** The Traditional forms that a Simplified character has in one reading, commonest first. */
// prettier-ignore
const FORMS_BY_READING: Readonly<Record<string, Readonly<Record<string, string>>>> = {
  干: { ㄍㄢ: '乾干', ㄍㄢˋ: '幹' },
  发: { ㄈㄚ: '發', ㄈㄚˇ: '髮', ㄈㄚˋ: '髮' },
  只: { ㄓ: '隻', ㄓˇ: '只' },
  几: { ㄐㄧ: '几幾', ㄐㄧˇ: '幾' },
  系: { ㄐㄧˋ: '繫' },
  斗: { ㄉㄡˇ: '斗', ㄉㄡˋ: '鬥' },
  脏: { ㄗㄤ: '髒', ㄗㄤˋ: '臟' },
  尽: { ㄐㄧㄣˇ: '儘盡' },
  划: { ㄏㄨㄚˊ: '划劃', ㄏㄨㄚˋ: '劃' },
  卷: { ㄐㄩㄢˇ: '捲', ㄐㄩㄢˋ: '卷' },
  恶: { ㄜˇ: '噁' },
  咽: { ㄧㄢ: '咽', ㄧㄢˋ: '嚥' },
};

/**
 * Returns, for each character of the Simplified `text`, the forms that its reading allows, or
 * `undefined` if the reading does not restrict them. `zhuyin` has one syllable per Han character.
 */
export function listReadingForms(
  text: string,
  zhuyin: readonly string[],
): (string[] | undefined)[] {
  let syllableIndex = 0;
  return Array.from(text, (character) => {
    if (!containsHan(character)) return undefined;
    const reading = zhuyin[syllableIndex++] ?? '';
    return FORMS_BY_READING[character]?.[reading]?.split('');
  });
}
