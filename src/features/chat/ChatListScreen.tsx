import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { observer } from 'mobx-react-lite';

import {
  CHAT_IDS,
  CHAT_IDS_BY_TOPIC,
  CHAT_TOPICS,
  type ChatId,
  type ChatTopic,
  SKILLS_BY_CHAT_ID,
} from '../../core/chat/chatIds';
import {
  CHAT_UNLOCK_STAGE_ID,
  countFinishedChats,
  findNextChatId,
  isChatUnlocked,
} from '../../core/chat/chatProgress';
import type { ChatResult, PracticeHistory } from '../../core/records/practiceHistory';
import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CatPanel } from '../../ui/cat/CatPanel';
import { ListRow } from '../../ui/ListRow';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createChatHref } from './createChatHref';
import { KeyboardChoice } from './KeyboardChoice';

function ChatRow({ chatId, bestResult }: { chatId: ChatId; bestResult: ChatResult | undefined }) {
  const skill = SKILLS_BY_CHAT_ID[chatId];
  return (
    <ListRow
      icon={bestResult ? CircleCheck : MessageCircle}
      title={t(`chat.scripts.${chatId}.title`)}
      description={skill ? t(`chat.skills.${skill}.title`) : t(`chat.scripts.${chatId}.scene`)}
      detail={
        bestResult &&
        t('chat.fraction', { number: bestResult.firstTryCount, total: bestResult.replyCount })
      }
      onPress={() => router.navigate(createChatHref(chatId))}
    />
  );
}

function TopicCard({ topic, history }: { topic: ChatTopic; history: PracticeHistory }) {
  return (
    <Card title={t(`chat.topics.${topic}`)}>
      {CHAT_IDS_BY_TOPIC[topic].map((chatId) => (
        <ChatRow key={chatId} chatId={chatId} bestResult={history.bestResultsByChatId[chatId]} />
      ))}
    </Card>
  );
}

export const ChatListScreen = observer(function ChatListScreen() {
  const { history, stages } = useStores().sessions;
  if (!isChatUnlocked(stages)) {
    return (
      <Screen title={t('chat.title')} onBack={navigateBack}>
        <CatPanel
          fill
          mood="sleepy"
          title={t('chat.locked.title')}
          message={t('chat.locked.message', { stageId: CHAT_UNLOCK_STAGE_ID })}
        >
          <Button label={t('common.errors.backToLibrary')} onPress={() => router.dismissTo('/')} />
        </CatPanel>
      </Screen>
    );
  }

  const [firstTopic, ...laterTopics] = CHAT_TOPICS;
  const nextChatId = findNextChatId(history);
  return (
    <Screen
      title={t('chat.title')}
      onBack={navigateBack}
      footer={
        nextChatId && (
          <Button
            grow
            label={t('common.next', { title: t(`chat.scripts.${nextChatId}.title`) })}
            onPress={() => router.navigate(createChatHref(nextChatId))}
          />
        )
      }
    >
      <Text color="muted">
        {nextChatId
          ? t('chat.list.progress', {
              finishedCount: countFinishedChats(history),
              total: CHAT_IDS.length,
            })
          : t('chat.list.allFinished')}
      </Text>
      <TopicCard topic={firstTopic} history={history} />
      <Card>
        <KeyboardChoice />
      </Card>
      {laterTopics.map((topic) => (
        <TopicCard key={topic} topic={topic} history={history} />
      ))}
    </Screen>
  );
});
