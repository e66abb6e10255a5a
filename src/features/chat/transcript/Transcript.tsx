import { compact } from 'es-toolkit/array/compact';
import { Fragment } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ChatLine } from '../../../core/chat/chat';
import type { Attempt, Conversation } from '../../../core/chat/conversation';
import { containsHan } from '../../../core/zhuyin/han';
import { t } from '../../../i18n/i18n';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { LIVE_REGION_PROPS, useAnnouncement } from '../../../ui/useAnnouncement';
import type { ChatResources } from '../loadChatResources';
import { WrongPickNote } from '../WrongPickNote';
import { formatWrongPickQuestion } from '../wrongPickText';
import { LearnerMessage } from './LearnerMessage';
import { BUBBLE_PADDING, MomoBubble } from './MomoBubble';
import { MomoMessage } from './MomoMessage';
import { useScrollToEnd } from './useScrollToEnd';

function formatUnknownReplyComment({ text }: Attempt): string {
  return t(containsHan(text) ? 'chat.unknownReply' : 'chat.replyWithoutChinese');
}

function getLatestMomoText({ chat, currentExchange }: Conversation): string {
  if (!currentExchange) return chat.closingMessage.hanzi;
  const { turn, attempts } = currentExchange;
  const attempt = attempts.at(-1);
  if (!attempt) return turn.message.hanzi;
  if (attempt.verdict === 'unknown')
    return `${formatUnknownReplyComment(attempt)} ${turn.reply.hanzi}`;
  return attempt.wrongPicks.map(formatWrongPickQuestion).join(' ');
}

interface AttemptMessagesProps {
  attempt: Attempt;
  expectedReply: ChatLine;
  resources: ChatResources;
}

/** The learner's message, and Momo's comment on it unless it was accepted. */
function AttemptMessages({ attempt, expectedReply, resources }: AttemptMessagesProps) {
  const { dictionary } = resources;
  return (
    <>
      <LearnerMessage attempt={attempt} />
      {attempt.verdict === 'unknown' && (
        <MomoMessage introduction={formatUnknownReplyComment(attempt)} line={expectedReply} />
      )}
      {attempt.verdict === 'wrongPicks' && (
        <MomoBubble>
          <Column gap="sm" style={BUBBLE_PADDING}>
            {attempt.wrongPicks.map((wrongPick) => (
              <WrongPickNote key={wrongPick.offset} wrongPick={wrongPick} dictionary={dictionary} />
            ))}
          </Column>
        </MomoBubble>
      )}
    </>
  );
}

interface TranscriptProps {
  conversation: Conversation;
  resources: ChatResources;
}

export function Transcript({ conversation, resources }: TranscriptProps) {
  const { chatId } = resources;
  const { chat, finishedExchanges, currentExchange } = conversation;
  const scrollViewProps = useScrollToEnd(conversation);
  useAnnouncement(t('chat.message.fromMomo', { text: getLatestMomoText(conversation) }));

  return (
    <ScrollView
      {...scrollViewProps}
      {...LIVE_REGION_PROPS}
      testID="transcript"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Text preset="small" color="muted" centered>
        {t(`chat.scripts.${chatId}.scene`)}
      </Text>
      {compact([...finishedExchanges, currentExchange]).map(({ turn, attempts }) => (
        <Fragment key={turn.message.id}>
          <MomoMessage line={turn.message} />
          {attempts.map((attempt, index) => (
            <AttemptMessages
              key={index}
              attempt={attempt}
              expectedReply={turn.reply}
              resources={resources}
            />
          ))}
        </Fragment>
      ))}
      {!currentExchange && <MomoMessage line={chat.closingMessage} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: 6 },
});
