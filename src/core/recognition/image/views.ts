import { clamp } from 'es-toolkit/math/clamp';

import {
  downsampleImage,
  getLevelQuantile,
  type GrayImage,
  mapLevels,
  resampleImage,
} from './grayImage';

/** An opaque image with four bytes for each pixel, in row-major order. */
export interface ColorImage {
  readonly width: number;
  readonly height: number;
  readonly rgba: ArrayLike<number>;
}

/** One gray version of a photo in which to look for text. */
export interface PhotoView {
  readonly image: GrayImage;
  /** Photo pixels per `image` pixel. */
  readonly scale: number;
  /** The size of the smallest characters to look for, in `image` pixels. */
  readonly minimumSize: number;
}

/** The weights of red, green and blue, and a constant. */
type Channel = readonly [number, number, number, number];

interface ViewOptions extends Omit<PhotoView, 'image'> {
  readonly channel: Channel;
}

const LUMA: Channel = [0.2126, 0.7152, 0.0722, 0];
/** Red, blue, and red against green. Pink on teal has little contrast in luma. */
const COLOR_CHANNELS: readonly Channel[] = [
  [1, 0, 0, 0],
  [0, 0, 1, 0],
  [0.7, -0.7, 0, 128],
];

/** A smaller photo is a box around small text, which is also searched at twice the size. */
const MAX_ENLARGED_PIXEL_COUNT = 40_000;
const ENLARGED_SCALE = 0.5;
/** Coloured text is large, so it is searched for in a reduced photo. */
const MAX_COLOR_PIXEL_COUNT = 400_000;
const MIN_CHROMA = 24;

const STRETCHED_RANGE = 220;
const MAX_CONTRAST_GAIN = 3;
const OUTLIER_FRACTION = 0.005;

function hasColor({ width, height, rgba }: ColorImage): boolean {
  let coloredPixelCount = 0;
  for (let offset = 0; offset < rgba.length; offset += 4) {
    const red = rgba[offset] ?? 0;
    const green = rgba[offset + 1] ?? 0;
    const blue = rgba[offset + 2] ?? 0;
    if (Math.max(red, green, blue) - Math.min(red, green, blue) >= MIN_CHROMA) coloredPixelCount++;
  }
  return coloredPixelCount > OUTLIER_FRACTION * width * height;
}

/** Lists the views to search, starting with the one that finds most text. */
export function listViewOptions(photo: ColorImage): ViewOptions[] {
  const { width, height } = photo;
  const isSmall = width * height <= MAX_ENLARGED_PIXEL_COUNT;
  const colorScale = isSmall
    ? ENLARGED_SCALE
    : Math.ceil(Math.sqrt((width * height) / MAX_COLOR_PIXEL_COUNT));
  const colorChannels = hasColor(photo) ? COLOR_CHANNELS : [];
  const extraChannels = isSmall ? [LUMA, ...colorChannels] : colorChannels;
  return [
    { channel: LUMA, scale: 1, minimumSize: 10 },
    // At full size, the thick strokes of very large characters count as background.
    { channel: LUMA, scale: 4, minimumSize: 20 },
    ...extraChannels.map((channel) => ({ channel, scale: colorScale, minimumSize: 16 })),
  ];
}

function extractChannel({ width, height, rgba }: ColorImage, channel: Channel): GrayImage {
  const [redWeight, greenWeight, blueWeight, offset] = channel;
  const pixels = new Uint8ClampedArray(width * height);
  for (let index = 0; index < pixels.length; index++) {
    const red = rgba[4 * index] ?? 0;
    const green = rgba[4 * index + 1] ?? 0;
    const blue = rgba[4 * index + 2] ?? 0;
    pixels[index] = redWeight * red + greenWeight * green + blueWeight * blue + offset;
  }
  return { width, height, pixels: new Uint8Array(pixels.buffer) };
}

function scaleImage(image: GrayImage, scale: number): GrayImage {
  if (scale === 1) return image;
  if (scale > 1) return downsampleImage(image, scale);
  return resampleImage(image, {
    width: (image.width - 1) / scale,
    height: (image.height - 1) / scale,
    getColumnStart: (x) => ({ x: 0.5 + x * scale, y: 0.5 }),
    rowStep: { x: 0, y: scale },
  });
}

function raiseContrast(image: GrayImage): GrayImage {
  const blackLevel = getLevelQuantile(image, OUTLIER_FRACTION);
  const whiteLevel = getLevelQuantile(image, 1 - OUTLIER_FRACTION);
  const gain = Math.min(MAX_CONTRAST_GAIN, STRETCHED_RANGE / (whiteLevel - blackLevel));
  if (gain <= 1) return image;
  // Sparse text is among the outliers, so the stretch must leave room for it on both sides.
  const middleLevel = (blackLevel + whiteLevel) / 2;
  const halfRange = (gain * (whiteLevel - blackLevel)) / 2;
  const newMiddleLevel = clamp(middleLevel, halfRange, 255 - halfRange);
  return mapLevels(image, (level) => newMiddleLevel + gain * (level - middleLevel));
}

export function createView(
  photo: ColorImage,
  { channel, scale, minimumSize }: ViewOptions,
): PhotoView {
  const image = raiseContrast(scaleImage(extractChannel(photo, channel), scale));
  return { image, scale, minimumSize };
}
