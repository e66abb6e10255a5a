import { Converter } from 'opencc-js/cn2t';

/** Simplified forms that are also Traditional characters in their own right, as in 里長 and 干擾. */
const SHARED_CHARACTERS = new Set(
  '几于干丑云仆凶斗占台伙划吁后朴污佣余里岩岳征杰泄肴虱采咨咸范郁准晒祕游雇霉癡樑',
);

let converter: ((text: string) => string) | undefined;

/** The converter's tables take 40 MB, so it is created on first use. */
function convertText(text: string): string {
  converter ??= Converter({ from: 'cn', to: 'tw' });
  return converter(text);
}

function isSimplified(character: string): boolean {
  return !SHARED_CHARACTERS.has(character) && convertText(character) !== character;
}

/**
 * Converts text with Simplified characters to Taiwan's characters. Other text is returned
 * unchanged, because OpenCC would turn the correct 干擾 into 幹擾.
 */
export function convertToTraditional(text: string): string {
  return [...text].some(isSimplified) ? convertText(text) : text;
}
