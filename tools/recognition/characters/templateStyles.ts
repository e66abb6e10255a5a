import type { CharacterStyle } from './drawCharacter';

/** A style, and its weight in each of a character's two templates. */
interface WeightedStyle extends CharacterStyle {
  readonly weights: readonly [number, number];
}

/** The first style also gives the character's size. */
export type StyleSet = readonly [WeightedStyle, ...WeightedStyle[]];

/** A printed template and a brush template. */
export const HAN_STYLES: StyleSet = [
  { font: 'HeiLight', outlineWidth: 1.5, weights: [0.45, 0] },
  { font: 'HeiBold', weights: [0.3, 0] },
  { font: 'Ming', weights: [0.25, 0.15] },
  { font: 'Kai', weights: [0, 0.35] },
  { font: 'Brush', weights: [0, 0.5] },
];

// Other characters are simple shapes that vary more, so each has an entry for each of these sets.

export const CHINESE_FONT_STYLES: readonly StyleSet[] = [
  [
    { font: 'HeiLight', outlineWidth: 1.5, weights: [1, 0] },
    { font: 'HeiBold', blurRadius: 1, weights: [0, 1] },
  ],
  [
    { font: 'Kai', outlineWidth: 1, weights: [1, 0] },
    { font: 'Ming', outlineWidth: 1, weights: [0, 1] },
  ],
];

export const LATIN_FONT_STYLES: readonly StyleSet[] = (['LatinSans', 'LatinSerif'] as const).map(
  (font) => [
    { font, weights: [1, 0] },
    { font, outlineWidth: 2, widthScale: 0.85, blurRadius: 1, weights: [0, 1] },
  ],
);
