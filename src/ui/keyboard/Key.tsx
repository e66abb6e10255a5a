import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { View, type ViewStyle } from 'react-native';

import { getPhysicalKey } from '../../core/zhuyin/dachenLayout';
import { isToneKey, type ZhuyinKey } from '../../core/zhuyin/keys';
import { formatKeyName } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useComputed } from '../useComputed';
import { KeyFace } from './KeyFace';
import type { HighlightGetter } from './KeyHighlights';
import { KeyLabels } from './KeyLabels';
import { getKeyTestId } from './keyTestId';

interface KeyProps {
  zhuyinKey: ZhuyinKey;
  /** The position and size of the touch area. */
  frameStyle: ViewStyle;
  fontSize: number;
  showLatinLabel: boolean;
  getHighlight: HighlightGetter;
  /** Called by screen readers on phones. `KeyTouchSurface` handles touches. */
  onActivate: (key: ZhuyinKey) => void;
}

/** A name starts with the visible labels, so that voice control can find the key by them. */
function getAccessibleNames(key: ZhuyinKey, latinLabel: string) {
  const parts = [key.trim(), latinLabel, isToneKey(key) ? formatKeyName(key) : ''];
  const name = parts.filter((part) => part !== '').join(' ');
  return { normal: name, expected: t('keys.expectedKey', { name }) };
}

function isExpectedKey(getHighlight: HighlightGetter, key: ZhuyinKey): boolean {
  return getHighlight(key) === 'expected';
}

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** The button, its face and its labels each render only for a highlight that changes them. */
export const Key = observer(function Key({
  zhuyinKey,
  frameStyle,
  fontSize,
  showLatinLabel,
  getHighlight,
  onActivate,
}: KeyProps) {
  const latinLabel = showLatinLabel ? getPhysicalKey(zhuyinKey).latinLabel : '';
  const names = useMemo(() => getAccessibleNames(zhuyinKey, latinLabel), [zhuyinKey, latinLabel]);
  const isExpected = useComputed(isExpectedKey, getHighlight, zhuyinKey);

  return (
    <View
      accessible
      role="button"
      tabIndex={-1}
      testID={getKeyTestId(zhuyinKey)}
      aria-label={isExpected ? names.expected : names.normal}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onActivate(zhuyinKey)}
      style={frameStyle}
    >
      <KeyFace zhuyinKey={zhuyinKey} getHighlight={getHighlight}>
        <KeyLabels
          zhuyinKey={zhuyinKey}
          fontSize={fontSize}
          latinLabel={latinLabel}
          getHighlight={getHighlight}
        />
      </KeyFace>
    </View>
  );
});
