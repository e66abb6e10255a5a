import { removeTone } from '../zhuyin/syllable';
import type { ChatLine } from './chat';
import { CHAT_IDS_BY_TOPIC, type ChatId, type ChatSkill, SKILLS_BY_CHAT_ID } from './chatIds';

/** How much of a reply is shown. Each level includes the ones before it. */
export type HelpLevel = 'meaning' | 'characters' | 'zhuyin';

/** Returns the help that the chat gives before the learner asks for more. */
export function getInitialHelpLevel(chatId: ChatId): HelpLevel {
  if (SKILLS_BY_CHAT_ID[chatId]) return 'zhuyin';
  return CHAT_IDS_BY_TOPIC.food.some((id) => id === chatId) ? 'characters' : 'meaning';
}

/** Returns what to type for each syllable of `reply`, shortened in the way that `skill` teaches. */
export function listSyllablesToType(reply: ChatLine, skill?: ChatSkill): readonly string[] {
  if (skill === 'noTones') return reply.zhuyin.map(removeTone);
  if (skill === 'initials') return reply.zhuyin.map((syllable) => syllable.charAt(0));
  return reply.zhuyin;
}
