import { minBy } from 'es-toolkit/array/minBy';
import { useState } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';

import { getHeight, getWidth, type Point } from '../../../core/recognition/box';
import { type Area, convertBoxToArea, type Size } from '../../../core/recognition/photoArea';
import { getDistanceToOutline } from '../../../core/recognition/text/outline';
import { t } from '../../../i18n/i18n';
import type { PhotoImage } from '../../../services/photoPicker';
import { LIGHT_COLORS, MIN_TOUCH_SIZE } from '../../../ui/theme/tokens';
import { PassageMarks } from './PassageMarks';
import type { Passage } from './passages';
import { useBoxGesture } from './useBoxGesture';

interface MarkedPhotoProps {
  image: PhotoImage;
  passages: readonly Passage[];
  checkedPassages: readonly Passage[];
  onTogglePassage: (passage: Passage) => void;
  /** Lets the learner drag a box. */
  onSelectArea?: (area: Area) => void;
}

function ScaledPhoto({ scale, ...props }: MarkedPhotoProps & { scale: number }) {
  const { image, passages, checkedPassages, onTogglePassage, onSelectArea } = props;
  const size = { width: scale * image.width, height: scale * image.height };

  // Lines can be much thinner than a finger, so a tap goes to the nearest one.
  function toggleNearestPassage({ x, y }: Point): void {
    const pixel = { x: x / scale, y: y / scale };
    const getTapDistance = ({ outlines }: Passage) =>
      scale * Math.min(...outlines.map((outline) => getDistanceToOutline(pixel, outline)));
    const passage = minBy(passages, getTapDistance);
    if (passage && getTapDistance(passage) <= MIN_TOUCH_SIZE / 2) onTogglePassage(passage);
  }

  const { draggedBox: box, responderProps } = useBoxGesture({
    onTap: toggleNearestPassage,
    onDragBox: onSelectArea && ((finalBox) => onSelectArea(convertBoxToArea(finalBox, size))),
  });
  const boxFrame = box && {
    left: box.left,
    top: box.top,
    width: getWidth(box),
    height: getHeight(box),
  };

  return (
    <View
      {...responderProps}
      testID="photo"
      style={[styles.photo, onSelectArea && styles.draggable, size]}
    >
      <Image
        source={image}
        alt={t('photo.image')}
        aria-label={t('photo.image')}
        fadeDuration={0}
        style={size}
      />
      <PassageMarks
        passages={passages}
        checkedPassages={checkedPassages}
        size={size}
        scale={scale}
      />
      {boxFrame && <View style={[styles.box, boxFrame]} />}
    </View>
  );
}

/** Fits the photo into the free space, with its lines marked. */
export function MarkedPhoto(props: MarkedPhotoProps) {
  const { width, height } = props.image;
  const [space, setSpace] = useState<Size | null>(null);
  return (
    <View
      testID="photo-space"
      style={styles.space}
      onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}
    >
      {space && (
        <ScaledPhoto {...props} scale={Math.min(space.width / width, space.height / height)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // A transparent picture is read on white.
  photo: { overflow: 'hidden', pointerEvents: 'box-only', backgroundColor: LIGHT_COLORS.card },
  draggable: { ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } }) },
  box: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: LIGHT_COLORS.expectedKey,
    outlineWidth: 2,
    outlineColor: LIGHT_COLORS.text,
    outlineStyle: 'solid',
  },
});
