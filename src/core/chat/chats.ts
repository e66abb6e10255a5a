import type { Chat } from './chat';
import type { ChatId } from './chatIds';
import { FOOD_CHATS } from './scripts/food';
import { FRIEND_CHATS } from './scripts/friends';
import { HOME_CHATS } from './scripts/home';
import { SKILL_CHATS } from './scripts/skills';
import { TRAVEL_CHATS } from './scripts/travel';
import { WORK_CHATS } from './scripts/work';

/** The app imports this module when a chat opens, so that the scripts do not slow start-up. */
export const CHATS: Readonly<Record<ChatId, Chat>> = {
  ...SKILL_CHATS,
  ...FOOD_CHATS,
  ...TRAVEL_CHATS,
  ...HOME_CHATS,
  ...WORK_CHATS,
  ...FRIEND_CHATS,
};
