import { type Box, getBounds, getCenterX, getWidth, transposeBox } from '../box';
import { downsampleImage, type GrayImage } from '../image/grayImage';
import { createInkMaps, MAX_STROKE_WIDTH } from '../image/inkMap';
import { type CenterLine, fitCenterLine } from './centerLine';
import { splitIntoEntries } from './entries';
import { mergeIntoGlyphs } from './glyphs';
import { createRotation, estimateSkew, getDeskewedBox } from './skew';
import { findStrokes } from './strokes';
import { type GlyphLine, groupIntoLines } from './writingDirection';

/** A part of a photo that has the shape of a line of text. */
export interface LineRegion extends GlyphLine {
  readonly centerLine: CenterLine;
  readonly inkMap: GrayImage;
  /** Photo pixels per `inkMap` pixel. */
  readonly scale: number;
  /** The clockwise rotation of the page in the photo, in radians. */
  readonly skew: number;
}

/** In pixels. Smaller characters are not legible. */
const MIN_CHARACTER_SIZE = 10;
/** A second search at this reduction finds characters with strokes over `MAX_STROKE_WIDTH`. */
const COARSE_SCALE = 4;
const MIN_COARSE_CHARACTER_SIZE = MAX_STROKE_WIDTH;

function findRegionsAtScale(image: GrayImage, scale: number, minimumSize: number): LineRegion[] {
  return Object.values(createInkMaps(image)).flatMap((inkMap) => {
    const strokes = findStrokes(image, inkMap);
    const skew = estimateSkew(strokes);
    const glyphs = mergeIntoGlyphs(strokes.map((stroke) => getDeskewedBox(stroke, skew)));
    return groupIntoLines(glyphs, minimumSize).flatMap((line) =>
      splitIntoEntries(line.glyphs).map((entry) => ({
        direction: line.direction,
        glyphs: entry,
        centerLine: fitCenterLine(entry),
        inkMap: inkMap.image,
        scale,
        skew,
      })),
    );
  });
}

/** Finds the lines of dark and of light text. Regions can overlap, and some hold no text. */
export function findLineRegions(photo: GrayImage): LineRegion[] {
  const coarsePhoto = downsampleImage(photo, COARSE_SCALE);
  const regions = [
    ...findRegionsAtScale(photo, 1, MIN_CHARACTER_SIZE),
    ...findRegionsAtScale(coarsePhoto, COARSE_SCALE, MIN_COARSE_CHARACTER_SIZE),
  ];
  // An entry can be much thinner than its line. The strip of a dashed rule would be enlarged to
  // tens of thousands of pixels.
  return regions.filter((region) => getCharacterSize(region) >= MIN_CHARACTER_SIZE);
}

/** In photo pixels. */
export function getCharacterSize(region: LineRegion): number {
  return region.centerLine.characterSize * region.scale;
}

/** Returns the box of `region`, in photo pixels, on a page that is rotated by `pageSkew`. */
export function getPageBox(region: LineRegion, pageSkew: number): Box {
  const { centerLine, direction, scale } = region;
  const bounds = getBounds(region.glyphs);
  // Transposition reverses the direction of a rotation.
  const angle = (region.skew - pageSkew) * (direction === 'vertical' ? -1 : 1);
  const { x, y } = createRotation(angle)(getCenterX(bounds), centerLine.getY(getCenterX(bounds)));
  const box = {
    left: scale * (x - getWidth(bounds) / 2),
    top: scale * (y - centerLine.characterSize / 2),
    right: scale * (x + getWidth(bounds) / 2),
    bottom: scale * (y + centerLine.characterSize / 2),
  };
  return direction === 'vertical' ? transposeBox(box) : box;
}
