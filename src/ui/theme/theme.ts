import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, LIGHT_COLORS } from './tokens';

export const ColorsContext = createContext<Colors>(LIGHT_COLORS);

/** The system's font scale. Unlike `useWindowDimensions`, it does not change on a rotation. */
export const FontScaleContext = createContext(1);

/** The `maxFontSizeMultiplier` of text that sets none. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

export function useColors(): Colors {
  return use(ColorsContext);
}

/** Returns a hook that gives the style sheet for the current colours. Each sheet is built once. */
export function createStylesHook<T extends StyleSheet.NamedStyles<T>>(
  defineStyles: (colors: Colors) => T,
): () => T {
  const sheets = new Map<Colors, T>();
  function getSheet(colors: Colors): T {
    const sheet = sheets.get(colors) ?? StyleSheet.create(defineStyles(colors));
    sheets.set(colors, sheet);
    return sheet;
  }
  return function useStyles() {
    return getSheet(useColors());
  };
}
