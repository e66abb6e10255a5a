import { GREEN_TEA } from '../../../test/support/items';
import { startItems } from '../../../test/support/practice';
import { findCourseItem } from '../course/course';

const NIGHT_MARKET = findCourseItem('word-night-market');

/** Names the cues that are given before any error. */
function formatRecallCues(item, strength) {
  const [{ cues }] = startItems([item], { mode: 'recall', strength }).exercises;
  const isGivenByName = {
    characters: cues.showsCharacters,
    meaning: cues.showsMeaning,
    sound: cues.sound === 'autoplay',
    pinyin: cues.pinyin === 'always',
    zhuyin: cues.zhuyin === 'always',
  };
  return Object.keys(isGivenByName)
    .filter((name) => isGivenByName[name])
    .join(' ');
}

test.each([
  ['new', 'characters meaning sound pinyin zhuyin'],
  ['seen', 'characters meaning sound pinyin'],
  ['learning', 'characters meaning sound'],
  ['familiar', 'characters'],
  ['strong', 'meaning'],
])('a %s word is asked with: %s', (strength, expected) => {
  expect(formatRecallCues(NIGHT_MARKET, strength)).toBe(expected);
});

test('a symbol is asked by its sound and Pinyin', () => {
  expect(formatRecallCues(findCourseItem('symbol-d'), 'strong')).toBe('meaning sound pinyin');
});

test('an item whose meaning may be ambiguous keeps its characters', () => {
  expect(formatRecallCues(GREEN_TEA, 'strong')).toBe('characters');
});

test('a lone character keeps its meaning', () => {
  expect(formatRecallCues(findCourseItem('character-good'), 'familiar')).toBe('characters meaning');
});
