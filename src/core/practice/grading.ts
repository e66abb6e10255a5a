import { uniq } from 'es-toolkit/array/uniq';

import type { Grade, Recall } from '../records/session';
import { isZhuyinSymbol } from '../zhuyin/keys';
import type { Exercise, PracticeState } from './practiceState';

/** A sentence is still recalled if at most this share of its syllables had a miss. */
const MAX_MISSED_SYLLABLE_SHARE = 0.2;

/** False if the keys could be copied from the screen. */
function isAskedFromMemory({ item, cues }: Exercise): boolean {
  const isShownSymbol = cues.showsCharacters && isZhuyinSymbol(item.hanzi);
  return cues.zhuyin !== 'always' && cues.tip === undefined && !isShownSymbol;
}

function gradeExercise(state: PracticeState, { syllables }: Exercise, itemIndex: number): Grade {
  if (state.reveals.some((reveal) => reveal.itemIndex === itemIndex)) return 'again';
  const misses = state.diagnoses.filter((miss) => miss.itemIndex === itemIndex);
  if (misses.length === 0) return 'good';
  // A neighbouring key is a motor error, unless it was the whole answer, as for a symbol.
  const memoryErrors = misses.filter(
    ({ cause, tonelessSyllable }) => cause !== 'adjacentKey' || tonelessSyllable === '',
  );
  const missedCount = uniq(memoryErrors.map((miss) => miss.syllableIndex)).length;
  return missedCount / syllables.length <= MAX_MISSED_SYLLABLE_SHARE ? 'hard' : 'again';
}

/** Grades each exercise of a finished session that was asked from memory. */
export function listRecalls(state: PracticeState): Recall[] {
  return state.exercises.flatMap((exercise, itemIndex) =>
    isAskedFromMemory(exercise)
      ? { itemId: exercise.item.id, grade: gradeExercise(state, exercise, itemIndex) }
      : [],
  );
}
