const FULL_WIDTH_MARKS: Readonly<Record<string, string>> = {
  ',': '，',
  '?': '？',
  '!': '！',
  ':': '：',
  ';': '；',
  '(': '（',
  ')': '）',
};

const FULL_WIDTH_ALPHANUMERIC = /[０-９Ａ-Ｚａ-ｚ％＄]/g;
const WEB_ADDRESS = /[a-z]+:\/\/[!-~]*/g;
/** As in 1,000 and 9:30. */
const FULL_WIDTH_NUMBER_SEPARATOR = /(?<=\d) ?(，(?= ?\d{3})|：(?= ?\d{2})) ?/g;
const SPACED_RANGE_SIGN = /(?<=[\d°%]) ?([~-]) ?(?=\d)/g;
const HALF_WIDTH_MARK = /[?!;()]|(?<!\d)[,:]|[,:](?!\d)/g;
const UNSUPPORTED_CHARACTER =
  /[^\p{Script=Han}\p{Script=Latin}\d，。、？！：；「」『』（）《》‧°$%.,:/~-]/gu;
/** A separator that is not inside a word or a number, such as a menu's leader dots. */
const STRAY_SEPARATOR =
  /(?<!\p{Script=Han} ?)‧|‧(?! ?\p{Script=Han})|(?<!\d)[%°]|(?<![A-Za-z\d°%])[.~-]|[.~-](?![A-Za-z\d])|(?<![\p{L}\d])\/|\/(?![\p{L}\d])/gu;
const PARENTHESES_WITHOUT_HAN = /（[^\p{Script=Han}）]*）/gu;
const LABELLED_PHONE_NUMBER = /(?<=：)\s*（?0[\d（） -]{8,}$/;
const LIST_NUMBER = /^\s*\d{1,2}\s?[.、）](?!\d)/u;

/** A menu sets its price apart with a space or a currency sign. */
const SEPARATE_PRICE = /(\s|(NT)?\$)\s*\d[\d,. ]*[元塊]?\s*$/u;
/** These need the number that follows them, however it is spaced. */
const ENDS_BEFORE_AMOUNT = /(要|是|省|便宜|(?<!燒)賣|付|共|了|給|有|才|剩|：|\d)\s*$/u;
/** A headword followed by its Pinyin or translation, which have lower-case letters. */
const GLOSSED_HEADWORD =
  /^\s*((?:\p{Script=Han}\s*){1,5})[\s：，]\s*[A-Z]?[a-zà-ǜ]+(?![A-Za-z])\P{Script=Han}*$/u;

const HAN_SPAN = /^(\P{Script=Han}*)(.*\p{Script=Han})(.*)$/u;
/** A number or a word that touches the Chinese, as in 3天 and T恤, or a spaced number or acronym. */
const ATTACHED_PREFIX = /([「『（《]\s*)?([A-Za-z\d$][A-Za-z\d%.,:/~-]*|\d+ |\b[A-Z]{2,5} )?$/u;
/** After a space, only this tells the 3 of 3 天後見 from a list number. */
const COUNTED_PHRASE = /^[年月日天號點個歲樓元塊]../u;
/** Words that touch the Chinese or one spaced word, and the punctuation that closes the line. */
const ATTACHED_SUFFIX =
  /^([A-Za-z]+( [A-Za-z\d]+)+|[\s：]*[A-Za-z\d$][A-Za-z\d%°.,:/~-]*( \d+)*(?![\p{Script=Latin}\d]|\s+[A-Za-z]))?\s*[」』）》]?\s*[，。、？！：；]?\s*[」』）]?/u;
const SPACE_OUTSIDE_LATIN_TEXT = /(?<![A-Za-z\d])\s+|\s+(?![A-Za-z\d])/g;

function normalizeCharacters(text: string): string {
  return text
    .replace(FULL_WIDTH_ALPHANUMERIC, (character) => character.normalize('NFKC'))
    .replace(WEB_ADDRESS, ' ')
    .replace(FULL_WIDTH_NUMBER_SEPARATOR, (_, separator: string) => separator.normalize('NFKC'))
    .replace(SPACED_RANGE_SIGN, '$1')
    .replace(HALF_WIDTH_MARK, (mark) => FULL_WIDTH_MARKS[mark] ?? mark)
    .replace(LABELLED_PHONE_NUMBER, '')
    .replace(PARENTHESES_WITHOUT_HAN, ' ')
    .replace(LIST_NUMBER, '')
    .replace(UNSUPPORTED_CHARACTER, ' ')
    .replace(STRAY_SEPARATOR, ' ');
}

function removeMenuPrice(text: string): string {
  const name = text.replace(SEPARATE_PRICE, '');
  return ENDS_BEFORE_AMOUNT.test(name) ? text : name;
}

function getAttachedPrefix(prefix: string, chinese: string): string {
  const attachedPrefix = ATTACHED_PREFIX.exec(prefix)?.[0] ?? '';
  const isListNumber = /\d $/.test(attachedPrefix) && !COUNTED_PHRASE.test(chinese);
  return isListNumber ? '' : attachedPrefix;
}

/**
 * Normalises punctuation to full width, and removes what is set apart from the Chinese: bullets,
 * list numbers, Pinyin, translations, contact details and a menu's prices. Letters and digits that
 * are part of the sentence remain. Returns "" if there is no Chinese.
 */
export function cleanText(rawText: string): string {
  const text = removeMenuPrice(normalizeCharacters(rawText)).replace(GLOSSED_HEADWORD, '$1');
  const [, prefix = '', chinese = '', suffix = ''] = HAN_SPAN.exec(text) ?? [];
  const isPriceOnly = /\d\s*$/.test(prefix) && /^[元塊]$/.test(chinese);
  if (chinese === '' || isPriceOnly) return '';
  const attachedSuffix = ATTACHED_SUFFIX.exec(suffix)?.[0] ?? '';
  return `${getAttachedPrefix(prefix, chinese)}${chinese}${attachedSuffix}`.replace(
    SPACE_OUTSIDE_LATIN_TEXT,
    '',
  );
}
