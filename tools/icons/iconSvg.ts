import fs from 'node:fs';

import { resolveProjectPath } from '../paths';

const SOURCE_FILES = ['assets/brand/cat.svg', 'assets/brand/keycap.svg'];
const SOURCE_CENTER_X = 100;

/** SVG markup with its bounding circle, in the 200 × 200 coordinates of the source files. */
export interface Artwork {
  readonly markup: string;
  readonly centerY: number;
  readonly diameter: number;
}

export interface IconDesign {
  readonly artwork: Artwork;
  /** The diameter of the artwork's bounding circle, as a fraction of the icon's width. */
  readonly scale: number;
  /** Transparent when omitted. */
  readonly backgroundColor?: string;
  /** A fraction of the icon's width. */
  readonly cornerRadius?: number;
}

function drawElements(...elementIds: string[]): string {
  return elementIds.map((id) => `<use href="#${id}"/>`).join('');
}

export const CAT: Artwork = {
  markup: drawElements('tail', 'body', 'collar', 'head', 'eyes', 'mouth'),
  centerY: 102,
  diameter: 208,
};

export const CAT_WITH_KEYCAP: Artwork = {
  markup: drawElements('keycap', 'symbol', 'head', 'eyes', 'mouth', 'paws'),
  centerY: 99,
  diameter: 202,
};

export const CAT_HEAD: Artwork = {
  markup: drawElements('head', 'eyes', 'mouth'),
  centerY: 70,
  diameter: 160,
};

/** Android draws themed and notification icons from the alpha channel, so the face is cut out. */
export const CAT_SILHOUETTE: Artwork = {
  ...CAT_HEAD,
  markup: `
    <filter id="white"><feFlood flood-color="#fff"/><feComposite in2="SourceAlpha" operator="in"/></filter>
    <filter id="black"><feFlood flood-color="#000"/><feComposite in2="SourceAlpha" operator="in"/></filter>
    <mask id="silhouette">
      <g filter="url(#white)">${drawElements('head')}</g>
      <g filter="url(#black)">${drawElements('eyes', 'mouth')}</g>
    </mask>
    <rect width="200" height="200" fill="#fff" mask="url(#silhouette)"/>`,
};

/** Returns a square SVG document whose side is `size` pixels. */
export function createIconSvg(design: IconDesign, size: number): string {
  const { artwork, scale, backgroundColor = 'none', cornerRadius = 0 } = design;
  const sources = SOURCE_FILES.map((file) => fs.readFileSync(resolveProjectPath(file), 'utf8'));
  const transform = [
    `translate(${size / 2} ${size / 2})`,
    `scale(${(size * scale) / artwork.diameter})`,
    `translate(${-SOURCE_CENTER_X} ${-artwork.centerY})`,
  ].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <defs>${sources.join('')}</defs>
    <rect width="${size}" height="${size}" rx="${size * cornerRadius}" fill="${backgroundColor}"/>
    <g transform="${transform}" fill="none" stroke-linecap="round" stroke-linejoin="round">
      ${artwork.markup}
    </g>
  </svg>`;
}
