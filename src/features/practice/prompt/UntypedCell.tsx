import { Text } from '../../../ui/Text';
import { type CellMetrics, UNTYPED_TEXT_SCALE } from './promptLayout';

interface UntypedCellProps {
  text: string;
  width: number;
  metrics: CellMetrics;
}

/** Punctuation, digits, Latin letters or emoji, which are shown and not typed. */
export function UntypedCell({ text, width, metrics }: UntypedCellProps) {
  const fontSize = metrics.characterSize * UNTYPED_TEXT_SCALE;
  return (
    <Text
      color="muted"
      centered
      numberOfLines={1}
      allowFontScaling={false}
      style={{ width, fontSize, lineHeight: metrics.characterHeight * 1.3 }}
    >
      {text}
    </Text>
  );
}
