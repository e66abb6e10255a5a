import { maxBy } from 'es-toolkit/array/maxBy';
import { medianBy } from 'es-toolkit/math/medianBy';

import type { WritingDirection } from '../text/textLine';
import {
  type Candidate,
  isHan,
  type LineStyle,
  scoreCandidate,
  scoreTransition,
} from './characterScores';

interface CharacterPath {
  readonly characters: readonly Candidate[];
  readonly style: LineStyle;
  readonly score: number;
}

interface PathNode {
  readonly candidate: Candidate;
  readonly previous: PathNode | undefined;
  readonly score: number;
}

/** From condensed to wide type. */
const ASPECT_RATIOS = [0.55, 0.7, 0.85, 1, 1.2, 1.45];
/** Pictures and textures reach this similarity to some character. */
const CHANCE_SIMILARITY = 0.55;
/** An emoji or a logo is at least this much less similar to a character than its line's text is. */
const MAX_SIMILARITY_DROP = 0.24;
const BEAM_WIDTH = 6;

const keepBestNodes = (nodes: PathNode[]) =>
  nodes.sort((first, second) => second.score - first.score).slice(0, BEAM_WIDTH);

function extendBestNode(
  beam: readonly PathNode[],
  candidate: Candidate,
  style: LineStyle,
): PathNode {
  let previous: PathNode | undefined;
  let bestScore = 0;
  for (const node of beam) {
    const score = node.score + scoreTransition(node.candidate, candidate, style);
    if (score <= bestScore) continue;
    previous = node;
    bestScore = score;
  }
  return { candidate, previous, score: bestScore + scoreCandidate(candidate, style) };
}

/** A beam search. A path can skip slices, which score 0. */
function findBestPath(candidates: readonly Candidate[], style: LineStyle): CharacterPath {
  const nodesByEndIndex: PathNode[][] = [];
  let beam: PathNode[] = [];
  let sliceIndex = 0;
  for (const candidate of candidates) {
    const { startSliceIndex, endSliceIndex } = candidate.cell;
    while (sliceIndex < startSliceIndex) {
      sliceIndex++;
      beam = keepBestNodes([...beam, ...(nodesByEndIndex[sliceIndex] ?? [])]);
    }
    (nodesByEndIndex[endSliceIndex] ??= []).push(extendBestNode(beam, candidate, style));
  }

  const lastNode = maxBy(nodesByEndIndex.flat(), ({ score }) => score);
  const characters: Candidate[] = [];
  for (let node = lastNode; node; node = node.previous) characters.unshift(node.candidate);
  return { characters, style, score: lastNode?.score ?? 0 };
}

/**
 * Chooses the characters of a line by their shapes, their even size and the dictionary words that
 * they form. `candidates` must be in the order of their cells. A first search measures the line's
 * proportions and how well its typeface matches, and a second one applies them.
 */
export function chooseCharacters(
  candidates: readonly Candidate[],
  direction: WritingDirection,
): CharacterPath | undefined {
  const paths = ASPECT_RATIOS.map((aspectRatio) =>
    findBestPath(candidates, { direction, aspectRatio, chanceSimilarity: CHANCE_SIMILARITY }),
  );
  const firstPath = maxBy(paths, ({ score }) => score);
  if (!firstPath?.characters.some(isHan)) return firstPath;
  const typicalSimilarity = medianBy(
    firstPath.characters.filter(isHan),
    ({ similarity }) => similarity,
  );
  const chanceSimilarity = typicalSimilarity - MAX_SIMILARITY_DROP;
  return findBestPath(candidates, { ...firstPath.style, chanceSimilarity });
}
