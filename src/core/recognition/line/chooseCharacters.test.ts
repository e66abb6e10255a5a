import { createCandidate, createEntry } from '../test/candidates';
import { chooseCharacters } from './chooseCharacters';
import { joinCharacters } from './entries';
import { hasDoubtfulCharacter } from './rateCharacters';

const readText = (candidates) =>
  joinCharacters(chooseCharacters(candidates, 'horizontal').characters);

function isDoubtful(candidates) {
  const { characters, style } = chooseCharacters(candidates, 'horizontal');
  return hasDoubtfulCharacter(characters, candidates, style);
}

function listLookAlikes(pairScores) {
  const closest = createCandidate(createEntry('內'), { position: 1, similarity: 0.81 });
  const rival = { ...closest, character: createEntry('肉'), similarity: 0.8 };
  return [createCandidate(createEntry('牛', pairScores), { position: 0 }), closest, rival];
}

test('chooses the closest shape if no word decides', () => {
  expect(readText(listLookAlikes({}))).toBe('牛內');
});

test('prefers a dictionary word to a slightly closer shape', () => {
  expect(readText(listLookAlikes({ 肉: 5 }))).toBe('牛肉');
});

test('a close rival makes the line doubtful', () => {
  expect(isDoubtful(listLookAlikes({}))).toBe(true);
});

test('a dictionary word settles the doubt', () => {
  expect(isDoubtful(listLookAlikes({ 肉: 5 }))).toBe(false);
});

test('does not split a character into narrower ones', () => {
  const candidates = [
    createCandidate(createEntry('你'), { position: 0 }),
    createCandidate(createEntry('好'), { position: 1, slices: [1, 3] }),
    createCandidate(createEntry('女'), {
      position: 1,
      length: 0.5,
      slices: [1, 2],
      similarity: 0.9,
    }),
    createCandidate(createEntry('子'), {
      position: 1.5,
      length: 0.5,
      slices: [2, 3],
      similarity: 0.9,
    }),
  ];
  expect(readText(candidates)).toBe('你好');
});

test.each([
  ['omits a poor match beside clean print', 0.97, '你好'],
  ['keeps a poor match beside blurred print', 0.7, '國你好'],
])('%s', (_, similarity, expectedText) => {
  const candidates = [
    createCandidate(createEntry('國'), { position: 0, similarity: 0.62 }),
    createCandidate(createEntry('你'), { position: 1, similarity }),
    createCandidate(createEntry('好'), { position: 2, similarity }),
  ];
  expect(readText(candidates)).toBe(expectedText);
});
