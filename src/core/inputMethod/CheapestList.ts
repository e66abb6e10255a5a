/** Keeps the `capacity` cheapest items that were added, in order of cost. */
export class CheapestList<T extends { readonly cost: number }> {
  readonly items: T[] = [];
  /** An item that costs this much or more would not be kept. */
  costLimit = Infinity;

  constructor(private readonly capacity: number) {}

  add(item: T): void {
    const { items } = this;
    let index = items.length;
    while (index > 0 && (items[index - 1]?.cost ?? 0) > item.cost) index--;
    items.splice(index, 0, item);
    if (items.length > this.capacity) items.pop();
    this.costLimit = items[this.capacity - 1]?.cost ?? Infinity;
  }
}
