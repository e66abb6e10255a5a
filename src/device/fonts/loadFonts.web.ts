import { once } from 'es-toolkit/function/once';
import { Asset } from 'expo-asset';

import courseHanFont from '../../../generated/course-fonts/han.woff2';
import zhuyinFont from '../../../generated/course-fonts/zhuyin.otf';
import commonHanFont from '../../../generated/fallback-fonts/han-common.woff2';
import rareHanFont from '../../../generated/fallback-fonts/han-rare.woff2';
import boldJapaneseFont from '../../../generated/japanese-fonts/bold.woff2';
import japaneseFont from '../../../generated/japanese-fonts/regular.woff2';
import { FONT_NAMES } from '../../core/zhuyin/fontNames';

function registerFont(name: string, asset: number): FontFace {
  const fontFace = new FontFace(name, `url("${Asset.fromModule(asset).uri}")`, { display: 'swap' });
  document.fonts.add(fontFace);
  return fontFace;
}

/** Loads the two small fonts. The browser fetches the large ones when a character needs them. */
export async function loadFonts(): Promise<void> {
  registerFont(FONT_NAMES.commonHan, commonHanFont);
  registerFont(FONT_NAMES.rareHan, rareHanFont);
  // A font that fails to load falls back to the system's, so it must not stop the app.
  await Promise.allSettled([
    registerFont(FONT_NAMES.zhuyin, zhuyinFont).load(),
    registerFont(FONT_NAMES.han, courseHanFont).load(),
  ]);
}

/** The browser fetches each font when text needs it, and shows the system's in the meantime. */
export const loadJapaneseFonts = once((): Promise<void> => {
  registerFont(FONT_NAMES.japanese, japaneseFont);
  registerFont(FONT_NAMES.boldJapanese, boldJapaneseFont);
  return Promise.resolve();
});
