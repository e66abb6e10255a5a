import { containsHan } from '../../zhuyin/han';
import { isMajority } from '../sampling';
import { getCell, listFilledCells, type TextRecord } from './records';
import type { ColumnRole } from './table';

/** The first match decides, so "Example translation" is not the meaning. */
const COLUMN_LABELS: readonly (readonly [ColumnRole, RegExp])[] = [
  ['skip', /\b(?:examples?|pos|speech|level|lesson|tags?|category|topic|context|audio|id)\b/i],
  ['skip', /例句|[詞词][類类性]|[序編编][號号]|等[級级]|[級類]別|分類|主題|備註/],
  ['reading', /\b(?:pinyin|zhuyin|bopomofo|reading|pronunciation)\b|[拼注讀读發]音|漢拼|ピンイン/i],
  ['meaning', /\b(?:english|meanings?|definitions?|translations?|gloss|back)\b/i],
  ['meaning', /(?:[英日韓越泰法德俄]|越南|日本|西班牙|印尼)[譯译文語语]/],
  ['meaning', /意[思味]|解[釋释]|翻[譯译]|[釋释定][義义]/],
  ['chinese', /\b(?:chinese|mandarin|hanzi|trad(?:itional)?|simplified|characters?)\b/i],
  ['chinese', /\b(?:words?|term|vocab(?:ulary)?|front)\b/i],
  ['chinese', /生[詞词字]|[詞词][彙汇語语]|[單单単][字詞词語]|句子/],
  ['chinese', /[漢汉]字|中文|中国語|華語|[繁正簡简][體体]/],
];

const LABEL_QUALIFIER = /[漢汉國][語语]|符號|名稱|[名字]/;
const LABEL_WORD = new RegExp(
  [...COLUMN_LABELS.map(([, pattern]) => pattern.source), LABEL_QUALIFIER.source].join('|'),
  'gi',
);

/** The number of records that titles above the header may take. */
const MAX_HEADER_INDEX = 10;

export function findLabelRole(label: string): ColumnRole | undefined {
  const words = label.replaceAll('_', ' ');
  return COLUMN_LABELS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** True for 漢語拼音 and 中文意思, but not for 我學中文 or "Chinese romanization". */
function isBareLabel(cell: string): boolean {
  return !/[\p{L}\d]/u.test(cell.replace(LABEL_WORD, ''));
}

function countRoles(labels: readonly string[]): number {
  return new Set(labels.map(findLabelRole).filter(Boolean)).size;
}

/** Requires labels of two roles, because "拼音,pinyin" is an item. */
function hasColumnLabels(record: TextRecord): boolean {
  if (!record.some(containsHan)) return countRoles(record) >= 2;
  const labels = record.filter(isBareLabel);
  return labels.some(containsHan) && countRoles(labels) >= 2;
}

/** Recognizes unfamiliar Chinese labels by their position above two columns without Chinese. */
function differsFromBody(record: TextRecord, body: readonly TextRecord[]): boolean {
  const mismatchCount = record.filter(
    (label, columnIndex) =>
      /^\p{Script=Han}+$/u.test(label.trim()) &&
      isMajority(body, (cells) => /^[ -~\p{Script=Latin}]+$/u.test(getCell(cells, columnIndex))),
  ).length;
  return mismatchCount >= 2 && record.filter(containsHan).length > mismatchCount;
}

/** Returns the index of the header, or -1. Only titles, which have fewer cells, may precede it. */
export function findHeaderIndex(records: readonly TextRecord[]): number {
  let maxTitleWidth = 1;
  for (const [index, record] of records.slice(0, MAX_HEADER_INDEX + 1).entries()) {
    const width = listFilledCells(record).length;
    if (width <= maxTitleWidth) continue;
    const body = records.slice(index + 1).filter((cells) => cells.some(containsHan));
    const startsTable = index === 0 || body.some((cells) => cells.length > 1);
    if (startsTable && (hasColumnLabels(record) || differsFromBody(record, body))) return index;
    if (record.some(containsHan)) maxTitleWidth = width;
  }
  return -1;
}

/** Recognizes a header that is typed as free text, such as "生詞 拼音 英譯". */
export function isHeaderLine(line: string): boolean {
  const words = line.split(/[\s，/-]+/);
  return words.every(isBareLabel) && countRoles(words) >= 2;
}
