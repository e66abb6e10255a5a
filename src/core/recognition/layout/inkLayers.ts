import { type Component, findComponents } from '../image/components';
import type { GrayImage } from '../image/grayImage';
import { createInkMaps, type InkMap, thresholdInkMap } from '../image/inkMap';
import type { PhotoView } from '../image/views';
import { estimateCharacterSize } from './characterSize';
import { findStrokes } from './strokes';
import { eraseTableRules, findTableRules } from './tableRules';

/** The dark or the light ink of a view. */
export interface InkLayer {
  readonly view: PhotoView;
  /** Without its table rules. */
  readonly inkMap: GrayImage;
  readonly rules: GrayImage;
  readonly strokes: readonly Component[];
  /** A larger stroke is not part of the layer's main text. In pixels. */
  readonly maximumTypicalSize: number;
}

/** In characters. */
const MAX_TYPICAL_STROKE_SIZE = 1.5;

function createInkLayer(view: PhotoView, ruledInkMap: InkMap): InkLayer {
  const ruledInk = thresholdInkMap(ruledInkMap);
  const roughCharacterSize = estimateCharacterSize(findComponents(ruledInk)) ?? view.image.width;
  const rules = findTableRules(ruledInk, roughCharacterSize);
  const inkMap = eraseTableRules(ruledInkMap.image, rules);
  const strokes = findStrokes(view.image, { ...ruledInkMap, image: inkMap });
  const maximumTypicalSize = MAX_TYPICAL_STROKE_SIZE * (estimateCharacterSize(strokes) ?? Infinity);
  return { view, inkMap, rules, strokes, maximumTypicalSize };
}

export function listInkLayers(view: PhotoView): InkLayer[] {
  return Object.values(createInkMaps(view.image)).map((inkMap) => createInkLayer(view, inkMap));
}
