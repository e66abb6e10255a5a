import { partition } from 'es-toolkit/array/partition';

import {
  type Box,
  getBounds,
  getCenterY,
  getHeight,
  getLongSide,
  type Point,
  transposeBox,
} from '../box';
import { groupConsecutive } from '../groupConsecutive';
import type { Component } from '../image/components';
import type { GrayImage } from '../image/grayImage';
import type { PhotoView } from '../image/views';
import { createRotation } from '../rotation';
import type { WritingDirection } from '../text/textLine';
import { type CenterLine, fitCenterLine } from './centerLine';
import { mergeIntoGlyphs } from './glyphs';
import { type InkLayer, listInkLayers } from './inkLayers';
import { groupIntoRows } from './rows';
import { estimateSkew, getDeskewedBox } from './skew';
import { isOnRule } from './tableRules';

/** Defines line coordinates, where x runs along the line: transposed if the line is vertical. */
interface LineAxes {
  readonly direction: WritingDirection;
  /** The clockwise rotation of the line in the photo, in radians. */
  readonly skew: number;
}

/** A part of a photo that has the shape of a line of text. */
export interface LineRegion extends LineAxes {
  /** In line coordinates. */
  readonly glyphs: readonly Box[];
  readonly centerLine: CenterLine;
  readonly inkMap: GrayImage;
  /** The mask of the table rules that were erased from `inkMap`. */
  readonly rules: GrayImage;
  /** Photo pixels per `inkMap` pixel. */
  readonly scale: number;
}

/** A long stroke with this many runs for each pixel of its length is a chain of touching characters. */
const MIN_CHAIN_CROSSING_COUNT = 1.5;

/** Returns a function that maps line coordinates to the ink map's. */
export function createLineMapping({ direction, skew }: LineAxes) {
  const rotatePoint = createRotation(skew);
  return (along: number, across: number): Point =>
    direction === 'vertical' ? rotatePoint(across, along) : rotatePoint(along, across);
}

/** Splits a row of a table into its cells. */
function splitAtRules(glyphs: readonly Box[], axes: LineAxes, rules: GrayImage): Box[][] {
  const mapToInkMap = createLineMapping(axes);
  return groupConsecutive(glyphs, (glyph, nextGlyph) => {
    const across = (getCenterY(glyph) + getCenterY(nextGlyph)) / 2;
    for (let along = glyph.right; along <= nextGlyph.left; along++) {
      if (isOnRule(mapToInkMap(along, across), rules)) return false;
    }
    return true;
  });
}

function listGlyphs(strokes: readonly Component[], { direction, skew }: LineAxes): Box[] {
  const glyphs = mergeIntoGlyphs(strokes.map((stroke) => getDeskewedBox(stroke, skew)));
  return direction === 'vertical' ? glyphs.map(transposeBox) : glyphs;
}

function groupIntoRegions(glyphs: readonly Box[], axes: LineAxes, layer: InkLayer): LineRegion[] {
  const { view, inkMap, rules } = layer;
  return groupIntoRows(glyphs, view.minimumSize)
    .flatMap((row) => splitAtRules(row, axes, rules))
    .map((row) => ({
      ...axes,
      glyphs: row,
      centerLine: fitCenterLine(row),
      inkMap,
      rules,
      scale: view.scale,
    }));
}

/** Leaves out the larger strokes: the edge of a sign would absorb the characters beside it. */
function findTypicalRegions(layer: InkLayer, direction: WritingDirection): LineRegion[] {
  const { maximumTypicalSize } = layer;
  const [strokes, largeStrokes] = partition(
    layer.strokes,
    (stroke) => getLongSide(stroke) <= maximumTypicalSize,
  );
  const chains = largeStrokes.filter(
    (stroke) => stroke.runs.length > MIN_CHAIN_CROSSING_COUNT * getLongSide(stroke),
  );
  const axes = { direction, skew: estimateSkew([...strokes, ...chains], direction) };
  const chainGlyphs = chains
    .flatMap((chain) => listGlyphs([chain], axes))
    .filter((glyph) => getHeight(glyph) <= maximumTypicalSize);
  return groupIntoRegions([...listGlyphs(strokes, axes), ...chainGlyphs], axes, layer);
}

function findLargeRegions(layer: InkLayer, direction: WritingDirection): LineRegion[] {
  const isLarge = (box: Box) => getLongSide(box) > layer.maximumTypicalSize;
  if (!layer.strokes.some(isLarge)) return [];
  const axes = { direction, skew: estimateSkew(layer.strokes, direction) };
  return groupIntoRegions(listGlyphs(layer.strokes, axes), axes, layer).filter(({ glyphs }) =>
    glyphs.some(isLarge),
  );
}

/** Finds the lines of dark and of light text. Regions overlap, and most hold no text. */
export function findLineRegions(
  view: PhotoView,
  directions: readonly WritingDirection[],
): LineRegion[] {
  const regions = listInkLayers(view).flatMap((layer) =>
    directions.flatMap((direction) => [
      ...findTypicalRegions(layer, direction),
      ...findLargeRegions(layer, direction),
    ]),
  );
  // A table cell can be much thinner than its row. The strip of a dashed rule would be enlarged to
  // tens of thousands of pixels.
  return regions.filter(({ centerLine }) => centerLine.characterSize >= view.minimumSize);
}

/** Lengthens `region` at each end by `length` characters, or as far as a table rule. */
export function extendRegion(region: LineRegion, length: number): LineRegion {
  const { centerLine, rules } = region;
  const mapToInkMap = createLineMapping(region);
  function findEnd(start: number, step: 1 | -1): number {
    let along = start;
    for (; Math.abs(along - start) < length * centerLine.characterSize; along += step) {
      if (isOnRule(mapToInkMap(along, centerLine.getY(along)), rules)) break;
    }
    return along;
  }
  const bounds = getBounds(region.glyphs);
  return {
    ...region,
    glyphs: [{ ...bounds, left: findEnd(bounds.left, -1), right: findEnd(bounds.right, 1) }],
  };
}

/** In photo pixels. */
export function getCharacterSize(region: LineRegion): number {
  return region.centerLine.characterSize * region.scale;
}
