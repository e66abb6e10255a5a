import { Text, View } from 'react-native';

import { createItem } from '../support/items';
import { advanceTime, openOwnItemSession, typeKeys } from '../support/renderApp';

/** Types `keys` in an item of `length` times 窗, and returns what the last key rendered. */
async function recordRenders(length, keys) {
  await openOwnItemSession(createItem('窗'.repeat(length), Array(length).fill('ㄔㄨㄤ').join(' ')));
  await typeKeys(keys.slice(0, -1));
  await advanceTime(1000);
  const renderText = jest.spyOn(Text.prototype, 'render');
  const renderView = jest.spyOn(View.prototype, 'render');
  await typeKeys(keys.at(-1));
  const texts = renderText.mock.contexts.map((text) => text.props.children);
  const viewCount = renderView.mock.calls.length;
  renderText.mockRestore();
  renderView.mockRestore();
  return { texts, viewCount };
}

describe.each([1, 4, 60])('a key inside a syllable of an item of %i characters', (length) => {
  test('renders the text of two slots and the pressed key', async () => {
    expect((await recordRenders(length, 'ㄔ')).texts).toEqual(['ㄔ', 'ㄨ', 'ㄔ']);
  });

  test('renders only the views around that text', async () => {
    expect((await recordRenders(length, 'ㄔ')).viewCount).toBeLessThanOrEqual(12);
  });
});

test.each([8, 60])(
  'a key that ends a syllable renders only the changed cells of %i characters',
  async (length) => {
    expect((await recordRenders(length, 'ㄔㄨㄤ ')).viewCount).toBeLessThanOrEqual(26);
  },
);
