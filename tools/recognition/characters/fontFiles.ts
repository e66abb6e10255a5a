const NOTO_SANS_DIRECTORY = 'node_modules/@expo-google-fonts/noto-sans-tc';

/** Chinese print has three families: Hei (sans serif), Ming (serif) and Kai (brush). */
export const FONT_FILES = {
  HeiLight: `${NOTO_SANS_DIRECTORY}/300Light/NotoSansTC_300Light.ttf`,
  HeiBold: `${NOTO_SANS_DIRECTORY}/700Bold/NotoSansTC_700Bold.ttf`,
  Ming: 'node_modules/@expo-google-fonts/cactus-classical-serif/400Regular/CactusClassicalSerif_400Regular.ttf',
  Kai: 'node_modules/@fontsource/lxgw-wenkai/files/lxgw-wenkai-latin-500-normal.woff2',
  LatinSans: 'node_modules/@fontsource/roboto/files/roboto-latin-400-normal.woff2',
  LatinSerif: 'node_modules/@fontsource/tinos/files/tinos-latin-400-normal.woff2',
} as const;

/** Stroke outlines of a more calligraphic Kai, like the one in Taiwan's textbooks. */
export const BRUSH_OUTLINES_DIRECTORY = 'node_modules/hanzi-writer-data';
