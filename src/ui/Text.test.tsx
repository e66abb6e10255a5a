import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { AnnouncedText } from './AnnouncedText';
import { Text } from './Text';

test.each([
  ['你好！', 'zh-TW'],
  ['ㄋㄧˇ', 'zh-TW'],
  ['Include 你好', undefined],
  ['100%', undefined],
])('the accessibility language of "%s" is %s', (text, expectedLanguage) => {
  render(<Text>{text}</Text>);
  expect(screen.root.props.accessibilityLanguage).toBe(expectedLanguage);
});

test('AnnouncedText announces a change', () => {
  render(<AnnouncedText>0 / 24</AnnouncedText>);
  screen.rerender(<AnnouncedText>1 / 24</AnnouncedText>);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 / 24');
});
