import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

import { SHAKE_DURATION_MS, SHAKE_OFFSETS, type ShakeViewProps } from './shake';

async function playShake(progress: Animated.Value): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) return;
  progress.setValue(0);
  Animated.timing(progress, {
    toValue: SHAKE_OFFSETS.length - 1,
    duration: SHAKE_DURATION_MS,
    useNativeDriver: true,
  }).start();
}

export function ShakeView({ isShaking, style, ...props }: ShakeViewProps) {
  const [progress] = useState(() => new Animated.Value(0));
  const [translateX] = useState(() =>
    progress.interpolate({ inputRange: [...SHAKE_OFFSETS.keys()], outputRange: SHAKE_OFFSETS }),
  );

  useEffect(() => {
    if (isShaking) void playShake(progress);
  }, [isShaking, progress]);

  return <Animated.View {...props} style={[style, { transform: [{ translateX }] }]} />;
}
