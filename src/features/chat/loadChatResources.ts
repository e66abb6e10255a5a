import type { Chat } from '../../core/chat/chat';
import type { ChatId } from '../../core/chat/chatIds';
import type { Dictionary } from '../../core/dictionary/dictionary';
import type { InputMethod } from '../../core/inputMethod/inputMethod';
import type { Services } from '../../services/services';

export interface ChatResources {
  readonly chatId: ChatId;
  readonly chat: Chat;
  readonly dictionary: Dictionary;
  readonly inputMethod: InputMethod;
}

/** Loads what a chat needs. None of it is loaded at start-up. */
export async function loadChatResources(
  chatId: ChatId,
  services: Services,
): Promise<ChatResources> {
  const [{ CHATS }, dictionary, inputMethod] = await Promise.all([
    import('../../core/chat/chats'),
    services.loadDictionary(),
    services.loadInputMethod(),
  ]);
  return { chatId, chat: CHATS[chatId], dictionary, inputMethod };
}
