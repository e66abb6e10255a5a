import { getCenterX, getCenterY } from '../box';
import { createBox } from '../test/syntheticImages';
import { fitCenterLine } from './centerLine';
import { mergeIntoGlyphs } from './glyphs';
import { groupIntoRows } from './rows';

const createCharacters = (lefts, getTop = () => 0) =>
  lefts.map((left) => createBox(left, getTop(left), 40, 40));
const listLefts = (count) => Array.from({ length: count }, (_, index) => 44 * index);
const listRows = (glyphs) => groupIntoRows(glyphs, 10);

describe('mergeIntoGlyphs', () => {
  test.each([
    ['side by side', [createBox(0, 0, 16, 40), createBox(20, 0, 20, 40)]],
    ['stacked', [createBox(0, 0, 40, 16), createBox(0, 20, 40, 20)]],
  ])('merges the parts of a character that are %s', (_, strokes) => {
    expect(mergeIntoGlyphs(strokes)).toEqual([createBox(0, 0, 40, 40)]);
  });

  test('keeps two close characters apart', () => {
    expect(mergeIntoGlyphs(createCharacters([0, 41]))).toHaveLength(2);
  });
});

describe('groupIntoRows', () => {
  test('follows a row that perspective has tilted', () => {
    const glyphs = createCharacters(listLefts(20), (left) => left / 10);
    expect(listRows(glyphs)).toEqual([glyphs]);
  });

  test('does not follow leader dots to a price', () => {
    const [dish, price] = createCharacters([0, 200]);
    const dots = [60, 90, 120, 150, 180].map((left) => createBox(left, 20, 3, 3));
    expect(listRows([dish, ...dots, price])).toEqual([[dish], [price]]);
  });

  test('gives the text beside a picture a row of its own', () => {
    const text = createCharacters([160, 204]);
    expect(listRows([createBox(0, -50, 150, 150), ...text])).toContainEqual(text);
  });
});

describe('fitCenterLine', () => {
  test('follows a curved line to within a tenth of a character', () => {
    const glyphs = createCharacters(listLefts(25), (left) => ((left - 528) / 110) ** 2);
    const { getY } = fitCenterLine(glyphs);
    const errors = glyphs.map((glyph) => Math.abs(getY(getCenterX(glyph)) - getCenterY(glyph)));
    expect(Math.max(...errors)).toBeLessThan(4);
  });
});
