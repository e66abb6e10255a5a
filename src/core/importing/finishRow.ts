import type { Dictionary } from '../dictionary/dictionary';
import { countCodePoints, MAX_HANZI_LENGTH } from '../words/customItem';
import { containsHan, extractHanCharacters } from '../zhuyin/han';
import { isLeftOut, type ListEntry, type ListRow } from './importRow';
import type { ImportList } from './openList';
import type { RawRow } from './readRecord';
import { collapseWhitespace } from './text/cleanText';
import { extractHeadword, selectTraditionalForm } from './text/headword';
import { splitForeignSentences, splitSentences } from './text/sentences';
import { shortenMeaning } from './text/shortenMeaning';

/** A translation has at least this many letters for each Han character that it translates. */
const MIN_TRANSLATION_LENGTH_RATIO = 3;
const SPACED_CHARACTERS = /^\p{Script=Han}(?: [\p{Script=Han}，。！？]|[，。！？])+$/u;
/** Textbooks number the senses of a word: 花1, 花2. */
const SENSE_NUMBER = /(?<=^\p{Script=Han}{1,4})[1-9¹²³①-⑨]$/u;

/** Splits pasted prose, and any row that is too long for one item, into sentences. */
function splitRow({ proseLine, ...row }: RawRow): ListEntry[] {
  const { hanzi, meaning, lineIndex } = row;
  const isTooLong = countCodePoints(hanzi) > MAX_HANZI_LENGTH;
  const sentences = proseLine !== undefined || isTooLong ? splitSentences(hanzi) : [];
  if (sentences.filter(containsHan).length < 2) return [row];

  const translations = splitForeignSentences(meaning);
  const isParallel = translations.length === sentences.length && sentences.every(containsHan);
  const isTranslatedAsWhole =
    proseLine?.includes(meaning) &&
    meaning.length >= MIN_TRANSLATION_LENGTH_RATIO * extractHanCharacters(hanzi).length;
  if (isTranslatedAsWhole && !isParallel && !isTooLong) return [row];

  const texts = isParallel || meaning === '' ? sentences : [...sentences, meaning];
  return texts.map((text, index) =>
    index < sentences.length && containsHan(text)
      ? { lineIndex, hanzi: text, meaning: isParallel ? (translations[index] ?? '') : '' }
      : { lineIndex, text, reason: 'noChinese' },
  );
}

/** Joins "銀 行", whose reading depends on the word, but not the separate words of "貓 狗 魚". */
function removeLetterSpacing(text: string, dictionary: Dictionary): string {
  if (!SPACED_CHARACTERS.test(text)) return text;
  const joinedText = text.replaceAll(' ', '');
  return dictionary.segmentText(joinedText).length < countCodePoints(joinedText)
    ? joinedText
    : text;
}

function cleanRow(row: ListRow, { dictionary, table }: ImportList): ListRow {
  const listedText = selectTraditionalForm(
    removeLetterSpacing(collapseWhitespace(row.hanzi), dictionary),
  );
  const headword = extractHeadword(listedText);
  // In a plain list, or if the meaning has it too, a final digit is content: "出口1,Exit 1".
  const canHaveSenseNumber =
    !!(row.reading ?? table?.header) && !row.meaning.endsWith(headword.slice(-1));
  const hanzi = canHaveSenseNumber ? headword.replace(SENSE_NUMBER, '') : headword;
  const meaning = shortenMeaning(row.meaning);
  return {
    ...row,
    hanzi,
    meaning,
    ...(hanzi !== listedText && { listedText }),
    ...(meaning !== collapseWhitespace(row.meaning) && { isMeaningShortened: true }),
  };
}

/** Turns a row as written into rows that fit an item's limits. */
export function finishRow(row: RawRow, list: ImportList): ListEntry[] {
  if (row.exactZhuyin) return [row];
  return splitRow(row).map((entry) => (isLeftOut(entry) ? entry : cleanRow(entry, list)));
}
