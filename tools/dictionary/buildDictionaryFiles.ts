import { mapValues } from 'es-toolkit/map';

import { encodeText } from '../../src/core/dictionary/format/PackedTable';
import {
  encodeCharacterForm,
  encodeMeaning,
  encodeReadingOptions,
  encodeWord,
  encodeWordForm,
} from '../../src/core/dictionary/format/records';
import { type DictionaryFiles, packTableFile } from '../../src/core/dictionary/format/tableFile';
import { loadSourceData } from './sourceData';
import { buildMeanings } from './tables/meanings';
import { listOtherWordReadingKeys } from './tables/otherWordReadings';
import { buildReadingOptions, countReadings } from './tables/readingOptions';
import { buildCharacterForms, buildTraditionalForms, buildWordForms } from './tables/scriptForms';
import { buildWords } from './tables/words';

export function buildDictionaryFiles(): DictionaryFiles {
  const data = loadSourceData();
  const words = buildWords(data);
  const readingCounts = countReadings(data, words);
  const characterForms = buildCharacterForms(data);
  return {
    readings: packTableFile('readings', {
      words: mapValues(words, encodeWord),
      readingOptions: mapValues(
        buildReadingOptions(data, words, readingCounts),
        encodeReadingOptions,
      ),
      characterForms: mapValues(characterForms, encodeCharacterForm),
      wordForms: mapValues(buildWordForms(data, characterForms), encodeWordForm),
      traditionalForms: mapValues(buildTraditionalForms(data), encodeText),
      otherWordReadings: new Map(listOtherWordReadingKeys(data, words).map((key) => [key, []])),
    }),
    meanings: packTableFile('meanings', {
      meanings: mapValues(buildMeanings(data, words), encodeMeaning),
    }),
  };
}
