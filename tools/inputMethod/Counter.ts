/** A map from keys to accumulated counts. */
export class Counter<Key> extends Map<Key, number> {
  total = 0;

  add(key: Key, count = 1): void {
    this.set(key, this.getCount(key) + count);
    this.total += count;
  }

  getCount(key: Key): number {
    return this.get(key) ?? 0;
  }

  /** Returns the key's fraction of the total, or 0 if nothing was counted. */
  getShare(key: Key): number {
    return this.total === 0 ? 0 : this.getCount(key) / this.total;
  }
}

/** Counts pairs of strings, grouped by the first. */
export class PairCounter {
  private readonly counters = new Map<string, Counter<string>>();

  add(first: string, second: string, count = 1): void {
    const counter = this.getCounter(first);
    counter.add(second, count);
    this.counters.set(first, counter);
  }

  getCounter(first: string): Counter<string> {
    return this.counters.get(first) ?? new Counter();
  }
}
