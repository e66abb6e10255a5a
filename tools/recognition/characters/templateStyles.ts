import type { CharacterStyle } from './drawCharacter';

/** A style, and its weight in each of a character's three templates. */
interface WeightedStyle extends CharacterStyle {
  readonly weights: readonly [number, number, number];
}

/** The first style also gives the character's size. */
export type StyleSet = readonly [WeightedStyle, ...WeightedStyle[]];

/** The templates are for print, for brush type, and for heavy type whose strokes run together. */
export const HAN_STYLES: StyleSet = [
  { font: 'HeiLight', outlineWidth: 1.5, weights: [0.5, 0, 0] },
  { font: 'HeiBold', weights: [0.2, 0, 0.2] },
  { font: 'Ming', weights: [0.3, 0.15, 0] },
  { font: 'Kai', outlineWidth: 1, weights: [0, 0.35, 0.12] },
  { font: 'Brush', outlineWidth: 0.5, weights: [0, 0.5, 0.08] },
  { font: 'HeiBold', outlineWidth: 1.2, blurRadius: 2.2, weights: [0, 0, 0.6] },
];

// Other characters are simple shapes that vary more, so each has an entry for each of these sets.

export const CHINESE_FONT_STYLES: readonly StyleSet[] = [
  [
    { font: 'HeiLight', outlineWidth: 1.5, weights: [1, 0, 0] },
    { font: 'HeiLight', blurRadius: 1, weights: [0, 1, 0] },
    { font: 'HeiBold', blurRadius: 1, weights: [0, 0, 1] },
  ],
  [
    { font: 'Kai', outlineWidth: 1, weights: [1, 0, 0] },
    { font: 'Ming', weights: [0, 1, 0] },
    { font: 'Ming', outlineWidth: 1.5, blurRadius: 1, weights: [0, 0, 1] },
  ],
];

const LATIN_FONTS = ['LatinSans', 'LatinSerif'] as const;

export const LATIN_FONT_STYLES: readonly StyleSet[] = LATIN_FONTS.map((font) => [
  { font, weights: [1, 0, 0] },
  { font, outlineWidth: 2, widthScale: 0.85, blurRadius: 1, weights: [0, 1, 0] },
  { font, outlineWidth: 0.5, widthScale: 1.2, blurRadius: 1, weights: [0, 0, 1] },
]);
