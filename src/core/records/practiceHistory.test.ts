import fc from 'fast-check';

import { createItemSession } from '../../../test/support/sessions';
import { addSessions, EMPTY_HISTORY } from './practiceHistory';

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
