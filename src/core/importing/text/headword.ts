import { containsHan, extractHanCharacters } from '../../zhuyin/han';
import { collapseWhitespace } from './cleanText';
import { BRACKETED_TEXT } from './punctuation';
import { containsSentenceEnd } from './sentences';

/** Text with more Han characters is prose, in which brackets and slashes are content. */
const MAX_HEADWORD_LENGTH = 10;

const NOTATION = /[(（[［【/／|]/;
const BOTH_SCRIPTS = /^([^[\]]+)\[([^[\]]+)\]$/;
/** A slash before a digit is part of a fraction or a date. */
const VARIANT_SEPARATOR = /[/／|](?!\d)/;

/** Characters that lists alternate inside one word: 臺/台灣 abbreviates 臺灣/台灣. */
const INTERCHANGEABLE_CHARACTERS =
  '臺台 你妳 他她它牠 裡裏 週周 姊姐 什甚 溼濕 汙污 佔占 布佈 嘗嚐 菸煙'.split(' ');

function areInterchangeable(left: string, right: string): boolean {
  return (
    left !== right &&
    INTERCHANGEABLE_CHARACTERS.some((group) => group.includes(left) && group.includes(right))
  );
}

function selectFirstVariant(text: string): string {
  const [first = '', second = ''] = text.split(VARIANT_SEPARATOR, 2).map((part) => part.trim());
  if (!containsHan(first)) return text;
  const sharesEnding = first.length === 1 && areInterchangeable(first, second.charAt(0));
  return sharesEnding ? first + second.slice(1) : first;
}

/** Returns the Traditional half of 简体[簡體], and any other text unchanged. */
export function selectTraditionalForm(text: string): string {
  const [, simplified = '', traditional = ''] = BOTH_SCRIPTS.exec(text) ?? [];
  const [simplifiedLength, traditionalLength] = [simplified, traditional].map(
    (form) => extractHanCharacters(selectFirstVariant(form)).length,
  );
  return containsHan(traditional) && simplifiedLength === traditionalLength ? traditional : text;
}

/** Reduces a list's notation to one word: 你/妳 gives 你, and 電視(機) gives 電視. */
export function extractHeadword(text: string): string {
  const entry = selectTraditionalForm(collapseWhitespace(text));
  if (!NOTATION.test(entry)) return entry;

  const withoutNotes = collapseWhitespace(entry.replace(BRACKETED_TEXT, ''));
  const headword = selectFirstVariant(
    containsHan(withoutNotes) ? withoutNotes : entry.replace(BRACKETED_TEXT, '$1'),
  );
  const isProse =
    containsSentenceEnd(withoutNotes) ||
    withoutNotes.includes('，') ||
    withoutNotes
      .split(VARIANT_SEPARATOR)
      .some((variant) => extractHanCharacters(variant).length > MAX_HEADWORD_LENGTH);
  return isProse ? entry : headword;
}
