import { type AnalyzedClip, type Frame, listFeatures } from './analysis';
import { spellInPinyin } from './spelling';
import { measureWarpedDistance } from './timeWarping';
import { measureDistance, resampleVectors, type Vector } from './vectors';

interface SyllableFeatures {
  readonly features: readonly Vector[];
  /** The features of a few long frames, concatenated. */
  readonly coarseFeatures: Vector;
}

interface InventoryEntry extends SyllableFeatures {
  readonly pinyin: string;
}

/** The spectral features of every untouched recording of one speaker. */
export type Inventory = readonly InventoryEntry[];

const FRAME_COUNT = 16;
const COARSE_FRAME_COUNT = 5;

/** Time warping is slow, so it ranks only the recordings with the nearest coarse features. */
const SHORTLIST_LENGTH = 40;

function summarizeFrames(frames: readonly Frame[]): SyllableFeatures {
  const features = listFeatures(frames);
  return {
    features: resampleVectors(features, FRAME_COUNT),
    coarseFeatures: resampleVectors(features, COARSE_FRAME_COUNT).flat(),
  };
}

export function createInventory(recordings: readonly AnalyzedClip[]): Inventory {
  return recordings.map(({ syllables, frames }) => ({
    pinyin: spellInPinyin(syllables[0]?.toneless ?? ''),
    ...summarizeFrames(frames),
  }));
}

function sortByDistance(entries: Inventory, measure: (entry: InventoryEntry) => number): Inventory {
  return entries
    .map((entry) => ({ entry, distance: measure(entry) }))
    .sort((left, right) => left.distance - right.distance)
    .map(({ entry }) => entry);
}

/** Returns the Pinyin of every recording in `inventory`, the nearest to `frames` first. */
export function rankRecordings(frames: readonly Frame[], inventory: Inventory): string[] {
  const query = summarizeFrames(frames);
  const candidates = sortByDistance(inventory, ({ coarseFeatures }) =>
    measureDistance(query.coarseFeatures, coarseFeatures),
  );
  const shortlist = sortByDistance(candidates.slice(0, SHORTLIST_LENGTH), ({ features }) =>
    measureWarpedDistance(query.features, features),
  );
  return [...shortlist, ...candidates.slice(SHORTLIST_LENGTH)].map(({ pinyin }) => pinyin);
}
