import type { ChatSession } from '../records/session';
import { createSessionTimes } from '../records/sessionTimes';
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
    ...createSessionTimes(details.startedAt, details.endedAt, details.activeMs),
    replyCount: exchanges.length,
    firstTryCount: exchanges.filter(({ attempts }) => attempts[0]?.verdict === 'accepted').length,
    wrongPickCount: exchanges.flatMap(listWrongPicks).length,
  };
}
