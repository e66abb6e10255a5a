/** What the recogniser knows about one character. Scores are natural logarithms. */
export interface CharacterEntry {
  readonly text: string;
  readonly kind: 'han' | 'digit' | 'uppercase' | 'lowercase' | 'symbol';
  /** From 0 for a single stroke to 1 for a shape that nothing but text has. */
  readonly complexity: number;
  /** The size of its ink, relative to a full-size Han character's. */
  readonly width: number;
  readonly height: number;
  /** How far the centre of its ink is below the centre of a horizontal line. */
  readonly centerY: number;
  /** Its probability, relative to a typical character's. */
  readonly frequencyScore: number;
  /** For each character that follows it in dictionary words, how much likelier that becomes. */
  readonly pairScores: Readonly<Record<string, number>>;
}

/** The contents of `model.bin`, which tools/recognition/characters derives. */
export interface CharacterModel {
  readonly characters: readonly CharacterEntry[];
  /** The mean of all characters' shape features. */
  readonly featureMeans: readonly number[];
  /** `TEMPLATE_LENGTH` rows that project shape features, the most discriminative first. */
  readonly projection: readonly number[];
  /** `TEMPLATES_PER_CHARACTER` rows of projected features for each character. */
  readonly templates: readonly number[];
}

/** A Han character has one each for printed, brush and heavy typefaces. */
export const TEMPLATES_PER_CHARACTER = 3;
export const TEMPLATE_LENGTH = 128;
/** Templates are scaled to this norm and rounded to integers. */
export const TEMPLATE_NORM = 128;
