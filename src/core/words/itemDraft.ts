import { diffArrays } from 'diff';

import type { Dictionary } from '../dictionary/dictionary';
import type { Candidate } from '../importing/candidate';
import { extractHanCharacters } from '../zhuyin/han';

/** For each Han character, the reading that the learner chose, if any. */
type ChosenReadings = readonly (string | undefined)[];

/** An item that is being edited. */
export interface ItemDraft extends Candidate {
  /** The content of the Chinese text field, before trimming and conversion. */
  readonly inputText: string;
  readonly chosenReadings: ChosenReadings;
}

export function createDraft({ hanzi, zhuyin, meaning, simplifiedText }: Candidate): ItemDraft {
  return { hanzi, zhuyin, meaning, simplifiedText, inputText: hanzi, chosenReadings: [] };
}

/** Returns the meaning for a new `hanzi` and `zhuyin`. The learner's own meaning is kept. */
function getUpdatedMeaning(
  draft: ItemDraft,
  hanzi: string,
  zhuyin: readonly string[],
  dictionary: Dictionary,
): string {
  const isMeaningSuggested =
    draft.meaning === '' || draft.meaning === dictionary.findMeaning(draft.hanzi, draft.zhuyin);
  return isMeaningSuggested ? (dictionary.findMeaning(hanzi, zhuyin) ?? '') : draft.meaning;
}

export function chooseDraftReading(
  draft: ItemDraft,
  index: number,
  reading: string,
  dictionary: Dictionary,
): ItemDraft {
  const zhuyin = [...draft.zhuyin];
  const chosenReadings = [...draft.chosenReadings];
  zhuyin[index] = reading;
  chosenReadings[index] = reading;
  const meaning = getUpdatedMeaning(draft, draft.hanzi, zhuyin, dictionary);
  return { ...draft, zhuyin, chosenReadings, meaning };
}

/** A saved or imported reading that differs from the dictionary's also counts as chosen. */
function listChosenReadings(draft: ItemDraft, dictionary: Dictionary): ChosenReadings {
  const defaultReadings = dictionary.getReadings(draft.hanzi);
  return draft.zhuyin.map((reading, index) =>
    reading === defaultReadings[index] ? draft.chosenReadings[index] : reading,
  );
}

/** Moves each of `readings` to its character's index in `newHanzi`, if the character remains. */
function alignReadings(readings: ChosenReadings, oldHanzi: string, newHanzi: string) {
  const changes = diffArrays(extractHanCharacters(oldHanzi), extractHanCharacters(newHanzi));
  const remainingReadings = [...readings];
  return changes.flatMap((change): ChosenReadings => {
    if (change.added) return change.value.map(() => undefined);
    const changeReadings = remainingReadings.splice(0, change.count);
    return change.removed ? [] : changeReadings;
  });
}

/** Regenerates the Zhuyin, except for chosen readings. A suggested meaning follows the text. */
export function editDraftText(
  draft: ItemDraft,
  inputText: string,
  dictionary: Dictionary,
): ItemDraft {
  const trimmedText = inputText.trim();
  const hanzi = dictionary.convertToTraditional(trimmedText);
  const chosenReadings = alignReadings(listChosenReadings(draft, dictionary), draft.hanzi, hanzi);
  const zhuyin = dictionary
    .getReadings(hanzi)
    .map((reading, index) => chosenReadings[index] ?? reading);
  return {
    inputText,
    hanzi,
    zhuyin,
    chosenReadings,
    meaning: getUpdatedMeaning(draft, hanzi, zhuyin, dictionary),
    simplifiedText: hanzi === trimmedText ? undefined : trimmedText,
  };
}
