import X from 'lucide-react-native/icons/x';
import { autorun } from 'mobx';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n/i18n';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { ProgressBar } from '../../ui/ProgressBar';
import { scheduleAfterFrame } from '../../ui/scheduleAfterFrame';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import type { PracticeSession } from './PracticeSession';

function Progress({ session }: { session: PracticeSession }) {
  const [itemIndex, setItemIndex] = useState(0);
  useEffect(
    () => autorun(() => setItemIndex(session.itemIndex), { scheduler: scheduleAfterFrame }),
    [session],
  );
  const total = session.plan.items.length;
  return (
    <>
      <ProgressBar label={t('practice.progress')} ratio={itemIndex / total} />
      <Text preset="small" color="muted" maxFontSizeMultiplier={1.4} style={styles.position}>
        {t('practice.position', { number: Math.min(itemIndex + 1, total), total })}
      </Text>
    </>
  );
}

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
