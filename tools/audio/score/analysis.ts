import path from 'node:path';

import type { Voice } from '../../../src/core/course/courseItem';
import { decodeAudioFiles } from '../programs/ffmpeg';
import { readPraatMatrix, runPraatScript } from '../programs/praat';
import type { ScratchDirectory } from '../programs/ScratchDirectory';
import { FRAME_STEP, measureEnvelope, type Samples } from '../signal/samples';
import { readWavFile } from '../signal/wavFile';
import type { Clip, Corpus } from './corpus';
import { averageVectors, type Vector } from './vectors';

/** Frequencies are in hertz, and 0 where they are undefined. */
export interface Frame {
  /** Decibels relative to the clip's loudest frame. */
  readonly level: number;
  readonly pitch: number;
  readonly firstFormant: number;
  readonly secondFormant: number;
  /** The MFCCs and the weighted level, less their mean over the corpus. */
  readonly features: Vector;
}

export interface AnalyzedClip extends Clip {
  /** The decoded file, untrimmed. */
  readonly samples: Samples;
  /** The frames from the start of the speech to its end. */
  readonly frames: readonly Frame[];
}

type AnalysisJob = Clip & Record<'wavPath' | 'tracksPath' | 'mfccPath', string>;
type AnalysisSettings = Record<'pitchFloor' | 'pitchCeiling' | 'formantRatio', number>;

export const ANALYSIS_SETTINGS: Record<Voice, AnalysisSettings> = {
  female: { pitchFloor: 120, pitchCeiling: 480, formantRatio: 1.18 },
  male: { pitchFloor: 65, pitchCeiling: 280, formantRatio: 1 },
};

const SILENCE_LEVEL = -35;

/** Scales decibels to the spread of one of Praat's lower MFCCs. */
const LEVEL_WEIGHT = 8;

export function isAudible({ level }: Frame): boolean {
  return level > SILENCE_LEVEL;
}

function readClip({ wavPath, tracksPath, mfccPath, ...clip }: AnalysisJob): AnalyzedClip {
  const samples = readWavFile(wavPath);
  const envelope = measureEnvelope(samples);
  const [pitch, firstFormant, secondFormant] = readPraatMatrix(tracksPath);
  const frames = readPraatMatrix(mfccPath).map((coefficients, index): Frame => {
    const level = Math.max(SILENCE_LEVEL, envelope[index] ?? SILENCE_LEVEL);
    return {
      level,
      pitch: pitch?.[index] ?? 0,
      firstFormant: firstFormant?.[index] ?? 0,
      secondFormant: secondFormant?.[index] ?? 0,
      features: [...coefficients, level * LEVEL_WEIGHT],
    };
  });
  const speechFrames = frames.slice(
    frames.findIndex(isAudible),
    frames.findLastIndex(isAudible) + 1,
  );
  return { ...clip, samples, frames: speechFrames };
}

/** Cepstral mean normalization, which cancels the microphone's frequency response. */
function subtractMeanFeatures(clips: readonly AnalyzedClip[]): AnalyzedClip[] {
  const mean = averageVectors(clips.flatMap(({ frames }) => listFeatures(frames)));
  return clips.map((clip) => ({
    ...clip,
    frames: clip.frames.map((frame) => ({
      ...frame,
      features: frame.features.map((value, index) => value - (mean[index] ?? 0)),
    })),
  }));
}

export function listFeatures(frames: readonly Frame[]): Vector[] {
  return frames.map(({ features }) => features);
}

export function analyzeCorpus({ voice, clips }: Corpus, scratch: ScratchDirectory): AnalyzedClip[] {
  const jobs = decodeAudioFiles(clips, scratch).map((clip) => ({
    ...clip,
    tracksPath: scratch.createFilePath('txt'),
    mfccPath: scratch.createFilePath('txt'),
  }));
  const settings = { ...ANALYSIS_SETTINGS[voice], frameStep: FRAME_STEP };
  runPraatScript(
    path.join(__dirname, 'analyzeClips.praat'),
    jobs.map(({ wavPath, tracksPath, mfccPath }) => ({
      wavPath,
      tracksPath,
      mfccPath,
      ...settings,
    })),
    scratch,
  );
  return subtractMeanFeatures(jobs.map(readClip));
}
