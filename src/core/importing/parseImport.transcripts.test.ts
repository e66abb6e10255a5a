import { formatRows, importHanzi } from '../../../test/support/importing';

test.each([
  [
    'a LINE export',
    '[LINE] 與小美的聊天記錄\n\n2024/03/04（一）\n下午08:01\t小美\t你好嗎？\n下午08:02\t小美\t[貼圖]\n下午08:02\tTom Lee\t我很好',
  ],
  ['a LINE copy', '2024.03.04 星期一\n20:01 小美 你好嗎？\n2024.03.05 星期二\n08:02 Tom 我很好'],
  ['a WhatsApp copy', '[3/4/24, 8:01:22 PM] Mei Lin: 你好嗎？\n[3/4/24, 8:02:10 PM] Tom: 我很好'],
  [
    'SubRip subtitles',
    '1\n00:00:01,000 --> 00:00:03,000\n{\\an8}你好嗎？\n\n2\n00:00:03,500 --> 00:00:05,000\n♪ 我很好 ♪',
  ],
  [
    'WebVTT subtitles',
    'WEBVTT\n\n00:01.000 --> 00:03.000\n<v 小美>你好嗎？</v>\n\n00:04.000 --> 00:05.000\n<c.red>我很好</c>',
  ],
  ['LRC lyrics', '[ti:問候]\n[00:12.30]你好嗎？\n[00:16.80][01:20.00]我很好'],
])('keeps only the spoken text of %s', async (_, text) => {
  expect(await formatRows(text)).toEqual(['你好嗎？|', '我很好|']);
});

test('takes the meanings of bilingual subtitles', async () => {
  const text = '1\n00:00:01,000 --> 00:00:03,000\n你好嗎？\nHow are you?';
  expect(await formatRows(text)).toEqual(['你好嗎？|How are you?']);
});

test('does not read the words after a timestamp column as senders', async () => {
  expect(await importHanzi('3/4/2024 10:00:00\t貓\tcat\n3/4/2024 10:01:00\t狗\tdog')).toEqual([
    '貓',
    '狗',
  ]);
});

test('removes the speakers from both languages of a dialogue', async () => {
  const text = '小美：你好嗎？\nMei: How are you?\n大明：我很好。\nMing: Fine.';
  expect(await formatRows(text)).toEqual(['你好嗎？|How are you?', '我很好。|Fine.']);
});

test('does not read the words of a Chinese glossary as speakers', async () => {
  const lines = ['高興：心情好。', '難過：心情不好。'];
  expect(await importHanzi(lines.join('\n'))).toEqual(lines);
});
