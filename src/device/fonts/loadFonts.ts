import { loadAsync } from 'expo-font';

import zhuyinFont from '../../../generated/course-fonts/zhuyin.otf';
import { FONT_NAMES } from '../../core/zhuyin/fontNames';

/**
 * Loads the generated Zhuyin font. app.json embeds the 7 MB Han font in the native projects, because
 * Android hashes every font that is loaded here at each launch.
 */
export function loadFonts(): Promise<void> {
  return loadAsync({ [FONT_NAMES.zhuyin]: zhuyinFont });
}
