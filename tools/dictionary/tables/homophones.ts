import type { CharacterForm } from '../../../src/core/dictionary/format/records';
import { createReadingKey } from '../../../src/core/dictionary/format/syllableCodes';
import { listAcceptedReadings } from '../../../src/core/zhuyin/acceptedReadings';
import { groupBy, mapValues, type PairCounter, sortByScore } from '../collections';
import { WORD_READINGS } from '../corrections/wordReadings';
import { countCurrentSenses } from '../glosses';
import type { SourceData } from '../sourceData';
import { readOpenCcTable } from '../sources/openCc';
import { isOfferedAsWord } from './words';

const FIRST_BIG5_HAN_CODE = 0xa440;
const LAST_BIG5_HAN_CODE = 0xf9d5;
const MAX_HOMOPHONE_COUNT = 20;
/** Scales the count of a mainland term (軟件) or of a spelling that is less usual (臺灣). */
const UNUSUAL_FORM_WEIGHT = 0.2;

interface Candidate {
  readonly text: string;
  readonly zhuyin: readonly string[];
  readonly count: number;
}

/** Big5 holds the characters that Taiwan's input methods offer. */
function listBig5Characters(): Set<string> {
  const decoder = new TextDecoder('big5');
  const characters = new Set<string>();
  for (let code = FIRST_BIG5_HAN_CODE; code <= LAST_BIG5_HAN_CODE; code++) {
    characters.add(decoder.decode(Uint8Array.of(code >> 8, code & 0xff)));
  }
  return characters;
}

/** Excludes words that are only archaic, or only another word's variant spelling. */
function isInCurrentUse({ headwords, orthography }: SourceData, text: string): boolean {
  return (headwords.get(text) ?? []).some(
    ({ definitions, simplified }) =>
      countCurrentSenses(definitions) > 0 || orthography.convertToTraditional(simplified) === text,
  );
}

function listCharacterCandidates(readingCounts: PairCounter): Candidate[] {
  return readingCounts.listKeys().flatMap((text) =>
    readingCounts.listValues(text).map((reading) => ({
      text,
      zhuyin: [reading],
      count: readingCounts.getWeight(text, reading),
    })),
  );
}

function listWordCandidates(data: SourceData): Candidate[] {
  return [...data.headwords.values()]
    .flat()
    .filter(
      ({ traditional, zhuyin, isAlternativeSpelling }) =>
        zhuyin.length > 1 && !isAlternativeSpelling && isOfferedAsWord(data, traditional),
    )
    .map(({ traditional: text, zhuyin }) => ({
      text,
      zhuyin,
      count: data.frequencies.getCount(text),
    }));
}

/** Returns a candidate for each way of typing the word, such as 一起 with ㄧ and with ㄧˋ. */
function expandAcceptedReadings(candidate: Candidate): Candidate[] {
  return listAcceptedReadings(candidate.text, candidate.zhuyin)
    .reduce<string[][]>(
      (prefixes, readings) =>
        prefixes.flatMap((prefix) => readings.map((reading) => [...prefix, reading])),
      [[]],
    )
    .map((zhuyin) => ({ ...candidate, zhuyin }));
}

/** Returns the words of each reading key, commonest first. */
export function buildHomophones(
  data: SourceData,
  readingCounts: PairCounter,
  characterForms: ReadonlyMap<string, CharacterForm>,
): Map<string, string[]> {
  const mainlandTerms = readOpenCcTable('TWPhrases');
  const scoreCandidate = ({ text, count }: Candidate) => {
    const usualForm = data.orthography.applyTaiwanForms(mainlandTerms.get(text) ?? text);
    return usualForm === text ? count : count * UNUSUAL_FORM_WEIGHT;
  };
  const big5Characters = listBig5Characters();
  const isTraditional = (text: string) =>
    Array.from(text).every(
      (character) =>
        big5Characters.has(character) && characterForms.get(character)?.kind !== 'simplified',
    );

  const sourceCandidates = [
    ...listCharacterCandidates(readingCounts).filter(({ count }) => count > 0),
    ...listWordCandidates(data),
  ].filter(({ text }) => isTraditional(text) && isInCurrentUse(data, text));
  const corrections = WORD_READINGS.map((row) => ({
    ...row,
    count: data.frequencies.getCount(row.text),
  }));
  const candidates = [...sourceCandidates, ...corrections].flatMap(expandAcceptedReadings);
  return mapValues(
    groupBy(candidates, ({ zhuyin }) => createReadingKey(zhuyin)),
    (group) =>
      [...new Set(sortByScore(group, scoreCandidate).map(({ text }) => text))].slice(
        0,
        MAX_HOMOPHONE_COUNT,
      ),
  );
}
