import fc from 'fast-check';

import {
  createItemSession,
  createRecallSession,
  getTestDate,
} from '../../../test/support/sessions';
import { formatLocalDate } from '../records/localDate';
import { addSessions, EMPTY_HISTORY } from '../records/practiceHistory';
import { GRADES } from '../records/session';
import { getReviewQueue, sortByReviewNeed } from './reviewQueue';
import { getStrength } from './strength';

const createHistory = (...sessions) => addSessions(EMPTY_HISTORY, sessions);
const getQueue = (history, day) => getReviewQueue(history, formatLocalDate(getTestDate(day)));

test.each([
  ['again', 0, []],
  ['again', 1, ['a']],
  ['good', 3, []],
  ['good', 4, ['a']],
])('after the grade "%s", the due items on day %i are %j', (grade, day, expected) => {
  expect(getQueue(createHistory(createRecallSession({ a: grade }, 0)), day).dueIds).toEqual(
    expected,
  );
});

test('missed items come first, then the longest overdue', () => {
  const history = createHistory(
    createRecallSession({ a: 'good', b: 'hard' }, 0),
    createRecallSession({ c: 'again' }, 9),
  );
  expect(getQueue(history, 10).dueIds).toEqual(['c', 'b', 'a']);
});

test('an item that was only copied waits to be asked', () => {
  const history = createHistory(createItemSession(['word-hello']));
  expect(getQueue(history, 0)).toEqual({ dueIds: [], unaskedIds: ['word-hello'] });
});

test('a clean repeat resolves the mistake, and the item is still due the next day', () => {
  const session = {
    ...createItemSession(['word-hello'], { substitutions: { ㄋ: 'ㄌ' }, endedAt: getTestDate(0) }),
    recalls: ['again', 'good'].map((grade) => ({ itemId: 'word-hello', grade })),
  };
  const history = createHistory(session);
  expect([history.mistakesByItemId, getQueue(history, 1).dueIds]).toEqual([{}, ['word-hello']]);
});

test.each([
  [[], 'new'],
  [[0], 'learning'],
  [[0, 0, 0, 0], 'learning'],
  [[0, 4], 'familiar'],
  [[0, 4, 35], 'strong'],
])('recalls on the days %j make an item %s', (days, expected) => {
  const history = createHistory(...days.map((day) => createRecallSession({ a: 'good' }, day)));
  expect(getStrength(history, 'a')).toBe(expected);
});

describe('after the clock is set back by a year', () => {
  const history = createHistory(
    createRecallSession({ a: 'good' }, 365),
    createRecallSession({ b: 'again' }, 0),
  );

  test.each([
    [0, []],
    [1, ['b']],
    [4, ['b', 'a']],
  ])('items keep their intervals: on day %i, %j are due', (day, expected) => {
    expect(getQueue(history, day).dueIds).toEqual(expected);
  });
});

test('whatever the grades and dates, an item is due within 180 days of its last review', () => {
  const arbitraryReview = fc.tuple(
    fc.constantFrom(...GRADES),
    fc.integer({ min: -2000, max: 2000 }),
  );
  fc.assert(
    fc.property(fc.array(arbitraryReview, { minLength: 1 }), (reviews) => {
      const history = createHistory(
        ...reviews.map(([grade, day]) => createRecallSession({ a: grade }, day)),
      );
      expect(getQueue(history, reviews.at(-1)[1] + 180).dueIds).toEqual(['a']);
    }),
  );
});

test('a folder offers missed items, then due ones, then those never practised', () => {
  const history = createHistory(
    createRecallSession({ due: 'good' }, 0),
    createRecallSession({ known: 'good', missed: 'again' }, 9),
  );
  const items = ['known', 'new', 'due', 'missed'].map((id) => ({ id }));
  const sortedItems = sortByReviewNeed(items, history, formatLocalDate(getTestDate(10)));
  expect(sortedItems.map(({ id }) => id)).toEqual(['missed', 'due', 'new', 'known']);
});
