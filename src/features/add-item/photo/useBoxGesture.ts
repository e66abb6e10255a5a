import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import {
  type Box,
  getLongSide,
  getPointBounds,
  getShortSide,
  type Point,
} from '../../../core/recognition/box';

/** A touch that moves less than this is a tap, and a thinner box is a slip. In points. */
const MIN_BOX_SIZE = 10;

interface BoxGestureHandlers {
  readonly onTap: (point: Point) => void;
  /** If absent, a drag is left to the scroll view around. */
  readonly onDragBox?: (box: Box) => void;
}

/** Tracks a tap or a dragged box on a view whose children take no touches, in its own coordinates. */
export function useBoxGesture({ onTap, onDragBox }: BoxGestureHandlers) {
  const touchStart = useRef({ locationX: 0, locationY: 0, pageX: 0, pageY: 0 });
  const [draggedBox, setDraggedBox] = useState<Box | null>(null);

  // During a move, Android measures `locationX` from whichever view is under the finger.
  function getTouchedBox({ nativeEvent }: GestureResponderEvent): Box {
    const { locationX: x, locationY: y, pageX, pageY } = touchStart.current;
    return getPointBounds([
      { x, y },
      { x: x + nativeEvent.pageX - pageX, y: y + nativeEvent.pageY - pageY },
    ]);
  }

  const responderProps: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => !onDragBox,
    onResponderGrant({ nativeEvent: { locationX, locationY, pageX, pageY } }) {
      touchStart.current = { locationX, locationY, pageX, pageY };
    },
    onResponderMove(event) {
      if (onDragBox) setDraggedBox(getTouchedBox(event));
    },
    onResponderRelease(event) {
      const box = getTouchedBox(event);
      setDraggedBox(null);
      if (getLongSide(box) < MIN_BOX_SIZE) onTap({ x: box.left, y: box.top });
      else if (getShortSide(box) >= MIN_BOX_SIZE) onDragBox?.(box);
    },
    onResponderTerminate: () => setDraggedBox(null),
  };
  return { draggedBox, responderProps };
}
