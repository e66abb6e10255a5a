import fc from 'fast-check';

import { loadDictionaryFromDisk } from '../../../tools/dictionary/loadDictionaryFromDisk';
import { COURSE_ITEMS } from '../course/course';
import { FORM_RULES } from './rules/formRules';

const { convertFromSimplified, convertToTraditional, detectScript, listTraditionalForms } =
  loadDictionaryFromDisk();

test.each([
  ['by character', '我在台湾学中文。', '我在台灣學中文。'],
  ['by word', '发现头发很干净', '發現頭髮很乾淨'],
  ['across a word boundary', '这里面条件很好', '這裡面條件很好'],
  ["to Taiwan's forms", '为你看着', '為你看著'],
  ["to Taiwan's spellings", '他们回娘家吃剉冰', '他們回娘家吃剉冰'],
  ['without changing vocabulary', '软件', '軟件'],
  ['around a shared character that stays', '皇后走了两公里', '皇后走了兩公里'],
  ['a surname character that is part of a word', '关于老师和其余同学', '關於老師和其餘同學'],
  ['a word that starts with 复 after 回', '这回复习了，来回复制', '這回複習了，來回複製'],
  ['the Simplified part of mixed text', '我們以后再说', '我們以後再說'],
  ['a word of shared characters', '以后', '以後'],
  ['a word of shared characters in a sentence', '面包在哪里？', '麵包在哪裡？'],
])('converts %s', (_name, text, expected) => {
  expect(convertToTraditional(text)).toBe(expected);
});

describe.each([...FORM_RULES])('%s', (character, rules) => {
  test.each(rules)('becomes $form in $example', ({ form, example }) => {
    expect(convertToTraditional(example)[example.indexOf(character)]).toBe(form);
  });

  test.each(rules)('does not become $form in $counterExample', ({ form, counterExample }) => {
    expect(counterExample).toContain(character);
    expect(convertFromSimplified(counterExample)).not.toContain(form);
  });
});

test.each([
  '',
  ...'天后宮 一代天后 歌壇第一天后 吃面前的菜 水煮豆干 古人有云 不准抽菸 這只是開始'.split(' '),
  ...'皇后 皇后來了 公里 台北 臺灣 面對 只有 范先生 周末 那裏 拮据 剉冰 這方面包括很多'.split(' '),
])('leaves "%s" unchanged', (text) => {
  expect(convertToTraditional(text)).toBe(text);
});

test('leaves any shared characters unchanged beside a Traditional-only character', () => {
  const unit = fc.constantFrom(...'以后哪里面包肉干一只吃很丑');
  fc.assert(
    fc.property(fc.string({ unit }), fc.constantFrom(...'這們筍麵'), (sharedText, character) => {
      expect(convertToTraditional(character + sharedText)).toBe(character + sharedText);
    }),
  );
});

test('leaves every course item unchanged', () => {
  const texts = COURSE_ITEMS.map((item) => item.hanzi);
  expect(texts.map(convertToTraditional)).toEqual(texts);
});

test('replaces Han characters one for one and keeps all other text', () => {
  const maskHan = (text) => text.replace(/\p{Script=Han}/gu, '字');
  const unit = fc.constantFrom(...'头发面条后里干净只学台𩵚㓆😀a，\n');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(maskHan(convertToTraditional(text))).toBe(maskHan(text));
    }),
  );
});

describe('detectScript', () => {
  test.each(['学校', '以后', '我想吃面', '我們再说'])('finds %s Simplified', (text) => {
    expect(detectScript(text)).toBe('simplified');
  });

  test.each(['學校', '皇后來了'])('finds %s Traditional', (text) => {
    expect(detectScript(text)).toBe('traditional');
  });

  test.each(['', 'hello', '你好', '几', '里', '皇后'])('finds no evidence in "%s"', (text) => {
    expect(detectScript(text)).toBeUndefined();
  });
});

describe('convertFromSimplified', () => {
  test.each([
    ['几', '幾'],
    ['里', '裡'],
    ['咸', '鹹'],
    ['老板', '老闆'],
    ['后年', '後年'],
    ['海带面', '海帶麵'],
    ['泡菜面', '泡菜麵'],
    ['干煎鱼', '乾煎魚'],
  ])('converts %s to %s', (text, expected) => {
    expect(convertFromSimplified(text)).toBe(expected);
  });

  test.each(['皇后', '公里', '茶几', '前面', '干涉', '台北'])('keeps %s', (text) => {
    expect(convertFromSimplified(text)).toBe(text);
  });

  test.each([
    ['干', 'ㄍㄢ', '乾'],
    ['干', 'ㄍㄢˋ', '幹'],
    ['干扰', 'ㄍㄢ ㄖㄠˇ', '干擾'],
    ['发', 'ㄈㄚˋ', '髮'],
    ['3 只', 'ㄓ', '3 隻'],
    ['只', 'ㄓˇ', '只'],
  ])('converts %s, read %s, to %s', (text, zhuyin, expected) => {
    expect(convertFromSimplified(text, zhuyin.split(' '))).toBe(expected);
  });
});

describe('listTraditionalForms', () => {
  test.each(['发發髮', '干乾幹', '面麵', '台臺颱', '里裡', '后後', '着著', '么麼'])(
    'lists all of %s for the first of them',
    (forms) => {
      expect(listTraditionalForms(forms[0])).toEqual(expect.arrayContaining([...forms]));
    },
  );

  test.each(['貓', 'a'])('lists %s alone', (character) => {
    expect(listTraditionalForms(character)).toEqual([character]);
  });
});
