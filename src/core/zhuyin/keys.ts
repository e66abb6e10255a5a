// prettier-ignore
export const INITIALS = [
  'ㄅ', 'ㄆ', 'ㄇ', 'ㄈ', 'ㄉ', 'ㄊ', 'ㄋ', 'ㄌ', 'ㄍ', 'ㄎ', 'ㄏ',
  'ㄐ', 'ㄑ', 'ㄒ', 'ㄓ', 'ㄔ', 'ㄕ', 'ㄖ', 'ㄗ', 'ㄘ', 'ㄙ',
] as const;
export const MEDIALS = ['ㄧ', 'ㄨ', 'ㄩ'] as const;
// prettier-ignore
export const FINALS = [
  'ㄚ', 'ㄛ', 'ㄜ', 'ㄝ', 'ㄞ', 'ㄟ', 'ㄠ', 'ㄡ', 'ㄢ', 'ㄣ', 'ㄤ', 'ㄥ', 'ㄦ',
] as const;
export const SYMBOLS = [...INITIALS, ...MEDIALS, ...FINALS] as const;

/** The first tone has no written mark and is typed with the space bar. */
export const FIRST_TONE_KEY = ' ';
export const TONE_KEYS = [FIRST_TONE_KEY, 'ˊ', 'ˇ', 'ˋ', '˙'] as const;
export const ZHUYIN_KEYS = [...SYMBOLS, ...TONE_KEYS] as const;

export type ZhuyinSymbol = (typeof SYMBOLS)[number];
export type ToneKey = (typeof TONE_KEYS)[number];
export type ZhuyinKey = (typeof ZHUYIN_KEYS)[number];

const SYMBOL_SET: ReadonlySet<string> = new Set(SYMBOLS);
const TONE_KEY_SET: ReadonlySet<string> = new Set(TONE_KEYS);

export function isZhuyinSymbol(text: string): text is ZhuyinSymbol {
  return SYMBOL_SET.has(text);
}

export function isToneKey(text: string): text is ToneKey {
  return TONE_KEY_SET.has(text);
}

/** The first tone is drawn as a space-bar sign, because a dash would look like ㄧ. */
export function getKeyGlyph(key: string): string {
  return key === FIRST_TONE_KEY ? '␣' : key;
}
