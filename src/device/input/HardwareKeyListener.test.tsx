import { render } from '@testing-library/react-native';
import { useKeyEventListener } from 'expo-key-event';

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

test.each([{ repeat: true }, { metaKey: true }])('ignores an event with %j', (flags) => {
  const { onKeyPress, emitEvent } = renderListener();
  emitEvent({ key: 'KeyQ', ...flags });
  expect(onKeyPress).not.toHaveBeenCalled();
});

test('asks for modifiers and disables the reload shortcut', () => {
  expect(renderListener().options).toEqual({ captureModifiers: true, preventReload: true });
});
