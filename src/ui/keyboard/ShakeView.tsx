import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, type ViewProps } from 'react-native';

import { SHAKE_DURATION_MS, SHAKE_OFFSETS } from './shake';

/** Shakes once when it mounts, unless the system asks for reduced motion. */
export function ShakeView({ style, ...props }: ViewProps) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    let isMounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (isMotionReduced || !isMounted) return;
      Animated.timing(progress, {
        toValue: SHAKE_OFFSETS.length - 1,
        duration: SHAKE_DURATION_MS,
        useNativeDriver: true,
      }).start();
    });
    return () => {
      isMounted = false;
    };
  }, [progress]);

  const translateX = progress.interpolate({
    inputRange: [...SHAKE_OFFSETS.keys()],
    outputRange: SHAKE_OFFSETS,
  });
  return <Animated.View {...props} style={[style, { transform: [{ translateX }] }]} />;
}
