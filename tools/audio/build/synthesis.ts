import path from 'node:path';

import type { CourseItem, Voice } from '../../../src/core/course/courseItem';
import { type PraatJob, runPraatScript } from '../programs/praat';
import type { ScratchDirectory } from '../programs/ScratchDirectory';
import type { Samples } from '../signal/samples';
import { readWavFile } from '../signal/wavFile';
import { listSpokenSyllables, type SpokenSyllable } from '../spokenSyllables';
import { type PitchTarget, planPitchTargets } from './contours';
import { trimDecay } from './decayTrimming';
import { joinSyllables } from './joining';
import { planTiming, type Timing } from './timing';
import type { Unit } from './units';
import { selectUnit } from './unitSelection';

interface VoiceProfile {
  readonly firstToneHertz: number;
  readonly formantRatio: number;
}

interface SyllablePlan {
  readonly syllable: SpokenSyllable;
  readonly unit: Unit;
  readonly timing: Timing;
  readonly pitchTargets: readonly PitchTarget[];
  readonly outputPath: string;
}

const VOICE_PROFILES: Record<Voice, VoiceProfile> = {
  female: { firstToneHertz: 240, formantRatio: 1.14 },
  male: { firstToneHertz: 146, formantRatio: 1 },
};

function createPraatJob(
  { unit, timing, pitchTargets, outputPath }: SyllablePlan,
  { firstToneHertz, formantRatio }: VoiceProfile,
  scratch: ScratchDirectory,
): PraatJob {
  return {
    inputPath: scratch.writeWav(unit.samples),
    outputPath,
    formantRatio,
    voiceOnset: unit.voiceOnset,
    // A narrow search range prevents octave errors in the pitch marks.
    pitchFloor: Math.max(70, Math.min(...unit.steadyPitches) * 0.8),
    pitchCeiling: Math.max(...unit.steadyPitches) * 1.2,
    consonantDuration: timing.consonant,
    voicedDuration: timing.voiced,
    pitchPositions: pitchTargets.map(({ position }) => position).join(' '),
    pitchValues: pitchTargets
      .map(({ semitones }) => firstToneHertz * 2 ** (semitones / 12))
      .join(' '),
  };
}

/** Returns the speech of each item, by item id. */
export function synthesizeItems(
  items: readonly CourseItem[],
  voice: Voice,
  units: readonly Unit[],
  scratch: ScratchDirectory,
): Map<string, Samples> {
  const profile = VOICE_PROFILES[voice];

  function planSyllables(item: CourseItem): SyllablePlan[] {
    const utterance = listSpokenSyllables(item);
    return utterance.map((syllable) => {
      const unit = selectUnit(units, syllable.toneless);
      return {
        syllable,
        unit: syllable.isPhraseFinal ? unit : trimDecay(unit),
        timing: planTiming(syllable, utterance, unit.voiceOnset),
        pitchTargets: planPitchTargets(syllable, utterance),
        outputPath: scratch.createFilePath('wav'),
      };
    });
  }

  const plannedItems = items.map((item) => ({ itemId: item.id, plans: planSyllables(item) }));
  const jobs = plannedItems
    .flatMap(({ plans }) => plans)
    .map((plan) => createPraatJob(plan, profile, scratch));
  runPraatScript(path.join(__dirname, 'resynthesize.praat'), jobs, scratch);

  return new Map(
    plannedItems.map(({ itemId, plans }) => [
      itemId,
      joinSyllables(plans.map((plan) => ({ ...plan, samples: readWavFile(plan.outputPath) }))),
    ]),
  );
}
