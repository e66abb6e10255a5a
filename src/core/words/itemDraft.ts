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

export function createDraft(candidate: Candidate): ItemDraft {
  const { hanzi, zhuyin, meaning, simplifiedText, isMeaningSuggested } = candidate;
  const content = { hanzi, zhuyin, meaning, simplifiedText, isMeaningSuggested };
  return { ...content, inputText: hanzi, chosenReadings: [] };
}

/** Fills an empty meaning, or replaces a suggested one. A typed, imported or saved meaning stays. */
export function suggestMeaning(draft: ItemDraft, dictionary: Dictionary): ItemDraft {
  if (draft.meaning !== '' && !draft.isMeaningSuggested) return draft;
  const meaning = dictionary.findMeaning(draft.hanzi, draft.zhuyin) ?? '';
  return { ...draft, meaning, isMeaningSuggested: true };
}

export function editDraftMeaning(draft: ItemDraft, meaning: string): ItemDraft {
  return { ...draft, meaning, isMeaningSuggested: false };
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
  return suggestMeaning({ ...draft, zhuyin, chosenReadings }, dictionary);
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
  const simplifiedText = hanzi === trimmedText ? undefined : trimmedText;
  return suggestMeaning(
    { ...draft, inputText, hanzi, zhuyin, chosenReadings, simplifiedText },
    dictionary,
  );
}
