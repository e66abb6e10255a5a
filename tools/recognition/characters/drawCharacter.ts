import fs from 'node:fs';

import { createCanvas, GlobalFonts, Path2D } from '@napi-rs/canvas';

import { type GrayImage, renderImage } from '../../../src/core/recognition/image/grayImage';
import { CHARACTER_SIZE } from '../../../src/core/recognition/line/strip';
import { resolveProjectPath } from '../../paths';
import { BRUSH_OUTLINES_DIRECTORY, FONT_FILES } from './fontFiles';

export interface CharacterStyle {
  readonly font: keyof typeof FONT_FILES | 'Brush';
  /** The width of an outline that thickens the strokes, in pixels. */
  readonly outlineWidth?: number;
  readonly widthScale?: number;
  readonly shearX?: number;
  readonly shearY?: number;
  /** The standard deviation of a Gaussian blur, in pixels. */
  readonly blurRadius?: number;
}

const IMAGE_SIZE = 68;
/** A Han character's ink fills about 92% of its em square. */
const FONT_SIZE = Math.round(CHARACTER_SIZE / 0.92);
/** From the centre of the em square down to the baseline. */
const BASELINE_OFFSET = 0.38 * FONT_SIZE;
const BRUSH_UNITS_PER_EM = 1024;

for (const [name, file] of Object.entries(FONT_FILES)) {
  if (!GlobalFonts.registerFromPath(resolveProjectPath(file), name)) {
    throw new Error(`Cannot load the font file "${file}"`);
  }
}

const context = createCanvas(IMAGE_SIZE, IMAGE_SIZE).getContext('2d');

function paintText(text: string, font: keyof typeof FONT_FILES, outlineWidth: number): void {
  context.font = `${FONT_SIZE}px ${font}`;
  context.textAlign = 'center';
  context.fillText(text, 0, BASELINE_OFFSET);
  if (outlineWidth === 0) return;
  context.lineWidth = outlineWidth;
  context.strokeText(text, 0, BASELINE_OFFSET);
}

/** Falls back to the Kai font for the rarer characters, which have no outline. */
function paintBrushOutline(text: string, outlineWidth: number): void {
  const file = resolveProjectPath(BRUSH_OUTLINES_DIRECTORY, `${text}.json`);
  if (!fs.existsSync(file)) return paintText(text, 'Kai', outlineWidth);
  const { strokes } = JSON.parse(fs.readFileSync(file, 'utf8')) as { strokes: string[] };
  // An outline's origin is at the left of the baseline, and its y axis points up.
  const scale = FONT_SIZE / BRUSH_UNITS_PER_EM;
  context.transform(scale, 0, 0, -scale, -FONT_SIZE / 2, BASELINE_OFFSET);
  context.lineWidth = outlineWidth / scale;
  for (const stroke of strokes.map((pathData) => new Path2D(pathData))) {
    context.fill(stroke);
    if (outlineWidth > 0) context.stroke(stroke);
  }
}

/** Returns the ink map of `text`, at the scale of a strip. */
export function drawCharacter(text: string, style: CharacterStyle): GrayImage {
  const { font, outlineWidth = 0, widthScale = 1, shearX = 0, shearY = 0, blurRadius = 0 } = style;
  context.reset();
  context.setTransform(widthScale, shearY, shearX, 1, IMAGE_SIZE / 2, IMAGE_SIZE / 2);
  context.lineJoin = 'round';
  if (blurRadius > 0) context.filter = `blur(${blurRadius}px)`;
  if (font === 'Brush') paintBrushOutline(text, outlineWidth);
  else paintText(text, font, outlineWidth);
  const { data } = context.getImageData(0, 0, IMAGE_SIZE, IMAGE_SIZE);
  return renderImage(IMAGE_SIZE, IMAGE_SIZE, (x, y) => data[4 * (y * IMAGE_SIZE + x) + 3] ?? 0);
}
