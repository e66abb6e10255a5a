import { UNSORTED_FOLDER_ID } from '../../src/core/words/folder';
import { createItem } from '../support/items';
import { expect, openAppForLearner, test } from './support/app';

/** Returns the number of glyphs in Chinese text that Chromium drew from each kind of font. */
async function countGlyphsBySource(devtools) {
  const { root } = await devtools.send('DOM.getDocument');
  await devtools.send('CSS.enable');
  const selector = '[lang="zh-TW"] [dir]';
  const { nodeIds } = await devtools.send('DOM.querySelectorAll', {
    nodeId: root.nodeId,
    selector,
  });
  const counts = { bundled: 0, system: 0 };
  for (const nodeId of nodeIds) {
    const { fonts } = await devtools.send('CSS.getPlatformFontsForNode', { nodeId });
    for (const font of fonts) counts[font.isCustomFont ? 'bundled' : 'system'] += font.glyphCount;
  }
  return counts;
}

test('course, common and rare characters and their Zhuyin need no system font', async ({
  page,
}) => {
  const item = createItem('你鳳龘', 'ㄋㄧˇ ㄈㄥˋ ㄉㄚˊ');
  const seed = ({ words }) => words.addItems([item], UNSORTED_FOLDER_ID, 'typed');
  await openAppForLearner(page, { url: `/folder/${UNSORTED_FOLDER_ID}`, seed });
  await page.getByTestId('item-row').waitFor();
  const devtools = await page.context().newCDPSession(page);
  await expect.poll(() => countGlyphsBySource(devtools)).toEqual({ bundled: 12, system: 0 });
});
