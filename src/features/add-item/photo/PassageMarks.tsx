import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Polygon } from 'react-native-svg';

import type { Size } from '../../../core/recognition/photoArea';
import { getOutlineThickness, type Outline } from '../../../core/recognition/text/outline';
import { LIGHT_COLORS } from '../../../ui/theme/tokens';
import type { Passage } from './passages';

// The marks lie on the photo, so they do not follow the theme.
const { primary: CHECKED_COLOR, text: UNCHECKED_COLOR, card: HALO_COLOR } = LIGHT_COLORS;
const BADGE_RADIUS = 9;

interface LineMarkProps {
  outline: Outline;
  scale: number;
  isChecked: boolean;
}

function LineMark({ outline, scale, isChecked }: LineMarkProps) {
  const points = outline.map(({ x, y }) => `${scale * x},${scale * y}`).join(' ');
  const [{ x, y }] = outline;
  // A full-size mark would hide a small line.
  const markScale = Math.min(1, (scale * getOutlineThickness(outline)) / (3 * BADGE_RADIUS));
  const strokeWidth = 0.5 + 1.5 * markScale;
  return (
    <>
      <Polygon points={points} fill="none" stroke={HALO_COLOR} strokeWidth={2 * strokeWidth} />
      <Polygon
        points={points}
        fill={CHECKED_COLOR}
        fillOpacity={isChecked ? 0.2 : 0}
        stroke={isChecked ? CHECKED_COLOR : UNCHECKED_COLOR}
        strokeWidth={strokeWidth}
        strokeDasharray={isChecked ? undefined : '4 3'}
      />
      {isChecked && (
        <G transform={`translate(${scale * x} ${scale * y}) scale(${markScale})`}>
          <Circle r={BADGE_RADIUS} fill={CHECKED_COLOR} stroke={HALO_COLOR} strokeWidth={1.5} />
          <Path d="M-4 0l3 3 5-6" fill="none" stroke={HALO_COLOR} strokeWidth={2} />
        </G>
      )}
    </>
  );
}

interface PassageMarksProps {
  passages: readonly Passage[];
  checkedPassages: readonly Passage[];
  size: Size;
  /** Points per pixel of the photo. */
  scale: number;
}

/** Outlines each line: solid with a check mark, or dashed. */
export const PassageMarks = memo(function PassageMarks({
  passages,
  checkedPassages,
  size,
  scale,
}: PassageMarksProps) {
  return (
    <Svg {...size} aria-hidden style={StyleSheet.absoluteFill}>
      {passages.flatMap((passage, passageIndex) =>
        passage.outlines.map((outline, lineIndex) => (
          <LineMark
            key={`${passageIndex}:${lineIndex}`}
            outline={outline}
            scale={scale}
            isChecked={checkedPassages.includes(passage)}
          />
        )),
      )}
    </Svg>
  );
});
