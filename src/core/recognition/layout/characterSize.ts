import { sumBy } from 'es-toolkit/math/sumBy';

import { getArea, getHeight, getLongSide, getShortSide } from '../box';
import type { Component } from '../image/components';

const MIN_SIZE = 8;
const MAX_ASPECT_RATIO = 3;
const MIN_DENSITY = 0.2;
/** Most components are parts of characters, so whole characters are among the larger ones. */
const SIZE_QUANTILE = 0.8;

function resemblesCharacter(component: Component): boolean {
  const size = getLongSide(component);
  return (
    size >= MIN_SIZE &&
    size < MAX_ASPECT_RATIO * getShortSide(component) &&
    component.pixelCount > MIN_DENSITY * getArea(component)
  );
}

/** An elongated component can be two characters that touch. */
const getSize = (component: Component) =>
  Math.min(getLongSide(component), 1.4 * getShortSide(component));

/** Counts the runs beyond one in each row, so that a plain shape weighs almost nothing. */
const getWeight = (component: Component) => 1 + component.runs.length - getHeight(component);

/** Returns the size of the image's typical characters, in pixels, if it seems to have any. */
export function estimateCharacterSize(components: readonly Component[]): number | undefined {
  const characters = components
    .filter(resemblesCharacter)
    .sort((first, second) => getSize(first) - getSize(second));
  let remainingWeight = SIZE_QUANTILE * sumBy(characters, getWeight);
  for (const character of characters) {
    remainingWeight -= getWeight(character);
    if (remainingWeight <= 0) return getSize(character);
  }
  return undefined;
}
