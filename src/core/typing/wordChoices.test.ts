import { createItem } from '../../../test/support/items';
import { loadDictionaryFromDisk } from '../../../tools/dictionary/loadDictionaryFromDisk';
import { listStageItems, STAGES } from '../course/course';
import { extractHanCharacters } from '../zhuyin/han';
import {
  getExpectedKey,
  getPendingChoice,
  pickCandidate,
  pressKey,
  startTyping,
} from './typingEngine';
import { createTypingTarget } from './typingTarget';
import { addWordChoices } from './wordChoices';

const dictionary = loadDictionaryFromDisk();
const createTarget = (item) => addWordChoices(createTypingTarget(item), dictionary);
const afterFirstWord = [...'ㄕˋ'].reduce(
  (state, key) => pressKey(state, key, 0),
  startTyping([createTarget(createItem('是老師', 'ㄕˋ ㄌㄠˇ ㄕ'))], 0),
);

const candidateTexts = getPendingChoice(afterFirstWord).candidates.map(({ text }) => text);

test('a typed word offers its homophones', () => {
  expect(candidateTexts).toEqual(expect.arrayContaining(['事', '市']));
});

test('the most frequent homophone is first', () => {
  expect(candidateTexts[0]).toBe('是');
});

test('the right candidate moves the cursor to the next word', () => {
  expect(getExpectedKey(pickCandidate(afterFirstWord, '是', 0))).toBe('ㄌ');
});

test('a wrong candidate changes nothing and is not a miss', () => {
  expect(pickCandidate(afterFirstWord, '事', 0)).toEqual(afterFirstWord);
});

test('every word and sentence of the course can be picked from its candidates', () => {
  for (const item of STAGES.slice(5).flatMap(listStageItems)) {
    const pickedTexts = createTarget(item)
      .syllables.flatMap(({ choice }) => choice ?? [])
      .map(({ word, candidates }) => candidates.find(({ text }) => text === word)?.text);
    expect(pickedTexts.join('')).toBe(extractHanCharacters(item.hanzi).join(''));
  }
});
