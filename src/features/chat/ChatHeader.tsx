import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import { StyleSheet } from 'react-native';

import type { ChatId } from '../../core/chat/chatIds';
import type { Conversation } from '../../core/chat/conversation';
import { t } from '../../i18n/i18n';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';

const MAX_FONT_SCALE = 1.15;

interface ChatHeaderProps {
  chatId: ChatId;
  conversation: Conversation;
  onChooseKeyboard: () => void;
}

export function ChatHeader({ chatId, conversation, onChooseKeyboard }: ChatHeaderProps) {
  const total = conversation.chat.turns.length;
  const number = Math.min(conversation.finishedExchanges.length + 1, total);
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigateBack} />
      <Text
        role="heading"
        preset="title"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}
      >
        {t(`chat.scripts.${chatId}.title`)}
      </Text>
      <Text
        preset="small"
        color="muted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.position}
      >
        {t('chat.fraction', { number, total })}
      </Text>
      <IconButton icon={KeyboardIcon} label={t('chat.keyboard.title')} onPress={onChooseKeyboard} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs },
  title: { flex: 1, fontSize: 18 },
  position: { fontWeight: '600' },
});
