import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { isToneKey, type ZhuyinKey } from '../../core/zhuyin/keys';
import { createStylesHook } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { useComputed } from '../useComputed';
import type { HighlightGetter } from './KeyHighlights';
import { ShakeView } from './ShakeView';

function getAppearance(getHighlight: HighlightGetter, key: ZhuyinKey) {
  return getHighlight(key) ?? (isToneKey(key) ? 'tone' : 'symbol');
}

interface KeyFaceProps {
  zhuyinKey: ZhuyinKey;
  getHighlight: HighlightGetter;
  children: ReactNode;
}

export const KeyFace = observer(function KeyFace({
  zhuyinKey,
  getHighlight,
  children,
}: KeyFaceProps) {
  const styles = useStyles();
  const appearance = useComputed(getAppearance, getHighlight, zhuyinKey);
  return (
    <ShakeView isShaking={appearance === 'wrong'} style={[styles.face, styles[appearance]]}>
      {children}
    </ShakeView>
  );
});

const useStyles = createStylesHook((colors) => ({
  // Every appearance has the same border width, so a highlight changes paint and not layout.
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.sm,
    borderWidth: 2,
  },

  symbol: { backgroundColor: colors.key, borderColor: colors.key },
  tone: { backgroundColor: colors.primaryTint, borderColor: colors.primaryTint },
  pressed: { backgroundColor: colors.pressedKey, borderColor: colors.pressedKey },
  wrong: { backgroundColor: colors.wrongKey, borderColor: colors.wrongKey },
  expected: { backgroundColor: colors.expectedKey, borderColor: colors.text },
}));
