import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { HELLO } from '../support/items';
import { openOwnItemSession, pressButton } from '../support/renderApp';

// The Android arrangement in a 400 × 250 frame at y = 500: each key is 40 × 50 points.
const RESTING_TOUCH = { identifier: 0, timestamp: 1, pageX: 5, pageY: 300 };
const N_TOUCH = { identifier: 1, timestamp: 2, pageX: 60, pageY: 625 };
const I_TOUCH = { identifier: 2, timestamp: 3, pageX: 260, pageY: 575 };

function startTouches(target, changedTouches) {
  fireEvent(target, 'touchStart', { nativeEvent: { changedTouches } });
}

beforeEach(() => {
  View.prototype.measure.mockImplementation((callback) => callback(0, 0, 400, 250, 0, 500));
  const settings = { keyboardArrangement: 'android', hints: 'never', pinyin: 'never' };
  return openOwnItemSession(HELLO, { settings });
});

test('two thumbs that land in one event type their keys in order', () => {
  startTouches(screen.getByTestId('key-ㄋ'), [N_TOUCH, I_TOUCH]);
  expect(screen.getByTestId('prompt')).toHaveTextContent('你ㄋㄧ好');
});

test('a key types when Android sends it to a finger that rests outside the keyboard', () => {
  startTouches(screen.getByTestId('coach'), [RESTING_TOUCH]);
  startTouches(screen.getByTestId('coach'), [N_TOUCH]);
  expect(screen.getByTestId('prompt')).toHaveTextContent('你ㄋ好');
});

test('a touch on a dialog does not type the key under it', async () => {
  await pressButton('Close practice');
  startTouches(screen.getByText('Leave this session?'), [N_TOUCH]);
  expect(screen.getByTestId('prompt')).toHaveTextContent('你好');
});
