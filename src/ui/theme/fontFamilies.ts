import { Platform } from 'react-native';

import { FONT_NAMES } from '../../core/zhuyin/fontNames';

const WEB_HAN_STACK = `${FONT_NAMES.han}, ${FONT_NAMES.commonHan}, ${FONT_NAMES.rareHan}`;
const WEB_LATIN_STACK = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial';

/** A kanji outside the bundled subset takes the system's form before Taiwan's. */
function getJapaneseFamily(fontName: string): string {
  return Platform.select({ web: `${fontName}, sans-serif, ${WEB_HAN_STACK}`, default: fontName });
}

function getWebInputFamily(...fontNames: string[]): string {
  return [FONT_NAMES.zhuyin, WEB_LATIN_STACK, ...fontNames, 'sans-serif'].join(', ');
}

/** Phones accept one family for a run of text; browsers accept a list of fallbacks. */
export const FONT_FAMILIES = {
  zhuyin: Platform.select({ web: `${FONT_NAMES.zhuyin}, sans-serif`, default: FONT_NAMES.zhuyin }),
  /**
   * Native text has no language tag, so only the embedded font guarantees Taiwan's character forms.
   * iOS finds it by its PostScript name, and Android by its file name.
   */
  han: Platform.select({
    ios: 'NotoSansTC-Regular',
    android: 'NotoSansTC_400Regular',
    default: `${WEB_HAN_STACK}, sans-serif`,
  }),
  japanese: getJapaneseFamily(FONT_NAMES.japanese),
  boldJapanese: getJapaneseFamily(FONT_NAMES.boldJapanese),
};

/** For text fields, whose content cannot be split into runs. */
export const INPUT_FONT_FAMILIES = {
  default: Platform.select({ web: getWebInputFamily(WEB_HAN_STACK) }),
  chinese: Platform.select({
    // In this order, the kana of a placeholder do not make the browser fetch the largest font.
    web: getWebInputFamily(
      FONT_NAMES.han,
      FONT_NAMES.commonHan,
      FONT_NAMES.japanese,
      FONT_NAMES.rareHan,
    ),
    default: FONT_FAMILIES.han,
  }),
  japanese: Platform.select({
    web: getWebInputFamily(FONT_NAMES.japanese, WEB_HAN_STACK),
    default: FONT_FAMILIES.japanese,
  }),
};

/** VoiceOver reads `accessibilityLanguage` only from an outermost Text or an accessible view. */
export const CHINESE_LANGUAGE = 'zh-TW';

/** Tags an element and its descendants as Chinese in a browser. */
export const CHINESE_TEXT_PROPS = Platform.select<object>({ web: { lang: CHINESE_LANGUAGE } });
