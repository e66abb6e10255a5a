/** Momo looks the same in light and dark mode. */
export const CAT_COLORS = {
  fur: '#F2A24B',
  stripe: '#D97B26',
  cream: '#FFF3E0',
  ink: '#3B2A1E',
  innerEar: '#F9C6B8',
  blush: '#F08268',
  whisker: '#8A5A2B',
  collar: '#0F766E',
  bell: '#FFD25E',
  nose: '#D9655B',
  eyeHighlight: '#FFFFFF',
} as const;
