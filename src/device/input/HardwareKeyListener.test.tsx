import { act, render } from '@testing-library/react-native';
import { useKeyEventListener } from 'expo-key-event';
import { Platform } from 'react-native';

import { HardwareKeyListener } from './HardwareKeyListener';

jest.mock('expo-key-event', () => ({ useKeyEventListener: jest.fn() }));

function renderListener(props) {
  const controls = { startListening: jest.fn(), stopListening: jest.fn() };
  useKeyEventListener.mockReturnValue(controls);
  const onKeyPress = jest.fn();
  render(<HardwareKeyListener onKeyPress={onKeyPress} {...props} />);
  const [emitEvent, options] = useKeyEventListener.mock.lastCall;
  return { onKeyPress, emitEvent, options, controls };
}

test('reports the Dachen key at the physical position', () => {
  const { onKeyPress, emitEvent } = renderListener();
  emitEvent({ key: 'KeyQ', character: 'a' });
  expect(onKeyPress.mock.calls).toEqual([['ㄆ']]);
});

test('ignores a shortcut', () => {
  const { onKeyPress, emitEvent } = renderListener();
  emitEvent({ key: 'KeyQ', metaKey: true });
  expect(onKeyPress).not.toHaveBeenCalled();
});

test('trusts the repeat flag only on Android', () => {
  const { onKeyPress, emitEvent } = renderListener();
  emitEvent({ key: 'KeyQ', repeat: true });
  expect(onKeyPress).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
});

test('reports Shift with the comma key as punctuation, and not as ㄝ', () => {
  const onEditingKeyPress = jest.fn();
  const { onKeyPress, emitEvent } = renderListener({ onEditingKeyPress });
  emitEvent({ key: 'Comma', shiftKey: true });
  expect(onEditingKeyPress.mock.calls).toEqual([['，']]);
  expect(onKeyPress).not.toHaveBeenCalled();
});

test('repeats a held Backspace', () => {
  const onEditingKeyPress = jest.fn();
  renderListener({ onEditingKeyPress }).emitEvent({ key: 'Backspace', repeat: true });
  expect(onEditingKeyPress.mock.calls).toEqual([['Backspace']]);
});

test('takes the focus back after an arrow key only on Android', () => {
  const { emitEvent, controls } = renderListener({ onEditingKeyPress: jest.fn() });
  act(() => emitEvent({ key: 'ArrowRight' }));
  expect(controls.startListening).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('asks for modifiers and disables the reload shortcut', () => {
  expect(renderListener().options).toEqual({ captureModifiers: true, preventReload: true });
});
