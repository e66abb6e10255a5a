interface TableRow {
  readonly text: string;
  readonly zhuyin: readonly string[];
}

/** Parses rows such as `便宜:ㄆㄧㄢˊ,ㄧˊ`, separated by white space. */
export function parseTable(table: string): TableRow[] {
  return table
    .trim()
    .split(/\s+/)
    .map((row) => {
      const [text, syllables] = row.split(':');
      if (!text || !syllables)
        throw new Error(`Correction "${row}" is not of the form text:syllables`);
      return { text, zhuyin: syllables.split(',') };
    });
}
