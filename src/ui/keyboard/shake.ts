import type { ViewProps } from 'react-native';

export interface ShakeViewProps extends ViewProps {
  /** The view shakes once when this becomes true, unless the system asks for reduced motion. */
  isShaking: boolean;
}

export const SHAKE_DURATION_MS = 240;
/** Horizontal offsets in points, evenly spaced over the duration. */
export const SHAKE_OFFSETS = [0, -3, 3, -2, 2, 0];
