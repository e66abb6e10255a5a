import { meanBy } from 'es-toolkit/math/meanBy';
import { percentile } from 'es-toolkit/math/percentile';

import { containsBox, getArea, getCenterX, getLongSide, getShortSide } from '../box';
import { type Component, findComponents } from '../image/components';
import { getPixel, type GrayImage } from '../image/grayImage';
import { getContrast, type InkMap, type Polarity, thresholdInkMap } from '../image/inkMap';

const MIN_PIXEL_COUNT = 4;
const MIN_PEAK_INK_LEVEL = 48;
/** A component this strong skips the edge test, which a thin, tilted 一 would fail. */
const CERTAIN_INK_LEVEL = 112;
/** Limits the time spent on textures such as gravel. A dense page has about 4,000 components. */
const MAX_COMPONENT_COUNT = 8000;

/** No character has strokes thinner than this fraction of its size. */
const MIN_STROKE_TO_SIZE_RATIO = 1 / 40;
const MAX_ENCLOSED_COMPONENT_COUNT = 10;
const MAX_DOT_SIZE = 28;
const MAX_CHARACTER_DENSITY = 0.72;
const MAX_CHARACTER_ASPECT_RATIO = 3;
/** The mean number of strokes that a horizontal line crosses in one character. */
const MIN_CROSSING_COUNT = 1.2;

/** The distance, in pixels, from the edge of a stroke to clean background. */
const EDGE_WIDTH = 3;
const MIN_EDGE_CONTRAST = 0.1;

const SURROUNDING_GRID_SIZE = 9;
const MAX_INK_PERCENTAGE = 62;
const MIN_SURROUNDING_MARGIN = 12;
const MIN_SURROUNDING_CONTRAST = 0.1;

/** Detects rules and table grids. */
function isHairline(component: Component): boolean {
  const size = getLongSide(component);
  return component.pixelCount / size < MIN_STROKE_TO_SIZE_RATIO * size;
}

/** Detects avatars, bands and panels, which are solid or elongated but have little detail. */
function isPlainShape(component: Component): boolean {
  if (getShortSide(component) <= MAX_DOT_SIZE) return false;
  const isSolid = component.pixelCount > MAX_CHARACTER_DENSITY * getArea(component);
  const isElongated = getLongSide(component) > MAX_CHARACTER_ASPECT_RATIO * getShortSide(component);
  const crossingCount = component.runs.length / getLongSide(component);
  return (isSolid || isElongated) && crossingCount < MIN_CROSSING_COUNT;
}

function isFrame(component: Component, components: readonly Component[]): boolean {
  if (getLongSide(component) <= MAX_DOT_SIZE) return false;
  const enclosed = components.filter((other) => containsBox(component, other));
  return enclosed.length > MAX_ENCLOSED_COMPONENT_COUNT;
}

/** Print has sharp edges on both sides, unlike wood grain, folds and shadows. */
function hasSharpEdges(component: Component, photo: GrayImage, polarity: Polarity): boolean {
  const meanContrast = meanBy(component.runs, ({ left, right, top }) => {
    const depth = Math.min(EDGE_WIDTH, Math.floor((right - left) / 2));
    const getEdgeContrast = (insideX: number, outsideX: number) =>
      getContrast(getPixel(photo, insideX, top), getPixel(photo, outsideX, top), polarity);
    return Math.min(
      getEdgeContrast(left + depth, left - EDGE_WIDTH),
      getEdgeContrast(right - 1 - depth, right - 1 + EDGE_WIDTH),
    );
  });
  return meanContrast >= MIN_EDGE_CONTRAST;
}

function getSurroundingBrightness(
  component: Component,
  photo: GrayImage,
  polarity: Polarity,
): number {
  const margin = Math.max(MIN_SURROUNDING_MARGIN, getShortSide(component) / 4);
  const left = Math.max(0, component.left - margin);
  const top = Math.max(0, component.top - margin);
  const stepX = (Math.min(photo.width, component.right + margin) - left) / SURROUNDING_GRID_SIZE;
  const stepY = (Math.min(photo.height, component.bottom + margin) - top) / SURROUNDING_GRID_SIZE;
  const samples: number[] = [];
  for (let row = 0.5; row < SURROUNDING_GRID_SIZE; row++) {
    for (let column = 0.5; column < SURROUNDING_GRID_SIZE; column++) {
      samples.push(
        getPixel(photo, Math.floor(left + column * stepX), Math.floor(top + row * stepY)),
      );
    }
  }
  // Bold type covers over half of its surroundings, so the median could be ink.
  return percentile(samples, polarity === 'dark' ? MAX_INK_PERCENTAGE : 100 - MAX_INK_PERCENTAGE);
}

/** The paper between two dark strokes resembles a light stroke, but matches its surroundings. */
function hasPolarity(component: Component, photo: GrayImage, polarity: Polarity): boolean {
  const brightness = meanBy(component.runs, (run) =>
    getPixel(photo, Math.floor(getCenterX(run)), run.top),
  );
  const surrounding = getSurroundingBrightness(component, photo, polarity);
  return getContrast(brightness, surrounding, polarity) > MIN_SURROUNDING_CONTRAST;
}

/** Returns the connected components of `inkMap` that can be parts of characters. */
export function findStrokes(photo: GrayImage, inkMap: InkMap): Component[] {
  const { polarity } = inkMap;
  const components = findComponents(thresholdInkMap(inkMap))
    .filter(({ pixelCount }) => pixelCount >= MIN_PIXEL_COUNT)
    .filter(({ peakValue }) => peakValue >= MIN_PEAK_INK_LEVEL)
    .filter((component) => !isHairline(component) && !isPlainShape(component))
    .filter(
      (component) =>
        component.peakValue >= CERTAIN_INK_LEVEL || hasSharpEdges(component, photo, polarity),
    )
    .filter((component) => hasPolarity(component, photo, polarity))
    .sort((first, second) => second.peakValue - first.peakValue)
    .slice(0, MAX_COMPONENT_COUNT);
  return components.filter((component) => !isFrame(component, components));
}
