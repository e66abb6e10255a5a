import type { Candidate } from '../line/characterScores';
import { CHARACTER_SIZE, STRIP_MARGIN } from '../line/strip';
import type { CharacterEntry } from '../shapes/characterModel';
import { createBox } from './syntheticImages';

export function createEntry(
  text: string,
  pairScores: CharacterEntry['pairScores'] = {},
): CharacterEntry {
  return {
    text,
    kind: 'han',
    complexity: 1,
    width: 1,
    height: 1,
    centerY: 0,
    frequencyScore: 0,
    pairScores,
  };
}

/** `position` and `length` are in characters. `slices` are the cell's start and end slice indexes. */
export function createCandidate(
  character: CharacterEntry,
  {
    position = 0,
    length = 1,
    slices = [position, position + 1],
    similarity = 0.85,
  }: {
    position?: number;
    length?: number;
    slices?: readonly [number, number];
    similarity?: number;
  },
): Candidate {
  const box = createBox(
    position * CHARACTER_SIZE,
    STRIP_MARGIN,
    length * CHARACTER_SIZE,
    CHARACTER_SIZE,
  );
  const [startSliceIndex, endSliceIndex] = slices;
  return {
    character,
    similarity,
    cell: { ...box, startSliceIndex, endSliceIndex, inkLength: length },
  };
}
