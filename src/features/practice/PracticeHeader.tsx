import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n/i18n';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import type { PracticeSession } from './PracticeSession';

const Progress = observer(function Progress({ session }: { session: PracticeSession }) {
  const total = session.plan.items.length;
  return (
    <>
      <ProgressBar label={t('practice.progress')} ratio={session.itemIndex / total} />
      <Text preset="small" color="muted" maxFontSizeMultiplier={1.4} style={styles.position}>
        {t('practice.position', { number: Math.min(session.itemIndex + 1, total), total })}
      </Text>
    </>
  );
});

export function PracticeHeader({ session }: { session: PracticeSession }) {
  return (
    <Row style={styles.header}>
      <IconButton icon={X} label={t('practice.close')} onPress={navigateBack} />
      <Progress session={session} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { height: 48, paddingLeft: SPACING.xs, paddingRight: SPACING.lg },
  position: { minWidth: 54, textAlign: 'right', fontWeight: '600' },
});
