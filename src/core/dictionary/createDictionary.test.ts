import fc from 'fast-check';

import { loadDictionaryFromDisk } from '../../../tools/dictionary/loadDictionaryFromDisk';
import { COURSE_ITEMS } from '../course/course';
import { listAcceptedReadings } from '../zhuyin/acceptedReadings';
import { containsHan, extractHanCharacters } from '../zhuyin/han';
import { isWellFormedSyllable } from '../zhuyin/syllable';

const dictionary = loadDictionaryFromDisk();
const hanItems = COURSE_ITEMS.filter((item) => containsHan(item.hanzi));

const POLYPHONES = '得地為長還著了種待覺重數量行背倒假空曾中當轉調和子兒好樂一不';
const fragments = [...POLYPHONES, ...'学发后裏𩵚〇，。 a1', ...hanItems.map((item) => item.hanzi)];
const chineseText = fc.string({ unit: fc.constantFrom(...fragments) });
const anyText = fc.string({
  unit: fc.oneof(
    chineseText,
    fc.constantFrom('々', '\uf900', '\u{2f804}', '\ud840'),
    fc.string({ unit: 'binary' }),
  ),
});

describe('getReadings', () => {
  test.each([
    ['a Taiwan word', '垃圾', 'ㄌㄜˋ ㄙㄜˋ'],
    ['a Taiwan word inside a longer one', '垃圾桶', 'ㄌㄜˋ ㄙㄜˋ ㄊㄨㄥˇ'],
    ['a Taiwan tone', '星期', 'ㄒㄧㄥ ㄑㄧˊ'],
    ['a polyphone by its word', '銀行不行', 'ㄧㄣˊ ㄏㄤˊ ㄅㄨˋ ㄒㄧㄥˊ'],
    ['a polyphone by its context', '我得走了', 'ㄨㄛˇ ㄉㄟˇ ㄗㄡˇ ㄌㄜ˙'],
    ['一 and 不 in dictionary tone', '一定不是', 'ㄧ ㄉㄧㄥˋ ㄅㄨˋ ㄕˋ'],
    ['the suffix 兒', '哪兒', 'ㄋㄚˇ ㄦ'],
    ['和 as "and"', '我和你', 'ㄨㄛˇ ㄏㄢˋ ㄋㄧˇ'],
    ['a full tone where input methods refuse the neutral', '奶奶', 'ㄋㄞˇ ㄋㄞˇ'],
    ['Simplified characters', '银行', 'ㄧㄣˊ ㄏㄤˊ'],
    ['a variant character', '因爲', 'ㄧㄣ ㄨㄟˋ'],
    ['an astral character', '𩵚魠魚', 'ㄊㄨˇ ㄊㄨㄛ ㄩˊ'],
    ['a compatibility ideograph', '銀\ufa08', 'ㄧㄣˊ ㄏㄤˊ'],
    ['a Kangxi radical', '銀\u2f8f', 'ㄧㄣˊ ㄏㄤˊ'],
    ['the iteration mark', '謝々', 'ㄒㄧㄝˋ ㄒㄧㄝ˙'],
    ['the digit 〇', '二〇', 'ㄦˋ ㄌㄧㄥˊ'],
    ['only the Han characters', '台北101 😀！', 'ㄊㄞˊ ㄅㄟˇ'],
  ])('reads %s', (_name, text, expected) => {
    expect(dictionary.getReadings(text).join(' ')).toBe(expected);
  });

  test.each([
    ['她有長長的頭髮', '長', 'ㄔㄤˊ'],
    ['袖子長了一點', '長', 'ㄔㄤˊ'],
    ['我真的得走了', '得', 'ㄉㄟˇ'],
    ['生病了得看醫生', '得', 'ㄉㄟˇ'],
    ['最後一行', '行', 'ㄏㄤˊ'],
    ['星期三行嗎', '行', 'ㄒㄧㄥˊ'],
    ['行李有多重', '重', 'ㄓㄨㄥˋ'],
    ['把鬧鐘調到七點', '調', 'ㄊㄧㄠˊ'],
    ['把課文背起來', '背', 'ㄅㄟˋ'],
    ['奶茶店倒了', '倒', 'ㄉㄠˇ'],
    ['連假去哪裡', '假', 'ㄐㄧㄚˋ'],
    ['電腦當機了', '當', 'ㄉㄤˋ'],
  ])('in %s reads %s as %s', (text, character, expected) => {
    expect(dictionary.getReadings(text)[text.indexOf(character)]).toBe(expected);
  });

  test.each(['\u{30000}好', '々好'])('gives "" for the unknown character of %s', (text) => {
    expect(dictionary.getReadings(text)).toEqual(['', 'ㄏㄠˇ']);
  });

  test('gives no syllables for empty text', () => {
    expect(dictionary.getReadings('')).toEqual([]);
  });

  test('reads 200,000 characters without punctuation', () => {
    expect(dictionary.getReadings('我得走了'.repeat(50_000))).toHaveLength(200_000);
  });

  test.each(hanItems)('agrees with the course on $hanzi', ({ hanzi, zhuyin }) => {
    const expected = dictionary
      .getReadings(hanzi)
      .map((reading) => expect.arrayContaining([reading]));
    expect(listAcceptedReadings(hanzi, zhuyin)).toEqual(expected);
  });

  test('gives one valid or empty syllable for each Han character of any text', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        const zhuyin = dictionary.getReadings(text);
        expect(zhuyin).toHaveLength(extractHanCharacters(text).length);
        expect(zhuyin.filter((syllable) => syllable && !isWellFormedSyllable(syllable))).toEqual(
          [],
        );
      }),
    );
  });
});

