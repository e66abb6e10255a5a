export type ImportSource = 'paste' | 'file';

/** One entry of a list, before it has Zhuyin. */
export interface ImportRow {
  readonly hanzi: string;
  readonly meaning: string;
  /** The list's own Pinyin or Zhuyin, as written. */
  readonly reading?: string;
  /** Makes the row a candidate without any change, as a row from `exportCsv` must be. */
  readonly exactZhuyin?: readonly string[];
  /** The Chinese as the list has it, if `hanzi` omits its variants or notes. */
  readonly listedText?: string;
  readonly isMeaningShortened?: boolean;
}

export interface ListRow extends ImportRow {
  /** The line of the input, from 0. Line breaks in a quoted cell or in padding do not count. */
  readonly lineIndex: number;
}

export type LeftOutReason =
  | 'title'
  | 'header'
  | 'comment'
  | 'markup'
  | 'timestamp'
  | 'attachment'
  | 'emptyColumn'
  | 'noChinese';

/** A line of the input that is part of no row. */
export interface LeftOutLine {
  readonly lineIndex: number;
  readonly text: string;
  readonly reason: LeftOutReason;
}

export type ListEntry = ListRow | LeftOutLine;

export function isLeftOut(entry: ListEntry): entry is LeftOutLine {
  return 'reason' in entry;
}
