import fc from 'fast-check';

import { loadInputMethodFromDisk } from '../../../tools/inputMethod/loadInputMethodFromDisk';
import { SYMBOLS, ZHUYIN_KEYS } from '../zhuyin/keys';
import { commitKeys, createEditorState, pickCandidate, pressKey } from './editor';

const inputMethod = loadInputMethodFromDisk();

const KEYS_BY_SIGN = {
  '⌫': 'Backspace',
  '⏎': 'Enter',
  '←': 'ArrowLeft',
  '→': 'ArrowRight',
  '↑': 'ArrowUp',
  '↓': 'ArrowDown',
};

function typeKeys(signs, initialState = createEditorState()) {
  return Array.from(signs).reduce(
    (state, sign) => pressKey(inputMethod, state, KEYS_BY_SIGN[sign] ?? sign).state,
    initialState,
  );
}

/** Shows the pending keys in brackets at the caret. */
function formatState({ text, selection, keys }) {
  return `${text.slice(0, selection.start)}[${keys}]${text.slice(selection.end)}`;
}

function pickText(state, text) {
  const candidates = inputMethod.listCandidates(state.keys, Infinity, state.contextToken);
  return pickCandidate(
    inputMethod,
    state,
    candidates.findIndex((candidate) => candidate.text === text),
  );
}

test.each([
  ['symbols and tones stay pending', 'ㄋㄧˇㄏ', '[ㄋㄧˇㄏ]'],
  ['Enter picks the first candidate', 'ㄒㄒ⏎', '謝謝[]'],
  ['space after a symbol is the first tone', 'ㄇㄠ ', '[ㄇㄠ ]'],
  ['space after a tone picks', 'ㄇㄠ  ', '貓[]'],
  ['space with no pending keys is a space', 'ㄒㄒ⏎ ', '謝謝 []'],
  ['a second tone replaces the first', 'ㄏㄠˊˇ', '[ㄏㄠˇ]'],
  ['a tone with no symbol is ignored', 'ˇ', '[]'],
  ['punctuation commits first', 'ㄋㄧˇㄏㄠˇ！', '你好！[]'],
  ['Backspace removes a pending key', 'ㄒㄒ⏎ㄋㄧˇ⌫', '謝謝[ㄋㄧ]'],
  ['Backspace with no pending keys removes a character', 'ㄋㄧˇㄏㄠˇ⏎⌫', '你[]'],
  ['Backspace at the start does nothing', 'ㄒㄒ⏎↑⌫', '[]謝謝'],
  ['text is inserted at the caret', 'ㄋㄧˇㄏㄠˇ⏎←ㄏㄣˇ⏎', '你很[]好'],
  ['the right arrow highlights the next candidate', 'ㄗㄞˋ→⏎', '再[]'],
  ['the highlight stops at the first candidate', 'ㄗㄞˋ←⏎', '在[]'],
])('%s', (_, signs, expected) => {
  expect(formatState(typeKeys(signs))).toBe(expected);
});

test.each([
  ['ㄒ⌫', 'empty'],
  ['ㄒ', 'composing'],
  ['ㄒ↓', 'choosing'],
  ['ㄒ↓↑', 'composing'],
  ['ㄒ↓ㄒ', 'composing'],
  ['ㄒ↓⏎', 'empty'],
])('after %s the status is %s', (signs, expected) => {
  expect(typeKeys(signs).status).toBe(expected);
});

test('a partial pick leaves the other keys pending', () => {
  expect(formatState(pickText(typeKeys('ㄋㄧˇㄏ'), '妳').state)).toBe('妳[ㄏ]');
});

test('a pick reports the keys that it consumed', () => {
  expect(pickText(typeKeys('ㄋㄧˇㄏ'), '妳').picks).toMatchObject([{ text: '妳', keys: 'ㄋㄧˇ' }]);
});

test('a pick replaces the selection', () => {
  const state = typeKeys('ㄗㄞˋ', createEditorState('明天在說', { start: 2, end: 3 }));
  expect(formatState(pickText(state, '再').state)).toBe('明天再[]說');
});

test('Backspace removes both halves of a surrogate pair', () => {
  expect(typeKeys('⌫', createEditorState('魚𩵚')).text).toBe('魚');
});

const signsArbitrary = fc.array(
  fc.constantFrom(...ZHUYIN_KEYS, ...Object.keys(KEYS_BY_SIGN), '，'),
  { maxLength: 25, size: 'max' },
);

test('committing after any keys leaves nothing pending', () => {
  fc.assert(
    fc.property(signsArbitrary, (signs) => {
      expect(commitKeys(inputMethod, typeKeys(signs)).state).toMatchObject({
        status: 'empty',
        keys: '',
      });
    }),
  );
});

test('Backspace undoes a symbol after any keys', () => {
  fc.assert(
    fc.property(signsArbitrary, fc.constantFrom(...SYMBOLS), (signs, symbol) => {
      const state = typeKeys(signs);
      expect(formatState(typeKeys([symbol, '⌫'], state))).toBe(formatState(state));
    }),
  );
});
