import { createMemoryStore } from '../../../dev/fakes/memoryStore';
import { mockSlowClock } from '../../../test/support/slowClock';

afterEach(() => jest.restoreAllMocks());

describe.each(['[{', 'null', '7', '{}', '[null]', '[{"key":"a:1"}]', '[{"key":7,"value":""}]'])(
  'the undo journal %s',
  (journal) => {
    const createEntries = () => new Map(Object.entries({ 'a:1': 'one', 'undo-journal': journal }));

    test('does not affect reads', async () => {
      expect(await createMemoryStore(createEntries()).readEntries('a:')).toEqual([['a:1', 'one']]);
    });

    test('is moved to another key by the next commit', async () => {
      const entries = createEntries();
      await createMemoryStore(entries).commit([{ key: 'a:2', value: 'two' }]);
      expect(Object.fromEntries(entries)).toEqual({
        'a:1': 'one',
        'a:2': 'two',
        'unreadable-undo-journal': journal,
      });
    });
  },
);

test('a read that starts during a commit of several time slices sees all of it', async () => {
  mockSlowClock();
  const store = createMemoryStore();
  const keys = ['a:1', 'a:2', 'a:3'];
  void store.commit(keys.map((key) => ({ key, value: '' })));
  expect(await store.listKeys('a:')).toEqual(keys);
});
