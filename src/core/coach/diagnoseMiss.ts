import type { KeyMiss } from '../records/session';
import type { PracticeItem } from '../typing/typingTarget';
import { listCharacterContexts, startsWithHan } from '../zhuyin/han';
import type { KeyboardArrangement } from '../zhuyin/keyboardGeometry';
import { isZhuyinSymbol } from '../zhuyin/keys';
import { getTone, removeTone } from '../zhuyin/syllable';
import { findMissCause, type MissCause, type MissContext } from './missRules';

export interface Diagnosis extends MissContext {
  readonly cause: MissCause;
}

/** Returns undefined if no rule explains the miss. */
export function diagnoseMiss(
  item: PracticeItem,
  { expectedKey, pressedKey, syllableIndex }: Omit<KeyMiss, 'itemId'>,
  arrangement: KeyboardArrangement,
): Diagnosis | undefined {
  const [syllable = '', nextSyllable] = item.zhuyin.slice(syllableIndex);
  const textAfter = listCharacterContexts(item.hanzi)[syllableIndex]?.textAfter ?? '';
  const context: MissContext = {
    expectedKey,
    pressedKey,
    arrangement,
    tonelessSyllable: isZhuyinSymbol(item.hanzi) ? '' : removeTone(syllable),
    nextSyllableTone: nextSyllable && startsWithHan(textAfter) ? getTone(nextSyllable) : undefined,
  };
  const cause = findMissCause(context);
  return cause && { ...context, cause };
}

export interface MissPattern {
  /** The most frequent miss of the most frequent cause. */
  readonly example: Diagnosis;
  /** The number of misses with that cause. */
  readonly count: number;
}

/** Returns the largest group of `values` that share a key. */
function findLargestGroup<T>(values: readonly T[], getKey: (value: T) => string): T[] {
  const groups = [...new Set(values.map(getKey))].map((key) =>
    values.filter((value) => getKey(value) === key),
  );
  return groups.sort((left, right) => right.length - left.length)[0] ?? [];
}

export function findMainPattern(
  items: readonly PracticeItem[],
  misses: readonly KeyMiss[],
  arrangement: KeyboardArrangement,
): MissPattern | undefined {
  const diagnoses = misses.flatMap((miss) => {
    const item = items.find(({ id }) => id === miss.itemId);
    return (item && diagnoseMiss(item, miss, arrangement)) ?? [];
  });
  const mainDiagnoses = findLargestGroup(diagnoses, ({ cause }) => cause);
  const [example] = findLargestGroup(mainDiagnoses, ({ expectedKey }) => expectedKey);
  return example && { example, count: mainDiagnoses.length };
}
