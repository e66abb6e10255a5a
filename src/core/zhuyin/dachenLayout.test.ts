import { getPhysicalKey, resolveHardwareKey } from './dachenLayout';
import { ZHUYIN_KEYS } from './keys';

test.each([
  ['a system input method', { key: 'Process', code: 'KeyS' }, 'ㄋ'],
  ['Dvorak', { key: ',', code: 'KeyW' }, 'ㄊ'],
  ['a French layout', { key: 'a', code: 'KeyQ' }, 'ㄆ'],
])('with %s, the physical position decides', (_layout, event, expected) => {
  expect(resolveHardwareKey(event)).toBe(expected);
});

test.each([
  { code: 'Numpad1' },
  { code: 'KeyC', ctrlKey: true },
  { code: 'KeyR', metaKey: true },
  { code: 'KeyD', altKey: true },
])('%j is not a keystroke', (event) => {
  expect(resolveHardwareKey(event)).toBeNull();
});

test('each of the 42 keys has its own physical key', () => {
  expect(ZHUYIN_KEYS.map((key) => resolveHardwareKey(getPhysicalKey(key)))).toEqual(ZHUYIN_KEYS);
});
