import { readDictionaryFile } from '../../../../tools/dictionary/loadDictionaryFromDisk';
import { openTableFile } from '../format/tableFile';
import { Lexicon } from '../Lexicon';
import { findContextRule, resolveReadings, RULES_BY_WORD } from './resolveReadings';

const lexicon = new Lexicon(openTableFile('readings', readDictionaryFile('readings')).words);

describe.each([...RULES_BY_WORD])('%s', (_word, rules) => {
  test.each(rules)('its rule gives $reading in $example', (rule) => {
    const words = lexicon.splitIntoWords(rule.example);
    expect(words.map((word, index) => findContextRule(words, index) ?? word.text)).toContain(rule);
    expect(resolveReadings(words)).toContain(rule.reading);
  });
});

test('a rule does not look past the end of the clause', () => {
  expect(resolveReadings(lexicon.splitIntoWords('我把書看完，當了老師'))).toContain('ㄉㄤ');
});

test('好學 keeps its stored reading when it describes a person', () => {
  expect(resolveReadings(lexicon.splitIntoWords('這個學生很好學'))).toContain('ㄏㄠˋ');
});

test('a character with no context keeps its default reading', () => {
  expect(resolveReadings(lexicon.splitIntoWords('得'))).toEqual(['ㄉㄜˊ']);
});

test('punctuation is not context', () => {
  expect(resolveReadings(lexicon.splitIntoWords('還。'))).toEqual(['ㄏㄞˊ']);
});
