import { StyleSheet } from 'react-native';

import type { StageProgress } from '../../core/records/stageProgress';
import { formatPercent } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function StageBests({ stages }: { stages: readonly StageProgress[] }) {
  return (
    <Card title={t('records.stageBests')}>
      {stages.map(({ stage, bestAccuracy }) => (
        <Row key={stage.id} accessible>
          <Text style={styles.title}>{t(`course.stageTitles.stage${stage.id}`)}</Text>
          {bestAccuracy === null ? (
            <Text preset="small" color="muted">
              {t('records.notPlayed')}
            </Text>
          ) : (
            <Text preset="strong" color="primary">
              {formatPercent(bestAccuracy)}
            </Text>
          )}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
