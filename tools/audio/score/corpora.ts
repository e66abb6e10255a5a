import path from 'node:path';

import { listStageItems, STAGES } from '../../../src/core/course/course';
import type { Voice } from '../../../src/core/course/courseItem';
import { replaceTone } from '../../../src/core/zhuyin/syllable';
import { resolveProjectPath } from '../../paths';
import { getClipPath } from '../clipPaths';
import { decodeAudioFiles } from '../programs/ffmpeg';
import { runPraatScript } from '../programs/praat';
import { runProgram } from '../programs/runProgram';
import type { ScratchDirectory } from '../programs/ScratchDirectory';
import { listSourceRecordings } from '../sourceRecordings';
import { listSpokenSyllables } from '../spokenSyllables';
import { ANALYSIS_SETTINGS } from './analysis';
import type { Corpus } from './corpus';
import { spellInPinyin } from './spelling';

export function createShippedCorpus(voice: Voice): Corpus {
  const clips = STAGES.flatMap((stage) =>
    listStageItems(stage).map((item) => ({
      id: item.id,
      stageKind: stage.kind,
      syllables: listSpokenSyllables(item),
      filePath: resolveProjectPath(getClipPath(item.id, voice)),
    })),
  );
  return { name: voice, voice, clips };
}

/** The positive control: natural speech that the builder has not changed. */
export function createUntouchedCorpus(speaker: Voice): Corpus {
  return {
    name: `untouched ${speaker}`,
    voice: speaker,
    clips: listSourceRecordings(speaker).map(({ toneless, tone, filePath }) => ({
      id: replaceTone(toneless, tone),
      stageKind: 'symbol',
      syllables: [{ toneless, tone, isPhraseFinal: true }],
      filePath,
    })),
  };
}

/** A negative control: each item gets the audio of the next item with as many syllables. */
export function createSwappedCorpus({ name, voice, clips }: Corpus): Corpus {
  const swappedClips = clips.map((clip) => {
    const peers = clips.filter(({ syllables }) => syllables.length === clip.syllables.length);
    const { filePath } = peers[(peers.indexOf(clip) + 1) % peers.length] ?? clip;
    return { ...clip, filePath };
  });
  return { name: `swapped ${name}`, voice, clips: swappedClips };
}

/** A negative control: the same clips in a monotone. */
export function createFlattenedCorpus(
  { name, voice, clips }: Corpus,
  scratch: ScratchDirectory,
): Corpus {
  const flattenedClips = decodeAudioFiles(clips, scratch).map((clip) => ({
    ...clip,
    filePath: scratch.createFilePath('wav'),
  }));
  const jobs = flattenedClips.map(({ wavPath, filePath }) => ({
    inputPath: wavPath,
    outputPath: filePath,
    ...ANALYSIS_SETTINGS[voice],
  }));
  runPraatScript(path.join(__dirname, 'flattenPitch.praat'), jobs, scratch);
  return { name: `flattened ${name}`, voice, clips: flattenedClips };
}

/** The baseline. It is given Pinyin with the spoken tones, so that it cannot misread the text. */
export function createEspeakCorpus(scratch: ScratchDirectory): Corpus {
  const clips = createShippedCorpus('male').clips.map((clip) => {
    const text = clip.syllables.map(({ toneless, tone }) => `${spellInPinyin(toneless)}${tone}`);
    const filePath = scratch.createFilePath('wav');
    runProgram(['espeak-ng'], ['-v', 'cmn-latn-pinyin', '-w', filePath, text.join(' ')]);
    return { ...clip, filePath };
  });
  return { name: 'espeak-ng', voice: 'male', clips };
}
