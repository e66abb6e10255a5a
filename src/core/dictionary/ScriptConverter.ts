import type { Script } from './dictionary';
import type { PackedTable } from './format/PackedTable';
import {
  type CharacterForm,
  decodeCharacterForm,
  decodeWordForm,
  type WordForm,
} from './format/records';
import type { Lexicon } from './Lexicon';
import { createContext } from './rules/createContext';
import { FORM_RULES } from './rules/formRules';
import { listReadingForms } from './rules/readingForms';
import { findBestSegments } from './segmentation';

/** Both scripts use these, but some words have them only in Simplified: 以后, 哪里, 面包. */
const EVIDENCE_CHARACTERS = new Set('后里么几于面干只系准云余范丑斗松表征据庄胡');
/** Taiwan writes 游 and 制 in many of the words that OpenCC converts, but not in these. */
const EVIDENCE_WORDS = new Set(['旅遊', '遊客', '製造']);

/** A rarer word than this may be a coincidence of neighbouring characters, or a name. */
const MAX_EVIDENCE_COST = 65;

function joinWords(words: readonly WordForm[]): string {
  return words.map((word) => word.traditional).join('');
}

/** Converts Simplified characters to Taiwan's forms, one character for one. */
export class ScriptConverter {
  constructor(
    private readonly lexicon: Lexicon,
    private readonly characterForms: PackedTable,
    private readonly wordForms: PackedTable,
  ) {}

  /** Returns Taiwan's form of `character`, unless both scripts use the character itself. */
  normalizeCharacter(character: string): string {
    const form = this.findCharacterForm(character);
    return form && form.kind !== 'shared' ? form.traditional : character;
  }

  detectScript(text: string): Script | undefined {
    if (this.hasCharacterOfKind(text, 'simplified')) return 'simplified';
    if (this.hasCharacterOfKind(text, 'traditional')) return 'traditional';
    const words = this.convertWords(text);
    const ruleForms = this.listRuleForms(text, words);
    const isChangedByRule = Array.from(text).some(
      (character, index) => (ruleForms[index] ?? character) !== character,
    );
    return isChangedByRule || this.hasSimplifiedWord(text, words) ? 'simplified' : undefined;
  }

  convertFromSimplified(text: string, zhuyin: readonly string[] = []): string {
    const words = this.convertWords(text);
    const readingForms = listReadingForms(text, zhuyin);
    const ruleForms = this.listRuleForms(text, words);
    return Array.from(joinWords(words), (wordForm, index) => {
      const form = ruleForms[index] ?? wordForm;
      const allowedForms = readingForms[index] ?? [form];
      return allowedForms.includes(form) ? form : allowedForms[0];
    }).join('');
  }

  convertToTraditional(text: string): string {
    return this.detectScript(text) === 'simplified' ? this.convertFromSimplified(text) : text;
  }

  /** Returns, for each character of `text`, the form that a rule in `FORM_RULES` gives it. */
  private listRuleForms(text: string, words: readonly WordForm[]): (string | undefined)[] {
    if (!Array.from(text).some((character) => FORM_RULES.has(character))) return [];
    const characters = this.lexicon.splitIntoCharacters(joinWords(words));
    return Array.from(text, (character, index) => {
      const rules = FORM_RULES.get(character);
      if (!rules) return undefined;
      const context = createContext(characters, index);
      return rules.find((rule) => rule.when.every((condition) => condition(context)))?.form;
    });
  }

  private findCharacterForm(character: string): CharacterForm | undefined {
    const value = this.characterForms.findValue(character);
    return value && decodeCharacterForm(value);
  }

  /** Gives each character its commonest form, then corrects the words that take another. */
  private convertWords(text: string): WordForm[] {
    const draft = Array.from(
      text,
      (character) => this.findCharacterForm(character)?.traditional ?? character,
    ).join('');
    return findBestSegments(draft, (index) => [
      ...this.wordForms.listPrefixMatches(draft, index).map(decodeWordForm),
      ...this.lexicon
        .listWordsAt(draft, index)
        .map((word) => ({ text: word.text, traditional: word.text, cost: word.cost })),
    ]);
  }

  private hasCharacterOfKind(text: string, kind: CharacterForm['kind']): boolean {
    return Array.from(text).some((character) => this.findCharacterForm(character)?.kind === kind);
  }

  /** Detects 以后 and 哪里: a character that is part of a word only once it is converted. */
  private hasSimplifiedWord(text: string, convertedWords: readonly WordForm[]): boolean {
    if (joinWords(convertedWords) === text) return false;
    const originals = this.lexicon
      .splitIntoWords(text)
      .flatMap((word) => Array.from(word.text, (character) => ({ character, word })));
    const conversions = convertedWords.flatMap((word) =>
      Array.from(word.traditional, (character) => ({ character, word })),
    );
    return conversions.some(({ character, word }, index) => {
      const original = originals[index];
      if (!original || original.character === character) return false;
      const wasAlone = original.word.text === original.character;
      const isInCommonWord = word.traditional !== character && word.cost <= MAX_EVIDENCE_COST;
      const isEvidence =
        EVIDENCE_CHARACTERS.has(original.character) || EVIDENCE_WORDS.has(word.traditional);
      return wasAlone && isInCommonWord && isEvidence;
    });
  }
}
