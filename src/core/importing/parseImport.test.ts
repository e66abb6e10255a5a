import fc from 'fast-check';
import Papa from 'papaparse';

import { formatRows } from '../../../test/support/importing';

describe.each(['file', 'paste'])('one line from a %s', (source) => {
  test.each([
    ['你好', '你好|'],
    ['你好,', '你好|'],
    ['"你好"', '你好|'],
    ['你好,hello', '你好|hello'],
    ['你好,hello, hi', '你好|hello, hi'],
    ['你好,hello,hi', '你好|hello,hi'],
    ['你好, "hello, hi"', '你好|hello, hi'],
    ['你好,hello; hi', '你好|hello; hi'],
    ['你好;hello, hi', '你好|hello, hi'],
    ['你好，hello', '你好|hello'],
    ['你好：hello', '你好|hello'],
    ['你好=hello', '你好|hello'],
    ['你好 - hello, hi', '你好|hello, hi'],
    ['你好 (hello)', '你好|hello'],
    ['學校 xuéxiào - school', '學校|school|xuéxiào'],
    ['他在 Hà Nội 工作。', '他在 Hà Nội 工作。|'],
    ['calamity; disaster 災害', '災害|calamity; disaster'],
    ['下載app', '下載app|'],
    ['Google 地圖', 'Google 地圖|'],
    ['吃 食べる', '吃|食べる'],
    ['魚 - cá', '魚|cá'],
    ['維他命 C - vitamin C', '維他命 C|vitamin C'],
    ['SIM 卡 (SIM kǎ)\tSIM card', 'SIM 卡|SIM card|kǎ'],
    ['hello 你好', '你好|hello'],
    ['hello (你好)', '你好|hello'],
    ['hello, hi,你好', '你好|hello, hi'],
    ['1. 你好', '你好|'],
    ['1. 你好, hello', '你好|hello'],
    ['1. hello, 你好', '你好|hello'],
    ['- **你好**: hello', '你好|hello'],
    ['你好 nǐ hǎo hello', '你好|hello|nǐ hǎo'],
    ['你好 ni hao hello', '你好|hello|ni hao'],
    ['你好(ni3hao3) - hello', '你好|hello|ni3hao3'],
    ['你好，ㄋㄧˇ ㄏㄠˇ，hello', '你好|hello|ㄋㄧˇ ㄏㄠˇ'],
    ['你好 - hello - nǐhǎo', '你好|hello|nǐhǎo'],
    ['nǐ hǎo 你好 hello', '你好|hello|nǐ hǎo'],
    ['你好,nǐ hǎo', '你好||nǐ hǎo'],
    ['你好\tnǐ hǎo, hello', '你好|hello|nǐ hǎo'],
    ['嗎\tma\tquestion particle', '嗎|question particle|ma'],
    ['嗎 (ma) question particle', '嗎|question particle|ma'],
    ['你\t(nǐ) you', '你|you|nǐ'],
    ['爸爸/爸 bàba/bà dad', '爸爸|dad|bàba'],
    ['桌(子) zhuō(zi) table', '桌|table|zhuō'],
    ['本 - (for books); root', '本|(for books); root'],
    ['嗎 - (particle)', '嗎|(particle)'],
    ['貓: a cat 一隻貓', '貓|a cat 一隻貓'],
    ['看見;see; notice', '看見|see; notice'],
    ['他,he, him', '他|he, him'],
    ['改變 change', '改變|change'],
    ['台灣,Taiwan, Formosa', '台灣|Taiwan, Formosa'],
    ['中文,Chinese', '中文|Chinese'],
    ['十,10', '十|10'],
    ['地 - -ly', '地|-ly'],
    ['高興 - 快樂', '高興|快樂'],
    ['本,measure word for 書', '本|measure word for 書'],
    ['本 measure word for 書', '本|measure word for 書'],
    ['電視(機) television', '電視|television'],
    ['加油！加油！ - go', '加油！加油！|go'],
    ['卡拉OK karaoke', '卡拉OK|karaoke'],
    ['T恤 T-shirt', 'T恤|T-shirt'],
    ['1.5公斤', '1.5公斤|'],
    ['3 個人', '3 個人|'],
    ['你好，我是學生。', '你好，我是學生。|'],
    ['你好,我是學生。', '你好,我是學生。|'],
    ['你好，我是學生。,Hello, I am a student.', '你好，我是學生。|Hello, I am a student.'],
    ['我在 Google 工作。', '我在 Google 工作。|'],
    ['我有一台 iPhone。', '我有一台 iPhone。|'],
    ['這裡有Wi-Fi', '這裡有Wi-Fi|'],
    ['MRT 很方便。', 'MRT 很方便。|'],
    ['我在 Google 工作。I work at Google.', '我在 Google 工作。|I work at Google.'],
    ['How are you? 你好嗎？', '你好嗎？|How are you?'],
    ['你好嗎？ Nǐ hǎo ma? How are you?', '你好嗎？|How are you?|Nǐ hǎo ma'],
    ['我常用 Google Maps\tI often use it', '我常用 Google Maps|I often use it'],
    ['A：你好嗎？', '你好嗎？|'],
    ['▶ 你好 hello', '你好|hello'],
    ['- [x] 你好 hello', '你好|hello'],
    ['5 - 你好 hello', '你好|hello'],
    ['e.g. 這個很便宜。', '這個很便宜。|'],
    ['你好 -> hello', '你好|hello'],
    ['hello => 你好', '你好|hello'],
    ['水 물', '水|물'],
    ['`你好` *nǐ hǎo* [hello](https://example.com)', '你好|hello|nǐ hǎo'],
    ['乘 times, as in 2*3*4', '乘|times, as in 2*3*4'],
    ['台北是首都[1][2]。', '台北是首都。|'],
    ['茶 (chá, tea)', '茶|tea|chá'],
    ['接 jiē ㄐㄧㄝ (V) to pick up', '接|(V) to pick up|ㄐㄧㄝ'],
    ['是 ㄕˋ shì to be', '是|to be|ㄕˋ'],
    ['你(nǐ)好(hǎo)嗎(ma)？', '你好嗎？||nǐ hǎo ma'],
    ['學ㄒㄩㄝˊ校ㄒㄧㄠˋ school', '學校|school|ㄒㄩㄝˊ ㄒㄧㄠˋ'],
    ['大(dà) - opposite of 小(xiǎo)', '大|opposite of 小(xiǎo)|dà'],
    ['我們 學習 wǒmen xuéxí we study', '我們 學習|we study|wǒmen xuéxí'],
    ['\u2f08\u200b口', '人口|'],
  ])('%j gives %j', async (line, expected) => {
    expect(await formatRows(line, source)).toEqual([expected]);
  });
});

