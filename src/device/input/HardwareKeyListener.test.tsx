import { render } from '@testing-library/react-native';
import { useKeyEventListener } from 'expo-key-event';
import { Platform } from 'react-native';

import { HardwareKeyListener } from './HardwareKeyListener';

jest.mock('expo-key-event', () => ({ useKeyEventListener: jest.fn() }));

function renderListener() {
  const onKeyPress = jest.fn();
  render(<HardwareKeyListener onKeyPress={onKeyPress} />);
  const [emitEvent, options] = useKeyEventListener.mock.lastCall;
  return { onKeyPress, emitEvent, options };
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

test('asks for modifiers and disables the reload shortcut', () => {
  expect(renderListener().options).toEqual({ captureModifiers: true, preventReload: true });
});
