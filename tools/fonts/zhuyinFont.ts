import opentype from 'opentype.js';

import { FONT_NAMES } from '../../src/core/zhuyin/fontNames';
import { SYMBOLS } from '../../src/core/zhuyin/keys';

// Text fonts draw tone marks too small to tell apart. This font has Noto Sans TC's 37 symbols and
// tone marks that are drawn here at symbol size. Coordinates are in 1/1000 em, with y upwards.

type Point = readonly [x: number, y: number];

interface MarkShape {
  readonly advanceWidth: number;
  readonly strokeWidth: number;
  /** The centre line of the stroke. */
  readonly points: readonly Point[];
}

// prettier-ignore
const MARK_SHAPES: Readonly<Record<string, MarkShape>> = {
  'ˊ': { advanceWidth: 680, strokeWidth: 95, points: [[130, 220], [550, 600]] },
  'ˇ': { advanceWidth: 680, strokeWidth: 95, points: [[120, 590], [340, 210], [560, 590]] },
  'ˋ': { advanceWidth: 680, strokeWidth: 95, points: [[130, 600], [550, 220]] },
  '˙': { advanceWidth: 520, strokeWidth: 230, points: [[259, 400], [261, 400]] },
  '␣': { advanceWidth: 900, strokeWidth: 90, points: [[150, 400], [150, 170], [750, 170], [750, 400]] },
};

const SEGMENTS_PER_CAP = 10;

/** Adds a counter-clockwise outline around a line with round caps. */
function addStroke(outline: opentype.Path, start: Point, end: Point, strokeWidth: number): void {
  const direction = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const listCapPoints = ([x, y]: Point, firstAngle: number) =>
    Array.from({ length: SEGMENTS_PER_CAP + 1 }, (_, index): Point => {
      const angle = firstAngle + (Math.PI * index) / SEGMENTS_PER_CAP;
      const radius = strokeWidth / 2;
      return [Math.round(x + radius * Math.cos(angle)), Math.round(y + radius * Math.sin(angle))];
    });

  const points = [
    ...listCapPoints(end, direction - Math.PI / 2),
    ...listCapPoints(start, direction + Math.PI / 2),
  ];
  points.forEach(([x, y], index) => (index === 0 ? outline.moveTo(x, y) : outline.lineTo(x, y)));
  outline.close();
}

function drawMark({ points, strokeWidth }: MarkShape): opentype.Path {
  const outline = new opentype.Path();
  points.forEach((start, index) => {
    const end = points[index + 1];
    if (end) addStroke(outline, start, end, strokeWidth);
  });
  return outline;
}

function createGlyph(character: string, advanceWidth: number, path: opentype.Path): opentype.Glyph {
  const unicode = character.charCodeAt(0);
  const name = `uni${unicode.toString(16).toUpperCase().padStart(4, '0')}`;
  return new opentype.Glyph({ name, unicode, advanceWidth, path });
}

/** Returns an OpenType file. `sourceFontData` is Noto Sans TC. */
export function createZhuyinFont(sourceFontData: Buffer): Buffer {
  const sourceFont = opentype.parse(new Uint8Array(sourceFontData).buffer);
  const font = new opentype.Font({
    familyName: FONT_NAMES.zhuyin,
    styleName: 'Regular',
    copyright: sourceFont.getEnglishName('copyright'),
    license: 'SIL Open Font License, Version 1.1',
    unitsPerEm: sourceFont.unitsPerEm,
    ascender: 940,
    descender: -180,
    glyphs: [
      new opentype.Glyph({ name: '.notdef', advanceWidth: 0, path: new opentype.Path() }),
      ...Object.entries(MARK_SHAPES).map(([mark, shape]) =>
        createGlyph(mark, shape.advanceWidth, drawMark(shape)),
      ),
      ...SYMBOLS.map((symbol) =>
        createGlyph(symbol, sourceFont.unitsPerEm, sourceFont.charToGlyph(symbol).path),
      ),
    ],
  });
  return Buffer.from(font.toArrayBuffer());
}
