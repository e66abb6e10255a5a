import { subDays } from 'date-fns/subDays';

import { createFinishedChat, createItemSession } from '../../../test/support/sessions';
import { getWeeklySpeedChange, listRecentDays } from './dailyTotals';
import { addSessions, EMPTY_HISTORY } from './practiceHistory';
import { getAccuracy, getCharactersPerMinute } from './totals';

const practice = createItemSession(['word-hello'], { substitutions: { ˇ: 'ˊ' } });
const chat = createFinishedChat('dinner');
const createHistory = (...sessions) => addSessions(EMPTY_HISTORY, sessions);

test('a chat adds a session and its time to its day', () => {
  expect(createHistory(chat).totalsByDate[chat.localDate]).toMatchObject({
    sessionCount: 1,
    activeMs: 60_000,
  });
});

test.each([
  ['accuracy', getAccuracy],
  ['speed', getCharactersPerMinute],
])('a chat leaves %s unchanged', (_, getValue) => {
  expect(getValue(createHistory(practice, chat).totals)).toBe(
    getValue(createHistory(practice).totals),
  );
});

test('a week with only chats has no speed to compare', () => {
  const now = new Date();
  const history = createHistory(
    createFinishedChat('dinner', { endedAt: subDays(now, 8) }),
    practice,
  );
  expect(getWeeklySpeedChange(listRecentDays(history, now))).toBeNull();
});

test('a worse replay keeps the best result of a chat', () => {
  const replay = createFinishedChat('dinner', { verdicts: ['unknown'] });
  expect(createHistory(chat, replay).bestResultsByChatId.dinner).toEqual({
    replyCount: 1,
    firstTryCount: 1,
  });
});
