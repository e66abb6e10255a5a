import { memo } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { CAT_COLORS } from './catColors';

const { fur, stripe, cream, ink, innerEar, blush, whisker, collar, bell } = CAT_COLORS;

/** Everything except the eyes and mouth, in a 200 × 200 view box. */
export const CatBody = memo(function CatBody() {
  return (
    <G>
      <Ellipse cx={100} cy={190} rx={62} ry={6} fill={ink} opacity={0.1} />
      <Path d="M138 176c26 4 42-12 36-38" stroke={fur} strokeWidth={16} />
      <Path d="M175.2 147q0-4.5-1.2-9" stroke={stripe} strokeWidth={16} />
      <Path
        d="M68 112c-12 18-18 40-14 60 2 11 10 16 22 16h48c12 0 20-5 22-16 4-20-2-42-14-60z"
        fill={fur}
      />
      <Ellipse cx={100} cy={160} rx={25} ry={27} fill={cream} />
      <Ellipse cx={80} cy={183} rx={14} ry={8} fill={cream} stroke={fur} strokeWidth={2} />
      <Ellipse cx={120} cy={183} rx={14} ry={8} fill={cream} stroke={fur} strokeWidth={2} />
      <Path d="M69 119q31 17 62 0" stroke={collar} strokeWidth={10} />
      <Circle cx={100} cy={139} r={11} fill={bell} />
      <Path d="M95.5 143.5v-8.5h9v8.5" stroke={ink} strokeWidth={2} />
      <Path d="M46 60l3-42 36 20zM154 60l-3-42-36 20z" fill={fur} stroke={fur} strokeWidth={10} />
      <Path
        d="M53 48l2-21 18 11zM147 48l-2-21-18 11z"
        fill={innerEar}
        stroke={innerEar}
        strokeWidth={3}
      />
      <Ellipse cx={100} cy={78} rx={62} ry={47} fill={fur} />
      <Path d="M100 34v16M86 36l2 11M114 36l-2 11" stroke={stripe} strokeWidth={5} />
      <Ellipse cx={100} cy={99} rx={29} ry={20} fill={cream} />
      <Ellipse cx={60} cy={94} rx={8} ry={5} fill={blush} opacity={0.6} />
      <Ellipse cx={140} cy={94} rx={8} ry={5} fill={blush} opacity={0.6} />
      <Path d="M46 84l-20-4M46 94l-19 4M154 84l20-4M154 94l19 4" stroke={whisker} strokeWidth={2} />
    </G>
  );
});
