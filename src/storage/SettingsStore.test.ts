import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { createLearnerEntries, openTestStores } from '../../test/support/stores';
import { DEFAULT_SETTINGS } from './schemas/settings';

const STORED_SETTINGS = { ...DEFAULT_SETTINGS, introDone: true, voice: 'male', hints: 'never' };

async function readSettings(storedSettings) {
  const entries = new Map([['settings:current', JSON.stringify(storedSettings)]]);
  return (await openTestStores(createMemoryStore(entries))).settings.current;
}

test('concurrent changes to the settings are both kept', async () => {
  const { settings } = await openTestStores();
  await Promise.all([
    settings.updateSettings({ voice: 'male' }),
    settings.updateSettings({ hints: 'never' }),
  ]);
  expect(settings.current).toMatchObject({ voice: 'male', hints: 'never' });
});

describe.each([
  ['a missing', undefined],
  ['an invalid', { isInvalid: true }],
])('%s field', (_fault, value) => {
  const fields = Object.keys(DEFAULT_SETTINGS).filter((field) => field !== 'analyticsOn');

  test.each(fields)('%s takes its default, and the others stay', async (field) => {
    expect(await readSettings({ ...STORED_SETTINGS, [field]: value })).toEqual({
      ...STORED_SETTINGS,
      [field]: DEFAULT_SETTINGS[field],
    });
  });

  test('analyticsOn does not switch usage counts on', async () => {
    expect(await readSettings({ ...STORED_SETTINGS, analyticsOn: value })).toEqual({
      ...STORED_SETTINGS,
      analyticsOn: false,
    });
  });
});

test.each([
  ['always', true, 'always'],
  ['afterError', true, 'afterError'],
  ['never', true, 'never'],
  ['always', false, 'never'],
])(
  'format 1 with hints %s and showPinyin %s shows Pinyin %s',
  async (hints, showPinyin, expected) => {
    expect(await readSettings({ hints, showPinyin })).toMatchObject({ hints, pinyin: expected });
  },
);

test('a used store that has lost its settings does not switch usage counts on', async () => {
  const entries = await createLearnerEntries({ completedStageCount: 1 });
  entries.delete('settings:current');
  const { settings } = await openTestStores(createMemoryStore(entries));
  expect(settings.current.analyticsOn).toBe(false);
});
