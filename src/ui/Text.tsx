import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { getLanguage } from '../i18n/language';
import { getAccessibilityLanguage } from './accessibilityLanguage';
import { ScalableText } from './ScalableText';
import { type ScriptRun, splitScriptRuns } from './scriptRuns';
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
  // Each bundled font has one weight, and Android ignores a custom font at any other.
  chinese: { fontFamily: FONT_FAMILIES.han, fontWeight: '400' },
  zhuyin: { fontFamily: FONT_FAMILIES.zhuyin, fontWeight: '400' },
  japanese: { fontFamily: FONT_FAMILIES.japanese, fontWeight: '400' },
  boldJapanese: { fontFamily: FONT_FAMILIES.boldJapanese, fontWeight: '400' },
});

const MIN_BOLD_WEIGHT = 600;

/** Wraps each run in the font for its script. */
function renderScriptRuns(runs: readonly ScriptRun[], isBold: boolean) {
  return runs.map(({ text, script }, index) =>
    script === null ? (
      text
    ) : (
      <NativeText
        key={index}
        {...(script !== 'japanese' && CHINESE_TEXT_PROPS)}
        style={script === 'japanese' && isBold ? scriptStyles.boldJapanese : scriptStyles[script]}
      >
        {text}
      </NativeText>
    ),
  );
}

function hasOnlyChinese(runs: readonly ScriptRun[]): boolean {
  return (
    runs.some(({ script }) => script !== null) &&
    runs.every(({ text, script }) => script !== 'japanese' && !/[a-z]/i.test(text))
  );
}

interface TextProps extends NativeTextProps {
  children: string | number;
  preset?: keyof typeof presets;
  color?: ColorName;
  centered?: boolean;
  /** Marks Chinese content, whose characters would otherwise take Japanese forms in Japanese. */
  isChinese?: boolean;
}

export function Text({
  children,
  preset = 'body',
  color = 'text',
  centered,
  isChinese = false,
  style,
  ...nativeProps
}: TextProps) {
  const colors = useColors();
  const runs = splitScriptRuns(String(children), getLanguage(), isChinese);
  const { fontWeight } = StyleSheet.flatten<TextStyle>([presets[preset], style]);
  return (
    <ScalableText
      accessibilityLanguage={hasOnlyChinese(runs) ? CHINESE_LANGUAGE : getAccessibilityLanguage()}
      {...nativeProps}
      style={[presets[preset], { color: colors[color] }, centered && styles.centered, style]}
    >
      {renderScriptRuns(runs, Number(fontWeight) >= MIN_BOLD_WEIGHT)}
    </ScalableText>
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
