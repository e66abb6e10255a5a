import { checkContrasts } from './contrasts';

function createFrames(frameCount, overrides) {
  return Array(frameCount).fill({
    level: 0,
    pitch: 140,
    firstFormant: 500,
    secondFormant: 1500,
    ...overrides,
  });
}

function createClip(toneless, frames) {
  return { syllables: [{ toneless }], frames };
}

const STEADY = createFrames(40);
const ASPIRATED = [...createFrames(16, { pitch: 0, level: -20 }), ...STEADY];
const FRONTING = [...createFrames(20), ...createFrames(20, { secondFormant: 1900 })];

describe.each([
  ['ㄅ', 'ㄆ', ASPIRATED, 'voice onset time (ms): ㄅ 0, ㄆ 80'],
  ['ㄝ', 'ㄟ', FRONTING, 'change of F2 - F1 (Hz): ㄝ 0, ㄟ 400'],
  ['ㄥ', 'ㄣ', FRONTING, 'F2 before the nasal (Hz): ㄥ 1500, ㄣ 1900'],
])('%s and %s', (lower, higher, higherFrames, description) => {
  test('pass if they differ', () => {
    const clips = [createClip(lower, STEADY), createClip(higher, higherFrames)];
    expect(checkContrasts(clips)).toEqual([{ passed: true, description }]);
  });

  test('fail if they are the same', () => {
    const clips = [createClip(lower, STEADY), createClip(higher, STEADY)];
    expect(checkContrasts(clips)).toMatchObject([{ passed: false }]);
  });
});
