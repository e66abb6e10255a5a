import { intersection } from 'es-toolkit/array/intersection';
import { sortBy } from 'es-toolkit/array/sortBy';
import { memoize } from 'es-toolkit/function/memoize';

import type { Dictionary } from '../../dictionary/dictionary';
import { extractHanCharacters } from '../../zhuyin/han';
import { removeTone } from '../../zhuyin/syllable';
import type { ChatTurn } from '../chat';
import { listAlignments, type Substitution } from './alignment';
import { tokenizeText } from './tokenize';
import { listWordings } from './wordings';

export interface SpokenCharacter {
  readonly character: string;
  readonly reading: string;
}

/** A character that was picked in place of another with the same symbols. */
export interface WrongPick {
  /** The UTF-16 offset of the typed character in the reply. */
  readonly offset: number;
  readonly typed: SpokenCharacter;
  readonly expected: SpokenCharacter;
  readonly cause: 'sameSound' | 'otherTone' | 'simplified';
  /** The word of the intended wording that holds the expected character. */
  readonly expectedWord: string;
}

export interface Judgement {
  /** `unknown` means that the script lacks the wording, which may well be correct Chinese. */
  readonly verdict: 'accepted' | 'wrongPicks' | 'unknown';
  /** Empty unless `verdict` is `wrongPicks`. */
  readonly wrongPicks: readonly WrongPick[];
}

function findWordAt(text: string, offset: number, dictionary: Dictionary): string {
  let endOffset = 0;
  for (const word of dictionary.segmentText(text)) {
    endOffset += word.length;
    if (endOffset > offset) return word;
  }
  return '';
}

/** Returns null unless the typed character has the symbols that the expected one has in `wording`. */
function createWrongPick(
  { typed, expected }: Substitution,
  wording: string,
  dictionary: Dictionary,
): WrongPick | null {
  const syllableIndex = extractHanCharacters(wording.slice(0, expected.offset)).length;
  const expectedReading = dictionary.getReadings(wording)[syllableIndex] ?? '';
  const readings = dictionary.listReadingOptions(typed.character).map(({ reading }) => reading);
  const typedReading =
    readings.find((reading) => reading === expectedReading) ??
    readings.find((reading) => removeTone(reading) === removeTone(expectedReading));
  if (typedReading === undefined) return null;

  const isSimplified = dictionary.detectScript(typed.character) === 'simplified';
  const soundCause = typedReading === expectedReading ? 'sameSound' : 'otherTone';
  return {
    offset: typed.offset,
    typed: { character: typed.character, reading: typedReading },
    expected: { character: expected.character, reading: expectedReading },
    cause: isSimplified ? 'simplified' : soundCause,
    expectedWord: findWordAt(wording, expected.offset, dictionary),
  };
}

/**
 * Compares `text` with each wording of the turn's reply. Characters count as wrong picks only if
 * replacing them with homophones gives a whole accepted wording.
 */
export function judgeReply(text: string, turn: ChatTurn, dictionary: Dictionary): Judgement {
  const listSpellings = memoize((character: string) =>
    dictionary.listReadingOptions(character).map(({ reading }) => removeTone(reading)),
  );
  const isHomophone = ({ typed, expected }: Substitution) =>
    intersection(listSpellings(typed.character), listSpellings(expected.character)).length > 0;

  const tokens = tokenizeText(text);
  const alignments = listWordings(turn).flatMap((wording) =>
    listAlignments(tokens, wording, isHomophone).map((substitutions) => ({
      wording,
      substitutions,
    })),
  );
  const closestFirst = sortBy(alignments, [({ substitutions }) => substitutions.length]);
  for (const { wording, substitutions } of closestFirst) {
    const wrongPicks = substitutions.map((substitution) =>
      createWrongPick(substitution, wording, dictionary),
    );
    if (wrongPicks.every((wrongPick) => wrongPick !== null)) {
      return { verdict: wrongPicks.length === 0 ? 'accepted' : 'wrongPicks', wrongPicks };
    }
  }
  return { verdict: 'unknown', wrongPicks: [] };
}
