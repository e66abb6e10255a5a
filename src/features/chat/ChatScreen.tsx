import { Redirect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import { CHAT_IDS, type ChatId, SKILLS_BY_CHAT_ID } from '../../core/chat/chatIds';
import { isChatUnlocked } from '../../core/chat/chatProgress';
import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { useStores } from '../../storage/stores';
import { Button } from '../../ui/Button';
import { CatPanel } from '../../ui/cat/CatPanel';
import { DictionaryLoadingScreen } from '../../ui/DictionaryLoadingScreen';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { Screen } from '../../ui/Screen';
import { useAsyncValue } from '../../ui/useAsyncValue';
import { ChatFlow } from './ChatFlow';
import { loadChatResources } from './loadChatResources';

/** Loads the chat and, if it teaches a skill, explains that skill first. */
function ChatLoader({ chatId }: { chatId: ChatId }) {
  const services = useServices();
  const resources = useAsyncValue(
    useCallback(() => loadChatResources(chatId, services), [chatId, services]),
  );
  const [isLessonRead, setIsLessonRead] = useState(false);
  const title = t(`chat.scripts.${chatId}.title`);

  if (resources.status !== 'loaded')
    return <DictionaryLoadingScreen title={title} result={resources} />;
  const skill = SKILLS_BY_CHAT_ID[chatId];
  if (!skill || isLessonRead) return <ChatFlow resources={resources.value} />;
  return (
    <Screen
      isScrollViewFocusable
      title={title}
      onBack={navigateBack}
      footer={<Button grow label={t('chat.start')} onPress={() => setIsLessonRead(true)} />}
    >
      <CatPanel
        fill
        title={t(`chat.skills.${skill}.title`)}
        message={t(`chat.skills.${skill}.lesson`)}
      />
    </Screen>
  );
}

export function ChatScreen() {
  const { sessions } = useStores();
  const parameters = useLocalSearchParams();
  const chatId = CHAT_IDS.find((id) => id === parameters.chatId);
  if (!chatId || !isChatUnlocked(sessions.stages)) return <Redirect href="/chats" />;
  return <ChatLoader key={chatId} chatId={chatId} />;
}
