export const LIGHT_COLORS = {
  background: '#FBF7F0',
  card: '#FFFFFF',
  text: '#23262B',
  muted: '#62676F',
  line: '#E4DDD0',
  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  primaryTint: '#E0F2EE',
  danger: '#B42533',
  dangerTint: '#FBE7E6',
  keyboardTray: '#ECE5D8',
  key: '#FFFFFF',
  keyEdge: '#D3CBBB',
  pressedKey: '#A9DDD2',
  expectedKey: '#FFD25E',
  onExpectedKey: '#23262B',
  wrongKey: '#C62F3B',
  onWrongKey: '#FFFFFF',
  heatLow: '#FBDCDA',
  heatMedium: '#F0A09E',
  cursor: '#C98500',
  scrim: 'rgba(22, 25, 28, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#16191C',
  card: '#22272B',
  text: '#F1EEE8',
  muted: '#A4ABB2',
  line: '#363C42',
  primary: '#5FD3C0',
  onPrimary: '#08302B',
  primaryTint: '#1C3834',
  danger: '#FF9AA0',
  dangerTint: '#3F2226',
  keyboardTray: '#0F1113',
  key: '#2E343A',
  keyEdge: '#4A525A',
  pressedKey: '#2B6259',
  expectedKey: '#FFD25E',
  onExpectedKey: '#23262B',
  wrongKey: '#C62F3B',
  onWrongKey: '#FFFFFF',
  heatLow: '#553238',
  heatMedium: '#8A303A',
  cursor: '#FFD25E',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { sm: 8, md: 14, lg: 18, full: 999 } as const;

/** The smallest side of a touch target, in points. */
export const MIN_TOUCH_SIZE = 44;
export const CONTENT_WIDTHS = { narrow: 640, wide: 1080 } as const;
export const PRESSED_STYLE = { opacity: 0.65 } as const;
export const DISABLED_STYLE = { opacity: 0.45 } as const;
