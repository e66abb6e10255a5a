import { listAcceptedReadings } from './acceptedReadings';

function formatAcceptedReadings(hanzi, zhuyin) {
  return listAcceptedReadings(hanzi, zhuyin.split(' '))
    .map((readings) => readings.join('|'))
    .join(' ');
}

/** The first alternative of each syllable is the stored reading. */
function expectAcceptedReadings(hanzi, expected) {
  expect(formatAcceptedReadings(hanzi, expected.replace(/\|\S+/g, ''))).toBe(expected);
}

test.each([
  ['一起', 'ㄧ|ㄧˋ ㄑㄧˇ'],
  ['一下', 'ㄧ|ㄧˊ ㄒㄧㄚˋ'],
  ['一個', 'ㄧ|ㄧˊ ㄍㄜ˙|ㄍㄜˋ'],
  ['不是', 'ㄅㄨˋ|ㄅㄨˊ ㄕˋ'],
  ['不是', 'ㄅㄨˊ|ㄅㄨˋ ㄕˋ'],
  ['不好', 'ㄅㄨˋ ㄏㄠˇ'],
  ['不一定', 'ㄅㄨˋ ㄧ|ㄧˊ ㄉㄧㄥˋ'],
  ['不，是', 'ㄅㄨˋ ㄕˋ'],
])('%s accepts only the spoken tone that the next syllable calls for', expectAcceptedReadings);

test.each([
  ['第一次', 'ㄉㄧˋ ㄧ ㄘˋ'],
  ['一月', 'ㄧ ㄩㄝˋ'],
  ['星期一', 'ㄒㄧㄥ ㄑㄧˊ ㄧ'],
  ['星期一見', 'ㄒㄧㄥ ㄑㄧˊ ㄧ ㄐㄧㄢˋ'],
  ['十一點', 'ㄕˊ ㄧ ㄉㄧㄢˇ'],
  ['統一發票', 'ㄊㄨㄥˇ ㄧ ㄈㄚ ㄆㄧㄠˋ'],
  ['買一送一', 'ㄇㄞˇ ㄧ ㄙㄨㄥˋ ㄧ'],
])('一 keeps the first tone in %s', expectAcceptedReadings);

test.each([
  ['謝謝', 'ㄒㄧㄝˋ ㄒㄧㄝ˙|ㄒㄧㄝˋ'],
  ['媽媽', 'ㄇㄚ ㄇㄚ|ㄇㄚ˙'],
  ['東西', 'ㄉㄨㄥ ㄒㄧ|ㄒㄧ˙'],
  ['什麼', 'ㄕㄣˊ|ㄕㄜˊ ㄇㄜ˙'],
  ['我和你', 'ㄨㄛˇ ㄏㄢˋ|ㄏㄜˊ ㄋㄧˇ'],
  ['誰', 'ㄕㄟˊ|ㄕㄨㄟˊ'],
  ['哪兒', 'ㄋㄚˇ ㄦ|ㄦˊ'],
  ['好啊', 'ㄏㄠˇ ㄚ˙|ㄚ'],
  ['鑰匙', 'ㄧㄠˋ ㄕ˙|ㄔˊ'],
])('%s accepts its variant reading', expectAcceptedReadings);

test.each([
  ['你好', 'ㄋㄧˇ ㄏㄠˇ'],
  ['朋友', 'ㄆㄥˊ ㄧㄡˇ'],
  ['奶奶', 'ㄋㄞˇ ㄋㄞˇ'],
  ['和平', 'ㄏㄜˊ ㄆㄧㄥˊ'],
  ['女兒', 'ㄋㄩˇ ㄦˊ'],
])('%s accepts one reading', expectAcceptedReadings);
