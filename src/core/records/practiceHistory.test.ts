import { range } from 'es-toolkit';
import fc from 'fast-check';

import { createItemSession } from '../../../test/support/sessions';
import { addSessions, EMPTY_HISTORY, MAX_DAILY_TOTALS_COUNT } from './practiceHistory';

const missed = createItemSession(['word-hello', 'word-bus'], { substitutions: { ˇ: 'ˊ' } });
const clean = createItemSession(['word-hello']);
const getMistakes = (...sessions) => addSessions(EMPTY_HISTORY, sessions).mistakesByItemId;

test('only an item with a miss becomes a mistake', () => {
  expect(Object.keys(getMistakes(missed))).toEqual(['word-hello']);
});

test('misses accumulate while a mistake is unresolved', () => {
  expect(getMistakes(missed, missed)['word-hello'].missCount).toBe(4);
});

test('a run without a miss resolves the mistake', () => {
  expect(getMistakes(missed, clean)).toEqual({});
});

test('a key records what was typed instead', () => {
  expect(addSessions(EMPTY_HISTORY, [missed, clean]).keys['ˇ']).toMatchObject({
    missCount: 2,
    substitutions: { ˊ: 2 },
  });
});

test('adding sessions in two batches equals adding them in one', () => {
  const arbitrarySessions = fc.array(fc.constantFrom(missed, clean));
  fc.assert(
    fc.property(arbitrarySessions, arbitrarySessions, (first, second) => {
      expect(addSessions(addSessions(EMPTY_HISTORY, first), second)).toEqual(
        addSessions(EMPTY_HISTORY, [...first, ...second]),
      );
    }),
  );
});

describe('after 100 days of practice', () => {
  const createSessionOnDay = (day) =>
    createItemSession(['symbol-b'], { endedAt: new Date(2027, 0, day, 12) });
  const history = addSessions(EMPTY_HISTORY, range(100).map(createSessionOnDay));

  test('only the latest days keep their totals', () => {
    expect(Object.keys(history.totalsByDate)).toEqual(
      history.practiceDates.slice(-MAX_DAILY_TOTALS_COUNT),
    );
  });

  test('a clock that is set back does not count the first day twice', () => {
    expect(addSessions(history, [createSessionOnDay(0)]).practiceDates).toHaveLength(100);
  });
});
