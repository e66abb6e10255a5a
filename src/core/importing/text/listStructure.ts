import type { ImportRow } from '../importRow';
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
const BARE_NUMBER = /^\d+(?:-\d+)?\s/;

export function removeListMarker(text: string): string {
  const marker = LIST_MARKERS.find((pattern) => pattern.test(text));
  return marker ? text.replace(marker, '') : text;
}

/** A bare number is content, as in "3 個人", unless most of the lines start with one. */
export function hasBareNumbering(lines: readonly string[]): boolean {
  return lines.filter((line) => BARE_NUMBER.test(line)).length > Math.max(1, lines.length / 2);
}

export function removeBareNumber(line: string): string {
  return line.replace(BARE_NUMBER, '');
}

const SECTION_HEADINGS = [
  /^[【[]?第\s?[\d一二三四五六七八九十]{1,3}\s?(?:[課课章冊册]|單元|单元)(?:$|[\s:：】\]]|生[詞词字]|單字)/,
  /^(?:lesson|unit|chapter|week|book|level|hsk|tocfl)\s?\d/i,
  /^(?:生[詞词字]|[單单][字詞词]|詞彙|词汇|例句|課文|對話)[:：]$/,
];

export function isSectionHeading(line: string): boolean {
  return !line.endsWith('。') && SECTION_HEADINGS.some((pattern) => pattern.test(line));
}

const TITLE_KEYWORD = /生[詞词字]|[單单][字詞词]|詞彙|词汇|[詞词]表/;
/** Idioms, the longest common list entries, have four characters. */
const MAX_WORD_LENGTH = 4;

function hasGloss({ meaning, reading }: ImportRow): boolean {
  return meaning !== '' || reading !== undefined;
}

/** A title names a word list, or is a long phrase with no gloss above entries that all have one. */
export function isTitle(firstRow: ImportRow, otherRows: readonly ImportRow[]): boolean {
  const { hanzi, meaning, reading } = firstRow;
  const isEntry = reading !== undefined || /^\p{Ll}/u.test(meaning) || containsSentenceEnd(hanzi);
  if (isEntry || otherRows.length === 0) return false;
  if (TITLE_KEYWORD.test(hanzi)) return hanzi.length <= MAX_WORD_LENGTH || otherRows.some(hasGloss);
  return (
    !hasGloss(firstRow) &&
    hanzi.length > MAX_WORD_LENGTH &&
    otherRows.length > 1 &&
    otherRows.every((row) => hasGloss(row) && row.hanzi.length < hanzi.length)
  );
}

const CARD_SEPARATOR = /;\s*(?=\p{Script=Han}[^;,\t]*[,\t]|$)/gu;

/** Puts each card on its own line if a whole set is on one, as in "貓,cat;狗,dog". */
function splitInlineCards(text: string): string {
  const isCardList =
    !text.trim().includes('\n') && !containsSentenceEnd(text) && /^[^;]*[,\t]/.test(text);
  return isCardList ? text.replace(CARD_SEPARATOR, '\n') : text;
}

/** Fewer parts may be the clauses of one sentence. */
const MIN_SERIES_LENGTH = 3;
const PAIR_SEPARATOR = /[,，、;；] ?(?=\p{Script=Han})/u;
const GLOSSED_WORD = /^\p{Script=Han}{1,4}[ (（:：=-]+\p{Ll}[^\p{Script=Han}。！？]*$/u;

function splitGlossedWords(line: string): string[] {
  const parts = line.split(PAIR_SEPARATOR);
  const isSeries =
    parts.length >= MIN_SERIES_LENGTH && parts.every((part) => GLOSSED_WORD.test(part));
  return isSeries ? parts : [line];
}

/** Puts entries that share a line on separate lines, as in "貓 cat, 狗 dog, 魚 fish". */
export function splitInlineEntries(text: string): string {
  return splitInlineCards(text).split('\n').flatMap(splitGlossedWords).join('\n');
}
