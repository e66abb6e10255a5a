import { sumBy } from 'es-toolkit';

import { PackedTable, packTable } from '../../../src/core/dictionary/format/PackedTable';
import { encodeWord } from '../../../src/core/dictionary/format/records';
import { Lexicon } from '../../../src/core/dictionary/Lexicon';
import { resolveReadings } from '../../../src/core/dictionary/rules/resolveReadings';
import { findBestSegments } from '../../../src/core/dictionary/segmentation';
import type { Word } from '../../../src/core/dictionary/word';
import { PHRASE_READINGS } from '../corrections/phraseReadings';
import { FALSE_PHRASE_PATTERNS, FALSE_WORDS, WORD_READINGS } from '../corrections/wordReadings';
import type { SourceData } from '../sourceData';
import { parseWordPinyin } from '../sources/parsePinyin';

const MAX_WORD_LENGTH = 8;
const MAX_HEADWORD_LENGTH = 4;
/** Rarer names and phrases are stored only if they would otherwise be misread. */
const RARE_WORD_COST = 63;

/** These are so common alone that a rare word that reads them otherwise is a coincidence: 美的. */
const GRAMMAR_CHARACTERS = new Set('的了都還著和');
const COMMON_WORD_COST = 55;
const COINCIDENCE_PENALTY = 10;

function createWord(
  { frequencies }: SourceData,
  text: string,
  zhuyin: readonly string[],
  isHeadword: boolean,
): Word {
  return {
    text,
    zhuyin,
    cost: frequencies.getCost(text),
    partOfSpeech: frequencies.getPartOfSpeech(text),
    isHeadword,
  };
}

export function isRareName({ headwords, frequencies }: SourceData, text: string): boolean {
  const entries = headwords.get(text) ?? [];
  const isForeignName = entries.every(
    ({ isProperNoun, definitions }) => isProperNoun && !definitions.join().includes('Taiwan'),
  );
  return entries.length > 0 && isForeignName && frequencies.getCost(text) >= RARE_WORD_COST;
}

/** Whether an input method would offer the CC-CEDICT word `text` as one candidate. */
function isOfferedAsWord(data: SourceData, text: string): boolean {
  const { length } = Array.from(text);
  const isAttested = length <= 2 || data.frequencies.getCount(text) > 0;
  return length <= MAX_HEADWORD_LENGTH && isAttested && !isRareName(data, text);
}

function listCedictWords(data: SourceData): Word[] {
  return [...data.headwords].flatMap(([text, [entry]]) => {
    if (!entry || entry.zhuyin.length === 1 || entry.zhuyin.length > MAX_WORD_LENGTH) return [];
    return createWord(data, text, entry.zhuyin, isOfferedAsWord(data, text));
  });
}

/** Returns the phrases with a polyphone that CC-CEDICT lacks. */
function listPhrases(data: SourceData): Word[] {
  const { headwords, phrasePinyin, readings, orthography } = data;
  const readingsByCharacter = new Map(
    readings.listCharacters().map((character) => [character, readings.listReadings(character)]),
  );
  const polyphones = new Set(
    [...readingsByCharacter]
      .filter(([, characterReadings]) => characterReadings.length > 1)
      .map(([character]) => orthography.convertToSimplified(character)),
  );

  return [...phrasePinyin].flatMap(([simplified, pinyin]) => {
    const characters = Array.from(simplified);
    if (characters.length === 1 || characters.length > MAX_WORD_LENGTH) return [];
    if (!characters.some((character) => polyphones.has(character))) return [];
    const text = orthography.convertToTraditional(simplified);
    if (headwords.has(text)) return [];
    if (FALSE_PHRASE_PATTERNS.some(({ pattern }) => pattern.test(text))) return [];
    const mainlandZhuyin = parseWordPinyin(text, pinyin);
    if (!mainlandZhuyin) return [];
    const zhuyin = readings.convertWord(text, mainlandZhuyin);
    const hasKnownReadings = Array.from(text).every((character, index) =>
      readingsByCharacter.get(character)?.includes(zhuyin[index] ?? ''),
    );
    return hasKnownReadings ? createWord(data, text, zhuyin, false) : [];
  });
}

function penalizeCoincidence({ headwords, readings }: SourceData, word: Word): Word {
  const isOrdinaryWord = headwords.get(word.text)?.some((entry) => !entry.isProperNoun);
  if (word.zhuyin.length !== 2 || (isOrdinaryWord && word.cost < COMMON_WORD_COST)) return word;
  const hasUnusualReading = Array.from(word.text).some(
    (character, index) =>
      GRAMMAR_CHARACTERS.has(character) &&
      word.zhuyin[index] !== readings.getDefaultReading(character),
  );
  return hasUnusualReading ? { ...word, cost: word.cost + COINCIDENCE_PENALTY } : word;
}

function isEssential(word: Word): boolean {
  return word.isHeadword || word.cost < RARE_WORD_COST;
}

function createLexicon(words: readonly Word[]): Lexicon {
  const content = new Map(words.map((word) => [word.text, encodeWord(word)]));
  return new Lexicon(new PackedTable(packTable(content)));
}

/** Detects a mistake of the phrase source, such as a 著作 read with ㄓㄜ˙ inside a longer phrase. */
function contradictsHeadwords({ headwords }: SourceData, lexicon: Lexicon, phrase: Word): boolean {
  if (headwords.has(phrase.text)) return false;
  const parts = lexicon.splitIntoHeadwords(phrase.text);
  return parts.some(
    (part) =>
      part.zhuyin.length > 1 &&
      headwords.get(part.text)?.length === 1 &&
      !`${phrase.zhuyin.join()},`.includes(`${part.zhuyin.join()},`),
  );
}

function pruneWords(data: SourceData, words: readonly Word[]): Word[] {
  const lexicon = createLexicon(words.filter(isEssential));
  const isMisread = ({ text, zhuyin }: Word) =>
    resolveReadings(lexicon.splitIntoWords(text)).join() !== zhuyin.join();
  return words.filter(
    (word) => isEssential(word) || (isMisread(word) && !contradictsHeadwords(data, lexicon, word)),
  );
}

/** A set phrase costs just less than its words, so it does not take characters from other words. */
function listSetPhrases(words: readonly Word[]): Word[] {
  const lexicon = createLexicon(words);
  return PHRASE_READINGS.map(({ text, character, reading }) => {
    const parts = findBestSegments(text, (index) => lexicon.listWordsAt(text, index));
    const zhuyin = resolveReadings(parts).with(text.indexOf(character), reading);
    const cost = sumBy(parts, (part) => part.cost) - 1;
    const { partOfSpeech = 'other', isHeadword = false } = lexicon.findWord(text) ?? {};
    return { text, zhuyin, cost, partOfSpeech, isHeadword };
  });
}

/** Returns every character, word and phrase of the lexicon, keyed by its text. */
export function buildWords(data: SourceData): Map<string, Word> {
  const { readings } = data;
  const characters = readings
    .listCharacters()
    .map((character) => createWord(data, character, [readings.getDefaultReading(character)], true));
  const sourceWords = [...listCedictWords(data), ...listPhrases(data)]
    .filter((word) => !FALSE_WORDS.has(word.text))
    .map((word) => penalizeCoincidence(data, word));
  // Corrections come last, so that they replace the sources' entries.
  const corrections = WORD_READINGS.map(({ text, zhuyin }) => createWord(data, text, zhuyin, true));
  const words = pruneWords(data, [...characters, ...sourceWords, ...corrections]);
  return new Map([...words, ...listSetPhrases(words)].map((word) => [word.text, word]));
}
