/** The names under which the bundled fonts are registered. */
export const FONT_NAMES = {
  zhuyin: 'MomoZhuyin',
  /** The browser's font for the characters of the course and the interface. */
  han: 'MomoHan',
  /** The browser's fallbacks for `han`, in order. */
  commonHan: 'MomoHanCommon',
  rareHan: 'MomoHanRare',
  japanese: 'MomoJapanese',
  boldJapanese: 'MomoJapaneseBold',
} as const;
