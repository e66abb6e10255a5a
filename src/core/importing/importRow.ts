/** One entry of a list, before the dictionary is consulted. */
export interface ImportRow {
  readonly hanzi: string;
  readonly meaning: string;
  /** The list's own Pinyin or Zhuyin, as written. */
  readonly reading?: string;
  /** The word from the second column of a list that has one column for each script. */
  readonly alternateHanzi?: string;
  /** Set on rows from `exportCsv`, which become candidates without any change. */
  readonly exactZhuyin?: readonly string[];
}

export type ImportSource = 'paste' | 'file';
