import { View } from 'react-native';

import { DAYS_PER_WEEK, listRecentDays } from '../../core/records/dailyTotals';
import type { PracticeHistory } from '../../core/records/practiceHistory';
import { t } from '../../i18n/i18n';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme/theme';
import { RADII } from '../../ui/theme/tokens';

/** The last seven days, with those practised filled in. */
export function WeekDots({ history, today }: { history: PracticeHistory; today: Date }) {
  const styles = useStyles();
  const days = listRecentDays(history, today).slice(-DAYS_PER_WEEK);
  const count = days.filter(({ totals }) => totals).length;
  return (
    <View accessible role="img" aria-label={t('today.weekLabel', { count })} style={styles.row}>
      {days.map(({ date, totals }, index) => (
        <View
          key={date.getTime()}
          style={[
            styles.dot,
            totals && styles.practised,
            index === days.length - 1 && styles.current,
          ]}
        >
          <Text preset="caption" color={totals ? 'onPrimary' : 'muted'} allowFontScaling={false}>
            {t('today.weekdayInitial', { date })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  dot: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  practised: { borderColor: colors.primary, backgroundColor: colors.primary },
  current: { borderWidth: 2, borderColor: colors.primary },
}));
