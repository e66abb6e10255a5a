import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';

import { createPracticeHref } from '../../core/practice/practiceRequest';
import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { Button } from '../../ui/Button';
import { Card, getSelectedStyle } from '../../ui/Card';
import { Cat } from '../../ui/cat/Cat';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { useToday } from '../../ui/useToday';
import { getTodayStatus } from './todayStatus';
import { WeekDots } from './WeekDots';

/** Compact while the path is unfinished, because the next stage is then the main action. */
export const TodayCard = observer(function TodayCard() {
  const styles = useStyles();
  const stores = useStores();
  const today = useToday();
  const { history, isPathCompleted } = stores.sessions;
  const { summary, detail, actionLabel, isDue } = getTodayStatus(stores, today);
  const isMainAction = isPathCompleted && isDue;

  const text = (
    <Column style={styles.text}>
      <Text preset={isPathCompleted ? 'title' : 'strong'} role="heading" aria-level={2}>
        {t('today.title')}
      </Text>
      <Text preset={isPathCompleted ? 'body' : 'small'}>{summary}</Text>
      {detail !== undefined && (
        <Text preset="small" color="muted">
          {detail}
        </Text>
      )}
    </Column>
  );
  const button = actionLabel !== undefined && (
    <Button
      testID="today"
      variant={isMainAction ? 'primary' : 'secondary'}
      label={actionLabel}
      onPress={() => router.navigate(createPracticeHref({ kind: 'today' }))}
    />
  );

  if (!isPathCompleted) {
    return (
      <Card testID="today-card" style={styles.compactCard}>
        <Row wrap gap="md">
          {text}
          {button}
        </Row>
      </Card>
    );
  }
  return (
    <Card testID="today-card" style={isMainAction && styles.mainCard}>
      <Row gap="md">
        <Cat size={76} mood={isDue ? 'calm' : 'happy'} />
        {text}
      </Row>
      <WeekDots history={history} today={today} />
      {button}
    </Card>
  );
});

const useStyles = createStylesHook((colors) => ({
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  compactCard: { paddingVertical: SPACING.md },
  mainCard: getSelectedStyle(colors),
}));
