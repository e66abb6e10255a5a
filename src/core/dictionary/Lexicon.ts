import { containsHan } from '../zhuyin/han';
import type { PackedTable } from './format/PackedTable';
import { decodeWord } from './format/records';
import { findBestSegments } from './segmentation';
import { MAX_COST, type Word } from './word';

function createUnknownWord(character: string): Word {
  const zhuyin = containsHan(character) ? [''] : [];
  return { text: character, zhuyin, cost: MAX_COST, partOfSpeech: 'other', isHeadword: true };
}

/** The word list. Every character of a stored word is also stored alone, as a headword. */
export class Lexicon {
  constructor(private readonly words: PackedTable) {}

  findWord(text: string): Word | undefined {
    const value = this.words.findValue(text);
    return value && decodeWord({ key: text, value });
  }

  /** Returns the words that occur at `index`, or else the one unknown character there. */
  listWordsAt(text: string, index: number): Word[] {
    const matches = this.words.listPrefixMatches(text, index);
    if (matches.length > 0) return matches.map(decodeWord);
    return [createUnknownWord(String.fromCodePoint(text.codePointAt(index) ?? 0))];
  }

  /** Splits `text` into words and phrases. Text that is one entry is never split. */
  splitIntoWords(text: string): Word[] {
    const wholeWord = this.findWord(text);
    if (wholeWord) return [wholeWord];
    return findBestSegments(text, (index) => this.listWordsAt(text, index));
  }

  splitIntoCharacters(text: string): Word[] {
    return Array.from(
      text,
      (character) => this.findWord(character) ?? createUnknownWord(character),
    );
  }

  splitIntoHeadwords(text: string): Word[] {
    const wholeWord = this.findWord(text);
    if (wholeWord?.isHeadword) return [wholeWord];
    return findBestSegments(text, (index) =>
      this.listWordsAt(text, index).filter((word) => word.isHeadword),
    );
  }
}
