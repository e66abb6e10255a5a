import { findCourseItem } from '../../../src/core/course/course';
import { listSpokenSyllables } from '../spokenSyllables';
import { checkTranscript } from './transcripts';

/** Returns + for each recognized syllable and - for each missed one. */
function formatChecks(itemId, transcript) {
  const item = findCourseItem(itemId);
  const checks = checkTranscript({ ...item, syllables: listSpokenSyllables(item) }, transcript);
  return checks.map(({ passed }) => (passed ? '+' : '-')).join('');
}

test.each([
  ['accepts punctuation', 'word-hello', '你好！', '++'],
  ['accepts Simplified characters', 'word-traffic-light', '红绿灯', '+++'],
  ['accepts homophones in any tone', 'word-night-market', '也是', '++'],
  ['accepts a word whose mainland reading differs', 'word-garbage-truck', '垃圾车', '+++'],
  ['accepts homophones of the Taiwan reading', 'word-garbage-truck', '勒色車', '+++'],
  ['accepts a digit', 'sentence-exit-two', '我們約在2號出口', '++++++++'],
  ['accepts a two-digit number', 'sentence-late', '抱歉,我会晚10分钟到', '+++++++++'],
  ['counts a wrong syllable', 'word-hello', '李好', '-+'],
  ['counts an omission once', 'word-bubble-tea', '珍奶茶', '+-++'],
  ['counts every syllable of an empty transcript', 'word-hello', '', '--'],
  ['counts every syllable of an English transcript', 'word-hello', 'Hello', '--'],
])('%s', (_, itemId, transcript, expected) => {
  expect(formatChecks(itemId, transcript)).toBe(expected);
});
