import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { findNextChatId } from '../../core/chat/chatProgress';
import { type Exchange, getExchangeOutcome, listWrongPicks } from '../../core/chat/conversation';
import { formatDuration } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { Card } from '../../ui/Card';
import { CatPanel } from '../../ui/cat/CatPanel';
import { SaveErrorNotice } from '../../ui/SaveErrorNotice';
import { Screen } from '../../ui/Screen';
import { StatTiles } from '../../ui/StatTiles';
import { SummaryButtons } from '../../ui/SummaryButtons';
import { Text } from '../../ui/Text';
import type { ChatController } from './ChatController';
import { createChatHref } from './createChatHref';
import { MessageText } from './MessageText';
import type { ChatSaveResult } from './useChatResult';
import { WrongPickNote } from './WrongPickNote';

function ReplyOutcome({ exchange }: { exchange: Exchange }) {
  const { hanzi } = exchange.turn.reply;
  return (
    <View accessible>
      <MessageText>{exchange.attempts.at(-1)?.text ?? ''}</MessageText>
      <Text preset="small" color="muted">
        {t(`chat.summary.outcomes.${getExchangeOutcome(exchange)}`, { hanzi })}
      </Text>
    </View>
  );
}

interface ChatSummaryProps {
  controller: ChatController;
  result: ChatSaveResult;
}

export const ChatSummary = observer(function ChatSummary({ controller, result }: ChatSummaryProps) {
  const { sessions, settings } = useStores();
  const { record, saveError, retrySave } = result;
  const { dictionary } = controller.resources;
  const exchanges = controller.conversation.finishedExchanges;
  const wrongPicks = exchanges.flatMap(listWrongPicks);
  const nextChatId = saveError === null ? findNextChatId(sessions.history) : undefined;
  const nextStep = nextChatId && {
    label: t('common.next', { title: t(`chat.scripts.${nextChatId}.title`) }),
    href: createChatHref(nextChatId),
  };
  const hasGraduated = settings.current.systemKeyboardOn && record.firstTryCount > 0;

  return (
    <Screen
      isScrollViewFocusable
      testID="summary"
      footerNotice={
        saveError !== null && <SaveErrorNotice message={saveError} onRetry={retrySave} />
      }
      footer={<SummaryButtons nextStep={nextStep} onDone={() => router.dismissTo('/chats')} />}
    >
      <CatPanel
        mood="happy"
        title={t('chat.summary.title')}
        message={hasGraduated ? t('chat.summary.graduated') : undefined}
      />
      <StatTiles
        statistics={[
          {
            label: t('chat.summary.firstTries'),
            value: t('chat.fraction', { number: record.firstTryCount, total: record.replyCount }),
          },
          {
            label: t('chat.summary.wrongPicks', { count: record.wrongPickCount }),
            value: record.wrongPickCount,
          },
          { label: t('chat.summary.time'), value: formatDuration(record.activeMs) },
        ]}
      />
      {wrongPicks.length > 0 && (
        <Card title={t('chat.summary.characters')}>
          {wrongPicks.map((wrongPick, index) => (
            <WrongPickNote key={index} wrongPick={wrongPick} dictionary={dictionary} />
          ))}
        </Card>
      )}
      <Card title={t('chat.summary.replies')}>
        {exchanges.map((exchange) => (
          <ReplyOutcome key={exchange.turn.reply.id} exchange={exchange} />
        ))}
      </Card>
    </Screen>
  );
});
