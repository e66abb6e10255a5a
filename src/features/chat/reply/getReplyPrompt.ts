import { SKILLS_BY_CHAT_ID } from '../../../core/chat/chatIds';
import type { Exchange } from '../../../core/chat/conversation';
import { getCorrection } from '../../../core/chat/judging/correction';
import { getInitialHelpLevel, listSyllablesToType } from '../../../core/chat/replyHelp';
import { t } from '../../../i18n/i18n';
import { getMeaning } from '../../../i18n/meanings';
import type { ChatResources } from '../loadChatResources';

/** What the learner is asked to type next. An absent field is not shown. */
export interface ReplyPrompt {
  readonly label: string;
  readonly meaning?: string;
  readonly hanzi?: string;
  readonly zhuyin?: readonly string[];
}

export function getReplyPrompt(
  { turn: { reply }, attempts, isRevealed }: Exchange,
  { chatId }: ChatResources,
): ReplyPrompt {
  const lastAttempt = attempts.at(-1);
  const correction = lastAttempt && getCorrection(lastAttempt);
  if (correction) {
    return {
      label: t('chat.reply.correction', { typed: correction.typedText }),
      hanzi: correction.expectedText,
      zhuyin: correction.expectedZhuyin,
    };
  }

  const { hanzi } = reply;
  const skill = SKILLS_BY_CHAT_ID[chatId];
  const zhuyin = listSyllablesToType(reply, skill);
  if (lastAttempt) return { label: t('chat.reply.retry'), hanzi, zhuyin };

  const meaning = getMeaning(reply);
  const label = t(skill ? `chat.skills.${skill}.prompt` : 'chat.reply.prompt', { meaning });
  switch (isRevealed ? 'zhuyin' : getInitialHelpLevel(chatId)) {
    case 'meaning':
      return { label: t('chat.reply.label'), meaning };
    case 'characters':
      return { label, hanzi };
    case 'zhuyin':
      return { label, hanzi, zhuyin };
  }
}
