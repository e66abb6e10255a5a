import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useColors } from '../theme/theme';

/** The x, y and rotation in degrees of each piece. The middle is left free for the cat. */
// prettier-ignore
const PIECES = [
  [14, 22, 20], [48, 8, -35], [82, 30, 60], [30, 58, -15], [64, 76, 40], [10, 92, 75], [108, 6, 15],
  [186, 8, -50], [214, 34, 25], [246, 10, 70], [282, 28, -20], [262, 60, 45], [230, 82, -65], [286, 94, 10],
] as const;

export function Confetti() {
  const { primary, expectedKey, heatMedium } = useColors();
  const fills = [primary, expectedKey, heatMedium];
  return (
    <Svg aria-hidden viewBox="0 0 300 110" style={styles.confetti}>
      {PIECES.map(([x, y, angle], index) => (
        <Rect
          key={index}
          width={6}
          height={12}
          rx={2}
          fill={fills[index % fills.length]}
          transform={`translate(${x} ${y}) rotate(${angle})`}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  confetti: { position: 'absolute', top: 8, width: '100%', height: 130 },
});
