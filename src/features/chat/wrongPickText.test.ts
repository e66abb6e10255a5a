import { loadDictionaryFromDisk } from '../../../tools/dictionary/loadDictionaryFromDisk';
import { CHATS } from '../../core/chat/chats';
import { judgeReply } from '../../core/chat/judging/judgeReply';
import { explainWrongPick, formatWrongPickQuestion } from './wrongPickText';

const dictionary = loadDictionaryFromDisk();
const findWrongPick = (text) =>
  judgeReply(text, CHATS['running-late'].turns[0], dictionary).wrongPicks[0];

test.each([
  ['a usual pair by its notes', '我還再捷運上', /^Both are ㄗㄞˋ\. 在 is “at”.* 再 is “again”/],
  ['another homophone by its meaning', '我孩在捷運上', /孩 means “child/],
  ['a wrong tone by both readings', '我還在捷雲上', /^運 is ㄩㄣˋ, and 雲 is ㄩㄣˊ\./],
  ['a Simplified character as such', '我还在捷運上', /^还 is Simplified/],
])('explainWrongPick explains %s', (_, text, expected) => {
  expect(explainWrongPick(findWrongPick(text), dictionary)).toMatch(expected);
});

test('the question names the word that holds the expected character', () => {
  expect(formatWrongPickQuestion(findWrongPick('我還在節運上'))).toBe(
    'Did you mean 捷 as in 捷運, not 節?',
  );
});
