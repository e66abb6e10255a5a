import { use } from 'react';
import { Text, type TextProps } from 'react-native';

import { FontScaleContext, MaxFontScaleContext } from './theme/theme';

/** Unstyled text that remounts when the system's font size changes, or it would keep its bounds. */
export function ScalableText(props: TextProps) {
  const maxFontScale = props.maxFontSizeMultiplier ?? use(MaxFontScaleContext);
  return <Text key={use(FontScaleContext)} {...props} maxFontSizeMultiplier={maxFontScale} />;
}
