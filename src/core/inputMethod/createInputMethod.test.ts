import fs from 'node:fs';

import { memoize } from 'es-toolkit';
import fc from 'fast-check';

import { spellKeys } from '../../../tools/bench/inputMethod/typingStyles';
import {
  LEXICON_PATH,
  loadInputMethodFromDisk,
} from '../../../tools/inputMethod/loadInputMethodFromDisk';
import { COURSE_ITEMS } from '../course/course';
import { listAllPackItems } from '../packs/packs';
import { listAcceptedReadings } from '../zhuyin/acceptedReadings';
import { extractHanCharacters } from '../zhuyin/han';
import { isToneKey, SYMBOLS, TONE_KEYS } from '../zhuyin/keys';
import { createInputMethod } from './createInputMethod';

const inputMethod = loadInputMethodFromDisk();
const listTexts = (keys, maxCount) =>
  inputMethod.listCandidates(keys, maxCount).map(({ text }) => text);

const keysArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...SYMBOLS), fc.constantFrom('', '', '', ...TONE_KEYS)), {
    minLength: 1,
    maxLength: 12,
  })
  .map((pairs) => pairs.flat().join(''));

describe('the first candidate', () => {
  test.each([
    ['full syllables', 'ㄨㄛˇㄗㄞˋㄐㄧㄚ ', '我在家'],
    ['syllables without tones', 'ㄐㄧㄣㄊㄧㄢㄊㄧㄢㄑㄧㄏㄣㄏㄠ', '今天天氣很好'],
    ['initials', 'ㄒㄒ', '謝謝'],
    ['initials of a phrase', 'ㄅㄏㄧㄙ', '不好意思'],
    ['a mix', 'ㄕㄈㄣㄓ', '十分鐘'],
    ['an unfinished last syllable', 'ㄋㄧˇㄏ', '你好'],
    ['the spoken tone of 一', 'ㄧˋㄑㄧˇ', '一起'],
    ['the spoken tone of 不 across words', 'ㄧㄠˋㄅㄨˊㄧㄠˋㄑㄩˋ', '要不要去'],
    ['a textbook neutral tone', 'ㄒㄧˇㄏㄨㄢ˙', '喜歡'],
    ['再 by its context', 'ㄇㄧㄥˊㄊㄧㄢ ㄗㄞˋㄕㄨㄛ ', '明天再說'],
  ])('converts %s', (_, keys, expected) => {
    expect(listTexts(keys, 1)).toEqual([expected]);
  });

  test('consumes all of any keys', () => {
    fc.assert(
      fc.property(keysArbitrary, (keys) => {
        expect(inputMethod.listCandidates(keys, 1)[0].keyCount).toBe(keys.length);
      }),
    );
  });

  test('has the full reading of what was abbreviated', () => {
    expect(inputMethod.listCandidates('ㄕㄈㄣㄓ', 1)[0].zhuyin).toEqual(['ㄕˊ', 'ㄈㄣ', 'ㄓㄨㄥ']);
  });

  test('follows from the word that was picked before it', () => {
    const [{ lastToken }] = inputMethod.listCandidates('ㄏㄜ ', 1);
    expect(inputMethod.listCandidates('ㄐㄧㄡ', 1, lastToken)[0].text).toBe('酒');
  });
});

describe('the candidate list', () => {
  test('is empty for no keys', () => {
    expect(listTexts('')).toEqual([]);
  });

  test('offers the first word and the first character of a phrase', () => {
    expect(listTexts('ㄐㄧㄣ ㄊㄧㄢ ㄏㄣˇㄖㄜˋ', 12)).toEqual(
      expect.arrayContaining(['今天', '今']),
    );
  });

  test.each([
    ['ㄒㄩㄝˊ', '学'],
    ['ㄍㄨㄛˋ', '过'],
    ['ㄌㄜ˙', '不'],
    ['ㄗㄞˋ', '做愛'],
  ])('for %s leaves out %s', (keys, text) => {
    expect(listTexts(keys)).not.toContain(text);
  });

  test('never separates a tone from its syllable', () => {
    fc.assert(
      fc.property(keysArbitrary, (keys) => {
        const nextKeys = inputMethod
          .listCandidates(keys, 30)
          .map(({ keyCount }) => keys.charAt(keyCount));
        expect(nextKeys.filter(isToneKey)).toEqual([]);
      }),
    );
  });

  test('keeps its order when it expands', () => {
    fc.assert(
      fc.property(keysArbitrary, (keys) => {
        expect(listTexts(keys, 12)).toEqual(listTexts(keys, 60).slice(0, 12));
      }),
    );
  });

  test('does not depend on the keys that were converted before', () => {
    fc.assert(
      fc.property(keysArbitrary, keysArbitrary, keysArbitrary, (prefix, oldSuffix, newSuffix) => {
        listTexts('');
        const expected = listTexts(prefix + newSuffix, 12);
        listTexts(prefix + oldSuffix, 12);
        expect(listTexts(prefix + newSuffix, 12)).toEqual(expected);
      }),
      { numRuns: 30 },
    );
  });

  test('has each character of the course and the packs under every reading that practice accepts', () => {
    const listCachedTexts = memoize((syllable) => listTexts(spellKeys([syllable], 'tones')));
    const missing = [...COURSE_ITEMS, ...listAllPackItems()].flatMap(({ hanzi, zhuyin }) => {
      const acceptedReadings = listAcceptedReadings(hanzi, zhuyin);
      return extractHanCharacters(hanzi).flatMap((character, index) =>
        acceptedReadings[index]
          .filter((syllable) => !listCachedTexts(syllable).includes(character))
          .map((syllable) => character + syllable),
      );
    });
    expect(missing).toEqual([]);
  });
});

describe('listPinyinCandidates', () => {
  const listPinyinTexts = (pinyin) =>
    inputMethod.listPinyinCandidates(pinyin, 8).map(({ text }) => text);

  test.each([
    ['xi2guan4', '習慣'],
    ['xíguàn', '習慣'],
    ['xi\u0301 gua\u0300n', '習慣'],
    ['nv3 er2', '女兒'],
    ['lu:4se4', '綠色'],
    ["Xi'an", '西安'],
    ['Wǒ xǐhuan nǐ.', '我喜歡你'],
    ['peng2you5', '朋友'],
  ])('offers %s as %s first', (pinyin, expected) => {
    expect(listPinyinTexts(pinyin)[0]).toBe(expected);
  });

  test('offers every tone for Pinyin without tones', () => {
    expect(listPinyinTexts('xiguan')).toEqual(expect.arrayContaining(['習慣', '吸管']));
  });

  test.each(['', 'hello', 'xx', '101', '好'])('offers nothing for "%s"', (text) => {
    expect(listPinyinTexts(text)).toEqual([]);
  });
});

describe('the lexicon file', () => {
  const bytes = fs.readFileSync(LEXICON_PATH);

  test('is at most 4 MB', () => {
    expect(bytes.length).toBeLessThanOrEqual(4_000_000);
  });

  test('opens at an unaligned offset', () => {
    const unalignedBytes = Buffer.concat([Buffer.alloc(1), bytes]).subarray(1);
    expect(createInputMethod(unalignedBytes).listCandidates('ㄒㄒ', 1)[0].text).toBe('謝謝');
  });

  test.each([0, 100])('is rejected if it is cut to %i bytes', (length) => {
    expect(() => createInputMethod(bytes.subarray(0, length))).toThrow('invalid or truncated');
  });
});
