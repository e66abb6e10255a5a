import { listSteadyPitches, segmentRecording } from './segmentation';

const SILENCE = { level: -80, lowBandLevel: -80, pitch: 0 };
const FRICTION = { level: -20, lowBandLevel: -50, pitch: 0 };
const VOWEL = { level: 0, lowBandLevel: 0, pitch: 140 };
const NASAL = { level: -18, lowBandLevel: -18, pitch: 140 };
const BREATH_POP = { level: -3, lowBandLevel: -3, pitch: 90 };

/** Each sound lasts ten frames. */
function createTracks(...sounds) {
  const frames = sounds.flatMap((sound) => Array(10).fill(sound));
  return {
    envelope: frames.map(({ level }) => level),
    lowBandEnvelope: frames.map(({ lowBandLevel }) => lowBandLevel),
    pitch: frames.map(({ pitch }) => pitch),
  };
}

test('separates a voiceless consonant from the vowel', () => {
  const tracks = createTracks(SILENCE, FRICTION, VOWEL, SILENCE);
  expect(segmentRecording('ㄙㄚ', tracks)).toEqual({ start: 10, voiceOnset: 20, end: 29 });
});

test('keeps a weak nasal ending', () => {
  expect(segmentRecording('ㄢ', createTracks(SILENCE, VOWEL, NASAL, SILENCE)).end).toBe(29);
});

test('drops a weak sound that follows silence', () => {
  const tracks = createTracks(SILENCE, VOWEL, SILENCE, NASAL, SILENCE);
  expect(segmentRecording('ㄚ', tracks).end).toBe(19);
});

test('does not take a breath on the microphone for voicing', () => {
  const tracks = createTracks(SILENCE, BREATH_POP, FRICTION, VOWEL, SILENCE);
  expect(segmentRecording('ㄆㄚ', tracks).voiceOnset).toBe(30);
});

test('does not count an octave jump or an unvoiced frame as steady', () => {
  expect(listSteadyPitches([140, 141, 70, 0])).toEqual([140, 141]);
});

test('finds voicing that starts after a short aspiration', () => {
  const tracks = createTracks(SILENCE, FRICTION, VOWEL, VOWEL, SILENCE);
  expect(segmentRecording('ㄎㄚ', tracks).voiceOnset).toBe(20);
});
