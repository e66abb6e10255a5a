import { findCourseItem } from '../course/course';
import { findPackItem } from '../packs/packs';
import { ENGLISH_MEANINGS } from './en/meanings';
import { isIdentifiedByMeaning } from './meaningCues';

function findBundledItem(itemId) {
  return findCourseItem(itemId) ?? findPackItem(itemId);
}

test.each([
  ['a lesson character', 'character-cat'],
  ['a course word', 'word-teacher'],
  ['a pack word', 'word-pineapple'],
])('a unique meaning identifies %s', (_, itemId) => {
  expect(isIdentifiedByMeaning(findBundledItem(itemId), ENGLISH_MEANINGS)).toBe(true);
});

test.each([
  ['a word that shares one of its senses', 'word-glad'],
  ['a course word that shares a sense with a pack word', 'word-toilet'],
  ['a word whose sense differs from another only in parentheses', 'word-sunday'],
  ['a word whose sense differs from another only in its part of speech', 'word-rent'],
  ['a particle', 'word-particle-le'],
  ['a sentence', 'sentence-what-is-this'],
  ['a symbol', 'symbol-b'],
])('the meaning does not identify %s', (_, itemId) => {
  expect(isIdentifiedByMeaning(findBundledItem(itemId), ENGLISH_MEANINGS)).toBe(false);
});

test("the meaning does not identify a learner's own item", () => {
  const item = { id: 'own', hanzi: '菠蘿', zhuyin: ['ㄅㄛ', 'ㄌㄨㄛˊ'], meaning: 'pineapple' };
  expect(isIdentifiedByMeaning(item, ENGLISH_MEANINGS)).toBe(false);
});
