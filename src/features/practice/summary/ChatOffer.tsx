import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { CHAT_UNLOCK_STAGE_ID } from '../../../core/chat/chatProgress';
import { findNewlyCompletedStage } from '../../../core/records/stageProgress';
import { t } from '../../../i18n/i18n';
import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import type { SessionResult } from '../useSessionResult';

/** Offers the chats after the session that unlocks them. */
export function ChatOffer({ result: { record, previousHistory } }: { result: SessionResult }) {
  if (findNewlyCompletedStage(record, previousHistory)?.id !== CHAT_UNLOCK_STAGE_ID) return null;
  return (
    <Card>
      <ListRow
        icon={MessageCircle}
        title={t('chat.title')}
        description={t('chat.topics.skills')}
        onPress={() => router.replace('/chats')}
      />
    </Card>
  );
}
