import { openTestStores } from '../../test/support/stores';

test('concurrent changes to the settings are both kept', async () => {
  const { settings } = await openTestStores();
  await Promise.all([
    settings.updateSettings({ voice: 'male' }),
    settings.updateSettings({ hints: 'never' }),
  ]);
  expect(settings.current).toMatchObject({ voice: 'male', hints: 'never' });
});
