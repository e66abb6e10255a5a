import { Converter } from 'opencc-js/cn2t';

/** Simplified forms that are also Traditional characters in their own right, as in 里長 and 干擾. */
const SHARED_CHARACTERS = new Set(
  '几于干丑云仆凶斗占台伙划吁后朴污佣余里岩岳征杰泄肴虱采咨咸范郁准晒祕游雇霉癡樑',
);

/**
 * Creates a function that converts text with Simplified characters to Taiwan's characters.
 * It returns other text unchanged, because OpenCC would turn the correct 干擾 into 幹擾.
 */
export function createTraditionalConverter(): (text: string) => string {
  const convertText = Converter({ from: 'cn', to: 'tw' });
  const isSimplified = (character: string) =>
    !SHARED_CHARACTERS.has(character) && convertText(character) !== character;
  return (text) => ([...text].some(isSimplified) ? convertText(text) : text);
}
