import { formatRows } from '../../../test/support/importing';

describe.each(['file', 'paste'])('a list in the specified format, from a %s', (source) => {
  test.each([
    ['items that resemble titles', '複習生詞\n單字表\n學習新詞彙'],
    ['rows that resemble a header', '中文,中国語\n拼音,ピンイン'],
    ['Latin letters and digits', '下載 app\n加 LINE\n3C 產品\n2 號出口'],
    ['Latin words inside items', '用 app 付錢\n寄 email 給我\n下載 app'],
    ['Latin words before a comma', '下載 app,download an app\n傳 email'],
    ['Japanese meanings without kana', '捷運站,地下鉄駅\n悠遊卡,交通系IC'],
    ['repeated meanings', '是,yes,right\n對,yes,right\n好,yes,OK\n嗯,yes,right\n行,yes,OK'],
    ['meanings that are parts of speech', '名詞,noun,n\n動詞,verb,v'],
    ['full-width punctuation in meanings', '真的嗎,Really？\n你好,Hello！'],
    ['numbers in meanings', '二,two,2\n三,three,3'],
  ])('keeps %s', async (_, text) => {
    const expected = text.split('\n').map((line) => line.replace(/,|$/, '|'));
    expect(await formatRows(text, source)).toEqual(expected);
  });
});
