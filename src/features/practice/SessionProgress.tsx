import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n/i18n';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

interface SessionProgressProps {
  itemIndex: number;
  itemCount: number;
}

/** The close button and the position in the session. */
export const SessionProgress = memo(function SessionProgress({
  itemIndex,
  itemCount,
}: SessionProgressProps) {
  return (
    <Row grow style={styles.row}>
      <IconButton icon={X} label={t('practice.close')} onPress={navigateBack} />
      <ProgressBar label={t('practice.progress')} ratio={itemIndex / itemCount} />
      <Text preset="small" color="muted" maxFontSizeMultiplier={1.2} style={styles.position}>
        {t('practice.position', { number: itemIndex + 1, total: itemCount })}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { height: 48 },
  position: { minWidth: 50, textAlign: 'right', fontWeight: '600' },
});
