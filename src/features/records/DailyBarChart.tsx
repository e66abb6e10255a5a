import { View } from 'react-native';

import type { DailyTotals } from '../../core/records/dailyTotals';
import { hasKeystrokes, type Totals } from '../../core/records/totals';
import { t } from '../../i18n/i18n';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme/theme';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;

interface DailyBarChartProps {
  days: readonly DailyTotals[];
  getValue: (totals: Totals) => number;
  /** Adds the unit, for screen readers. */
  formatValue: (value: number) => string;
  /** The value of a full-height bar. The default is the largest value. */
  scaleMax?: number;
}

/** One bar a day. A screen reader reads each as its date and value. */
export function DailyBarChart({ days, getValue, formatValue, scaleMax }: DailyBarChartProps) {
  const styles = useStyles();
  const bars = days.map(({ date, totals }) => ({
    date,
    value: totals && hasKeystrokes(totals) ? getValue(totals) : undefined,
    emptyLabel: t(totals ? 'records.onlyChats' : 'records.noPractice'),
  }));
  const maxValue = scaleMax ?? Math.max(1, ...bars.map(({ value }) => value ?? 0));

  return (
    <View style={styles.chart}>
      {bars.map(({ date, value, emptyLabel }) => (
        <View
          key={date.getTime()}
          accessible
          role="img"
          aria-label={t('records.dayValue', {
            date,
            value: value === undefined ? emptyLabel : formatValue(value),
          })}
          style={styles.column}
        >
          <Text color="muted" allowFontScaling={false} style={styles.label}>
            {value ?? ''}
          </Text>
          <View
            style={[
              styles.bar,
              value === undefined && styles.emptyBar,
              { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * (value ?? 0)) / maxValue) },
            ]}
          />
          <Text color="muted" allowFontScaling={false} style={styles.label}>
            {t('records.weekdayInitial', { date })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  label: { fontSize: 10, lineHeight: 14 },
  bar: { width: '76%', borderRadius: 5, backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.line },
}));
