import { Text, View } from 'react-native';

import { createItem } from '../support/items';
import { advanceTime, openOwnItemSession, typeKeys } from '../support/renderApp';

/** Types the first key of 窗 in an item of `length` such characters, and returns what rendered. */
async function recordRenders(length) {
  await openOwnItemSession(createItem('窗'.repeat(length), Array(length).fill('ㄔㄨㄤ').join(' ')));
  await advanceTime(1000);
  const renderText = jest.spyOn(Text.prototype, 'render');
  const renderView = jest.spyOn(View.prototype, 'render');
  await typeKeys('ㄔ');
  const texts = renderText.mock.contexts.map((text) => text.props.children);
  const viewCount = renderView.mock.calls.length;
  renderText.mockRestore();
  renderView.mockRestore();
  return { texts, viewCount };
}

describe.each([1, 4, 60])('a key inside a syllable of an item of %i characters', (length) => {
  test('renders the text of two slots and the pressed key', async () => {
    expect((await recordRenders(length)).texts).toEqual(['ㄔ', 'ㄨ', 'ㄔ']);
  });

  test('renders only the views around that text', async () => {
    expect((await recordRenders(length)).viewCount).toBeLessThanOrEqual(12);
  });
});
