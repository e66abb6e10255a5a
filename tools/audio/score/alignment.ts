import type { SpokenSyllable } from '../spokenSyllables';
import { type AnalyzedClip, type Frame, isAudible, listFeatures } from './analysis';
import type { Inventory } from './inventory';
import { spellInPinyin } from './spelling';
import { alignFrames } from './timeWarping';
import { averageVectors, resampleVectors, type Vector } from './vectors';

/** The part of a clip in which `syllable` should be spoken. */
export interface Segment {
  readonly clip: AnalyzedClip;
  readonly syllable: SpokenSyllable;
  readonly frames: readonly Frame[];
}

/** Averages the syllable's recordings in all tones, so that the template favours none of them. */
function createTemplate(toneless: string, inventory: Inventory, length: number): Vector[] {
  const recordings = inventory[spellInPinyin(toneless)]?.map(({ frames }) =>
    resampleVectors(listFeatures(frames), length),
  );
  if (!recordings) throw new Error(`inventory has no recording of "${toneless}"`);
  return Array.from({ length }, (_, index) =>
    averageVectors(recordings.map((features) => features[index] ?? [])),
  );
}

/** Forced alignment: finds the syllables from the audio alone, without the builder's timings. */
export function alignSyllables(clip: AnalyzedClip, inventory: Inventory): Segment[] {
  const { syllables, frames } = clip;
  if (syllables.length === 1) return syllables.map((syllable) => ({ clip, syllable, frames }));

  const templateLength = Math.ceil(frames.length / syllables.length);
  const reference = syllables.flatMap(({ toneless }) =>
    createTemplate(toneless, inventory, templateLength),
  );
  const syllableIndices = alignFrames(listFeatures(frames), reference).map((referenceIndex) =>
    Math.floor(referenceIndex / templateLength),
  );
  return syllables.map((syllable, syllableIndex) => ({
    clip,
    syllable,
    frames: frames.filter(
      (frame, frameIndex) => syllableIndices[frameIndex] === syllableIndex && isAudible(frame),
    ),
  }));
}
