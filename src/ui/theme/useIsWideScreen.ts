import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 760;

/** True if two columns fit at the learner's text size. */
export function useIsWideScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) >= MIN_TWO_COLUMN_WIDTH;
}
