import Volume2 from 'lucide-react-native/icons/volume-2';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n/i18n';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import type { PracticeSession } from './PracticeSession';
import { useItemAudio } from './useItemAudio';

const Meaning = observer(function Meaning({ session }: { session: PracticeSession }) {
  return (
    <Text preset="strong" numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.meaning}>
      {session.target?.item.meaning ?? ''}
    </Text>
  );
});

/** The play button and the meaning of the current item. */
export function ItemCaption({ session }: { session: PracticeSession }) {
  const playItem = useItemAudio(session);
  return (
    <Row gap="md" style={styles.row}>
      <IconButton tinted icon={Volume2} label={t('practice.play')} onPress={playItem} />
      <Meaning session={session} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { height: 54, justifyContent: 'center' },
  meaning: { flexShrink: 1 },
});
