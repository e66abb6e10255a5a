import { loadAsync } from 'expo-font';

import zhuyinFont from '../../../generated/course-fonts/zhuyin.otf';
import boldJapaneseFont from '../../../generated/japanese-fonts/bold.ttf';
import japaneseFont from '../../../generated/japanese-fonts/regular.ttf';
import { FONT_NAMES } from '../../core/zhuyin/fontNames';

/**
 * Loads the generated Zhuyin font. app.json embeds the 7 MB Han font in the native projects, because
 * Android hashes every font that is loaded here at each launch.
 */
export function loadFonts(): Promise<void> {
  return loadAsync({ [FONT_NAMES.zhuyin]: zhuyinFont });
}

export function loadJapaneseFonts(): Promise<void> {
  return loadAsync({
    [FONT_NAMES.japanese]: japaneseFont,
    [FONT_NAMES.boldJapanese]: boldJapaneseFont,
  });
}
