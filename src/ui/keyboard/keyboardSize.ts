import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const WINDOW_HEIGHT_RATIO = 0.42;
const MAX_KEYS_HEIGHT = 500;
export const MAX_KEYS_WIDTH = 860;

/** Returns the height of the five rows of keys, in points. */
export function useKeysHeight(): number {
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  return Math.min(MAX_KEYS_HEIGHT, Math.round(safeHeight * WINDOW_HEIGHT_RATIO));
}
