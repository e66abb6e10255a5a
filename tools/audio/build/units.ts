import path from 'node:path';

import type { Tone } from '../../../src/core/zhuyin/syllable';
import { decodeAudioFiles } from '../programs/ffmpeg';
import { readPraatMatrix, runPraatScript } from '../programs/praat';
import type { ScratchDirectory } from '../programs/ScratchDirectory';
import { FRAME_STEP, measureEnvelope, type Samples, sliceSamples } from '../signal/samples';
import { readWavFile } from '../signal/wavFile';
import type { SourceRecording } from '../sourceRecordings';
import { listSteadyPitches, segmentRecording } from './segmentation';

/** A cleaned and trimmed recording of one syllable: the unit of concatenative synthesis. */
export interface Unit {
  readonly toneless: string;
  readonly recordedTone: Tone;
  readonly samples: Samples;
  /** Seconds from the start of `samples` to the start of voicing. */
  readonly voiceOnset: number;
  /** The pitch of each steadily voiced frame, in hertz. */
  readonly steadyPitches: readonly number[];
  /** The fraction of the frames after `voiceOnset` that are steadily voiced. */
  readonly steadiness: number;
}

type CleanedPaths = Record<'cleanPath' | 'lowBandPath' | 'pitchPath', string>;

function readUnit({ toneless, tone }: SourceRecording, paths: CleanedPaths): Unit {
  const samples = readWavFile(paths.cleanPath);
  const pitch = readPraatMatrix(paths.pitchPath).flat();
  const { start, voiceOnset, end } = segmentRecording(toneless, {
    envelope: measureEnvelope(samples),
    lowBandEnvelope: measureEnvelope(readWavFile(paths.lowBandPath)),
    pitch,
  });
  const steadyPitches = listSteadyPitches(pitch.slice(voiceOnset, end));
  return {
    toneless,
    recordedTone: tone,
    samples: sliceSamples(samples, { start: start * FRAME_STEP, end: end * FRAME_STEP }),
    voiceOnset: (voiceOnset - start) * FRAME_STEP,
    steadyPitches,
    steadiness: steadyPitches.length / Math.max(1, end - voiceOnset),
  };
}

export function loadUnits(
  recordings: readonly SourceRecording[],
  scratch: ScratchDirectory,
): Unit[] {
  // Praat mistakes some of the Ogg files for text, so it is given WAV files.
  const jobs = decodeAudioFiles(recordings, scratch).map((recording) => ({
    recording,
    paths: {
      inputPath: recording.wavPath,
      cleanPath: scratch.createFilePath('wav'),
      lowBandPath: scratch.createFilePath('wav'),
      pitchPath: scratch.createFilePath('txt'),
    },
  }));
  runPraatScript(
    path.join(__dirname, 'cleanRecordings.praat'),
    jobs.map(({ paths }) => ({ ...paths, frameStep: FRAME_STEP })),
    scratch,
  );
  return jobs.map(({ recording, paths }) => readUnit(recording, paths));
}
