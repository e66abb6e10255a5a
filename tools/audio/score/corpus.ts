import type { Stage } from '../../../src/core/course/course';
import type { Voice } from '../../../src/core/course/courseItem';
import type { SpokenSyllable } from '../spokenSyllables';

/** An audio file and what it should say. */
export interface Clip {
  readonly id: string;
  readonly stageKind: Stage['kind'];
  readonly syllables: readonly SpokenSyllable[];
  readonly filePath: string;
}

/** The clips of one speaker, which are scored together. */
export interface Corpus {
  readonly name: string;
  /** Selects the pitch range and the vocal tract length that the analysis assumes. */
  readonly voice: Voice;
  readonly clips: readonly Clip[];
}

/** The result of one measurement of one clip, syllable or pair of clips. */
export interface Check {
  readonly passed: boolean;
  readonly description: string;
}
