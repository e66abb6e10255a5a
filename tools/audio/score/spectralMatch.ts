import type { Segment } from './alignment';
import type { Check } from './corpus';
import { type Inventory, rankRecordings } from './inventory';
import { spellInPinyin } from './spelling';

interface Ranking {
  readonly clipId: string;
  readonly expected: string;
  /** The Pinyin of each recording, nearest first. */
  readonly candidates: readonly string[];
}

/** Returns no check if the expected syllable is not among the candidates. */
function checkNearest({ clipId, expected, candidates }: Ranking): Check[] {
  if (!candidates.includes(expected)) return [];
  const description = `${clipId}: expected ${expected}, nearest is ${candidates[0]}`;
  return [{ passed: candidates[0] === expected, description }];
}

/** The nearest recording of the expected syllable is taken to be the clip's own source. */
function holdOutSource(ranking: Ranking): Ranking {
  const sourceIndex = ranking.candidates.indexOf(ranking.expected);
  return { ...ranking, candidates: ranking.candidates.filter((_, index) => index !== sourceIndex) };
}

/** Checks that the recording nearest to each segment is one of the expected syllable. */
export function checkSpectralMatches(
  segments: readonly Segment[],
  inventory: Inventory,
): Record<'withSource' | 'withoutSource', Check[]> {
  const rankings = segments.map(({ clip, syllable, frames }) => ({
    clipId: clip.id,
    expected: spellInPinyin(syllable.toneless),
    candidates: rankRecordings(frames, inventory),
  }));
  return {
    withSource: rankings.flatMap(checkNearest),
    withoutSource: rankings.map(holdOutSource).flatMap(checkNearest),
  };
}
