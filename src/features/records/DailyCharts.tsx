import { getWeeklySpeedChange, listRecentDays } from '../../core/records/dailyTotals';
import type { PracticeHistory } from '../../core/records/practiceHistory';
import { getAccuracy, getCharactersPerMinute } from '../../core/records/totals';
import { t } from '../../i18n/i18n';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useToday } from '../../ui/useToday';
import { DailyBarChart } from './DailyBarChart';

function formatSpeedTrend(change: number | null): string {
  if (change === null) return t('records.trend.unknown');
  if (change === 0) return t('records.trend.same');
  return t(change > 0 ? 'records.trend.faster' : 'records.trend.slower', {
    value: Math.abs(change),
  });
}

export function DailyCharts({ history }: { history: PracticeHistory }) {
  const days = listRecentDays(history, useToday());
  return (
    <>
      <Card title={t('records.accuracyChart')}>
        <DailyBarChart
          days={days}
          getValue={(totals) => Math.round(getAccuracy(totals) * 100)}
          formatValue={(value) => t('common.percent', { value })}
          scaleMax={100}
        />
      </Card>
      <Card title={t('records.speedChart')}>
        <DailyBarChart
          days={days}
          getValue={getCharactersPerMinute}
          formatValue={(value) => t('records.speedValue', { value })}
        />
        <Text preset="small" color="muted">
          {formatSpeedTrend(getWeeklySpeedChange(days))}
        </Text>
      </Card>
    </>
  );
}
