import { encodeSyllable } from '../../src/core/dictionary/format/syllableCodes';
import {
  DEFAULT_READINGS,
  READING_REPLACEMENTS,
  SENSE_REPLACEMENTS,
} from './corrections/characterReadings';
import { PHRASE_READINGS } from './corrections/phraseReadings';
import { READING_EXAMPLES } from './corrections/usage';
import { FALSE_PHRASE_PATTERNS, FALSE_WORDS, WORD_READINGS } from './corrections/wordReadings';
import { loadDictionaryFromDisk, readDictionaryFile } from './loadDictionaryFromDisk';

const dictionary = loadDictionaryFromDisk();

test('the readings file is at most 2.5 MB', () => {
  expect(readDictionaryFile('readings').length).toBeLessThanOrEqual(2_500_000);
});

test('every corrected character and word has its listed reading', () => {
  const rows = [...DEFAULT_READINGS, ...WORD_READINGS];
  expect(rows.map(({ text }) => ({ text, zhuyin: dictionary.getReadings(text) }))).toEqual(rows);
});

test('every set phrase has its listed reading in running text', () => {
  const misreadPhrases = PHRASE_READINGS.filter(
    ({ text, character, reading }) =>
      dictionary.getReadings(`${text}。`)[text.indexOf(character)] !== reading,
  );
  expect(misreadPhrases).toEqual([]);
});

test('every reading replacement is a pair of real syllables', () => {
  expect(
    READING_REPLACEMENTS.filter(({ zhuyin }) => zhuyin.filter(encodeSyllable).length !== 2),
  ).toEqual([]);
});

test.each(SENSE_REPLACEMENTS)(
  '$example is read with $taiwanReading',
  ({ example, taiwanReading }) => {
    expect(dictionary.getReadings(example)).toContain(taiwanReading);
  },
);

test.each([...FALSE_WORDS])('%s is not a word', (text) => {
  expect(dictionary.segmentText(text)).not.toEqual([text]);
});

test.each(FALSE_PHRASE_PATTERNS)('$pattern matches $example', ({ pattern, example }) => {
  expect(example).toMatch(pattern);
});

test.each(READING_EXAMPLES)('%s is offered as %s with %s', (character, reading, exampleWord) => {
  expect(dictionary.listReadingOptions(character)).toContainEqual({ reading, exampleWord });
});
