import { NotoSansTC_400Regular } from '@expo-google-fonts/noto-sans-tc/400Regular';
import { loadAsync } from 'expo-font';

import zhuyinFont from '../../../generated/course-fonts/zhuyin.otf';
import { FONT_NAMES } from '../../core/zhuyin/fontNames';

/** Native text has no language tag, so only a bundled font guarantees Taiwan's character forms. */
export function loadFonts(): Promise<void> {
  return loadAsync({ [FONT_NAMES.zhuyin]: zhuyinFont, [FONT_NAMES.han]: NotoSansTC_400Regular });
}
