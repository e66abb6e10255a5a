import { convertPinyinToSyllable, convertSyllableToPinyin } from './pinyin';
import { replaceTone, TONES } from './syllable';
import { TONELESS_SYLLABLES } from './syllableInventory';

describe.each([
  ['女', 'ㄋㄩˇ', 'nǚ'],
  ['略', 'ㄌㄩㄝˋ', 'lüè'],
  ['室', 'ㄕˋ', 'shì'],
  ['居', 'ㄐㄩ', 'jū'],
  ['雪', 'ㄒㄩㄝˇ', 'xuě'],
  ['一', 'ㄧ', 'yī'],
  ['哪', 'ㄋㄚˇ', 'nǎ'],
  ['兒', 'ㄦˊ', 'ér'],
  ['六', 'ㄌㄧㄡˋ', 'liù'],
  ['貴', 'ㄍㄨㄟˋ', 'guì'],
  ['狗', 'ㄍㄡˇ', 'gǒu'],
  ['熊', 'ㄒㄩㄥˊ', 'xióng'],
  ['翁', 'ㄨㄥ', 'wēng'],
  ['的', 'ㄉㄜ˙', 'de'],
])('%s', (_character, syllable, pinyin) => {
  test(`${syllable} converts to ${pinyin}`, () => {
    expect(convertSyllableToPinyin(syllable)).toBe(pinyin);
  });

  test(`${pinyin} converts to ${syllable}`, () => {
    expect(convertPinyinToSyllable(pinyin)).toBe(syllable);
  });
});

test('every syllable in every tone survives a round trip through Pinyin', () => {
  const syllables = [...TONELESS_SYLLABLES].flatMap((syllable) =>
    TONES.map((tone) => replaceTone(syllable, tone)),
  );
  expect(syllables.map(convertSyllableToPinyin).map(convertPinyinToSyllable)).toEqual(syllables);
});

test.each([
  ['nv3', 'ㄋㄩˇ'],
  ['nu:3', 'ㄋㄩˇ'],
  ['lue4', 'ㄌㄩㄝˋ'],
  ['Tai2', 'ㄊㄞˊ'],
  ['ma5', 'ㄇㄚ˙'],
  ['ma0', 'ㄇㄚ˙'],
  ['wŏ', 'ㄨㄛˇ'],
])('the alternative spelling %s converts to %s', (pinyin, expected) => {
  expect(convertPinyinToSyllable(pinyin)).toBe(expected);
});

test.each(['', 'hello', 'gi1', 'ma6'])('"%s" is not a Pinyin syllable', (text) => {
  expect(convertPinyinToSyllable(text)).toBeNull();
});
