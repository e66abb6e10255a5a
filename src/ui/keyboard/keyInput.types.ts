import type { RefObject } from 'react';
import type { View, ViewProps } from 'react-native';

/** Both ratios run from 0 to 1 across the keys, and are outside that range beside them. */
type PointListener = (xRatio: number, yRatio: number) => void;

/** How a platform reports a key: on touch-down, once for each finger, even if touches overlap. */
export interface KeyInput {
  /** Returns the props of the view that holds both the screen's content and `keysRef`. */
  readonly useRootProps: (keysRef: RefObject<View | null>, onTouch: PointListener) => ViewProps;
  /** Returns the role and the handlers of one key. */
  readonly getKeyProps: (onPress: () => void) => ViewProps;
}
