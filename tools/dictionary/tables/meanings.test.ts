import { MEANING_CORRECTIONS } from '../corrections/meanings';
import { MAX_GLOSS_LENGTH } from '../glosses';
import { loadDictionaryFromDisk } from '../loadDictionaryFromDisk';

const { findMeaning, getReadings } = loadDictionaryFromDisk();

test.each([
  ['the course', '水', 'water'],
  ['a pack', '鳥', 'bird'],
  ['a pack, not a slang sense', '草莓', 'strawberry'],
  ['a correction', '烏龜', 'turtle; tortoise'],
  ['the sense that its compounds share', '修', 'to repair'],
])('a meaning comes from %s: %s', (_source, word, expected) => {
  expect(findMeaning(word, getReadings(word))).toBe(expected);
});

test("a pack's meaning applies only to the reading that the pack teaches", () => {
  expect(findMeaning('得', ['ㄉㄜˊ'])).not.toBe(findMeaning('得', ['ㄉㄜ˙']));
});

test('every correction is the meaning of its word', () => {
  const unusedCorrections = MEANING_CORRECTIONS.filter(
    ({ hanzi, reading, meaning }) =>
      findMeaning(hanzi, reading ? [reading] : getReadings(hanzi)) !== meaning,
  );
  expect(unusedCorrections).toEqual([]);
});

test('no correction is longer than a gloss', () => {
  expect(MEANING_CORRECTIONS.filter(({ meaning }) => meaning.length > MAX_GLOSS_LENGTH)).toEqual(
    [],
  );
});
