import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { MaxFontScaleContext } from './theme/theme';

/** The window height that the fullest screen, a chat, needs at the default font scale. */
const HEIGHT_PER_FONT_SCALE = 500;

/** Limits the font scale of `children`, which must stay on screen, to what the window can fit. */
export function FontScaleLimit({ children }: { children: ReactNode }) {
  const maxFontScale = Math.max(1, useWindowDimensions().height / HEIGHT_PER_FONT_SCALE);
  return <MaxFontScaleContext value={maxFontScale}>{children}</MaxFontScaleContext>;
}
