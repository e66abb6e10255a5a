import fc from 'fast-check';

import { convertSyllableToPinyin } from '../../zhuyin/pinyin';
import { replaceTone, TONES } from '../../zhuyin/syllable';
import { TONELESS_SYLLABLES } from '../../zhuyin/syllableInventory';
import { parseReading } from './parseReading';

test.each([
  ['kěnéng', 'ㄎㄜˇ ㄋㄥˊ'],
  ['kěài', 'ㄎㄜˇ ㄞˋ'],
  ['Xīān', 'ㄒㄧ ㄢ'],
  ['nánguò', 'ㄋㄢˊ ㄍㄨㄛˋ'],
  ['wŏmen', 'ㄨㄛˇ ㄇㄣ˙'],
  ['nǎr', 'ㄋㄚˇ ㄦ'],
  ['shui4//jiao4', 'ㄕㄨㄟˋ ㄐㄧㄠˋ'],
  ['nu:3 er2', 'ㄋㄩˇ ㄦˊ'],
  ['de5, di4', 'ㄉㄜ˙'],
  ['zhuō(zi)', 'ㄓㄨㄛ'],
  ['bàba/bà', 'ㄅㄚˋ ㄅㄚ˙'],
  ['ㄇㄚ˙ㄇㄚ', 'ㄇㄚ ㄇㄚ˙'],
  ['ㄇㄚˉㄇㄚ˙', 'ㄇㄚ ㄇㄚ˙'],
  ['一 ㄉ一ㄥˋ', 'ㄧ ㄉㄧㄥˋ'],
])('reads %s as %s', (reading, expected) => {
  const syllables = expected.split(' ');
  expect(parseReading(reading, syllables.length)).toEqual(syllables);
});

test.each(['hello', 'nǐ', 'nǐ hǎo ma', ''])('rejects %j as a reading of two syllables', (text) => {
  expect(parseReading(text, 2)).toBeNull();
});

test('reads any syllables back from their standard Pinyin spelling as one word', () => {
  const arbitrarySyllable = fc
    .tuple(fc.constantFrom(...TONELESS_SYLLABLES), fc.constantFrom(...TONES))
    .map(([syllable, tone]) => replaceTone(syllable, tone));
  fc.assert(
    fc.property(fc.array(arbitrarySyllable, { minLength: 1, maxLength: 4 }), (syllables) => {
      const pinyin = syllables.map(
        (syllable) => (/^[ㄚ-ㄦ]/.test(syllable) ? "'" : '') + convertSyllableToPinyin(syllable),
      );
      expect(parseReading(pinyin.join(''), syllables.length)).toEqual(syllables);
    }),
  );
});
