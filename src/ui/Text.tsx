import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { ScalableText } from './ScalableText';
import { CHINESE_LANGUAGE, CHINESE_TEXT_PROPS, FONT_FAMILIES } from './theme/fontFamilies';
import { useColors } from './theme/theme';
import type { ColorName } from './theme/tokens';

const presets = StyleSheet.create({
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 21, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  small: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 },
  chinese: { fontSize: 26, lineHeight: 34 },
});

const scriptStyles = StyleSheet.create({
  // The bundled fonts have one weight, and Android ignores a custom font at any other.
  han: { fontFamily: FONT_FAMILIES.han, fontWeight: '400' },
  zhuyin: { fontFamily: FONT_FAMILIES.zhuyin, fontWeight: '400' },
});

const ZHUYIN_RUN = /[ㄅ-ㄩˊˇˋ˙␣]+/u;
const HAN_RUN = /[\p{Script=Han}、。「」『』，！？：；（）]+/u;
const CHINESE_RUN = new RegExp(`(${ZHUYIN_RUN.source}|${HAN_RUN.source})`, HAN_RUN.flags);

/** Wraps each run of Han characters or Zhuyin in the font for its script. */
function renderScriptRuns(text: string) {
  return text.split(CHINESE_RUN).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <NativeText
        key={index}
        {...CHINESE_TEXT_PROPS}
        style={ZHUYIN_RUN.test(run) ? scriptStyles.zhuyin : scriptStyles.han}
      >
        {run}
      </NativeText>
    ),
  );
}

function isChineseText(text: string): boolean {
  return CHINESE_RUN.test(text) && !/[a-z]/i.test(text);
}

interface TextProps extends NativeTextProps {
  children: string | number;
  preset?: keyof typeof presets;
  color?: ColorName;
  centered?: boolean;
}

export function Text({
  children,
  preset = 'body',
  color = 'text',
  centered,
  style,
  ...nativeProps
}: TextProps) {
  const colors = useColors();
  const text = String(children);
  return (
    <ScalableText
      accessibilityLanguage={isChineseText(text) ? CHINESE_LANGUAGE : undefined}
      {...nativeProps}
      style={[presets[preset], { color: colors[color] }, centered && styles.centered, style]}
    >
      {renderScriptRuns(text)}
    </ScalableText>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
