import fc from 'fast-check';

import { CHATS } from './chats';
import {
  addAttempt,
  finishTurn,
  getExchangeOutcome,
  listWrongPicks,
  revealReply,
  startConversation,
} from './conversation';

const chat = CHATS['running-late'];
const wrongPick = { typed: { character: '再' }, expected: { character: '在' } };
const ACCEPTED = { text: '我還在捷運上', verdict: 'accepted', wrongPicks: [] };
const MISPICKED = { text: '我還再捷運上', verdict: 'wrongPicks', wrongPicks: [wrongPick] };
const UNKNOWN = { text: '我在路上', verdict: 'unknown', wrongPicks: [] };

test('an accepted reply starts the next turn', () => {
  expect(addAttempt(startConversation(chat), ACCEPTED).currentExchange.turn).toBe(chat.turns[1]);
});

test.each([MISPICKED, UNKNOWN])('the verdict $verdict keeps the turn open', (attempt) => {
  expect(addAttempt(startConversation(chat), attempt).currentExchange.turn).toBe(chat.turns[0]);
});

test('revealing a reply does not reveal the next one', () => {
  const conversation = addAttempt(revealReply(startConversation(chat)), ACCEPTED);
  expect(conversation.currentExchange.isRevealed).toBe(false);
});

test('a chat can be finished without any accepted reply', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(MISPICKED, UNKNOWN)), (attempts) => {
      const finished = chat.turns.reduce(
        (conversation) => finishTurn(attempts.reduce(addAttempt, conversation)),
        startConversation(chat),
      );
      expect(finished.currentExchange).toBeNull();
    }),
  );
});

test.each([
  ['unaided', [ACCEPTED], false],
  ['revealed', [ACCEPTED], true],
  ['corrected', [MISPICKED, ACCEPTED], false],
  ['reworded', [UNKNOWN, ACCEPTED], false],
  ['uncorrected', [MISPICKED], false],
  ['ownWording', [UNKNOWN], false],
])('getExchangeOutcome returns %s', (expected, attempts, isRevealed) => {
  expect(getExchangeOutcome({ attempts, isRevealed })).toBe(expected);
});

test('a wrong pick that is sent twice is listed once', () => {
  expect(listWrongPicks({ attempts: [MISPICKED, MISPICKED] })).toEqual([wrongPick]);
});
