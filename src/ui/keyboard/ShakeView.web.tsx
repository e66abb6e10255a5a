import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SHAKE_DURATION_MS, SHAKE_OFFSETS } from './shake';

const reducedMotionQuery = window.matchMedia('(prefers-reduced-motion: reduce)');

const keyframes = Object.fromEntries(
  SHAKE_OFFSETS.map((offset, index) => [
    `${(100 * index) / (SHAKE_OFFSETS.length - 1)}%`,
    { transform: `translateX(${offset}px)` },
  ]),
);

/** Uses a CSS animation, because `Animated` has no native driver in a browser. */
export function ShakeView({ style, ...props }: ViewProps) {
  return <View {...props} style={[style, !reducedMotionQuery.matches && styles.shaking]} />;
}

const styles = StyleSheet.create({
  shaking: {
    animationKeyframes: [keyframes],
    animationDuration: `${SHAKE_DURATION_MS}ms`,
  } as ViewStyle,
});
