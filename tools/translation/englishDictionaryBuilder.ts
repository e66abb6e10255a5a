import fs from 'node:fs/promises';
import path from 'node:path';

import {
  DICTIONARY_ASSET_NAME,
  DICTIONARY_FILE_NAME,
  type DictionaryFile,
  type DictionaryRow,
} from '../../server/src/translation/english/dictionary';
import { MAX_CANDIDATE_COUNT } from '../../server/src/translation/english/lexicon';
import type { AssetBuilder } from '../assets/assetBuilder';
import { SOURCE_PACKAGES } from '../dictionary/sources/packageFiles';
import { COMMON_WORD_SCORE, type GlossMatch, scoreMatch } from './scoreMatch';
import { formatSense, listGlosses, readTranslationEntries, type TranslationEntry } from './senses';
import { createStatisticsLookup } from './wordStatistics';

/** An alternative that scores this far below the best match is too obscure to offer. */
const MAX_SCORE_GAP = 1.5;
/** Further senses are added to a meaning while it stays within this many characters. */
const PREFERRED_MEANING_LENGTH = 50;

function groupMatchesByHeadword(entries: readonly TranslationEntry[]): Map<string, GlossMatch[]> {
  const getStatistics = createStatisticsLookup(entries);
  const matchesByHeadword = new Map<string, GlossMatch[]>();
  for (const entry of entries) {
    const statistics = getStatistics(entry);
    for (const [senseIndex, sense] of entry.senses.entries()) {
      for (const [glossIndex, { headword, marker, letterCase }] of listGlosses(sense).entries()) {
        const isVerb = marker === 'infinitive';
        const isAcronym = letterCase === 'acronym';
        const matches = matchesByHeadword.get(headword) ?? [];
        matches.push({ entry, statistics, sense, senseIndex, glossIndex, isVerb, isAcronym });
        matchesByHeadword.set(headword, matches);
      }
    }
  }
  return matchesByHeadword;
}

/** Returns the matched sense, then other senses that distinguish the word from its synonyms. */
function formatMeaning({ entry, sense }: GlossMatch): string {
  let meaning = formatSense(sense);
  for (const otherSense of entry.senses.filter((other) => other !== sense)) {
    const extendedMeaning = `${meaning}; ${formatSense(otherSense)}`;
    if (extendedMeaning.length > PREFERRED_MEANING_LENGTH) break;
    meaning = extendedMeaning;
  }
  return meaning;
}

/** Keeps the best verbs, acronyms and other words, because a query can ask for each kind. */
function rankMatches(matches: readonly GlossMatch[]): DictionaryRow[] {
  const rankedMatches = matches
    .map((match) => ({ ...match, score: scoreMatch(match) }))
    .sort((left, right) => right.score - left.score);
  return rankedMatches
    .filter((match) => {
      const betterMatches = rankedMatches.filter(
        (other) =>
          other.isVerb === match.isVerb &&
          other.isAcronym === match.isAcronym &&
          other.score > match.score,
      );
      const isObscure = betterMatches.some(({ score }) => score - match.score > MAX_SCORE_GAP);
      return betterMatches.length < MAX_CANDIDATE_COUNT && !isObscure;
    })
    .map((match) => [
      // CC-CEDICT has 陽臺 and 哪裏 where everyday text in Taiwan has 陽台 and 哪裡.
      match.entry.traditional.replaceAll('臺', '台').replaceAll('裏', '裡'),
      formatMeaning(match),
      match.isVerb,
      match.score >= COMMON_WORD_SCORE,
      match.isAcronym,
    ]);
}

/** Ranks CC-CEDICT at build time, because its sources need several times the server's memory. */
export const englishDictionaryBuilder: AssetBuilder = {
  name: DICTIONARY_ASSET_NAME,
  inputPaths: [
    'tools/translation',
    'tools/dictionary/sources',
    'server/src/translation/english',
    ...SOURCE_PACKAGES.map((name) => `node_modules/${name}/package.json`),
  ],
  async build(outputDirectory) {
    const matchesByHeadword = groupMatchesByHeadword(readTranslationEntries());
    const dictionary: DictionaryFile = [...matchesByHeadword].map(([headword, matches]) => [
      headword,
      rankMatches(matches),
    ]);
    await fs.writeFile(
      path.join(outputDirectory, DICTIONARY_FILE_NAME),
      JSON.stringify(dictionary),
    );
  },
};
