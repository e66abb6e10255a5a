import fs from 'node:fs';
import path from 'node:path';

import { countBy, sumBy, uniq } from 'es-toolkit';
import { Converter } from 'opencc-js';

import { appendValue } from '../../server/src/translation/appendValue';
import { readTsvRows } from '../../server/src/translation/dataFiles';
import type { ForeignLanguage } from '../../server/src/translation/foreign/grammars/grammars';
import type { Concept, Gloss, WordSense } from './concept';

const WIKTIONARY_DIRECTORY = 'extended_omw/wikt';
const ISO_639_3_CODES = {
  ja: 'jpn',
  ko: 'kor',
  vi: 'vie',
  id: 'ind',
  de: 'deu',
  fr: 'fra',
  es: 'spa',
};
const CHINESE_FILES = [`${WIKTIONARY_DIRECTORY}/wn-wikt-cmn.tab`, 'omw-1.4/cow/wn-data-cmn.tab'];

/** Larger than Wiktionary's extracts, and less precise. */
const WORDNET_FILES: Partial<Record<ForeignLanguage, string>> = {
  id: 'omw-1.4/msa/wn-data-ind.tab',
  es: 'omw-1.4/mcr/wn-data-spa.tab',
};
const WORDNET_WEIGHT = 0.2;
/** A synset that Wiktionary has in fewer languages is too obscure to take from a wordnet. */
const MIN_WORDNET_LANGUAGE_COUNT = 3;
const VERB_TYPE = '2';

function readLemmas(filePath: string): { synsetId: string; lemma: string }[] {
  return readTsvRows(filePath)
    .filter(([, type]) => type?.endsWith('lemma'))
    .map(([synsetId = '', , lemma = '']) => ({
      // A satellite is a kind of adjective, and the Chinese wordnet writes 可以+的.
      synsetId: synsetId.replace('-s', '-a'),
      lemma: lemma.replace(/\+.*/, '').trim(),
    }));
}

function readGlossesBySynset(senseIndexPath: string): Map<string, Gloss[]> {
  const sensesByTerm = new Map<string, { synsetId: string; frequency: number }[]>();
  for (const line of fs.readFileSync(senseIndexPath, 'utf8').trim().split('\n')) {
    const [senseKey = '', offset, senseNumber, tagCount] = line.split(' ');
    const [lemma = '', type = ''] = senseKey.split(/[%:]/);
    const term = (type === VERB_TYPE ? 'to ' : '') + lemma.replaceAll('_', ' ');
    appendValue(sensesByTerm, term, {
      synsetId: `${offset}-${'nvara'[Number(type) - 1]}`,
      frequency: Number(tagCount) + 1 / Number(senseNumber),
    });
  }
  const glossesBySynset = new Map<string, Gloss[]>();
  for (const [term, senses] of sensesByTerm) {
    const termFrequency = sumBy(senses, ({ frequency }) => frequency);
    for (const { synsetId, frequency } of senses) {
      const senseShare = frequency / termFrequency;
      const weight = Math.sqrt(senseShare) * Math.log10(3 + frequency);
      appendValue(glossesBySynset, synsetId, { term, weight, senseShare });
    }
  }
  return glossesBySynset;
}

/** Everyday senses are translated into more languages than rare ones. */
function countLanguagesBySynset(directory: string): Record<string, number> {
  const synsetIds = fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.tab'))
    .flatMap((fileName) =>
      uniq(readLemmas(path.join(directory, fileName)).map((row) => row.synsetId)),
    );
  return countBy(synsetIds, (synsetId) => synsetId);
}

/** `corporaDirectory` is the `corpora` directory of NLTK's data. */
export function createWordnetReader(
  corporaDirectory: string,
): (language: ForeignLanguage) => WordSense[] {
  const resolvePath = (fileName: string) => path.join(corporaDirectory, fileName);
  const languageCounts = countLanguagesBySynset(resolvePath(WIKTIONARY_DIRECTORY));
  const convertToTraditional = Converter({ from: 'cn', to: 'tw' });
  const hintsBySynset = new Map<string, string[]>();
  for (const { synsetId, lemma } of CHINESE_FILES.map(resolvePath).flatMap(readLemmas)) {
    appendValue(hintsBySynset, synsetId, convertToTraditional(lemma));
  }
  const concepts = new Map<string, Concept>();
  for (const [synsetId, glosses] of readGlossesBySynset(resolvePath('wordnet/index.sense'))) {
    concepts.set(synsetId, { glosses, chineseHints: hintsBySynset.get(synsetId) ?? [] });
  }

  function readSenses(fileName: string, sourceWeight: number, minLanguageCount = 0): WordSense[] {
    const rows = readLemmas(resolvePath(fileName));
    const synonymCounts = countBy(rows, ({ synsetId }) => synsetId);
    return rows.flatMap(({ synsetId, lemma }) => {
      const concept = concepts.get(synsetId);
      const languageCount = languageCounts[synsetId] ?? 1;
      if (!concept || languageCount < minLanguageCount) return [];
      const weight = (sourceWeight * languageCount) / (synonymCounts[synsetId] ?? 1);
      return { headword: lemma, concept, weight };
    });
  }

  return (language) => {
    const code = ISO_639_3_CODES[language];
    const wordnetFile = WORDNET_FILES[language];
    return [
      ...readSenses(`${WIKTIONARY_DIRECTORY}/wn-wikt-${code}.tab`, 1),
      ...(wordnetFile ? readSenses(wordnetFile, WORDNET_WEIGHT, MIN_WORDNET_LANGUAGE_COUNT) : []),
    ];
  };
}
