import { StyleSheet, View } from 'react-native';

import { rankKeys } from '../../core/records/keyHistory';
import type { PracticeHistory } from '../../core/records/practiceHistory';
import type { KeyboardArrangement } from '../../core/zhuyin/keyboardGeometry';
import type { ZhuyinKey } from '../../core/zhuyin/keys';
import { formatKeyName, formatPercent } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { KeyboardDiagram, type KeyColors } from '../../ui/keyboard/KeyboardDiagram';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/theme';

const HEAT_LEVELS = [
  { minMissRate: 0.02, background: 'heatLow', foreground: 'text' },
  { minMissRate: 0.1, background: 'heatMedium', foreground: 'text' },
  { minMissRate: 0.2, background: 'wrongKey', foreground: 'onWrongKey' },
] as const;

interface MissHeatMapProps {
  history: PracticeHistory;
  arrangement: KeyboardArrangement;
}

export function MissHeatMap({ history, arrangement }: MissHeatMapProps) {
  const colors = useColors();

  function getMissRate(key: ZhuyinKey): number {
    const keyHistory = history.keys[key];
    return keyHistory ? keyHistory.missCount / keyHistory.attemptCount : 0;
  }

  function findHeatLevel(key: ZhuyinKey) {
    return HEAT_LEVELS.findLast(({ minMissRate }) => getMissRate(key) >= minMissRate);
  }

  function getKeyColors(key: ZhuyinKey): KeyColors {
    const level = findHeatLevel(key);
    return {
      background: colors[level?.background ?? 'key'],
      foreground: colors[level?.foreground ?? 'text'],
    };
  }

  const missRates = rankKeys(getMissRate)
    .filter(({ key }) => findHeatLevel(key))
    .map(({ key }) => `${formatKeyName(key)} ${formatPercent(getMissRate(key))}`)
    .join(', ');

  return (
    <>
      <KeyboardDiagram
        label={t('records.heatMapLabel', { missRates })}
        arrangement={arrangement}
        getKeyColors={getKeyColors}
      />
      <Row wrap gap="md" aria-hidden style={styles.legend}>
        <Text preset="caption" color="muted">
          {t('records.missRate')}
        </Text>
        {HEAT_LEVELS.map(({ minMissRate, background }) => (
          <Row key={background} gap="xs">
            <View style={[styles.swatch, { backgroundColor: colors[background] }]} />
            <Text preset="caption" color="muted">
              {t('records.atLeast', { value: formatPercent(minMissRate) })}
            </Text>
          </Row>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center' },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
