import { clamp } from 'es-toolkit/math/clamp';
import { useCallback, useRef } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

import { SPACING } from '../theme/tokens';

const AXES = {
  horizontal: { position: 'x', size: 'width' },
  vertical: { position: 'y', size: 'height' },
} as const;

/** `revealLayout`, as a child's `onLayout`, scrolls the least distance that shows that child. */
export function useRevealInScrollView(direction: keyof typeof AXES) {
  const { position, size } = AXES[direction];
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportRef = useRef({ offset: 0, size: Infinity });

  const revealLayout = useCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      const viewport = viewportRef.current;
      const minOffset = layout[position] + layout[size] + SPACING.sm - viewport.size;
      const maxOffset = Math.max(0, layout[position] - SPACING.sm);
      const offset = clamp(viewport.offset, minOffset, maxOffset);
      if (offset === viewport.offset) return;
      scrollViewRef.current?.scrollTo({ [position]: offset, animated: false });
    },
    [position, size],
  );

  const scrollViewProps = {
    ref: scrollViewRef,
    horizontal: direction === 'horizontal',
    scrollEventThrottle: 16,
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      viewportRef.current.size = nativeEvent.layout[size];
    },
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      viewportRef.current.offset = nativeEvent.contentOffset[position];
    },
  };
  return { scrollViewProps, revealLayout };
}
