import { loadDictionaryFromDisk } from '../../../../tools/dictionary/loadDictionaryFromDisk';
import { CHATS } from '../chats';
import { getCorrection } from './correction';
import { judgeReply } from './judgeReply';

const dictionary = loadDictionaryFromDisk();
const correctReply = (text) =>
  getCorrection(judgeReply(text, CHATS['running-late'].turns[0], dictionary));

test('adjacent wrong picks are corrected together', () => {
  expect(correctReply('我還在節韻上')).toEqual({
    range: { start: 3, end: 5 },
    typedText: '節韻',
    expectedText: '捷運',
    expectedZhuyin: ['ㄐㄧㄝˊ', 'ㄩㄣˋ'],
  });
});

test('a separate wrong pick is left for the next correction', () => {
  expect(correctReply('我還再捷韻上').typedText).toBe('再');
});

test('an accepted reply has no correction', () => {
  expect(correctReply('我還在捷運上')).toBeNull();
});
