import { dictionary } from '../../../test/support/importing';
import { createItem } from '../../../test/support/items';
import { createDraft } from './itemDraft';
import { splitDraft, splitItemText } from './splitDraft';

test.each([
  ['我餓了。你呢？', ['我餓了。', '你呢？']],
  ['蘋果、香蕉', ['蘋果', '香蕉']],
  ['好，我們 走吧。', ['好，我們', '走吧。']],
  ['SIM 卡 手機', ['SIM 卡', '手機']],
  ['一共1,200元', ['一共1,200元']],
  ['SIM 卡', ['SIM 卡']],
])('splits %s into %j', (hanzi, expected) => {
  expect(splitItemText(hanzi)).toEqual(expected);
});

test('each part keeps its readings', () => {
  const drafts = splitDraft(createDraft(createItem('好、行', 'ㄏㄠˋ ㄏㄤˊ')), dictionary);
  expect(drafts.map(({ zhuyin }) => zhuyin)).toEqual([['ㄏㄠˋ'], ['ㄏㄤˊ']]);
});

test("the first part keeps the learner's meaning", () => {
  const drafts = splitDraft(createDraft(createItem('狗、貓', 'ㄍㄡˇ ㄇㄠ', 'pets')), dictionary);
  expect(drafts.map(({ meaning }) => meaning)).toEqual(['pets', expect.stringMatching(/cat/)]);
});
