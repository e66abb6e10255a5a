export interface Point {
  readonly x: number;
  readonly y: number;
}

/** An axis-aligned rectangle in pixels. `right` and `bottom` are exclusive. */
export interface Box {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export const getWidth = (box: Box): number => box.right - box.left;
export const getHeight = (box: Box): number => box.bottom - box.top;
export const getLongSide = (box: Box): number => Math.max(getWidth(box), getHeight(box));
export const getShortSide = (box: Box): number => Math.min(getWidth(box), getHeight(box));
export const getArea = (box: Box): number => getWidth(box) * getHeight(box);
export const getCenterX = (box: Box): number => (box.left + box.right) / 2;
export const getCenterY = (box: Box): number => (box.top + box.bottom) / 2;

/** Returns the horizontal distance between two boxes, or minus the length of their overlap. */
export function getGapX(first: Box, second: Box): number {
  return Math.max(first.left, second.left) - Math.min(first.right, second.right);
}

/** Returns the vertical distance between two boxes, or minus the length of their overlap. */
export function getGapY(first: Box, second: Box): number {
  return Math.max(first.top, second.top) - Math.min(first.bottom, second.bottom);
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}

export function getBounds(boxes: readonly Box[]): Box {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const box of boxes) {
    bounds.left = Math.min(bounds.left, box.left);
    bounds.top = Math.min(bounds.top, box.top);
    bounds.right = Math.max(bounds.right, box.right);
    bounds.bottom = Math.max(bounds.bottom, box.bottom);
  }
  return bounds;
}

/** Swaps the axes, so that code written for rows also handles columns. */
export function transposeBox<T extends Box>(box: T): T {
  return { ...box, left: box.top, top: box.left, right: box.bottom, bottom: box.right };
}

/** Groups boxes from left to right, starting a group at each horizontal gap over `maximumGap`. */
export function splitAtGaps<T extends Box>(boxes: readonly T[], maximumGap = 0): T[][] {
  const groups: T[][] = [];
  let right = -Infinity;
  for (const box of [...boxes].sort((first, second) => first.left - second.left)) {
    if (box.left - right > maximumGap) groups.push([]);
    groups.at(-1)?.push(box);
    right = Math.max(right, box.right);
  }
  return groups;
}

export const getDistance = (first: Point, second: Point): number =>
  Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);

export function getPointBounds(points: readonly Point[]): Box {
  return getBounds(points.map(({ x, y }) => ({ left: x, top: y, right: x, bottom: y })));
}

export function expandBox({ left, top, right, bottom }: Box, margin: number): Box {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}
