import { concatenateSamples, SAMPLE_RATE } from './samples';

test.each([
  ['inserts silence for a positive gap', 2, [1, 1, 0, 0, 2, 2]],
  ['adds the overlapping samples for a negative gap', -1, [1, 3, 2]],
])('concatenateSamples %s', (_, gapLength, expected) => {
  const samples = concatenateSamples([
    { gap: 0, samples: Float32Array.of(1, 1) },
    { gap: gapLength / SAMPLE_RATE, samples: Float32Array.of(2, 2) },
  ]);
  expect([...samples]).toEqual(expected);
});
