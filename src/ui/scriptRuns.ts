import type { Language } from '../core/meanings/meanings';

export interface ScriptRun {
  readonly text: string;
  /** Null for text in the system's font. */
  readonly script: 'zhuyin' | 'chinese' | 'japanese' | null;
}

const ZHUYIN = /[ㄅ-ㄩˊˇˋ˙␣]/u;
const HAN = /[\p{Script=Han}、。「」『』，！？：；（）]/u;
const KANA = /[ぁ-ヿ〜]/u;

// Each pattern has one group, so `split` returns its matches at odd indices.
const CHINESE_RUN = new RegExp(`(${ZHUYIN.source}+|${HAN.source}+)`, HAN.flags);
const CJK_RUN = new RegExp(`(${ZHUYIN.source}+|(?:${HAN.source}|${KANA.source})+)`, HAN.flags);
const QUOTATION = /(“[^”]*”)/;

function splitRuns(text: string, pattern: RegExp, isChinese: boolean): ScriptRun[] {
  return text.split(pattern).map((run, index) => {
    if (index % 2 === 0) return { text: run, script: null };
    if (ZHUYIN.test(run)) return { text: run, script: 'zhuyin' };
    return { text: run, script: isChinese && !KANA.test(run) ? 'chinese' : 'japanese' };
  });
}

/**
 * Splits `text` into runs that each take one font. Kanji and Chinese characters share code points,
 * so if `language` is Japanese, they count as Chinese only inside “…” or if `isChinese` is true.
 */
export function splitScriptRuns(text: string, language: Language, isChinese: boolean): ScriptRun[] {
  if (language !== 'ja') return splitRuns(text, CHINESE_RUN, true);
  return text
    .split(QUOTATION)
    .flatMap((part, index) => splitRuns(part, CJK_RUN, isChinese || index % 2 === 1));
}
