const FULL_WIDTH_MARKS: Readonly<Record<string, string>> = {
  ',': '，',
  '?': '？',
  '!': '！',
  ':': '：',
  ';': '；',
  '(': '（',
  ')': '）',
};

/** Excludes the separators in 1,000 and 9:30. */
const HALF_WIDTH_MARK = /[?!;()]|(?<!\d)[,:]|[,:](?!\d)/g;
const UNSUPPORTED_CHARACTER = /[^\p{Script=Han}A-Za-z\d，。、？！：；「」『』（）《》$%.,:/]/gu;
const SEPARATOR_OUTSIDE_NUMBER = /(?<!\d)[./%]|[./](?!\d)/g;
/** A price inside a sentence is followed by text or punctuation, and so does not match. */
const TRAILING_PRICE = /\d[\d,.]*[元塊]$/u;
const MARK_BEFORE_TRANSLATION = /[，、：；](?=[A-Za-z\d$][^\p{Script=Han}]*$)/u;
const PARENTHESES_WITHOUT_HAN = /（[^\p{Script=Han}）]*）/gu;
/** Keeps an opening bracket, and a number that a counter follows, as in 3月 or 7點. */
const TEXT_START = /[「『（《]?(\d+(?=[年月日號點個歲樓])|\p{Script=Han})/u;
const THROUGH_TEXT_END =
  /^.*\p{Script=Han}([A-Za-z\d%]{1,8}(?=[，。？！]$))?[」』）》]?[，。、？！：；]?[」』）]?/u;

/**
 * Normalises punctuation to full width, and removes what surrounds the Chinese: list numbers,
 * Pinyin, translations, times and prices. Letters and digits inside the Chinese remain.
 */
export function cleanText(rawText: string): string {
  const text = rawText
    .replace(HALF_WIDTH_MARK, (mark) => FULL_WIDTH_MARKS[mark] ?? mark)
    .replace(UNSUPPORTED_CHARACTER, '')
    .replace(PARENTHESES_WITHOUT_HAN, '')
    .replace(TRAILING_PRICE, '')
    .replace(MARK_BEFORE_TRANSLATION, '');
  const startIndex = text.search(TEXT_START);
  if (startIndex < 0) return '';
  const chinese = THROUGH_TEXT_END.exec(text.slice(startIndex))?.[0] ?? '';
  return chinese.replace(SEPARATOR_OUTSIDE_NUMBER, '');
}
