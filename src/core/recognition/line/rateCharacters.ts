import { meanBy } from 'es-toolkit/math/meanBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getCenterX } from '../box';
import { listAdjacentPairs } from '../groupConsecutive';
import {
  type Candidate,
  isHan,
  type LineStyle,
  scoreCandidate,
  scoreFrequency,
  scorePair,
  scoreTransition,
  SIMILARITY_WEIGHT,
} from './characterScores';
import { CHARACTER_SIZE } from './strip';

/** How well a line's Han characters were read. The similarities are NaN and Infinity if it has none. */
export interface LineRating {
  /** How strongly the line indicates Chinese text, as a score. */
  readonly evidence: number;
  /** The evidence without the differences between good matches, which say nothing of direction. */
  readonly directionScore: number;
  /** The part of the evidence that dictionary words give. */
  readonly wordScore: number;
  readonly meanSimilarity: number;
  readonly lowestSimilarity: number;
}

/** A less similar character is evidence against text. */
const NEUTRAL_SIMILARITY = 0.52;
const GOOD_SIMILARITY = 0.7;
const WORD_WEIGHT = 1.5;
/** Characters are closer along their line than across lines. For each character of space. */
const SPACING_COST = 3;
/** A menu that is read across its lines repeats characters, as in 飯飯飯. */
const REPETITION_COST = 6;
/** A lower score is a coincidence, and not a word such as 謝謝. */
const MIN_REDUPLICATION_SCORE = 2;

/** Simple shapes, which fences and windows also have, count for little. */
function scoreShape(candidate: Candidate, maximumSimilarity: number): number {
  const excess = Math.min(candidate.similarity, maximumSimilarity) - NEUTRAL_SIMILARITY;
  return candidate.character.complexity * (SIMILARITY_WEIGHT * excess + scoreFrequency(candidate));
}

function getLayoutCost(previous: Candidate, next: Candidate, style: LineStyle): number {
  const pitch = (getCenterX(next.cell) - getCenterX(previous.cell)) / CHARACTER_SIZE;
  const isRepetition =
    previous.character === next.character && scorePair(previous, next) < MIN_REDUPLICATION_SCORE;
  return (
    SPACING_COST * Math.max(0, pitch - style.aspectRatio) + (isRepetition ? REPETITION_COST : 0)
  );
}

export function rateCharacters(characters: readonly Candidate[], style: LineStyle): LineRating {
  const hanCharacters = characters.filter(isHan);
  const pairs = listAdjacentPairs(characters).filter((pair) => pair.every(isHan));
  const wordScore = WORD_WEIGHT * sumBy(pairs, (pair) => scorePair(...pair));
  const contextScore = wordScore - sumBy(pairs, (pair) => getLayoutCost(...pair, style));
  const sumShapeScores = (maximumSimilarity: number) =>
    sumBy(hanCharacters, (candidate) => scoreShape(candidate, maximumSimilarity));
  return {
    evidence: sumShapeScores(1) + contextScore,
    directionScore: sumShapeScores(GOOD_SIMILARITY) + contextScore,
    wordScore,
    meanSimilarity: meanBy(hanCharacters, ({ similarity }) => similarity),
    lowestSimilarity: Math.min(...hanCharacters.map(({ similarity }) => similarity)),
  };
}

const MIN_CERTAIN_SIMILARITY = 0.55;
const MIN_CERTAIN_PROBABILITY = 0.75;

/** Whether a Han character is a poor match, has a close rival, or has unread ink beside it. */
export function hasDoubtfulCharacter(
  characters: readonly Candidate[],
  candidates: readonly Candidate[],
  style: LineStyle,
): boolean {
  return characters.some((chosen, index) => {
    if (!isHan(chosen)) return false;
    const { cell, similarity } = chosen;
    const previous = characters[index - 1];
    const next = characters[index + 1];
    if (previous && previous.cell.endSliceIndex < cell.startSliceIndex) return true;
    if (next && next.cell.startSliceIndex > cell.endSliceIndex) return true;

    const scoreInContext = (candidate: Candidate) =>
      scoreCandidate(candidate, style) +
      (previous ? scoreTransition(previous, candidate, style) : 0) +
      (next ? scoreTransition(candidate, next, style) : 0);
    const rivals = candidates.filter((candidate) => candidate.cell === cell);
    const probability =
      1 / sumBy(rivals, (rival) => Math.exp(scoreInContext(rival) - scoreInContext(chosen)));
    return similarity < MIN_CERTAIN_SIMILARITY || probability < MIN_CERTAIN_PROBABILITY;
  });
}
