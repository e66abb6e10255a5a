import type { Chat, ChatMeanings } from '../../core/chat/chat';
import type { ChatId } from '../../core/chat/chatIds';
import type { Dictionary } from '../../core/dictionary/dictionary';
import type { InputMethod } from '../../core/inputMethod/inputMethod';
import type { Services } from '../../services/services';

export interface ChatResources {
  readonly chatId: ChatId;
  readonly chat: Chat;
  readonly meanings: ChatMeanings;
  readonly dictionary: Dictionary;
  readonly inputMethod: InputMethod;
}

/** Loads what a chat needs. None of it is loaded at start-up. */
export async function loadChatResources(
  chatId: ChatId,
  services: Services,
): Promise<ChatResources> {
  const [{ CHATS }, { ENGLISH_CHAT_MEANINGS }, dictionary, inputMethod] = await Promise.all([
    import('../../core/chat/chats'),
    import('../../core/chat/meanings/en'),
    services.loadDictionary(),
    services.loadInputMethod(),
  ]);
  return { chatId, chat: CHATS[chatId], meanings: ENGLISH_CHAT_MEANINGS, dictionary, inputMethod };
}
