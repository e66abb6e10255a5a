import fc from 'fast-check';

import { createItem } from '../../../test/support/items';
import { loadDictionaryFromDisk } from '../../../tools/dictionary/loadDictionaryFromDisk';
import { extractHanCharacters } from '../zhuyin/han';
import { chooseDraftReading, createDraft, editDraftMeaning, editDraftText } from './itemDraft';

const dictionary = loadDictionaryFromDisk();
const EMPTY_DRAFT = createDraft({ hanzi: '', zhuyin: [], meaning: '' });
const editText = (draft, ...texts) =>
  texts.reduce((current, text) => editDraftText(current, text, dictionary), draft);

test('a saved reading that differs from the dictionary survives edits on both sides', () => {
  const draft = createDraft(createItem('他好', 'ㄊㄚ ㄏㄠˋ'));
  expect(editText(draft, '我們好嗎').zhuyin).toEqual(['ㄨㄛˇ', 'ㄇㄣ˙', 'ㄏㄠˋ', 'ㄇㄚ˙']);
});

test('a chosen reading survives even if it was the default when it was chosen', () => {
  const draft = chooseDraftReading(editText(EMPTY_DRAFT, '行'), 0, 'ㄒㄧㄥˊ', dictionary);
  expect(editText(draft, '銀行').zhuyin).toEqual(['ㄧㄣˊ', 'ㄒㄧㄥˊ']);
});

test('a reading that was not chosen follows the new context', () => {
  expect(editText(EMPTY_DRAFT, '行', '銀行').zhuyin).toEqual(['ㄧㄣˊ', 'ㄏㄤˊ']);
});

test('Simplified input is converted, and stays in the field as typed', () => {
  expect(editText(EMPTY_DRAFT, '学习 ')).toMatchObject({
    inputText: '学习 ',
    hanzi: '學習',
    simplifiedText: '学习',
  });
});

test('a suggested meaning follows the text', () => {
  expect(editText(EMPTY_DRAFT, '狗', '貓').meaning).toMatch(/cat/);
});

test('a suggested meaning follows the chosen reading', () => {
  const draft = chooseDraftReading(editText(EMPTY_DRAFT, '還'), 0, 'ㄏㄨㄢˊ', dictionary);
  expect(draft.meaning).toMatch(/return/);
});

test("a typed meaning stays, even if it equals the dictionary's", () => {
  const meaning = dictionary.findMeaning('老師');
  const draft = editDraftMeaning(editText(EMPTY_DRAFT, '老師'), meaning);
  expect(editText(draft, '王老師').meaning).toBe(meaning);
});

test("a saved meaning stays, even if it equals the dictionary's", () => {
  const meaning = dictionary.findMeaning('老師');
  const draft = createDraft(createItem('老師', 'ㄌㄠˇ ㄕ', meaning));
  expect(editText(draft, '王老師').meaning).toBe(meaning);
});

test('a typed meaning stays when another reading is chosen', () => {
  const meaning = dictionary.findMeaning('還');
  const draft = editDraftMeaning(editText(EMPTY_DRAFT, '還'), meaning);
  expect(chooseDraftReading(draft, 0, 'ㄏㄨㄢˊ', dictionary).meaning).toBe(meaning);
});

test('after any edits there is one reading for each Han character', () => {
  const arbitraryText = fc.string({ unit: fc.constantFrom(...'你好行学𩵚，a 😀') });
  const initialDraft = createDraft(createItem('好行', 'ㄏㄠˋ ㄏㄤˊ'));
  fc.assert(
    fc.property(fc.array(arbitraryText), (texts) => {
      const { hanzi, zhuyin } = editText(initialDraft, ...texts);
      expect(zhuyin).toHaveLength(extractHanCharacters(hanzi).length);
    }),
  );
});
