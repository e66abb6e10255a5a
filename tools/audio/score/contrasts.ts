import { median } from 'es-toolkit';

import { countFrames, FRAME_STEP } from '../signal/samples';
import type { AnalyzedClip, Frame } from './analysis';
import type { Check } from './corpus';
import { splitEvenly } from './vectors';

interface Contrast {
  readonly measurementName: string;
  readonly measure: (frames: readonly Frame[]) => number;
  /** The least amount by which the second syllable of a pair must exceed the first. */
  readonly minimumDifference: number;
  readonly pairs: readonly (readonly [lower: string, higher: string])[];
}

const SUSTAINED_VOICING_FRAMES = countFrames(0.08);

// Decibels relative to the loudest frame.
const RELEASE_LEVEL = -28;
const GLIDE_LEVEL = -15;
const ORAL_VOWEL_LEVEL = -6;

/** In milliseconds. */
function measureVoiceOnsetTime(frames: readonly Frame[]): number {
  const releasedFrames = frames.slice(frames.findIndex(({ level }) => level > RELEASE_LEVEL));
  const onsetIndex = releasedFrames.findIndex((_, index) =>
    releasedFrames.slice(index, index + SUSTAINED_VOICING_FRAMES).every(({ pitch }) => pitch > 0),
  );
  return onsetIndex === -1 ? NaN : onsetIndex * FRAME_STEP * 1000;
}

/** Returns the medians of the first and the last quarter of the voiced frames above the level. */
function measureVowelEdges(
  frames: readonly Frame[],
  minimumLevel: number,
  getValue: (frame: Frame) => number,
): Record<'first' | 'last', number> {
  const values = frames
    .filter(({ pitch, level }) => pitch > 0 && level > minimumLevel)
    .map(getValue);
  const medians = values.length > 0 ? splitEvenly(values, 4).map(median) : [];
  return { first: medians[0] ?? NaN, last: medians.at(-1) ?? NaN };
}

/** F1 and F2 move apart as the tongue glides towards ㄧ. */
function measureGlide(frames: readonly Frame[]): number {
  const getSpread = ({ firstFormant, secondFormant }: Frame) => secondFormant - firstFormant;
  const { first, last } = measureVowelEdges(frames, GLIDE_LEVEL, getSpread);
  return last - first;
}

/** F2 is higher before a front nasal (-n) than before a back nasal (-ng). */
function measureFinalSecondFormant(frames: readonly Frame[]): number {
  return measureVowelEdges(frames, ORAL_VOWEL_LEVEL, ({ secondFormant }) => secondFormant).last;
}

// prettier-ignore
const CONTRASTS: readonly Contrast[] = [
  {
    measurementName: 'voice onset time (ms)',
    measure: measureVoiceOnsetTime,
    minimumDifference: 30,
    pairs: [['ㄅ', 'ㄆ'], ['ㄉ', 'ㄊ'], ['ㄍ', 'ㄎ'], ['ㄐ', 'ㄑ'], ['ㄓ', 'ㄔ'], ['ㄗ', 'ㄘ']],
  },
  {
    measurementName: 'change of F2 - F1 (Hz)',
    measure: measureGlide,
    minimumDifference: 150,
    pairs: [['ㄝ', 'ㄟ'], ['ㄝ', 'ㄏㄟ']],
  },
  {
    measurementName: 'F2 before the nasal (Hz)',
    measure: measureFinalSecondFormant,
    minimumDifference: 150,
    pairs: [['ㄥ', 'ㄣ'], ['ㄌㄥ', 'ㄏㄣ'], ['ㄤ', 'ㄢ']],
  },
];

function findIsolatedClip(clips: readonly AnalyzedClip[], toneless: string) {
  return clips.find(
    ({ syllables }) => syllables.length === 1 && syllables[0]?.toneless === toneless,
  );
}

/** Checks each pair of similar sounds for which `clips` has both as lone syllables. */
export function checkContrasts(clips: readonly AnalyzedClip[]): Check[] {
  return CONTRASTS.flatMap(({ measurementName, measure, minimumDifference, pairs }) =>
    pairs.flatMap(([lower, higher]) => {
      const lowerClip = findIsolatedClip(clips, lower);
      const higherClip = findIsolatedClip(clips, higher);
      if (!lowerClip || !higherClip) return [];

      const lowerValue = Math.round(measure(lowerClip.frames));
      const higherValue = Math.round(measure(higherClip.frames));
      return {
        passed: higherValue - lowerValue >= minimumDifference,
        description: `${measurementName}: ${lower} ${lowerValue}, ${higher} ${higherValue}`,
      };
    }),
  );
}
