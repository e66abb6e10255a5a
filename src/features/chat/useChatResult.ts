import { when } from 'mobx';
import { useEffect, useState } from 'react';

import { createChatSession } from '../../core/chat/createChatSession';
import type { ChatSession } from '../../core/records/session';
import { useServices } from '../../services/services';
import { useStores } from '../../storage/stores';
import { describeStorageError } from '../../ui/storageErrors';
import type { ChatController } from './ChatController';

export interface ChatSaveResult {
  readonly record: ChatSession;
  /** The message for the learner if the save failed. */
  readonly saveError: string | null;
  readonly retrySave: () => void;
}

/** Saves the chat when it finishes. Returns null until the first attempt has settled. */
export function useChatResult(controller: ChatController): ChatSaveResult | null {
  const { createUuid } = useServices();
  const { sessions, usage } = useStores();
  const [result, setResult] = useState<ChatSaveResult | null>(null);

  useEffect(() => {
    async function saveRecord(record: ChatSession): Promise<void> {
      const saveError = await sessions.saveSession(record).then(() => null, describeStorageError);
      setResult({ record, saveError, retrySave: () => void saveRecord(record) });
    }

    function finishChat(): void {
      const { conversation, resources, startedAt, activeMs } = controller;
      const details = {
        id: createUuid(),
        chatId: resources.chatId,
        startedAt,
        endedAt: new Date(),
        activeMs,
      };
      void saveRecord(createChatSession(conversation.finishedExchanges, details));
      void usage.recordEvent('chat_finished');
    }

    return when(() => controller.isFinished, finishChat);
  }, [controller, sessions, usage, createUuid]);

  return result;
}
