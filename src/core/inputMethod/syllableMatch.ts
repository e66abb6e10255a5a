import { NEUTRAL_TONE, type Tone } from '../zhuyin/syllable';

/** One way to read the end of the input as a syllable. */
export interface SyllableMatch {
  /** The index in the input at which the syllable starts. */
  readonly start: number;
  /** The inclusive range of the toneless syllable codes that match. */
  readonly minCode: number;
  readonly maxCode: number;
  /** Null if any tone matches. */
  readonly tone: Tone | null;
  /** Whether the input holds only the start of the syllable. */
  readonly isAbbreviated: boolean;
  /** False if the syllable can only continue a word. */
  readonly canStartWord: boolean;
  /** The cost of reading the input in this way. */
  readonly penalty: number;
}

/** Returns the syllables that can end at index `end` of `input`, ignoring what follows `end`. */
export type SyllableMatcher = (input: string, end: number) => SyllableMatch[];

/** Textbooks give 喜歡 and 朋友 a neutral tone, where the lexicon has the full tone. */
const NEUTRALIZED_TONE_PENALTY = 25;

/** Returns the matches for a syllable that is spelled in full. */
export function listFullMatches(start: number, code: number, tone: Tone | null): SyllableMatch[] {
  const match: SyllableMatch = {
    start,
    minCode: code,
    maxCode: code,
    tone,
    isAbbreviated: false,
    canStartWord: true,
    penalty: 0,
  };
  if (tone !== NEUTRAL_TONE) return [match];
  return [match, { ...match, tone: null, canStartWord: false, penalty: NEUTRALIZED_TONE_PENALTY }];
}
