import { router } from 'expo-router';

import { type Diagnosis, findMainPattern } from '../../../core/coach/diagnoseMiss';
import { countKeys, rankKeys } from '../../../core/records/keyHistory';
import { t } from '../../../i18n/i18n';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { KeyCap } from '../../../ui/keyboard/KeyCap';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { formatDiagnosis } from '../coachText';

export function MissedKeysCard({ misses }: { misses: readonly Diagnosis[] }) {
  const mainPattern = findMainPattern(misses);
  const missCounts = countKeys(misses.map((miss) => miss.expectedKey));
  return (
    <Card title={t('practice.summary.missedKeys')} testID="missed-keys">
      {misses.length === 0 ? (
        <Text color="muted">{t('practice.summary.noMissedKeys')}</Text>
      ) : (
        <Row wrap gap="md">
          {rankKeys((key) => missCounts[key]).map(({ key, count }) => (
            <Column key={key} gap="xs">
              <KeyCap zhuyinKey={key} />
              <Text preset="small" color="muted" centered>
                {t('practice.summary.missCount', { count })}
              </Text>
            </Column>
          ))}
        </Row>
      )}
      {mainPattern && (
        <Column>
          <Text preset="small" color="muted">
            {t('practice.summary.mainPattern', { count: mainPattern.count })}
          </Text>
          <Text>{formatDiagnosis(mainPattern.example)}</Text>
        </Column>
      )}
      <Button
        variant="secondary"
        label={t('practice.summary.reviewMistakes')}
        onPress={() => router.dismissTo('/mistakes')}
      />
    </Card>
  );
}
