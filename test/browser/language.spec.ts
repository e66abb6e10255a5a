import { expect, test } from './support/app';

/** Opens the intro, and returns the URLs that were requested until it showed `nextLabel`. */
async function openIntro(page, nextLabel) {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  await page.goto('/');
  await expect(page.getByTestId('intro-next')).toHaveText(nextLabel);
  await page.evaluate(() => document.fonts.ready);
  return urls;
}

function countDownloads(urls) {
  const countUrls = (substring) => urls.filter((url) => url.includes(substring)).length;
  return {
    languages: countUrls('/resources-'),
    japaneseFonts: countUrls('/japanese-fonts/'),
    fallbackFonts: countUrls('/fallback-fonts/'),
  };
}

test('an English browser downloads one language and no Japanese font', async ({ page }) => {
  const urls = await openIntro(page, 'Next');
  expect(countDownloads(urls)).toEqual({ languages: 1, japaneseFonts: 0, fallbackFonts: 0 });
});

test.describe('a Japanese browser', () => {
  test.use({ locale: 'ja-JP' });

  test('downloads one language and its fonts', async ({ page }) => {
    const urls = await openIntro(page, '次へ');
    expect(countDownloads(urls)).toEqual({ languages: 1, japaneseFonts: 2, fallbackFonts: 0 });
  });
});
