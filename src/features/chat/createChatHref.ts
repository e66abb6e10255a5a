import type { ChatId } from '../../core/chat/chatIds';

export function createChatHref(chatId: ChatId) {
  return { pathname: '/chat/[chatId]', params: { chatId } } as const;
}
