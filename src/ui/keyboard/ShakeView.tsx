import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, type ViewProps } from 'react-native';

const DURATION_MS = 240;
/** Horizontal offsets in points, evenly spaced over the duration. */
const OFFSETS = [0, -3, 3, -2, 2, 0];

/** Shakes once when it mounts, unless the system asks for reduced motion. */
export function ShakeView({ style, ...props }: ViewProps) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    let isMounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (isMotionReduced || !isMounted) return;
      Animated.timing(progress, {
        toValue: OFFSETS.length - 1,
        duration: DURATION_MS,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
    return () => {
      isMounted = false;
    };
  }, [progress]);

  const translateX = progress.interpolate({
    inputRange: [...OFFSETS.keys()],
    outputRange: OFFSETS,
  });
  return <Animated.View {...props} style={[style, { transform: [{ translateX }] }]} />;
}
