import { listAllPackItems } from '../../src/core/packs/packs';
import { listCommonCharacters } from './characterSets';

test('the common font has every character of the packs', () => {
  const commonCharacters = listCommonCharacters();
  const packCharacters = listAllPackItems().flatMap(({ hanzi }) => [...hanzi]);
  expect(packCharacters.filter((character) => !commonCharacters.has(character))).toEqual([]);
});
