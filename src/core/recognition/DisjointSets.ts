/** Union-find over the indices from 0 to `size` - 1. */
export class DisjointSets {
  private readonly parents: Int32Array;

  constructor(size: number) {
    this.parents = new Int32Array(size).map((_, index) => index);
  }

  findRoot(index: number): number {
    let current = index;
    while (this.getParent(current) !== current) {
      this.parents[current] = this.getParent(this.getParent(current));
      current = this.getParent(current);
    }
    return current;
  }

  /** The root of `first` becomes the root of both sets. */
  mergeSets(first: number, second: number): void {
    this.parents[this.findRoot(second)] = this.findRoot(first);
  }

  /** Partitions `items`, whose indices are the elements of the sets. */
  groupItems<T>(items: readonly T[]): T[][] {
    const groupsByRoot = new Map<number, T[]>();
    items.forEach((item, index) => {
      const root = this.findRoot(index);
      const group = groupsByRoot.get(root);
      if (group) group.push(item);
      else groupsByRoot.set(root, [item]);
    });
    return [...groupsByRoot.values()];
  }

  private getParent(index: number): number {
    return this.parents[index] ?? index;
  }
}
