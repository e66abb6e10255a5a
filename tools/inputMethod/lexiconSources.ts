import type { Dictionary } from '../../src/core/dictionary/dictionary';
import { containsHan } from '../../src/core/zhuyin/han';
import { loadDictionaryFromDisk } from '../dictionary/loadDictionaryFromDisk';
import type { Counter } from './Counter';
import { type ArpaWord, readArpaWords } from './sources/arpa';
import { type ChewingEntry, readChewingEntries } from './sources/chewing';
import { readEssayCounts } from './sources/essay';
import { type Clause, listEverydayWords, listTrainingClauses } from './trainingText';

export interface SourcePaths {
  readonly chewing: string;
  readonly essay: string;
  readonly arpa: string;
}

export interface LexiconSources {
  readonly dictionary: Dictionary;
  readonly chewingEntries: readonly ChewingEntry[];
  readonly essayCounts: Counter<string>;
  readonly arpaWords: ReadonlyMap<string, ArpaWord>;
  readonly clauses: readonly Clause[];
  readonly everydayWords: ReadonlySet<string>;
  /** The characters that can be typed. A word with any other character is left out. */
  readonly characters: ReadonlySet<string>;
}

export function loadLexiconSources(paths: SourcePaths): LexiconSources {
  const dictionary = loadDictionaryFromDisk();
  const chewingEntries = readChewingEntries(paths.chewing);
  const clauses = listTrainingClauses(dictionary);
  const everydayWords = listEverydayWords();
  const chewingCharacters = chewingEntries
    .map(({ text }) => text)
    .filter((text) => text.length === 1 && containsHan(text))
    .filter((character) => dictionary.convertToTraditional(character) === character);
  const ownText = [...everydayWords, ...clauses.map(({ text }) => text)].join('');
  return {
    dictionary,
    chewingEntries,
    essayCounts: readEssayCounts(paths.essay),
    arpaWords: readArpaWords(paths.arpa),
    clauses,
    everydayWords: new Set(everydayWords),
    characters: new Set([...chewingCharacters, ...ownText]),
  };
}
