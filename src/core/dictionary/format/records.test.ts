import fc from 'fast-check';

import { replaceTone, TONES } from '../../zhuyin/syllable';
import { TONELESS_SYLLABLES } from '../../zhuyin/syllableInventory';
import { MAX_COST, PARTS_OF_SPEECH } from '../word';
import {
  decodeMeaning,
  decodeReadingOptions,
  decodeWord,
  encodeMeaning,
  encodeReadingOptions,
  encodeWord,
} from './records';

const syllableArbitrary = fc
  .tuple(fc.constantFrom(...TONELESS_SYLLABLES), fc.constantFrom(...TONES))
  .map(([syllable, tone]) => replaceTone(syllable, tone));

test('a word survives a round trip', () => {
  const wordArbitrary = fc.record({
    text: fc.constant('好'),
    zhuyin: fc.array(syllableArbitrary),
    cost: fc.nat(MAX_COST),
    partOfSpeech: fc.constantFrom(...PARTS_OF_SPEECH),
    isHeadword: fc.boolean(),
  });
  fc.assert(
    fc.property(wordArbitrary, (word) => {
      expect(decodeWord({ key: word.text, value: Uint16Array.from(encodeWord(word)) })).toEqual(
        word,
      );
    }),
  );
});

test('reading options survive a round trip', () => {
  const optionArbitrary = fc.record({
    reading: syllableArbitrary,
    exampleWord: fc.constantFrom('', '銀行', '𩵚魠'),
  });
  fc.assert(
    fc.property(fc.array(optionArbitrary, { minLength: 1 }), (options) => {
      expect(decodeReadingOptions(Uint16Array.from(encodeReadingOptions(options)))).toEqual(
        options,
      );
    }),
  );
});

test.each(['tea', 'milk', 'café', 'what about …?'])(
  'the meaning "%s" survives a round trip',
  (meaning) => {
    expect(decodeMeaning(Uint16Array.from(encodeMeaning(meaning)))).toBe(meaning);
  },
);
