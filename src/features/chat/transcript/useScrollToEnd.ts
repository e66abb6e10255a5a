import { useLayoutEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

/** A view that is within this many points of its end counts as being at the end. */
const END_TOLERANCE = 24;

/**
 * Returns props that keep a `ScrollView` at its end while it or its content resizes. Scrolling up
 * suspends that until `content` changes or the view is back at its end.
 */
export function useScrollToEnd(content: unknown) {
  const ref = useRef<ScrollView>(null);
  const isFollowing = useRef(true);
  const lastOffset = useRef(0);

  useLayoutEffect(() => {
    isFollowing.current = true;
  }, [content]);

  function scrollToEnd(): void {
    if (isFollowing.current) ref.current?.scrollToEnd({ animated: false });
  }

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToEnd <= END_TOLERANCE) isFollowing.current = true;
    else if (contentOffset.y < lastOffset.current) isFollowing.current = false;
    lastOffset.current = contentOffset.y;
  }

  return {
    ref,
    onLayout: scrollToEnd,
    onContentSizeChange: scrollToEnd,
    onScroll: trackScroll,
    scrollEventThrottle: 16,
  };
}
