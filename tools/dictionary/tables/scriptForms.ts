import type { CharacterForm, WordForm } from '../../../src/core/dictionary/format/records';
import { mapValues } from '../collections';
import { SHARED_CHARACTERS } from '../corrections/usage';
import type { SourceData } from '../sourceData';
import { readOpenCcTable, replaceCharacters } from '../sources/openCc';

/** Variants in mainland and Hong Kong text that OpenCC does not list as Simplified. */
const FOREIGN_VARIANTS = '着裏爲麪衆啓僞';

export function buildCharacterForms({ orthography }: SourceData): Map<string, CharacterForm> {
  const forms = new Map<string, CharacterForm>();
  for (const character of [...readOpenCcTable('STCharacters').keys(), ...FOREIGN_VARIANTS]) {
    const traditional = orthography.convertToTraditional(character);
    if (traditional !== character)
      forms.set(character, { traditional, isShared: SHARED_CHARACTERS.has(character) });
  }
  return forms;
}

/** Returns the words that conversion by character gets wrong, keyed by that wrong spelling. */
export function buildWordForms(
  { orthography, frequencies, headwords }: SourceData,
  characterForms: ReadonlyMap<string, CharacterForm>,
): Map<string, WordForm> {
  const commonestForms = mapValues(characterForms, (form) => form.traditional);
  const forms = new Map<string, WordForm>();
  for (const simplified of readOpenCcTable('STPhrases').keys()) {
    const text = replaceCharacters(simplified, commonestForms);
    const traditional = orthography.convertToTraditional(simplified);
    const isInUse =
      simplified.length <= 3 ||
      headwords.has(traditional) ||
      frequencies.getCorpusCount(simplified) > 0;
    if (text !== traditional && isInUse)
      forms.set(text, { text, traditional, cost: frequencies.getCost(traditional) });
  }
  return forms;
}
