import { readDictionaryFile } from '../../../../tools/dictionary/loadDictionaryFromDisk';
import { openTableFile } from '../format/tableFile';
import { Lexicon } from '../Lexicon';
import { findContextRule, resolveReadings, RULES_BY_WORD } from './resolveReadings';

const lexicon = new Lexicon(openTableFile('readings', readDictionaryFile('readings')).words);

describe.each([...RULES_BY_WORD])('%s', (word, rules) => {
  test.each(rules)('its rule gives $reading in $example', (rule) => {
    const words = lexicon.splitIntoWords(rule.example);
    expect(words.map(({ text }, index) => findContextRule(words, index) ?? text)).toContain(rule);
    expect(resolveReadings(words)).toContain(rule.reading);
  });

  test.each(rules)('its rule does not give $reading in $counterExample', (rule) => {
    const words = lexicon.splitIntoWords(rule.counterExample);
    const index = words.findIndex(({ text }) => text === word);
    expect(index).not.toBe(-1);
    expect(findContextRule(words, index)?.reading ?? words[index].zhuyin[0]).not.toBe(rule.reading);
  });
});

test('a rule does not look past the end of the clause', () => {
  expect(resolveReadings(lexicon.splitIntoWords('我背完了，包包給你'))).toContain('ㄅㄟˋ');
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
