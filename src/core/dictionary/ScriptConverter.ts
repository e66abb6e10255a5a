import type { PackedTable } from './format/PackedTable';
import {
  type CharacterForm,
  decodeCharacterForm,
  decodeWordForm,
  type WordForm,
} from './format/records';
import type { Lexicon } from './Lexicon';
import { findBestSegments } from './segmentation';

/** Taiwan writes these both ways (周末 and 週末, 公布 and 公佈), so they do not mark Simplified. */
const INTERCHANGEABLE_CHARACTERS = new Set('台周布占念伙凶雇咨回托志注划了欲折向家升扎刮泛采游');

/** A rarer word than this may be a coincidence of neighbouring characters, or a name. */
const MAX_EVIDENCE_COST = 65;

/** Converts Simplified characters to Taiwan's forms, one character for one. */
export class ScriptConverter {
  constructor(
    private readonly lexicon: Lexicon,
    private readonly characterForms: PackedTable,
    private readonly wordForms: PackedTable,
  ) {}

  /** Converts `character` only if it cannot be Traditional. */
  normalizeCharacter(character: string): string {
    const form = this.findCharacterForm(character);
    return form && !form.isShared ? form.traditional : character;
  }

  convertToTraditional(text: string): string {
    const words = this.convertWords(text);
    const converted = words.map((word) => word.traditional).join('');
    if (converted === text) return text;
    return this.hasSimplifiedCharacter(text) || this.hasSimplifiedWord(text, words)
      ? converted
      : text;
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

  private hasSimplifiedCharacter(text: string): boolean {
    return Array.from(text).some((character) => this.normalizeCharacter(character) !== character);
  }

  /** Detects 以后 and 哪里: a character that is part of a word only once it is converted. */
  private hasSimplifiedWord(text: string, convertedWords: readonly WordForm[]): boolean {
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
      return wasAlone && isInCommonWord && !INTERCHANGEABLE_CHARACTERS.has(original.character);
    });
  }
}
