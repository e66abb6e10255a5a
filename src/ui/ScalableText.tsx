import { use } from 'react';
import { Text, type TextProps } from 'react-native';

import { FontScaleContext } from './theme/theme';

/** Unstyled text that remounts when the system's font size changes, or it would keep its bounds. */
export function ScalableText(props: TextProps) {
  return <Text key={use(FontScaleContext)} {...props} />;
}
