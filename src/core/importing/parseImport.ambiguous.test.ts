import { importCandidates } from '../../../test/support/importing';

test.each([
  [
    'keeps a row that resembles a header',
    '老師,teacher\n學生,student\n教室,classroom\n拼音,pinyin, Chinese romanization\n考試,exam\n',
    'file',
    [
      { hanzi: '老師', meaning: 'teacher' },
      { hanzi: '學生', meaning: 'student' },
      { hanzi: '教室', meaning: 'classroom' },
      { hanzi: '拼音', meaning: 'pinyin, Chinese romanization' },
      { hanzi: '考試', meaning: 'exam' },
    ],
  ],
  [
    'keeps a row that resembles a header',
    '貓\n狗\n魚\n拼音,Chinese romanization\n書,book\n',
    'file',
    [
      { hanzi: '貓' },
      { hanzi: '狗' },
      { hanzi: '魚' },
      { hanzi: '拼音', meaning: 'Chinese romanization' },
      { hanzi: '書', meaning: 'book' },
    ],
  ],
  [
    'keeps a row that resembles a header',
    '發音,発音\n貓,ねこ\n狗,いぬ\n',
    'file',
    [
      { hanzi: '發音', meaning: '発音' },
      { hanzi: '貓', meaning: 'ねこ' },
      { hanzi: '狗', meaning: 'いぬ' },
    ],
  ],
  [
    'keeps a row that resembles a header',
    '注音,Mandarin phonetic symbols\n貓,cat\n狗,dog\n',
    'file',
    [
      { hanzi: '注音', meaning: 'Mandarin phonetic symbols' },
      { hanzi: '貓', meaning: 'cat' },
      { hanzi: '狗', meaning: 'dog' },
    ],
  ],
  [
    'keeps a first item that resembles a title',
    '很高興認識你\n老師,teacher\n學生,student\n',
    'file',
    [
      { hanzi: '很高興認識你' },
      { hanzi: '老師', meaning: 'teacher' },
      { hanzi: '學生', meaning: 'student' },
    ],
  ],
  [
    'keeps a first item that resembles a title',
    '背單字\n吃飯\n睡覺\n',
    'paste',
    [{ hanzi: '背單字' }, { hanzi: '吃飯' }, { hanzi: '睡覺' }],
  ],
  [
    'keeps Japanese meanings',
    '天氣,天気\n圖書館,図書館\n',
    'file',
    [
      { hanzi: '天氣', meaning: '天気' },
      { hanzi: '圖書館', meaning: '図書館' },
    ],
  ],
  [
    'keeps Japanese meanings',
    '學校,学校\n電話,電話\n老師,先生\n',
    'file',
    [
      { hanzi: '學校', meaning: '学校' },
      { hanzi: '電話', meaning: '電話' },
      { hanzi: '老師', meaning: '先生' },
    ],
  ],
  [
    'keeps Japanese meanings',
    '沒關係。,大丈夫。\n貓,ねこ\n',
    'file',
    [
      { hanzi: '沒關係。', meaning: '大丈夫。' },
      { hanzi: '貓', meaning: 'ねこ' },
    ],
  ],
  [
    'keeps meanings that resemble Pinyin',
    '魚,cá\n吃,ăn\n狗,chó\n學生,học sinh\n貓,mèo\n',
    'file',
    [
      { hanzi: '魚', meaning: 'cá' },
      { hanzi: '吃', meaning: 'ăn' },
      { hanzi: '狗', meaning: 'chó' },
      { hanzi: '學生', meaning: 'học sinh' },
      { hanzi: '貓', meaning: 'mèo' },
    ],
  ],
  [
    'keeps meanings that resemble Pinyin',
    '咖啡,café\n茶,té\n媽媽,mamá\n爸爸,papá\n狗,perro\n水,agua\n',
    'file',
    [
      { hanzi: '咖啡', meaning: 'café' },
      { hanzi: '茶', meaning: 'té' },
      { hanzi: '媽媽', meaning: 'mamá' },
      { hanzi: '爸爸', meaning: 'papá' },
      { hanzi: '狗', meaning: 'perro' },
      { hanzi: '水', meaning: 'agua' },
    ],
  ],
  [
    'keeps meanings that resemble Pinyin',
    'T恤,áo thun\n',
    'file',
    [{ hanzi: 'T恤', meaning: 'áo thun' }],
  ],
  [
    'keeps Latin letters and digits in an item',
    'SIM 卡,SIM card\n維他命 C,vitamin C\nUSB 線,USB cable\n',
    'file',
    [
      { hanzi: 'SIM 卡', meaning: 'SIM card' },
      { hanzi: '維他命 C', meaning: 'vitamin C' },
      { hanzi: 'USB 線', meaning: 'USB cable' },
    ],
  ],
  [
    'keeps Latin letters and digits in an item',
    "一共1,200元。,That's 1,200 dollars.\n1,000元\n",
    'file',
    [{ hanzi: '一共1,200元。', meaning: "That's 1,200 dollars." }, { hanzi: '1,000元' }],
  ],
  [
    'keeps Latin letters and digits in an item',
    '7-11 在哪裡？\n7-11 很近。\n',
    'file',
    [{ hanzi: '7-11 在哪裡？' }, { hanzi: '7-11 很近。' }],
  ],
  [
    'keeps the commas of a meaning',
    '一千,1,000\n一萬,10,000\n十萬,100,000\n',
    'file',
    [
      { hanzi: '一千', meaning: '1,000' },
      { hanzi: '一萬', meaning: '10,000' },
      { hanzi: '十萬', meaning: '100,000' },
    ],
  ],
  [
    'keeps the commas of a meaning',
    '大,big,large\n小,small,little\n快,fast,quick\n',
    'file',
    [
      { hanzi: '大', meaning: 'big,large' },
      { hanzi: '小', meaning: 'small,little' },
      { hanzi: '快', meaning: 'fast,quick' },
    ],
  ],
  [
    'splits prose beside Latin text',
    '我很好。你要去哪？我們吃飯吧！\nhttps://example.com/a\n',
    'paste',
    [{ hanzi: '我很好。' }, { hanzi: '你要去哪？' }, { hanzi: '我們吃飯吧！' }],
  ],
  [
    'splits prose beside Latin text',
    '我今天很忙。I am busy today. 你要去哪裡？Where are you going?\n',
    'paste',
    [
      { hanzi: '我今天很忙。', meaning: 'I am busy today.' },
      { hanzi: '你要去哪裡？', meaning: 'Where are you going?' },
    ],
  ],
  [
    'converts all of a Simplified list',
    '学校,xuéxiào,school\n几,jǐ,how many\n里,lǐ,inside\n咸,xián,salty\n干,gān,dry\n老板,lǎobǎn,boss\n后年,hòunián,year after next\n电脑,diànnǎo,computer\n',
    'file',
    [
      { hanzi: '學校' },
      { hanzi: '幾', meaning: 'how many', zhuyin: ['ㄐㄧˇ'] },
      { hanzi: '裡' },
      { hanzi: '鹹' },
      { hanzi: '乾' },
      { hanzi: '老闆' },
      { hanzi: '後年' },
      { hanzi: '電腦' },
    ],
  ],
  [
    'converts all of a Simplified list',
    '鸡汤,chicken soup\n海带面,kelp noodles\n泡菜面,kimchi noodles\n干煎鱼,pan-fried fish\n',
    'file',
    [{ hanzi: '雞湯' }, { hanzi: '海帶麵' }, { hanzi: '泡菜麵' }, { hanzi: '乾煎魚' }],
  ],
  [
    "removes speakers' names",
    '店員：要不要袋子？\n客人：不用，謝謝。\n店員：一共五十元。\n客人：我刷卡。\n',
    'file',
    [
      { hanzi: '要不要袋子？' },
      { hanzi: '不用，謝謝。' },
      { hanzi: '一共五十元。' },
      { hanzi: '我刷卡。' },
    ],
  ],
  [
    'removes sense numbers',
    '詞語,拼音\n花1,huā\n花2,huā\n椅子,yǐzi\n',
    'file',
    [{ hanzi: '花' }, { hanzi: '花' }, { hanzi: '椅子' }],
  ],
  [
    'reads spaced characters as words',
    '他 在 銀 行 聽 音 樂\n',
    'paste',
    [
      {
        hanzi: '他在銀行聽音樂',
        zhuyin: ['ㄊㄚ', 'ㄗㄞˋ', 'ㄧㄣˊ', 'ㄏㄤˊ', 'ㄊㄧㄥ', 'ㄧㄣ', 'ㄩㄝˋ'],
      },
    ],
  ],
  [
    'removes HTML from a Markdown table',
    '| Word | Meaning |\n|---|---|\n| <button onclick="say(1)">雨傘</button> | umbrella |\n| <button onclick="say(2)">外套</button> | coat |\n',
    'file',
    [
      { hanzi: '雨傘', meaning: 'umbrella' },
      { hanzi: '外套', meaning: 'coat' },
    ],
  ],
])('%s: %j', async (_, text, source, expected) => {
  expect(await importCandidates(text, source)).toMatchObject(expected);
});
