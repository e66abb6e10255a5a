import { createFinishedChat, createPathSessions } from '../../../test/support/sessions';
import { addSessions, EMPTY_HISTORY } from '../records/practiceHistory';
import { listStageProgress } from '../records/stageProgress';
import { CHAT_IDS } from './chatIds';
import { findNextChatId, isChatUnlocked } from './chatProgress';

const finishChats = (chatIds) =>
  addSessions(
    EMPTY_HISTORY,
    chatIds.map((chatId) => createFinishedChat(chatId)),
  );

test.each([
  [5, false],
  [6, true],
])('after stage %i, isChatUnlocked is %s', (stageId, expected) => {
  const history = addSessions(EMPTY_HISTORY, createPathSessions(stageId));
  expect(isChatUnlocked(listStageProgress(history))).toBe(expected);
});

test('the next chat is the first unfinished one', () => {
  expect(findNextChatId(finishChats([CHAT_IDS[0], CHAT_IDS[2]]))).toBe(CHAT_IDS[1]);
});

test('there is no next chat when all are finished', () => {
  expect(findNextChatId(finishChats(CHAT_IDS))).toBeUndefined();
});
