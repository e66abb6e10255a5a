import type { GrayImage } from './image/grayImage';
import { averageBy } from './statistics';

export interface RecognizedCharacter {
  readonly text: string;
  /** From 0 to 1. */
  readonly confidence: number;
}

/** Reads one upright, horizontal line of black text on white. The OCR engine implements it. */
export type LineReader = (image: GrayImage) => readonly RecognizedCharacter[];

export function getMeanConfidence(characters: readonly RecognizedCharacter[]): number {
  return averageBy(characters, ({ confidence }) => confidence);
}

export function joinCharacters(characters: readonly RecognizedCharacter[]): string {
  return characters.map(({ text }) => text).join('');
}
