import fc from 'fast-check';

import { formatRows, importText } from '../../../test/support/importing';
import { countCodePoints, MAX_MEANING_LENGTH } from '../words/customItem';
import { containsHan } from '../zhuyin/han';

/** A word, then its English, Japanese, Vietnamese, Spanish, French, Indonesian, Korean and Thai. */
const VOCABULARY = [
  '魚|fish|魚|cá|pez|poisson|ikan|물고기|ปลา',
  '吃|to eat, to have a meal|食べる|ăn|comer|manger|makan|먹다|กิน',
  '茶|tea|お茶|trà|té|thé|teh|차|ชา',
  '媽媽|mama|母|má|mamá|maman|mama|엄마|แม่',
  '天氣|weather|天気|thời tiết|tiempo|météo|cuaca|날씨|อากาศ',
  '學校|school|学校|trường|escuela|école|sekolah|학교|โรงเรียน',
  '拼音|Chinese romanization|ピンイン|bính âm|pinyin|pinyin|pinyin|병음|พินอิน',
  '中文|Chinese|中国語|tiếng Trung|chino|chinois|bahasa Mandarin|중국어|ภาษาจีน',
  '意思|meaning|意味|ý nghĩa|significado|sens|arti|뜻|ความหมาย',
  '大|big,large|大きい,巨大|to,lớn|grande,mayor|grand,gros|besar,raya|크다,큰|ใหญ่,โต',
  '他|he; him|彼|anh ấy|él|lui|dia|그|เขา',
  '台灣|Taiwan|台湾|Đài Loan|Taiwán|Taïwan|Taiwan|대만|ไต้หวัน',
  '一千|1,000|千|1.000|mil|1 000|seribu|천|พัน',
  '沒關係。|Never mind.|大丈夫。|Không sao.|No importa.|Pas de souci.|Tak apa.|괜찮아요.|ไม่เป็นไร',
  '好，謝謝！|Fine, thanks!|はい、どうも！|Vâng, cảm ơn!|¡Sí, gracias!|Oui, merci !|Ya, makasih!|네, 고마워요!|ขอบคุณ',
].map((line) => line.split('|'));

const PREFIXES = ['SIM ', 'T', 'Wi-Fi ', 'app ', 'Google ', 'A4 ', '3C', '7-11 ', '1,200', '1.5 '];
const SUFFIXES = [' C', 'OK', ' app', ' iPhone 15', ' Line', '2號', ' 3:30'];
const arbitrarySource = fc.constantFrom('file', 'paste');

test('returns every item and meaning of a list in the specified format', async () => {
  const arbitraryAffix = (affixes) => fc.oneof(fc.constant(''), fc.constantFrom(...affixes));
  const arbitraryEntry = fc.record({
    words: fc.constantFrom(...VOCABULARY),
    prefix: arbitraryAffix(PREFIXES),
    suffix: arbitraryAffix(SUFFIXES),
    hasMeaning: fc.constantFrom(true, true, true, false),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(arbitraryEntry, { minLength: 1 }),
      fc.integer({ min: 1, max: 8 }),
      fc.constantFrom('\n', '\r\n'),
      async (entries, languageIndex, newline) => {
        // Without a meaning, "魚 app" could not be told from the typed note "魚 fish".
        const items = entries.map(({ words, prefix, suffix, hasMeaning }) =>
          hasMeaning
            ? [prefix + words[0].replace(/[。！]?$/, `${suffix}$&`), words[languageIndex]]
            : [prefix.toUpperCase() + words[0], ''],
        );
        const text = items.map((fields) => fields.filter(Boolean).join(',')).join(newline);
        expect(await formatRows(text)).toEqual(items.map((fields) => fields.join('|')));
      },
    ),
    { numRuns: 300 },
  );
});

const arbitraryFragment = fc.string({
  unit: fc.constantFrom(
    ...'貓一，。：？,;|\t ()[]/<>#-1ㄇ˙😀',
    ...['māo', 'cat ', '生詞', 'Pinyin', '第一課 ', '//', '<b>', '20:01 ', '小美：', '0 --> 1'],
  ),
  maxLength: 8,
});

test('puts every line of any text in a row or among the left-out lines', async () => {
  // Each line has a marker of its own, which shows where a line without Chinese has gone.
  const arbitraryLine = fc.tuple(arbitraryFragment, arbitraryFragment);
  await fc.assert(
    fc.asyncProperty(fc.array(arbitraryLine), arbitrarySource, async (fragments, source) => {
      const markers = fragments.map((_, index) => `text${index}`);
      const lines = fragments.map((parts, index) => parts.join(` ${markers[index]} `));
      const { rows, leftOutLines } = await importText([...lines, '狗'].join('\n'), source);

      const entries = [...rows, ...leftOutLines];
      const lostMarkers = markers.filter(
        (marker, index) =>
          !entries.some(({ lineIndex }) => lineIndex === index) &&
          !entries.some(({ meaning, text }) => (meaning ?? text).includes(marker)),
      );
      expect(lostMarkers).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

test('gives every row of any text some Chinese and a meaning within the limit', async () => {
  const unit = fc.oneof(arbitraryFragment, fc.constantFrom('\n', '"', 'cat '.repeat(40)));
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), arbitrarySource, async (text, source) => {
      for (const { hanzi, meaning } of (await importText(`狗,dog\n${text}`, source)).rows) {
        expect(containsHan(hanzi)).toBe(true);
        expect(countCodePoints(meaning)).toBeLessThanOrEqual(MAX_MEANING_LENGTH);
      }
    }),
    { numRuns: 300 },
  );
});
