import { zip } from 'es-toolkit/array/zip';

/** Splits `items` between each two consecutive items for which `areLinked` returns false. */
export function groupConsecutive<T>(
  items: readonly T[],
  areLinked: (item: T, nextItem: T) => boolean,
): T[][] {
  const groups: T[][] = [];
  items.forEach((item, index) => {
    const previousItem = items[index - 1];
    if (previousItem === undefined || !areLinked(previousItem, item)) groups.push([]);
    groups.at(-1)?.push(item);
  });
  return groups;
}

export function listAdjacentPairs<T>(items: readonly T[]): [T, T][] {
  return zip(items.slice(0, -1), items.slice(1));
}
