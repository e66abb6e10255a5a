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
    const values = [...(this.weights.get(key)?.keys() ?? [])];
    return values.sort((left, right) => this.getWeight(key, right) - this.getWeight(key, left));
  }
}
