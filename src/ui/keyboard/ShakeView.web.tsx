import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { scheduleAfterFrame } from '../scheduleAfterFrame';
import { SHAKE_DURATION_MS, SHAKE_OFFSETS, type ShakeViewProps } from './shake';

const reducedMotionQuery = window.matchMedia('(prefers-reduced-motion: reduce)');

const keyframes = Object.fromEntries(
  SHAKE_OFFSETS.map((offset, index) => [
    `${(100 * index) / (SHAKE_OFFSETS.length - 1)}%`,
    { transform: `translateX(${offset}px)` },
  ]),
);

/** Uses a CSS animation, because `Animated` would render on every frame in a browser. */
export function ShakeView({ isShaking, style, ...props }: ShakeViewProps) {
  const [isAnimated, setIsAnimated] = useState(false);

  useEffect(() => {
    if (!isShaking || reducedMotionQuery.matches) return;
    // Starting an animation creates a compositor layer, which would delay the key's new colour.
    const cancelStart = scheduleAfterFrame(() => setIsAnimated(true));
    return () => {
      cancelStart();
      setIsAnimated(false);
    };
  }, [isShaking]);

  return <View {...props} style={[style, isAnimated && styles.shaking]} />;
}

const styles = StyleSheet.create({
  shaking: {
    animationKeyframes: [keyframes],
    animationDuration: `${SHAKE_DURATION_MS}ms`,
  } as ViewStyle,
});
