import { action, observable } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

/** Longer than the double-tap timeout of both phones. */
const DURATION_MS = 400;
/** Wider than the distance between the two touches of a double tap. */
const SIZE = 88;

const position = observable.box<{ left: number; top: number } | null>(null, { deep: false });

const clearPosition = action(() => position.set(null));

/** A press by a hardware key or a screen reader has no coordinates, and needs no guard. */
export const guardAgainstSecondTap = action((event: GestureResponderEvent | undefined) => {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX && pageY) position.set({ left: pageX - SIZE / 2, top: pageY - SIZE / 2 });
});

/**
 * Briefly covers the point of the last button press, so that the second tap of a double tap reaches
 * nothing that the first one opened. Each window needs one as its last child.
 */
export const DoubleTapGuard = observer(function DoubleTapGuard() {
  const currentPosition = position.get();
  // The duration starts after the render, which can be slow if the press opened a screen.
  useEffect(() => {
    if (!currentPosition) return;
    const timeout = setTimeout(clearPosition, DURATION_MS);
    return () => clearTimeout(timeout);
  }, [currentPosition]);

  if (!currentPosition) return null;
  return (
    <View collapsable={false} testID="double-tap-guard" style={[styles.guard, currentPosition]} />
  );
});

const styles = StyleSheet.create({
  // Without `userSelect`, the second tap selects the text of the whole screen in a browser.
  guard: { position: 'absolute', width: SIZE, height: SIZE, userSelect: 'none' },
});
