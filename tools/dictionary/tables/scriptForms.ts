import { uniq } from 'es-toolkit';
import { mapValues } from 'es-toolkit/map';

import type { CharacterForm, WordForm } from '../../../src/core/dictionary/format/records';
import { SHARED_CHARACTERS, VARIANT_CHARACTERS } from '../corrections/usage';
import type { SourceData } from '../sourceData';
import { readOpenCcTable, replaceCharacters } from '../sources/openCc';

/** OpenCC lists 着 as a variant, but in practice it marks Simplified text. */
const UNLISTED_SIMPLIFIED_CHARACTER = '着';

function classifyCharacter(character: string): CharacterForm['kind'] {
  if (SHARED_CHARACTERS.has(character)) return 'shared';
  return VARIANT_CHARACTERS.has(character) ? 'variant' : 'simplified';
}

/** Omits the characters that Simplified keeps in some words, such as 乾 in 乾隆. */
function listTraditionalOnlyCharacters(): string[] {
  const simplifiedPhraseCharacters = new Set([...readOpenCcTable('STPhrases').keys()].join(''));
  return [...readOpenCcTable('TSCharacters')]
    .filter(([traditional, simplified]) => traditional !== simplified)
    .map(([traditional]) => traditional)
    .filter((character) => !simplifiedPhraseCharacters.has(character));
}

export function buildCharacterForms({ orthography }: SourceData): Map<string, CharacterForm> {
  const forms = new Map<string, CharacterForm>();
  for (const character of listTraditionalOnlyCharacters()) {
    forms.set(character, { traditional: character, kind: 'traditional' });
  }
  const characters = [
    ...readOpenCcTable('STCharacters').keys(),
    UNLISTED_SIMPLIFIED_CHARACTER,
    ...VARIANT_CHARACTERS,
  ];
  for (const character of characters) {
    const traditional = orthography.convertToTraditional(character);
    if (traditional !== character)
      forms.set(character, { traditional, kind: classifyCharacter(character) });
  }
  return forms;
}

/** Returns the Traditional forms of each Simplified character as one string: 發髮 for 发. */
export function buildTraditionalForms({ orthography }: SourceData): Map<string, string> {
  const forms = new Map<string, string>();
  for (const [traditional, simplified] of readOpenCcTable('TSCharacters')) {
    const knownForms = forms.get(simplified) ?? '';
    const taiwanForm = orthography.applyTaiwanForms(traditional);
    forms.set(simplified, uniq([...knownForms, traditional, taiwanForm]).join(''));
  }
  return forms;
}

/** Returns the words that conversion by character gets wrong, keyed by that wrong spelling. */
export function buildWordForms(
  { orthography, frequencies, headwords }: SourceData,
  characterForms: Map<string, CharacterForm>,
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
