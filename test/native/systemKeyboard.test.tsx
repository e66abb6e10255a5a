import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, ScrollView, StyleSheet, TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '../../src/ui/Button';
import { Dialog } from '../../src/ui/Dialog';
import { List } from '../../src/ui/List';
import { Screen } from '../../src/ui/Screen';
import { TextField } from '../../src/ui/TextField';
import { advanceTime } from '../support/renderApp';
import { setWindowSize } from './windowSize';

const footer = <Button label="Save" onPress={() => {}} />;
const field = <TextField autoFocus label="Name" />;

function setKeyboardHeight(height) {
  useKeyboardState.mockImplementation((select) => select({ isVisible: height > 0, height }));
}

function renderDialog() {
  render(
    <Dialog title="New folder" onDismiss={() => {}}>
      {field}
    </Dialog>,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  setKeyboardHeight(0);
});

describe('a screen', () => {
  test.each([
    { width: 390, height: 844, keyboardHeight: 336, expectedHeight: undefined },
    { width: 320, height: 568, keyboardHeight: 253, expectedHeight: 0 },
    { width: 844, height: 390, keyboardHeight: 209, expectedHeight: 0 },
  ])(
    "with the keyboard open at $width×$height, sets the footer's height to $expectedHeight",
    ({ width, height, keyboardHeight, expectedHeight }) => {
      setWindowSize({ width, height });
      setKeyboardHeight(keyboardHeight);
      render(<Screen footer={footer}>{field}</Screen>);
      const footerStyle = StyleSheet.flatten(screen.getByTestId('footer').props.style);
      expect(footerStyle.height).toBe(expectedHeight);
    },
  );

  test.each([
    { name: 'a form', scrollable: true, content: field },
    { name: 'a list', scrollable: false, content: <List data={[1]} renderItem={() => field} /> },
  ])('scrolls the focused field of $name clear of the footer', ({ scrollable, content }) => {
    render(
      <Screen scrollable={scrollable} footer={footer}>
        {content}
      </Screen>,
    );
    fireEvent(screen.getByTestId('footer'), 'layout', { nativeEvent: { layout: { height: 130 } } });
    expect(screen.UNSAFE_getByType(ScrollView).props.bottomOffset).toBeGreaterThan(130);
  });
});

describe('a dialog', () => {
  test.each([
    { keyboardHeight: 253, expectedCount: 1 },
    { keyboardHeight: 0, expectedCount: 0 },
  ])(
    'above a keyboard of height $keyboardHeight, calls scrollToEnd $expectedCount times',
    ({ keyboardHeight, expectedCount }) => {
      setKeyboardHeight(keyboardHeight);
      renderDialog();
      fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout');
      expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('focuses its field on mount, except on Android', () => {
    renderDialog();
    expect(screen.getByLabelText('Name').props.autoFocus).toBe(Platform.OS !== 'android');
  });

  test('has focused its field soon after it is shown', async () => {
    renderDialog();
    fireEvent(screen.UNSAFE_getByType(Modal), 'show');
    await advanceTime(200);
    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });
});

test("a text field turns off Android's full-screen editor", () => {
  render(field);
  expect(screen.getByLabelText('Name').props.disableFullscreenUI).toBe(true);
});