describe('lists', () => {
  const WITH_READINGS = ['貓|cat|māo', '老師|teacher, tutor|lǎoshī'];
  const WITHOUT_READINGS = ['貓|cat', '老師|teacher, tutor'];

  test.each([
    ['Pleco', '//動物/第一課\n猫[貓]\tmāo\t\ueab2cat\ueab3\n老师[老師]\tlǎoshī\tteacher, tutor'],
    ['Quizlet, Pinyin in the term', '貓 (māo)\tcat\n老師（lǎoshī）\tteacher, tutor'],
    ['Quizlet, Pinyin in the definition', '貓\t(māo) cat\n老師\tteacher, tutor [lǎoshī]'],
    ['Quizlet, English first', 'cat\t貓 (māo)\nteacher, tutor\t(lǎoshī) 老師'],
    ['one field a line', '貓\nmāo\ncat\n\n老師\nlǎoshī\nteacher, tutor'],
    ['Pinyin above and the meaning below', 'māo\n貓\ncat\nlǎoshī\n老師\nteacher, tutor'],
    ['a definition that spans lines', '貓\tmāo\ncat\n老師\tlǎoshī\nteacher, tutor'],
    ['numbers and parts of speech', '1,貓,māo,N,cat\n2,老師,lǎoshī,N,"teacher, tutor"'],
    ['a topic column', '日常生活;貓;māo;cat\n學校教育;老師;lǎoshī;teacher, tutor'],
    ['an example column', '貓\tmāo\t我有貓。\tcat\n老師\tlǎoshī\t老師好。\tteacher, tutor'],
    [
      'a header that spans lines',
      '"英譯\nEnglish","生詞\nWord",漢拼\ncat,貓,māo\n"teacher, tutor",老師,lǎoshī',
    ],
    [
      'titles above a header',
      '華語一\n班級,甲班\n\n生詞,拼音,英文\n貓,māo,cat\n老師,lǎoshī,teacher, tutor',
    ],
    [
      'a repeated header',
      '生詞,拼音,英文\n貓,māo,cat\n生詞,拼音,英文\n老師,lǎoshī,"teacher, tutor"',
    ],
    [
      'an unquoted comma before the reading',
      'Word,Meaning,Pinyin\n貓,cat,māo\n老師,teacher, tutor,lǎoshī',
    ],
    [
      'a Markdown table',
      '| # | 中文 | 拼音 | 英文 |\n|-|-|-|-|\n| 1 | 貓 | māo | cat |\n| 2 | 老師 | lǎoshī | teacher, tutor |',
    ],
    [
      'columns aligned with spaces',
      '生詞  拼音  英譯\n1 貓    māo     cat\n2 老師  lǎoshī  teacher, tutor',
    ],
  ])('finds words, readings and meanings: %s', async (_, text) => {
    expect(await formatRows(text)).toEqual(WITH_READINGS);
  });

  test.each([
    [
      'Anki',
      '#separator:tab\n#html:true\n#guid column:1\n#deck column:2\n"#x,Q"\t動物\t<b>貓</b>[sound:a.mp3]\tcat\nzz\t學校\t老師\t"<div class=""a"">teacher,</div>&nbsp;tutor"',
    ],
    ['meanings above their words', 'My list\ncat\n貓\n\nteacher, tutor\n老師'],
    ['a spreadsheet error', '#N/A,貓,cat\n2,老師,"teacher, tutor"'],
    ['meanings aligned with tabs', '貓\t\tcat\n老師\tteacher, tutor'],
    ['an Excel separator line', 'sep=;\n貓;cat\n老師;teacher, tutor'],
    ['unfamiliar Chinese labels', '名稱,外語,數量\n貓,cat,1\n老師,"teacher, tutor",2'],
    ['a title and section headings', '第一課 動物\n貓,cat\n\nLesson 2: 學校\n老師,teacher, tutor'],
    ['a different separator on each line', '貓\tcat\n老師,teacher, tutor'],
    ['a different order on each line', '貓,cat\nteacher, tutor,老師'],
    ['empty rows and columns', ',,,\n,貓,cat,\n,,,\n,老師,"teacher, tutor",'],
    ['cards separated by semicolons', '貓,cat;老師,teacher, tutor;'],
  ])('finds words and meanings: %s', async (_, text) => {
    expect(await formatRows(text)).toEqual(WITHOUT_READINGS);
  });

  test.each(['貓 cat, 狗 dog, 魚 fish', '貓cat\n狗dog\n魚fish', '貓 (cat)、狗 (dog)、魚 (fish)'])(
    'separates the entries of %j',
    async (text) => {
      expect(await formatRows(text)).toEqual(['貓|cat', '狗|dog', '魚|fish']);
    },
  );

  test('reads the lines below a Markdown table', async () => {
    const text = '| Word | Meaning |\n|-|-|\n| 貓 | cat |\n\n- 狗 dog';
    expect(await formatRows(text)).toEqual(['貓|cat', '狗|dog']);
  });

  test('keeps the leading numbers of a plain list', async () => {
    expect(await formatRows('1 個人\n2 本書')).toEqual(['1 個人|', '2 本書|']);
  });

  test('keeps the leading numbers of notes without Pinyin', async () => {
    expect(await formatRows('1 月 january\n2 月 february')).toEqual([
      '1 月|january',
      '2 月|february',
    ]);
  });

  test('takes the Simplified word where the Traditional cell is empty', async () => {
    const text = 'Simplified,Traditional,English\n猫,貓,cat\n狗,,dog';
    expect(await formatRows(text)).toEqual(['貓|cat', '狗|dog']);
  });

  test('takes no meaning from English headings', async () => {
    expect(await formatRows('Pets\n貓\n狗\nDrinks\n茶\n水')).toEqual(['貓|', '狗|', '茶|', '水|']);
  });

  test('keeps words that have no meaning among words that have one', async () => {
    expect(await formatRows('貓\n狗,dog, hound\n魚\n鳥,bird')).toEqual([
      '貓|',
      '狗|dog, hound',
      '魚|',
      '鳥|bird',
    ]);
  });

  test('finds the meaning of a row that omits its reading', async () => {
    expect((await formatRows('貓,māo,cat\n狗,dog, hound\n魚,yú,fish'))[1]).toBe('狗|dog, hound');
  });

  test('keeps the commas of meanings that all have the same number', async () => {
    expect(await formatRows('大, big, large\n小, small, little\n快, fast, quick')).toEqual([
      '大|big, large',
      '小|small, little',
      '快|fast, quick',
    ]);
  });

  test('does not append a column of repeated tags to the meaning', async () => {
    const text = '貓,cat,pets\n狗,dog,pets\n魚,fish,pets\n茶,tea,drinks\n水,water,drinks';
    expect(await formatRows(text)).toEqual(['貓|cat', '狗|dog', '魚|fish', '茶|tea', '水|water']);
  });

  test('does not append a column of parts of speech to the meaning', async () => {
    expect(await formatRows('書,N,book\n吃,V,to eat')).toEqual(['書|book', '吃|to eat']);
  });

  test('finds a meaning column that starts late in the file', async () => {
    const text = `${'貓\tmāo\t\n'.repeat(300)}狗\tgǒu\tdog`;
    expect((await formatRows(text)).at(-1)).toBe('狗|dog|gǒu');
  });

  test('takes no meaning from dates', async () => {
    expect(await formatRows('Word,Pinyin,Added\n貓,māo,2024-01-02')).toEqual(['貓||māo']);
  });

  test('reads a Chinese meaning after a comma in a file', async () => {
    expect(await formatRows('高興,快樂\n美麗,很好看')).toEqual(['高興|快樂', '美麗|很好看']);
  });

  test('prefers a Zhuyin column to a Pinyin column', async () => {
    expect(await formatRows('衣服,yīfú,一 ㄈㄨˊ,clothes')).toEqual(['衣服|clothes|一 ㄈㄨˊ']);
  });

  test('takes the Traditional word of a list with two script columns', async () => {
    expect(await formatRows('猫\t貓\tmao1\tcat')).toEqual(['貓|cat|mao1']);
  });

  test('confines a stray quote to its line', async () => {
    expect(await formatRows('喂\t"hello" on the phone\n貓\t"cat\n狗\tdog')).toEqual([
      '喂|"hello" on the phone',
      '貓|"cat',
      '狗|dog',
    ]);
  });

  test('gives the same rows for any delimiter, column order, quoting and line ending', async () => {
    const entries = [
      ['貓', 'māo', 'cat'],
      ['老師', 'lǎoshī', 'teacher, tutor'],
      ['你', 'nǐ', 'you'],
      ['可愛', "kě'ài", 'cute; lovely'],
      ['中文', 'Zhōngwén', 'Chinese'],
      ['意思', 'yìsi', 'meaning'],
      ['喂', 'wéi', '"hello" on the phone'],
      ['我很好。', 'Wǒ hěn hǎo.', 'I am fine.'],
    ];
    const arbitraryFormat = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(entries, { minLength: 1 }),
        fc.constantFrom([], [['Word', 'Pinyin', 'Meaning']], [['生詞', '漢拼', '英譯']]),
        fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
        arbitraryFormat,
        fc.constantFrom('file', 'paste'),
        async (body, header, order, format, source) => {
          const records = [...header, ...body].map((record) => order.map((index) => record[index]));
          expect(await formatRows(Papa.unparse(records, format), source)).toEqual(
            body.map(([hanzi, reading, meaning]) => `${hanzi}|${meaning}|${reading}`),
          );
        },
      ),
      { numRuns: 300 },
    );
  });
});
