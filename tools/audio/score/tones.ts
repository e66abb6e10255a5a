import { medianBy, percentile } from 'es-toolkit';

import { NEUTRAL_TONE } from '../../../src/core/zhuyin/syllable';
import type { Segment } from './alignment';
import type { AnalyzedClip } from './analysis';
import type { Check } from './corpus';
import {
  classifyTone,
  matchesNeutralTone,
  measureContour,
  type ToneExample,
} from './toneClassifier';

export interface RecordedToneExample extends ToneExample {
  readonly clip: AnalyzedClip;
}

/** The percentile of a speaker's pitch that estimates the first tone without using any label. */
const HIGH_LEVEL_PERCENTILE = 75;

function listPitches({ frames }: Segment): number[] {
  return frames.map(({ pitch }) => pitch);
}

/** Compares the segment with the others in the same kind of stage and position in the phrase. */
function measureRelativeDuration(segment: Segment, segments: readonly Segment[]): number {
  const peers = segments.filter(
    ({ clip, syllable }) =>
      clip.stageKind === segment.clip.stageKind &&
      syllable.isPhraseFinal === segment.syllable.isPhraseFinal,
  );
  return segment.frames.length / medianBy(peers, ({ frames }) => frames.length);
}

function estimateHighLevel(segments: readonly Segment[]): number {
  return percentile(segments.flatMap(listPitches).filter(Boolean), HIGH_LEVEL_PERCENTILE);
}

/** Returns the contours of the full tones in `segments`, which must come from one speaker. */
export function listToneExamples(segments: readonly Segment[]): RecordedToneExample[] {
  const highHertz = estimateHighLevel(segments);
  return segments.flatMap((segment) => {
    const { tone } = segment.syllable;
    const contour = measureContour(listPitches(segment), highHertz);
    return contour && tone !== NEUTRAL_TONE ? { tone, contour, clip: segment.clip } : [];
  });
}

/** `segments` must come from one speaker. A clip is never compared with its own example. */
export function checkTones(
  segments: readonly Segment[],
  examples: readonly RecordedToneExample[],
): Check[] {
  const highHertz = estimateHighLevel(segments);
  return segments.map((segment) => {
    const { toneless, tone } = segment.syllable;
    const label = `${segment.clip.id}: ${toneless} expected tone ${tone}`;
    const contour = measureContour(listPitches(segment), highHertz);
    if (!contour) return { passed: false, description: `${label}, found no pitch` };

    const otherExamples = examples.filter(({ clip }) => clip !== segment.clip);
    const passed =
      tone === NEUTRAL_TONE
        ? matchesNeutralTone(contour, measureRelativeDuration(segment, segments))
        : classifyTone(contour, otherExamples) === tone;
    const points = contour.map((semitones) => semitones.toFixed(1)).join(' ');
    return { passed, description: `${label}, measured ${points} semitones` };
  });
}
