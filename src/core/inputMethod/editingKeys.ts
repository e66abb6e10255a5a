import type { HardwareKeyEvent } from '../zhuyin/dachenLayout';
import type { ZhuyinKey } from '../zhuyin/keys';

// prettier-ignore
const PUNCTUATION_KEYS = [
  '，', '。', '？', '！', '、', '～', '…', '：', '；', '「', '」', '（', '）',
] as const;
const COMMAND_KEYS = [
  'Backspace',
  'Enter',
  'ArrowLeft',
  'ArrowRight',
  'ArrowUp',
  'ArrowDown',
] as const;

export type CommandKey = (typeof COMMAND_KEYS)[number];
type PunctuationKey = (typeof PUNCTUATION_KEYS)[number];
/** A key that edits text and is not part of a syllable. */
export type EditingKey = CommandKey | PunctuationKey;
export type KeyboardKey = ZhuyinKey | EditingKey;

/** Dachen puts symbols on the comma, period and slash keys, so their punctuation needs Shift. */
const SHIFTED_PUNCTUATION_BY_CODE: Readonly<Record<string, PunctuationKey>> = {
  Comma: '，',
  Period: '。',
  Slash: '？',
  Digit1: '！',
  Semicolon: '：',
  Quote: '；',
  Digit9: '（',
  Digit0: '）',
  Backquote: '～',
};
const PUNCTUATION_BY_CODE: Readonly<Record<string, PunctuationKey>> = {
  Quote: '、',
  BracketLeft: '「',
  BracketRight: '」',
};

export function isPunctuationKey(text: string): text is PunctuationKey {
  return PUNCTUATION_KEYS.some((key) => key === text);
}

function isCommandKey(text: string): text is CommandKey {
  return COMMAND_KEYS.some((key) => key === text);
}

export function isEditingKey(key: KeyboardKey): key is EditingKey {
  return isCommandKey(key) || isPunctuationKey(key);
}

/** Returns null for shortcuts, and for keys that are not editing keys. */
export function resolveEditingKey(event: HardwareKeyEvent): EditingKey | null {
  if (event.ctrlKey || event.metaKey || event.altKey) return null;
  if (isCommandKey(event.code)) return event.code;
  const punctuationByCode = event.shiftKey ? SHIFTED_PUNCTUATION_BY_CODE : PUNCTUATION_BY_CODE;
  return punctuationByCode[event.code] ?? null;
}
