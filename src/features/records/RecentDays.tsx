import { StyleSheet } from 'react-native';

import {
  type DailyTotals,
  getWeeklySpeedChange,
  listRecentDays,
} from '../../core/records/dailyTotals';
import type { PracticeHistory } from '../../core/records/practiceHistory';
import {
  getAccuracy,
  getCharactersPerMinute,
  hasKeystrokes,
  type Totals,
} from '../../core/records/totals';
import { formatPercent } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useToday } from '../../ui/useToday';

/** The columns have fixed widths, which larger text would overflow. */
const CELL_PROPS = { preset: 'small', maxFontSizeMultiplier: 1.15 } as const;

function formatSpeedTrend(change: number | null): string {
  if (change === null) return t('records.trend.unknown');
  if (change === 0) return t('records.trend.same');
  return t(change > 0 ? 'records.trend.faster' : 'records.trend.slower', {
    value: Math.abs(change),
  });
}

function formatDayResult(totals: Totals | undefined): string {
  if (!totals) return t('records.noPractice');
  if (!hasKeystrokes(totals)) return t('records.onlyChats');
  const accuracy = formatPercent(getAccuracy(totals));
  return t('records.dayResult', { accuracy, speed: getCharactersPerMinute(totals) });
}

function DayRow({ date, totals }: DailyTotals) {
  const result = formatDayResult(totals);
  return (
    <Row accessible role="img" aria-label={t('records.dayLabel', { date, value: result })}>
      <Text {...CELL_PROPS} color="muted" style={styles.day}>
        {t('records.dayName', { date })}
      </Text>
      {totals && hasKeystrokes(totals) ? (
        <>
          <ProgressBar label={result} ratio={getAccuracy(totals)} />
          <Text {...CELL_PROPS} style={styles.value}>
            {formatPercent(getAccuracy(totals))}
          </Text>
          <Text {...CELL_PROPS} color="muted" style={styles.value}>
            {getCharactersPerMinute(totals)}
          </Text>
        </>
      ) : (
        <Text {...CELL_PROPS} color="muted">
          {totals ? result : t('records.noValue')}
        </Text>
      )}
    </Row>
  );
}

/** A bar list of each day's accuracy and speed, newest first. */
export function RecentDays({ history }: { history: PracticeHistory }) {
  const days = listRecentDays(history, useToday());
  return (
    <Card title={t('records.recentDays')}>
      <Column gap="xs">
        <Text preset="caption" color="muted" aria-hidden style={styles.speedHeading}>
          {t('practice.summary.speed')}
        </Text>
        {days.map((day) => <DayRow key={day.date.getTime()} {...day} />).reverse()}
      </Column>
      <Text preset="small" color="muted">
        {formatSpeedTrend(getWeeklySpeedChange(days))}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: 62 },
  value: { minWidth: 42, textAlign: 'right' },
  speedHeading: { textAlign: 'right' },
});
