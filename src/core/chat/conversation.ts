import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Chat, ChatTurn } from './chat';
import type { Judgement, WrongPick } from './judging/judgeReply';

/** A message that the learner sent. */
export interface Attempt extends Judgement {
  readonly text: string;
}

/** One of Momo's messages, with what the learner did in response. */
export interface Exchange {
  readonly turn: ChatTurn;
  readonly attempts: readonly Attempt[];
  /** True once the learner has used "Show me". */
  readonly isRevealed: boolean;
}

export interface Conversation {
  readonly chat: Chat;
  readonly finishedExchanges: readonly Exchange[];
  /** Null after the last turn. */
  readonly currentExchange: Exchange | null;
}

function startNextTurn(chat: Chat, finishedExchanges: readonly Exchange[]): Conversation {
  const turn = chat.turns[finishedExchanges.length];
  const currentExchange = turn ? { turn, attempts: [], isRevealed: false } : null;
  return { chat, finishedExchanges, currentExchange };
}

export function startConversation(chat: Chat): Conversation {
  return startNextTurn(chat, []);
}

/** Ends the current turn, whether or not a reply was accepted. */
export function finishTurn(conversation: Conversation): Conversation {
  const { chat, finishedExchanges, currentExchange } = conversation;
  if (!currentExchange) return conversation;
  return startNextTurn(chat, [...finishedExchanges, currentExchange]);
}

/** An accepted attempt ends the turn. */
export function addAttempt(conversation: Conversation, attempt: Attempt): Conversation {
  const { currentExchange } = conversation;
  if (!currentExchange) return conversation;
  const attempts = [...currentExchange.attempts, attempt];
  const updated = { ...conversation, currentExchange: { ...currentExchange, attempts } };
  return attempt.verdict === 'accepted' ? finishTurn(updated) : updated;
}

export function revealReply(conversation: Conversation): Conversation {
  const { currentExchange } = conversation;
  if (!currentExchange) return conversation;
  return { ...conversation, currentExchange: { ...currentExchange, isRevealed: true } };
}

export type ExchangeOutcome =
  'unaided' | 'revealed' | 'corrected' | 'reworded' | 'uncorrected' | 'ownWording';

export function getExchangeOutcome({ attempts, isRevealed }: Exchange): ExchangeOutcome {
  const lastVerdict = attempts.at(-1)?.verdict;
  if (lastVerdict === 'wrongPicks') return 'uncorrected';
  if (lastVerdict !== 'accepted') return 'ownWording';
  if (attempts.length === 1) return isRevealed ? 'revealed' : 'unaided';
  return attempts.some(({ verdict }) => verdict === 'wrongPicks') ? 'corrected' : 'reworded';
}

/** A wrong pick that stays in the reply while another is corrected is listed once. */
export function listWrongPicks({ attempts }: Exchange): WrongPick[] {
  return uniqBy(
    attempts.flatMap((attempt) => attempt.wrongPicks),
    ({ typed, expected }) => typed.character + expected.character,
  );
}
