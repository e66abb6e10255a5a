import { classifyTone, matchesNeutralTone, measureContour } from './toneClassifier';

function createLevelExample(tone, semitones) {
  return { tone, contour: Array(5).fill(semitones) };
}

describe('measureContour', () => {
  test("measures semitones from the speaker's high level", () => {
    expect(measureContour(Array(40).fill(100), 200)).toEqual([-12, -12, -12, -12, -12]);
  });

  test('follows a rising pitch', () => {
    const pitch = Array.from({ length: 100 }, (_, frame) => 200 * 2 ** (frame / 100));
    expect(measureContour(pitch, 200).map(Math.round)).toEqual([3, 5, 7, 9, 11]);
  });

  test('ignores unvoiced frames and an octave error', () => {
    const pitch = [...Array(20).fill(0), ...Array(30).fill(200), ...Array(15).fill(100)];
    expect(measureContour(pitch, 200)).toEqual([0, 0, 0, 0, 0]);
  });

  test('returns null if too few frames are voiced', () => {
    expect(measureContour([...Array(40).fill(0), 200, 200], 200)).toBeNull();
  });
});

describe('classifyTone', () => {
  const examples = [
    { tone: 1, contour: [0, 0, 0, 0, 0] },
    { tone: 2, contour: [-5, -5, -4, -2, 0] },
    { tone: 3, contour: [-5, -7, -8, -9, -9] },
    { tone: 4, contour: [2, 1, -2, -5, -8] },
  ];

  test.each([
    [[-1, -1, -1, -1, -1], 1],
    [[-4, -4, -3, -2, -1], 2],
    [[-6, -7, -7, -8, -8], 3],
    [[1, 0, -2, -4, -6], 4],
  ])('classifies %j as tone %d', (contour, expected) => {
    expect(classifyTone(contour, examples)).toBe(expected);
  });

  test('lets the majority outvote the nearest example', () => {
    const noisyExamples = [
      createLevelExample(3, 0),
      createLevelExample(1, 1),
      createLevelExample(1, -1),
    ];
    expect(classifyTone([0, 0, 0, 0, 0], noisyExamples)).toBe(1);
  });
});

test.each([
  ['short and low', -5, 0.6, true],
  ['long and low', -5, 1, false],
  ['short and high', 0, 0.6, false],
])(
  'matchesNeutralTone judges a syllable that is %s',
  (_, semitones, relativeDuration, expected) => {
    expect(matchesNeutralTone(Array(5).fill(semitones), relativeDuration)).toBe(expected);
  },
);
