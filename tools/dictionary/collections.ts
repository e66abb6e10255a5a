export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns `items` with the highest score first. Ties keep their order. */
export function sortByScore<Item>(items: Iterable<Item>, getScore: (item: Item) => number): Item[] {
  return [...items].sort((left, right) => getScore(right) - getScore(left));
}

export function mapValues<Value, Result>(
  map: ReadonlyMap<string, Value>,
  convertValue: (value: Value) => Result,
): Map<string, Result> {
  return new Map(Array.from(map, ([key, value]) => [key, convertValue(value)]));
}

/** Sums weights for pairs of strings, such as a character and one of its readings. */
export class PairCounter {
  private readonly weights = new Map<string, Map<string, number>>();

  addWeight(key: string, value: string, weight: number): void {
    const weightsByValue = this.weights.get(key) ?? new Map<string, number>();
    weightsByValue.set(value, (weightsByValue.get(value) ?? 0) + weight);
    this.weights.set(key, weightsByValue);
  }

  getWeight(key: string, value: string): number {
    return this.weights.get(key)?.get(value) ?? 0;
  }

  listKeys(): string[] {
    return [...this.weights.keys()];
  }

  /** Returns the values counted with `key`, highest weight first. */
  listValues(key: string): string[] {
    return sortByScore(this.weights.get(key)?.keys() ?? [], (value) => this.getWeight(key, value));
  }
}