describe('segmentText', () => {
  test.each(['我/在/台灣/學/中文/。', '請問/捷運/站/在/哪裡/？', '台北/101, OK?', '床/上/有/貓'])(
    'splits %s',
    (expected) => {
      expect(dictionary.segmentText(expected.replaceAll('/', '')).join('/')).toBe(expected);
    },
  );

  test('returns non-empty segments that join to any text', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        const segments = dictionary.segmentText(text);
        expect(segments.join('')).toBe(text);
        expect(segments).not.toContain('');
      }),
    );
  });
});

describe('listReadingOptions', () => {
  const listReadings = (character) =>
    dictionary.listReadingOptions(character).map(({ reading }) => reading);

  test('lists the commonest reading first, each with an example', () => {
    expect(dictionary.listReadingOptions('重')).toEqual([
      { reading: 'ㄓㄨㄥˋ', exampleWord: '重要' },
      { reading: 'ㄔㄨㄥˊ', exampleWord: '重新' },
    ]);
  });

  test.each([
    ['和', 'ㄉㄨㄥ'],
    ['学', 'ㄅㄛˊ'],
    ['期', 'ㄑㄧ'],
  ])('does not offer %s as %s', (character, reading) => {
    expect(listReadings(character)).not.toContain(reading);
  });

  test('offers the variants that typing accepts', () => {
    expect(listReadings('誰')).toEqual(['ㄕㄟˊ', 'ㄕㄨㄟˊ']);
  });

  test.each(['', 'a', '你好', '\u{30000}'])('has no options for "%s"', (text) => {
    expect(listReadings(text)).toEqual([]);
  });

  test('includes whatever getReadings returns', () => {
    fc.assert(
      fc.property(chineseText, (text) => {
        const zhuyin = dictionary.getReadings(text);
        extractHanCharacters(text).forEach((character, index) => {
          expect(listReadings(character)).toContain(zhuyin[index]);
        });
      }),
    );
  });
});

describe('findMeaning', () => {
  test.each([
    ['你好', 'hello'],
    ['台灣', 'Taiwan'],
    ['東西', 'thing; stuff'],
    ['土豆', 'peanut'],
    ['我得走了', undefined],
    ['', undefined],
  ])('gives "%s" the meaning %s', (word, expected) => {
    expect(dictionary.findMeaning(word)).toBe(expected);
  });

  test.each([
    ['ㄌㄜˋ', 'happy'],
    ['ㄩㄝˋ', 'music'],
    ['ㄇㄚ', 'happy'],
  ])('selects the meaning of 樂 by %s', (reading, expected) => {
    expect(dictionary.findMeaning('樂', [reading])).toContain(expected);
  });
});

describe('hasWordReading', () => {
  test.each([
    ['the stored reading', '品質', 'ㄆㄧㄣˇ ㄓˊ', true],
    ['an accepted variant', '一起', 'ㄧˋ ㄑㄧˇ', true],
    ['a second reading', '好學', 'ㄏㄠˇ ㄒㄩㄝˊ', true],
    ['a reading that only the character has', '品質', 'ㄆㄧㄣˇ ㄓˋ', false],
  ])('judges %s', (_, word, zhuyin, expected) => {
    expect(dictionary.hasWordReading(word, zhuyin.split(' '))).toBe(expected);
  });
});
