import { Text } from '../../../ui/Text';
import { type CellFrame, type CellMetrics, UNTYPED_TEXT_SCALE } from './promptLayout';

/** Punctuation, digits, Latin letters or emoji, which are shown and not typed. */
export function UntypedCell({ frame, metrics }: { frame: CellFrame; metrics: CellMetrics }) {
  const { cell, left, top, width } = frame;
  return (
    <Text
      color="muted"
      centered
      numberOfLines={1}
      allowFontScaling={false}
      style={{
        position: 'absolute',
        left,
        top,
        width,
        fontSize: metrics.characterSize * UNTYPED_TEXT_SCALE,
        lineHeight: metrics.characterHeight * 1.3,
      }}
    >
      {cell.text}
    </Text>
  );
}
