import type { PracticeHistory } from '../records/practiceHistory';
import type { StageProgress } from '../records/stageProgress';
import { CHAT_IDS, type ChatId } from './chatIds';

/** Completing this stage unlocks every chat. */
export const CHAT_UNLOCK_STAGE_ID = 6;

export function isChatUnlocked(stages: readonly StageProgress[]): boolean {
  return stages.some(
    ({ stage, state }) => stage.id >= CHAT_UNLOCK_STAGE_ID && state === 'completed',
  );
}

/** Returns the first unfinished chat, or undefined if all are finished. */
export function findNextChatId(history: PracticeHistory): ChatId | undefined {
  return CHAT_IDS.find((chatId) => !history.bestResultsByChatId[chatId]);
}

export function countFinishedChats(history: PracticeHistory): number {
  return CHAT_IDS.filter((chatId) => history.bestResultsByChatId[chatId]).length;
}
