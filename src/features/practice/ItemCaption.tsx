import Volume2 from 'lucide-react-native/icons/volume-2';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { isCourseItem } from '../../core/course/course';
import { t } from '../../i18n/i18n';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useIsVoiceMissing } from '../../ui/useIsVoiceMissing';
import type { PracticeSession } from './PracticeSession';
import { useItemAudio } from './useItemAudio';

/** In listening mode, the meaning would reveal the answer, so the previous item is shown. */
function getCaption({ plan, itemIndex }: PracticeSession): string {
  if (plan.origin.mode !== 'listening') return plan.items[itemIndex]?.meaning ?? '';
  const previousItem = plan.items[itemIndex - 1];
  if (!previousItem) return t('practice.listeningPrompt');
  return t('practice.previousItem', { hanzi: previousItem.hanzi, meaning: previousItem.meaning });
}

interface CaptionProps {
  session: PracticeSession;
  lineCount: number;
}

const Caption = observer(function Caption({ session, lineCount }: CaptionProps) {
  return (
    <Text
      preset="strong"
      color={session.plan.origin.mode === 'listening' ? 'muted' : 'text'}
      numberOfLines={lineCount}
      maxFontSizeMultiplier={1.2}
    >
      {getCaption(session)}
    </Text>
  );
});

/** The play button and the meaning of the current item. */
export const ItemCaption = observer(function ItemCaption({
  session,
}: {
  session: PracticeSession;
}) {
  const isVoiceMissing = useIsVoiceMissing(!session.plan.items.every(isCourseItem));
  const playItem = useItemAudio(session);
  const isSpeechUnavailable =
    isVoiceMissing && session.target !== undefined && !isCourseItem(session.target.item);
  return (
    <Row gap="md" style={styles.row}>
      <IconButton
        tinted
        icon={Volume2}
        label={t('practice.play')}
        disabled={isSpeechUnavailable}
        onPress={playItem}
      />
      <Column style={styles.text}>
        <Caption session={session} lineCount={isSpeechUnavailable ? 1 : 2} />
        {isSpeechUnavailable && (
          <Text preset="caption" color="muted" allowFontScaling={false}>
            {t('items.noVoice')}
          </Text>
        )}
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 54, justifyContent: 'center' },
  text: { flexShrink: 1 },
});
