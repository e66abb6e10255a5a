import { isMajority } from '../sampling';
import { containsSentenceEnd } from './sentences';

const LIST_MARKERS = [
  // Bullets, geometric shapes, circled numbers, check marks and arrows.
  /^[•‧·■-◿★☆①-⑳☐-☒✅✓✔➡-➤👉]\ufe0f?/u,
  // A Markdown task.
  /^[-*] \[[ x]\]/i,
  /^[-*+–>](?:\s|(?=\p{Script=Han}))/u,
  // 1. 1) 1、 (1) #1, but not the start of 1.5 or 3:30.
  /^[(（]?[\d０-９]{1,4}[.．、:)）](?![\d０-９])/,
  /^#\d+/,
  /^\d{1,4} [-–] /,
  // The label of a usage example.
  /^(?:e\.g\.|ex(?:ample)?[.:]|例句?[:：])/i,
  // 一、 but not the start of the enumeration 一、二、三.
  /^[一二三四五六七八九十]{1,3}、(?!.*、)/,
  // A lettered item, or a speaker in a dialogue.
  /^[A-Z][.:：)](?=\s?\p{Script=Han})/iu,
];
export const BARE_NUMBER = /^(?:\d+-)?\d+\s+/;

export function removeListMarker(text: string): string {
  const marker = LIST_MARKERS.find((pattern) => pattern.test(text));
  return marker ? text.replace(marker, '').trimStart() : text;
}

/** A number, Chinese and Pinyin, as copied from a textbook: "1 貓 māo cat". */
const NUMBERED_NOTE = /^[\d-]+\s[^,]*\p{Script=Han}[^,\p{L}]+\p{Script=Latin}*[à-ǜ]/u;

/** A bare number is content, as in "3 個人" or "1 月 January", except in numbered notes. */
export function hasBareNumbering(lines: readonly string[]): boolean {
  return lines.length > 1 && isMajority(lines, (line) => NUMBERED_NOTE.test(line));
}

const TITLES = [
  /^[【[]?第\s?[\d一二三四五六七八九十]{1,3}\s?(?:[課课章冊册]|單元|单元)(?:$|[\s:：】\]]|生[詞词字]|單字)/,
  /^(?:lesson|unit|chapter|week|book|level|hsk|tocfl)\s?\d/i,
  /(?:生[詞词字]|[單单][字詞词]|詞彙|词汇|例句|課文|對話)[:：]$/,
];

export function isTitle(line: string): boolean {
  return !line.endsWith('。') && TITLES.some((pattern) => pattern.test(line));
}

const CARD_SEPARATOR = /;\s*(?=\p{Script=Han}[^;,\t]*[,\t]|$)/gu;

/** Puts each card on its own line if a whole set is on one, as in "貓,cat;狗,dog". */
export function splitInlineCards(text: string): string {
  const isCardList =
    !text.trim().includes('\n') && !containsSentenceEnd(text) && /^[^;,\t]*[,\t]/.test(text);
  return isCardList ? text.replace(CARD_SEPARATOR, '\n') : text;
}

/** Fewer parts may be the clauses of one sentence. */
const MIN_SERIES_LENGTH = 3;
const PAIR_SEPARATOR = /[,，、;；] ?(?=\p{Script=Han})/u;
const GLOSSED_WORD = /^\p{Script=Han}{1,4}[ (（:：=-]+\p{Ll}[^\p{Script=Han}。！？]*$/u;

/** Separates the entries of a line such as "貓 cat, 狗 dog, 魚 fish". */
export function splitGlossedWords(line: string): string[] {
  const parts = line.split(PAIR_SEPARATOR);
  const isSeries =
    parts.length >= MIN_SERIES_LENGTH && parts.every((part) => GLOSSED_WORD.test(part));
  return isSeries
    ? parts.map((part) => part.replace(/(?<=\p{Script=Han}) (?=\p{L})/u, '\t'))
    : [line];
}
