/** A record starts with this marker plus the length of its key. No other unit reaches it. */
const RECORD_MARKER = 0xffc0;
const MAX_KEY_LENGTH = 0xffff - RECORD_MARKER;

export type TableContent = ReadonlyMap<string, readonly number[]>;

export interface PrefixMatch {
  readonly key: string;
  readonly value: Uint16Array;
}

/** Offsets of record boundaries. `end` is exclusive. */
interface RecordRange {
  readonly start: number;
  readonly end: number;
}

export function encodeText(text: string): number[] {
  return text.split('').map((unit) => unit.charCodeAt(0));
}

export function decodeText(units: Iterable<number>): string {
  // Spreading `units` into one call would overflow the stack on long input.
  return Array.from(units, (unit) => String.fromCharCode(unit)).join('');
}

/** Serializes `content` as records of marker, key and value, sorted by key. */
export function packTable(content: TableContent): Uint16Array {
  const units: number[] = [];
  for (const key of [...content.keys()].sort()) {
    const record = [...encodeText(key), ...(content.get(key) ?? [])];
    if (key === '' || key.length > MAX_KEY_LENGTH || record.some((unit) => unit >= RECORD_MARKER)) {
      throw new RangeError(`Record "${key}" has an invalid key length or a reserved unit`);
    }
    units.push(RECORD_MARKER + key.length, ...record);
  }
  return Uint16Array.from(units);
}

/** A read-only map from strings to 16-bit units that is searched in place, without parsing. */
export class PackedTable {
  private readonly rangesByFirstUnit = new Map<number, RecordRange>();

  constructor(private readonly units: Uint16Array) {}

  findValue(key: string): Uint16Array | undefined {
    const longestMatch = this.listPrefixMatches(key, 0).pop();
    return longestMatch?.key === key ? longestMatch.value : undefined;
  }

  /** Returns the records whose key occurs in `text` at `startIndex`, shortest first. */
  listPrefixMatches(text: string, startIndex: number): PrefixMatch[] {
    const matches: PrefixMatch[] = [];
    let range: RecordRange | undefined;
    for (let length = 1; startIndex + length <= text.length; length++) {
      const unit = text.charCodeAt(startIndex + length - 1);
      range = range ? this.narrowRange(range, length - 1, unit) : this.getFirstUnitRange(unit);
      if (range.start === range.end) break;
      if (this.getKeyLength(range.start) === length) {
        const key = text.slice(startIndex, startIndex + length);
        matches.push({ key, value: this.getValue(range.start) });
      }
    }
    return matches;
  }

  private getFirstUnitRange(unit: number): RecordRange {
    let range = this.rangesByFirstUnit.get(unit);
    if (!range) {
      range = this.narrowRange({ start: 0, end: this.units.length }, 0, unit);
      this.rangesByFirstUnit.set(unit, range);
    }
    return range;
  }

  /** Keeps the records with `unit` at `keyIndex`. Keys in `range` are equal before that index. */
  private narrowRange(range: RecordRange, keyIndex: number, unit: number): RecordRange {
    const start = this.findLowerBound(range.start, range.end, keyIndex, unit);
    const hasUnit = start < range.end && this.getKeyUnit(start, keyIndex) === unit;
    const end = hasUnit ? this.findLowerBound(start, range.end, keyIndex, unit + 1) : start;
    return { start, end };
  }

  private findLowerBound(start: number, end: number, keyIndex: number, unit: number): number {
    let low = start;
    let high = end;
    while (low < high) {
      const record = this.findRecordStart((low + high) >>> 1);
      if (this.getKeyUnit(record, keyIndex) < unit) low = this.findRecordEnd(record);
      else high = record;
    }
    return low;
  }

  private findRecordStart(offset: number): number {
    let start = offset;
    while (this.getUnit(start) < RECORD_MARKER) start--;
    return start;
  }

  private findRecordEnd(record: number): number {
    let end = record + 1;
    while (this.getUnit(end) < RECORD_MARKER) end++;
    return end;
  }

  private getKeyLength(record: number): number {
    return this.getUnit(record) - RECORD_MARKER;
  }

  /** Returns -1 past the end of the key, so that a key sorts before its extensions. */
  private getKeyUnit(record: number, keyIndex: number): number {
    return keyIndex < this.getKeyLength(record) ? this.getUnit(record + 1 + keyIndex) : -1;
  }

  private getValue(record: number): Uint16Array {
    return this.units.subarray(record + 1 + this.getKeyLength(record), this.findRecordEnd(record));
  }

  /** The end of the table reads as a marker, which terminates the last record. */
  private getUnit(offset: number): number {
    return this.units[offset] ?? RECORD_MARKER;
  }
}
