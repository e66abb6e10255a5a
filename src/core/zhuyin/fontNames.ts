/** The names under which the bundled fonts are registered. */
export const FONT_NAMES = {
  zhuyin: 'MomoZhuyin',
  /** Every character on phones; in the browser, only those of the course and the interface. */
  han: 'MomoHan',
  /** The browser's fallbacks for `han`, in order. */
  commonHan: 'MomoHanCommon',
  rareHan: 'MomoHanRare',
} as const;
