import { isAspirated, startsVoiceless, startsWithClosure } from '../initials';
import { countFrames } from '../signal/samples';

/** Each track has one value per frame. */
interface RecordingTracks {
  /** Decibels relative to the loudest frame. */
  readonly envelope: readonly number[];
  readonly lowBandEnvelope: readonly number[];
  /** In hertz; 0 where unvoiced. */
  readonly pitch: readonly number[];
}

/** Frame indices. The voiceless consonant runs from `start` to `voiceOnset`. */
interface Segmentation {
  readonly start: number;
  readonly voiceOnset: number;
  readonly end: number;
}

// Thresholds in decibels relative to the loudest frame.
const FRICTION_THRESHOLD = -40;
const BURST_THRESHOLD = -32;
const ONSET_THRESHOLD = -26;
const TAIL_THRESHOLD = -23;
const VOWEL_THRESHOLD = -10;

/** A breath that hits the microphone has a pitch, so voicing is not sought this early. */
const MINIMUM_ASPIRATION_FRAMES = countFrames(0.055);
const MINIMUM_VOICED_FRAMES = countFrames(0.025);
const MAXIMUM_UNVOICED_TAIL_FRAMES = countFrames(0.04);
const MAXIMUM_STEADY_STEP_OCTAVES = 0.08;

function isPeriodic(pitch: readonly number[], frame: number): boolean {
  return pitch.slice(frame, frame + MINIMUM_VOICED_FRAMES).every(Boolean);
}

function isSteady(pitch: readonly number[], frame: number): boolean {
  const hertz = pitch[frame] ?? 0;
  const previousHertz = pitch[frame - 1] ?? hertz;
  return hertz > 0 && Math.abs(Math.log2(hertz / previousHertz)) < MAXIMUM_STEADY_STEP_OCTAVES;
}

function findVoiceOnset({ lowBandEnvelope, pitch }: RecordingTracks, earliest: number): number {
  const isVowel = lowBandEnvelope.map(
    (level, frame) => frame >= earliest && level > VOWEL_THRESHOLD,
  );
  const periodicFrame = isVowel.findIndex((value, frame) => value && isPeriodic(pitch, frame));
  if (periodicFrame === -1) return isVowel.indexOf(true);

  // Voicing that runs into the vowel without a break is the vowel's own, even before `earliest`.
  const lastVoicelessFrame = lowBandEnvelope
    .slice(0, periodicFrame)
    .findLastIndex((level, frame) => level <= VOWEL_THRESHOLD || !isSteady(pitch, frame + 1));
  return lastVoicelessFrame + 1;
}

/** Keeps the weak tail, which carries the final, but stops before a later click or breath. */
function findEnd({ lowBandEnvelope, pitch }: RecordingTracks): number {
  const vowelEnd = lowBandEnvelope.findLastIndex((level) => level > VOWEL_THRESHOLD);
  const tailEnd = lowBandEnvelope.findIndex(
    (level, frame) => frame > vowelEnd && level < TAIL_THRESHOLD,
  );
  const voicingEnd = pitch.slice(0, tailEnd).findLastIndex(Boolean);
  return tailEnd - voicingEnd <= MAXIMUM_UNVOICED_TAIL_FRAMES ? voicingEnd : tailEnd;
}

/** Skips the weak creak or noise that comes before some voiced onsets. */
function findVoicedStart({ envelope, pitch }: RecordingTracks): number {
  return envelope.findIndex(
    (level, frame) =>
      level > VOWEL_THRESHOLD || (level > ONSET_THRESHOLD && isPeriodic(pitch, frame)),
  );
}

/** The tracks must begin and end with silence. */
export function segmentRecording(toneless: string, tracks: RecordingTracks): Segmentation {
  const onset = tracks.envelope.findIndex((level) => level > ONSET_THRESHOLD);
  const end = findEnd(tracks);
  if (!startsVoiceless(toneless)) {
    // A glide needs its weak start: without it, ㄨㄛ resembles ㄅㄛ.
    const voicedStart = /^[ㄧㄨㄩ]/.test(toneless) ? onset : findVoicedStart(tracks);
    return { start: voicedStart, voiceOnset: voicedStart, end };
  }

  const threshold = startsWithClosure(toneless) ? BURST_THRESHOLD : FRICTION_THRESHOLD;
  const start = tracks.envelope.findIndex((level) => level > threshold);
  const earliest = isAspirated(toneless) ? onset + MINIMUM_ASPIRATION_FRAMES : start;
  return { start, voiceOnset: findVoiceOnset(tracks, earliest), end };
}

/** Returns the values of `pitch` that are voiced and close to the previous frame's value. */
export function listSteadyPitches(pitch: readonly number[]): number[] {
  return pitch.filter((_, frame) => isSteady(pitch, frame));
}
