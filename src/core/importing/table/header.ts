import { containsHan } from '../../zhuyin/han';
import { containsSentenceEnd } from '../text/sentences';
import { getCell, listFilledCells, SAMPLE_SIZE, type TextRecord } from './records';

export type ColumnRole = 'other' | 'reading' | 'meaning' | 'traditional' | 'word';

/** The first match decides, so "Example translation" is not the meaning. */
const COLUMN_LABELS: readonly (readonly [ColumnRole, RegExp])[] = [
  ['other', /\b(?:examples?|pos|speech|level|lesson|tags?|category|topic|context|audio|id)\b/i],
  ['other', /例句|[詞词][類类性]|[序編编][號号]|等[級级]|[級類]別|分類|主題/],
  ['reading', /\b(?:pinyin|zhuyin|bopomofo|reading|pronunciation)\b|[拼注讀读發]音|漢拼/i],
  ['meaning', /\b(?:english|meanings?|definitions?|translations?|gloss|back)\b/i],
  ['meaning', /英[譯译文語语]|意思|解[釋释]|翻[譯译]|[釋释定][義义]/],
  ['traditional', /\btrad(?:itional)?\b|[繁正][體体]/i],
  [
    'word',
    /\b(?:chinese|mandarin|hanzi|simplified|characters?|words?|term|vocab(?:ulary)?|front)\b/i,
  ],
  ['word', /生[詞词字]|[詞词][彙汇語语]|[單单][字詞词]|[漢汉]字|中文|華語|[簡简][體体]/],
];

const LABEL_QUALIFIER = /[漢汉國][語语]|符號|名稱|[名字]/;
const LABEL_WORD = new RegExp(
  [...COLUMN_LABELS.map(([, pattern]) => pattern.source), LABEL_QUALIFIER.source].join('|'),
  'g',
);

export const NUMBERED_TAG = /^(?:lesson|unit|chapter|level|book|hsk|tocfl)\s?\d+$/i;

const MAX_LABEL_LENGTH = 30;
/** The number of records that titles above the header may take. */
const MAX_HEADER_INDEX = 10;

function canBeLabel(cell: string): boolean {
  return cell.length <= MAX_LABEL_LENGTH && !containsSentenceEnd(cell);
}

export function findColumnRole(label: string): ColumnRole | undefined {
  // 漢語拼音 and 中文意思 are labels, but 我學中文 is not.
  if (!canBeLabel(label) || containsHan(label.replace(LABEL_WORD, ''))) return undefined;
  const words = label.replaceAll('_', ' ');
  return COLUMN_LABELS.find(([, pattern]) => pattern.test(words))?.[0];
}

function countRoles(record: TextRecord): number {
  return new Set(listFilledCells(record).map(findColumnRole).filter(Boolean)).size;
}

/**
 * Requires two different roles, because "中文,Chinese" is an entry, and a label among any Chinese
 * cells, because "貓,word,lesson 1" is one too.
 */
export function hasColumnLabels(record: TextRecord): boolean {
  const chineseCells = record.filter(containsHan);
  if (chineseCells.length > 0 && countRoles(chineseCells) === 0) return false;
  return (
    countRoles(record) >= 2 &&
    !record.some((cell) => containsSentenceEnd(cell) || NUMBERED_TAG.test(cell.trim()))
  );
}

/** Recognizes unfamiliar Chinese labels by their position above columns with little Chinese. */
function differsFromBody(record: TextRecord, body: readonly TextRecord[]): boolean {
  const mismatchCount = record.filter((label, columnIndex) => {
    if (!canBeLabel(label) || !/^\p{Script=Han}+$/u.test(label.trim())) return false;
    const cells = listFilledCells(body.map((bodyRecord) => getCell(bodyRecord, columnIndex)));
    return cells.length > body.length / 2 && cells.filter(containsHan).length < cells.length / 5;
  }).length;
  const hasOtherChinese = record.filter(containsHan).length > mismatchCount;
  return hasOtherChinese && mismatchCount >= (countRoles(record) > 0 ? 1 : 2);
}

/** Returns the index of the header, or -1. Only titles, which have fewer cells, may precede it. */
export function findHeaderIndex(records: readonly TextRecord[]): number {
  let maxTitleWidth = 1;
  for (const [index, record] of records.slice(0, MAX_HEADER_INDEX + 1).entries()) {
    const width = listFilledCells(record).length;
    if (width <= maxTitleWidth) continue;
    const body = records.slice(index + 1, SAMPLE_SIZE);
    const startsTable =
      index === 0 || body.some((cells) => cells.length > 1 && cells.some(containsHan));
    if (startsTable && (hasColumnLabels(record) || differsFromBody(record, body))) return index;
    if (record.some(containsHan)) maxTitleWidth = width;
  }
  return -1;
}

/** Recognizes a header that is typed as free text, such as "生詞 拼音 英譯". */
export function isHeaderLine(line: string): boolean {
  if (!canBeLabel(line)) return false;
  const labels = listFilledCells(line.split(/[\s，/-]/));
  return labels.every(findColumnRole) && hasColumnLabels(labels);
}
