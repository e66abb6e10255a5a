import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Keyboard } from './Keyboard';

// The Android arrangement in a 400 × 250 frame at y = 500: each key is 40 × 50 points.
const N_TOUCH = { identifier: 0, timestamp: 1, pageX: 60, pageY: 625 };
const I_TOUCH = { identifier: 1, timestamp: 2, pageX: 260, pageY: 575 };

function renderKeyboard() {
  const pressedKeys = [];
  View.prototype.measure.mockImplementation((callback) => callback(0, 0, 400, 250, 0, 500));
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Keyboard arrangement="android" onKeyPress={(key) => pressedKeys.push(key)} />
    </SafeAreaInsetsContext>,
  );
  return pressedKeys;
}

function startTouches(targetKey, changedTouches) {
  fireEvent(screen.getByTestId(`key-${targetKey}`), 'touchStart', {
    nativeEvent: { changedTouches },
  });
}

test('a key registers on touch-down', () => {
  const pressedKeys = renderKeyboard();
  startTouches('ㄋ', [N_TOUCH]);
  expect(pressedKeys).toEqual(['ㄋ']);
});

test("a second finger registers its own key when Android sends it to the first finger's view", () => {
  const pressedKeys = renderKeyboard();
  startTouches('ㄋ', [N_TOUCH]);
  startTouches('ㄋ', [I_TOUCH]);
  expect(pressedKeys).toEqual(['ㄋ', 'ㄧ']);
});

test('simultaneous fingers register once each when iOS sends both to both views', () => {
  const pressedKeys = renderKeyboard();
  startTouches('ㄋ', [N_TOUCH, I_TOUCH]);
  startTouches('ㄧ', [N_TOUCH, I_TOUCH]);
  expect(pressedKeys).toEqual(['ㄋ', 'ㄧ']);
});

test('a later touch that reuses an identifier registers', () => {
  const pressedKeys = renderKeyboard();
  startTouches('ㄋ', [N_TOUCH]);
  startTouches('ㄋ', [{ ...N_TOUCH, timestamp: 300 }]);
  expect(pressedKeys).toEqual(['ㄋ', 'ㄋ']);
});

test('a screen reader can activate a key', () => {
  const pressedKeys = renderKeyboard();
  fireEvent(screen.getByRole('keyboardkey', { name: 'ˇ third tone' }), 'accessibilityAction');
  expect(pressedKeys).toEqual(['ˇ']);
});
