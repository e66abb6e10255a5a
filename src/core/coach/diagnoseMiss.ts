import { groupBy } from 'es-toolkit/array/groupBy';
import { maxBy } from 'es-toolkit/array/maxBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Keystroke } from '../typing/typingEngine';
import type { KeySequence, PracticeItem } from '../typing/typingTarget';
import { listCharacterContexts, startsWithHan } from '../zhuyin/han';
import { isZhuyinSymbol } from '../zhuyin/keys';
import { getTone } from '../zhuyin/syllable';
import { findMissCause, type InputDevice, type MissCause, type MissContext } from './missRules';

export interface Diagnosis extends MissContext, Keystroke {
  readonly cause: MissCause;
}

const FINAL_HAN_CHARACTER = /\p{Script=Han}$/u;

/** `syllableKeys` is the accepted reading that the learner was following at `miss`. */
export function diagnoseMiss(
  miss: Keystroke,
  item: PracticeItem,
  syllableKeys: KeySequence,
  device: InputDevice,
): Diagnosis {
  const { textBefore = '', textAfter = '' } =
    listCharacterContexts(item.hanzi)[miss.syllableIndex] ?? {};
  const nextSyllable = item.zhuyin[miss.syllableIndex + 1];
  const context = {
    ...miss,
    ...device,
    tonelessSyllable: isZhuyinSymbol(item.hanzi)
      ? ''
      : syllableKeys.filter(isZhuyinSymbol).join(''),
    isPhraseStart: !FINAL_HAN_CHARACTER.test(textBefore),
    nextSyllableTone: nextSyllable && startsWithHan(textAfter) ? getTone(nextSyllable) : undefined,
  };
  return { ...context, cause: findMissCause(context) };
}

export interface MissPattern {
  readonly example: Diagnosis;
  /** The number of syllables with this miss. */
  readonly count: number;
}

/** Returns the miss that occurred in the most syllables, unless none occurred in more than one. */
export function findMainPattern(diagnoses: readonly Diagnosis[]): MissPattern | undefined {
  const groups = Object.values(
    groupBy(diagnoses, ({ cause, expectedKey, pressedKey }) => cause + expectedKey + pressedKey),
  ).map((group) =>
    uniqBy(group, ({ itemIndex, syllableIndex }) => `${itemIndex}.${syllableIndex}`),
  );
  const largestGroup = maxBy(groups, (group) => group.length) ?? [];
  const [example] = largestGroup;
  return example && largestGroup.length > 1 ? { example, count: largestGroup.length } : undefined;
}
