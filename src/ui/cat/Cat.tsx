import { memo } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { CatBody } from './CatBody';
import { CAT_COLORS } from './catColors';

const { ink, nose, eyeHighlight } = CAT_COLORS;

const OPEN_EYES = (
  <G>
    <Ellipse cx={75} cy={77} rx={6.5} ry={8} fill={ink} />
    <Ellipse cx={125} cy={77} rx={6.5} ry={8} fill={ink} />
    <Circle cx={77} cy={74} r={2.3} fill={eyeHighlight} />
    <Circle cx={127} cy={74} r={2.3} fill={eyeHighlight} />
  </G>
);
const SMILING_EYES = <Path d="M66 80q9-13 18 0M116 80q9-13 18 0" stroke={ink} strokeWidth={4} />;
const CLOSED_EYES = <Path d="M66 76q9 9 18 0M116 76q9 9 18 0" stroke={ink} strokeWidth={4} />;

const SMILE = <Path d="M100 95q-5 10-13 3M100 95q5 10 13 3" stroke={ink} strokeWidth={2.5} />;
const OPEN_SMILE = (
  <Path d="M89 99h22q-1 14-11 14t-11-14z" fill={nose} stroke={ink} strokeWidth={2.5} />
);
const FROWN = <Path d="M100 94v6M91 106q9-10 18 0" stroke={ink} strokeWidth={2.5} />;

const FACES = {
  calm: { eyes: OPEN_EYES, mouth: SMILE },
  happy: { eyes: SMILING_EYES, mouth: OPEN_SMILE },
  sleepy: { eyes: CLOSED_EYES, mouth: SMILE },
  worried: { eyes: OPEN_EYES, mouth: FROWN },
};

export type CatMood = keyof typeof FACES;

export const Cat = memo(function Cat({ size, mood = 'calm' }: { size: number; mood?: CatMood }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200" style={{ flexShrink: 0 }}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <CatBody />
        {FACES[mood].eyes}
        <Path d="M96 88h8l-4 5z" fill={nose} stroke={nose} strokeWidth={3} />
        {FACES[mood].mouth}
      </G>
    </Svg>
  );
});
