import { clamp } from 'es-toolkit/math/clamp';

import { type Box, getHeight, getWidth } from './box';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** A box in fractions of an image's width and height. */
export type Area = Box;

export const WHOLE_AREA: Area = { left: 0, top: 0, right: 1, bottom: 1 };

/** Which pixels to cut from a photo, and the size to which they are reduced. */
export interface Crop {
  readonly box: Box;
  readonly size: Size;
}

/** The limit is on pixels and not on the long side, so that a long screenshot stays legible. */
const MAX_RECOGNITION_PIXEL_COUNT = 2048 * 1536;
/** Phones cannot draw a longer image. */
const MAX_SIDE_LENGTH = 8192;

/** Returns the crop of `area`, which has at least one pixel and is inside the photo. */
export function getCrop(
  photo: Size,
  area: Area,
  maximumPixelCount = MAX_RECOGNITION_PIXEL_COUNT,
): Crop {
  const left = clamp(Math.round(area.left * photo.width), 0, photo.width - 1);
  const top = clamp(Math.round(area.top * photo.height), 0, photo.height - 1);
  const width = clamp(Math.round(getWidth(area) * photo.width), 1, photo.width - left);
  const height = clamp(Math.round(getHeight(area) * photo.height), 1, photo.height - top);
  const scale = Math.min(
    1,
    Math.sqrt(maximumPixelCount / (width * height)),
    MAX_SIDE_LENGTH / Math.max(width, height),
  );
  const scaleLength = (length: number) => Math.max(1, Math.round(scale * length));
  return {
    box: { left, top, right: left + width, bottom: top + height },
    size: { width: scaleLength(width), height: scaleLength(height) },
  };
}

/** Returns `area` in the coordinates that it had before `quarterTurnCount` clockwise turns. */
function undoTurns(area: Area, quarterTurnCount: number): Area {
  if (quarterTurnCount === 0) return area;
  const { left, top, right, bottom } = area;
  return undoTurns(
    { left: top, top: 1 - right, right: bottom, bottom: 1 - left },
    quarterTurnCount - 1,
  );
}

/** Returns the area of a photo that `selection` covers in a turned view of `shownArea`. */
export function narrowArea(shownArea: Area, quarterTurnCount: number, selection: Area): Area {
  const { left, top, right, bottom } = undoTurns(selection, quarterTurnCount);
  const mapX = (x: number) => shownArea.left + x * getWidth(shownArea);
  const mapY = (y: number) => shownArea.top + y * getHeight(shownArea);
  return { left: mapX(left), top: mapY(top), right: mapX(right), bottom: mapY(bottom) };
}

/** Returns the part of an image of `size` that `box` covers. */
export function convertBoxToArea(box: Box, { width, height }: Size): Area {
  return {
    left: clamp(box.left / width, 0, 1),
    top: clamp(box.top / height, 0, 1),
    right: clamp(box.right / width, 0, 1),
    bottom: clamp(box.bottom / height, 0, 1),
  };
}
