import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { findWeakKeys } from '../../core/coach/weakKeys';
import { createPracticeHref } from '../../core/practice/practiceRequest';
import { type KeyCount, rankKeys } from '../../core/records/keyHistory';
import type { PracticeHistory } from '../../core/records/practiceHistory';
import type { KeyboardArrangement } from '../../core/zhuyin/keyboardGeometry';
import { getKeyGlyph } from '../../core/zhuyin/keys';
import { formatKeyName } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { KeyCap } from '../../ui/keyboard/KeyCap';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MissHeatMap } from './MissHeatMap';

const MAX_LISTED_KEYS = 10;
const MAX_LISTED_SUBSTITUTES = 3;

function MissedKeyRow({ missedKey, history }: { missedKey: KeyCount; history: PracticeHistory }) {
  const { key, count } = missedKey;
  const substitutes = rankKeys((pressedKey) => history.keys[key]?.substitutions[pressedKey])
    .slice(0, MAX_LISTED_SUBSTITUTES)
    .map((substitute) => substitute.key);
  const label = t('records.missedKeyLabel', {
    count,
    key: formatKeyName(key),
    substitutes: substitutes.map(formatKeyName).join(', '),
  });
  return (
    <Row gap="md" accessible role="group" aria-label={label}>
      <KeyCap zhuyinKey={key} />
      <Text color="muted" style={styles.substitutes}>
        {t('records.typedAs', { substitutes: substitutes.map(getKeyGlyph).join(' ') })}
      </Text>
      <Text preset="strong">{count}</Text>
    </Row>
  );
}

interface MissedKeysProps {
  history: PracticeHistory;
  arrangement: KeyboardArrangement;
}

export function MissedKeys({ history, arrangement }: MissedKeysProps) {
  const missedKeys = rankKeys((key) => history.keys[key]?.missCount).slice(0, MAX_LISTED_KEYS);
  return (
    <Card title={t('records.missedKeys')}>
      <MissHeatMap history={history} arrangement={arrangement} />
      {findWeakKeys(history).length > 0 && (
        <Button
          label={t('records.drill')}
          onPress={() => router.navigate(createPracticeHref({ kind: 'weakKeys' }))}
        />
      )}
      {missedKeys.length === 0 && <Text color="muted">{t('records.noMisses')}</Text>}
      {missedKeys.map((missedKey) => (
        <MissedKeyRow key={missedKey.key} missedKey={missedKey} history={history} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ substitutes: { flex: 1 } });
