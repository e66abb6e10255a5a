import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { findNextChatId } from '../../core/chat/chatProgress';
import type { PracticeHistory } from '../../core/records/practiceHistory';
import { t } from '../../i18n/i18n';
import { ListRow } from '../../ui/ListRow';

export function ChatRow({ history }: { history: PracticeHistory }) {
  const chatId = findNextChatId(history);
  return (
    <ListRow
      icon={MessageCircle}
      title={t('chat.title')}
      description={
        chatId
          ? t('common.next', { title: t(`chat.scripts.${chatId}.title`) })
          : t('library.chatsDone')
      }
      onPress={() => router.navigate('/chats')}
    />
  );
}
