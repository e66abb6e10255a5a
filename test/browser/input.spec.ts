import { expect, expectPrompt, getButton, openStage, test, typeKeys } from './support/app';

test.use({ hasTouch: true });

// With hints off, the prompt's text is the characters and the keys typed so far.
test.beforeEach(({ page }) =>
  openStage(page, 6, { settings: { hints: 'never', pinyin: 'never' } }),
);

async function expectTypedWithoutMiss(page, expectedText) {
  await expect(page.getByTestId('prompt')).toHaveText(expectedText);
  await expect(page.getByRole('button', { name: /next key/ })).toHaveCount(0);
}

async function getTouchPoint(page, key, id) {
  const box = await page.getByTestId(`key-${key}`).boundingBox();
  return { id, x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Returns false if the app cancelled the event's default action. */
function dispatchKeyDown(page, eventInit) {
  return page.evaluate((init) => document.body.dispatchEvent(new KeyboardEvent('keydown', init)), {
    bubbles: true,
    cancelable: true,
    ...eventInit,
  });
}

test('overlapping touches both count, in order', async ({ page }) => {
  const devtools = await page.context().newCDPSession(page);
  const first = await getTouchPoint(page, 'ㄋ', 0);
  const second = await getTouchPoint(page, 'ㄧ', 1);
  for (const [type, touchPoints] of [
    ['touchStart', [first]],
    ['touchStart', [first, second]],
    ['touchEnd', [first]],
    ['touchEnd', []],
  ]) {
    await devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await expectTypedWithoutMiss(page, '你ㄋㄧ好');
});

test('overlapping hardware keys both count, in order', async ({ page }) => {
  await page.keyboard.down('KeyS');
  await page.keyboard.down('KeyU');
  await page.keyboard.up('KeyS');
  await page.keyboard.up('KeyU');
  await expectTypedWithoutMiss(page, '你ㄋㄧ好');
});

test('a tap counts once', async ({ page }) => {
  await page.getByTestId('key-ㄋ').tap();
  await expectTypedWithoutMiss(page, '你ㄋ好');
});

test('a mouse click in the gap around a key counts once', async ({ page }) => {
  await page.getByTestId('key-ㄋ').click({ position: { x: 1, y: 1 } });
  await expectTypedWithoutMiss(page, '你ㄋ好');
});

test("a screen reader's click activates a key", async ({ page }) => {
  await page.getByTestId('key-ㄋ').dispatchEvent('click');
  await expectTypedWithoutMiss(page, '你ㄋ好');
});

test('a key counts while a system input method is on', async ({ page }) => {
  await dispatchKeyDown(page, { key: 'Process', code: 'KeyS' });
  await expectTypedWithoutMiss(page, '你ㄋ好');
});

for (const [name, eventInit] of [
  ["a held key's repeat", { code: 'KeyA', repeat: true }],
  ['the number pad', { code: 'Numpad1' }],
  ['a shortcut', { code: 'KeyA', metaKey: true }],
]) {
  test(`${name} is not a keystroke`, async ({ page }) => {
    await dispatchKeyDown(page, eventInit);
    await expectTypedWithoutMiss(page, '你好');
  });
}

test('the slash key does not reach the browser', async ({ page }) => {
  expect(await dispatchKeyDown(page, { key: '/', code: 'Slash' })).toBe(false);
});

test('space types instead of activating the focused play button', async ({ page }) => {
  await typeKeys(page, 'ㄋㄧˇㄏㄠˇㄒㄧㄝˋㄒㄧㄝˋㄗㄠˇㄢ');
  await getButton(page, 'Play sound').click();
  await page.evaluate(() => {
    window.playedClips = [];
    HTMLMediaElement.prototype.play = async function recordClip() {
      window.playedClips.push(this.src.match(/word-[a-z-]+/)[0]);
    };
  });
  await page.keyboard.press('Space');
  await expectPrompt(page, '再見');
  await expect.poll(() => page.evaluate(() => window.playedClips)).toEqual(['word-goodbye']);
});
