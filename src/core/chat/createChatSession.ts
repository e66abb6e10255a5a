import { formatLocalDate } from '../records/localDate';
import type { ChatSession } from '../records/session';
import type { ChatId } from './chatIds';
import { type Exchange, listWrongPicks } from './conversation';

interface ChatSessionDetails {
  readonly id: string;
  readonly chatId: ChatId;
  readonly startedAt: Date;
  readonly endedAt: Date;
  readonly activeMs: number;
}

export function createChatSession(
  exchanges: readonly Exchange[],
  details: ChatSessionDetails,
): ChatSession {
  return {
    ...details,
    kind: 'chat',
    startedAt: details.startedAt.toISOString(),
    endedAt: details.endedAt.toISOString(),
    localDate: formatLocalDate(details.endedAt),
    activeMs: Math.round(details.activeMs),
    replyCount: exchanges.length,
    firstTryCount: exchanges.filter(({ attempts }) => attempts[0]?.verdict === 'accepted').length,
    wrongPickCount: exchanges.flatMap(listWrongPicks).length,
  };
}
