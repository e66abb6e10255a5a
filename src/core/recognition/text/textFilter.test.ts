import { rateEvidence } from './textFilter';

test.each([
  ['護照', 0.5, 'strong'],
  ['貓', 0.8, 'strong'],
  ['貓', 0.5, 'weak'],
  ['田', 0.9, 'weak'],
  ['十十十', 0.9, 'weak'],
  ['田', 0.5, 'none'],
  ['全還', 0.1, 'none'],
  ['taxi', 0.9, 'none'],
  ['', 1, 'none'],
])('rates %j at a confidence of %d as %s', (text, confidence, expectedEvidence) => {
  const reading = [...text].map((character) => ({ text: character, confidence }));
  expect(rateEvidence(reading)).toBe(expectedEvidence);
});
