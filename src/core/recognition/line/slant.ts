import { maxBy } from 'es-toolkit/array/maxBy';

import { type GrayImage, resampleImage } from '../image/grayImage';
import { getProfileEnergy, projectInk, sampleInk } from '../layout/projectionProfile';
import { listSymmetricSteps } from '../listSymmetricSteps';
import { findStripStrokes } from './strip';

/** Horizontal displacement per pixel of height, up to about 23 degrees. */
const CANDIDATE_SHEARS = listSymmetricSteps(0.035, 12);

/** Shears `strip` so that the vertical strokes, which perspective has slanted, are upright. */
export function removeSlant(strip: GrayImage): GrayImage {
  const strokes = findStripStrokes(strip);
  if (strokes.length === 0) return strip;
  const sample = sampleInk(strokes);
  const shear = maxBy(CANDIDATE_SHEARS, (value) =>
    getProfileEnergy(projectInk(sample, { x: 1, y: -value }), 1),
  );
  if (!shear) return strip;
  return resampleImage(strip, {
    width: strip.width,
    height: strip.height,
    getColumnStart: (x) => ({ x: x + 0.5 - (shear * strip.height) / 2, y: 0.5 }),
    rowStep: { x: shear, y: 1 },
  });
}
