import { uniq } from 'es-toolkit/array/uniq';

import { listAcceptedReadings } from '../zhuyin/acceptedReadings';
import { containsHan } from '../zhuyin/han';
import type { Dictionary } from './dictionary';
import { decodeText } from './format/PackedTable';
import { decodeMeaning, decodeReadingOptions } from './format/records';
import { createReadingKey } from './format/syllableCodes';
import { type DictionaryFiles, openTableFile } from './format/tableFile';
import { Lexicon } from './Lexicon';
import { resolveReadings } from './rules/resolveReadings';
import { ScriptConverter } from './ScriptConverter';

const ITERATION_MARK = '々';

/** Radicals and compatibility ideographs, which text copied from a PDF often holds. */
const COMPATIBILITY_CHARACTERS = /[\u2e80-\u2fd5\uf900-\ufaff\u{2f800}-\u{2fa1d}]/gu;

/** Opens the dictionary over `files` without copying or parsing them. Throws if one is invalid. */
export function createDictionary(files: DictionaryFiles): Dictionary {
  const tables = openTableFile('readings', files.readings);
  const { meanings } = openTableFile('meanings', files.meanings);
  const lexicon = new Lexicon(tables.words);
  const converter = new ScriptConverter(lexicon, tables.characterForms, tables.wordForms);

  /** Replaces each character with the one under which it is stored. */
  function normalizeText(text: string): string {
    let normalized = '';
    let previous = '';
    for (const character of text.replace(COMPATIBILITY_CHARACTERS, (match) =>
      match.normalize('NFKC'),
    )) {
      const isRepetition = character === ITERATION_MARK && containsHan(previous);
      if (!isRepetition) previous = converter.normalizeCharacter(character);
      normalized += previous;
    }
    return normalized;
  }

  return {
    getReadings: (text) => resolveReadings(lexicon.splitIntoWords(normalizeText(text))),

    segmentText(text) {
      const characters = Array.from(text);
      const segments: string[] = [];
      let start = 0;
      let end = 0;
      const words = lexicon.splitIntoHeadwords(normalizeText(text));
      words.forEach((word, index) => {
        end += Array.from(word.text).length;
        const isInsideNonHanRun = word.zhuyin.length === 0 && words[index + 1]?.zhuyin.length === 0;
        if (isInsideNonHanRun) return;
        segments.push(characters.slice(start, end).join(''));
        start = end;
      });
      return segments;
    },

    listReadingOptions(character) {
      const key = normalizeText(character);
      const value = tables.readingOptions.findValue(key);
      if (value) return decodeReadingOptions(value);
      const zhuyin = lexicon.findWord(key)?.zhuyin ?? [];
      return zhuyin.length === 1 ? zhuyin.map((reading) => ({ reading, exampleWord: '' })) : [];
    },

    detectScript: (text) => converter.detectScript(text),

    convertFromSimplified: (text, zhuyin) => converter.convertFromSimplified(text, zhuyin),

    convertToTraditional: (text) => converter.convertToTraditional(text),

    listTraditionalForms(character) {
      const forms = decodeText(tables.traditionalForms.findValue(character) ?? []);
      return uniq([character, converter.normalizeCharacter(character), ...forms]);
    },

    findMeaning(word, zhuyin = []) {
      const key = normalizeText(word);
      const value = meanings.findValue(key + createReadingKey(zhuyin)) ?? meanings.findValue(key);
      return value && decodeMeaning(value);
    },

    hasWordReading(word, zhuyin) {
      const key = normalizeText(word);
      const storedReadings = listAcceptedReadings(key, lexicon.findWord(key)?.zhuyin ?? []);
      return (
        zhuyin.every((syllable, index) => storedReadings[index]?.includes(syllable)) ||
        tables.otherWordReadings.findValue(key + createReadingKey(zhuyin)) !== undefined
      );
    },
  };
}
