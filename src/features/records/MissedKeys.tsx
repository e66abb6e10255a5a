import { router } from 'expo-router';

import { listMissedKeys, listWeakKeys, type MissedKey } from '../../core/coach/weakKeys';
import { createPracticeHref } from '../../core/practice/practiceRequest';
import { rankKeys } from '../../core/records/keyHistory';
import type { PracticeHistory } from '../../core/records/practiceHistory';
import type { KeyboardArrangement } from '../../core/zhuyin/keyboardGeometry';
import { getKeyGlyph } from '../../core/zhuyin/keys';
import { formatKeyName } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { KeyboardDiagram, type KeyColors } from '../../ui/keyboard/KeyboardDiagram';
import { KeyCap } from '../../ui/keyboard/KeyCap';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/theme';
import type { Colors } from '../../ui/theme/tokens';

const MAX_LISTED_SUBSTITUTES = 3;

function getKeyColors(missedKey: MissedKey | undefined, colors: Colors): KeyColors {
  if (missedKey?.isWeak) return { background: colors.wrongKey, foreground: colors.onWrongKey };
  return { background: missedKey ? colors.heatLow : colors.key, foreground: colors.text };
}

function MissedKeyRow({ missedKey, history }: { missedKey: MissedKey; history: PracticeHistory }) {
  const colors = useColors();
  const { key, count, isWeak } = missedKey;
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
      <KeyCap zhuyinKey={key} colors={getKeyColors(missedKey, colors)} />
      <Column fill>
        <Text>{t('records.typedAs', { substitutes: substitutes.map(getKeyGlyph).join(' ') })}</Text>
        <Text preset="caption" color={isWeak ? 'danger' : 'muted'}>
          {isWeak ? t('records.weakKey') : t('records.recoveredKey')}
        </Text>
      </Column>
      <Text preset="strong">{count}</Text>
    </Row>
  );
}

interface MissedKeysProps {
  history: PracticeHistory;
  arrangement: KeyboardArrangement;
}

/** The keys that are red on the map and in the list are the keys that the drill takes. */
export function MissedKeys({ history, arrangement }: MissedKeysProps) {
  const colors = useColors();
  const missedKeys = listMissedKeys(history);
  const weakKeys = listWeakKeys(history).map(({ key }) => key);
  return (
    <Card title={t('records.missedKeys')}>
      {missedKeys.length === 0 && <Text color="muted">{t('records.noMisses')}</Text>}
      {weakKeys.length > 0 && (
        <>
          <KeyboardDiagram
            label={t('records.mapLabel', { keys: weakKeys.map(formatKeyName).join(', ') })}
            arrangement={arrangement}
            getKeyColors={(key) =>
              getKeyColors(
                missedKeys.find((entry) => entry.key === key),
                colors,
              )
            }
          />
          <Button
            label={t('records.drill', { keys: weakKeys.map(getKeyGlyph).join(' ') })}
            onPress={() => router.navigate(createPracticeHref({ kind: 'weakKeys' }))}
          />
        </>
      )}
      {missedKeys.map((missedKey) => (
        <MissedKeyRow key={missedKey.key} missedKey={missedKey} history={history} />
      ))}
    </Card>
  );
}
