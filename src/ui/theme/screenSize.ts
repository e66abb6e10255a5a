import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 760;
const MIN_REGULAR_HEIGHT = 520;

/** True if two columns fit at the learner's text size. */
export function useIsWideScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) >= MIN_TWO_COLUMN_WIDTH;
}

/** True on a phone in landscape. */
export function useIsShortScreen(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT && width > height;
}
